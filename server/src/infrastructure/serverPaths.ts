import { createRequire } from 'node:module';
import path from 'node:path';

/** Resolves `relativePath` against the server workspace, from both the source and the build. */
export function resolveServerPath(relativePath: string): string {
  const manifestPath = createRequire(import.meta.url).resolve('@fairsies/server/package.json');
  return path.join(path.dirname(manifestPath), relativePath);
}
