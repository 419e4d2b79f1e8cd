import path from 'node:path';
import { parseArgs } from 'node:util';

import { ConfigurationError } from '@fairsies/server/config';

export function parseCommandOptions(): { isLan: boolean; photoDirectory?: string } {
  try {
    const { lan, 'photo-directory': directory } = parseArgs({
      options: { lan: { type: 'boolean', default: false }, 'photo-directory': { type: 'string' } },
    }).values;
    // npm runs a script in the repository's root and keeps the caller's directory in INIT_CWD.
    return {
      isLan: lan,
      photoDirectory: directory ? path.resolve(process.env.INIT_CWD ?? '', directory) : undefined,
    };
  } catch (error) {
    throw new ConfigurationError(
      `${(error as Error).message}. Usage: npm run dev -- [--lan] [--photo-directory DIRECTORY]`,
    );
  }
}
