import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { resolveServerPath } from '../src/infrastructure/serverPaths';

const ENTRY_POINT_PATTERN = /^(main|commands[/\\]\w+|(?!.*fixtures).*Worker)\.ts$/;

/** Bundles the server's programs into `outputDirectory`, and returns the paths of their inputs. */
export async function bundleServer(
  outputDirectory: string,
  extraEntryPoints: string[] = [],
): Promise<string[]> {
  const sourcePaths = await readdir(resolveServerPath('src'), { recursive: true });
  const entryPoints = sourcePaths
    .filter((sourcePath) => ENTRY_POINT_PATTERN.test(sourcePath))
    .map((sourcePath) => path.join('src', sourcePath));
  const { dependencies } = JSON.parse(
    await readFile(resolveServerPath('package.json'), 'utf8'),
  ) as { dependencies: Record<string, string> };

  await rm(outputDirectory, { recursive: true, force: true });
  const { metafile } = await build({
    absWorkingDir: resolveServerPath('.'),
    entryPoints: [...entryPoints, ...extraEntryPoints],
    // Workers are located beside the module that starts them, so the output is flat.
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    metafile: true,
    // The contract is TypeScript source, which Node cannot load.
    external: Object.keys(dependencies).filter((name) => name !== '@fairsies/contract'),
  });
  return Object.keys(metafile.inputs);
}
