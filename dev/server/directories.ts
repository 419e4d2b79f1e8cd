import { homedir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
/** Files that are generated once and can be deleted. */
export const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data');
/** Uploaded photos must last as long as the database, which outlives a clone of the repository. */
export const DEFAULT_MEDIA_DIRECTORY = path.join(
  process.env.XDG_DATA_HOME || path.join(homedir(), '.local/share'),
  'fairsies/media',
);
