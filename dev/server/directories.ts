import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'dev');
/** Photos and other state that `npm run dev` keeps between runs. */
export const DATA_DIRECTORY = path.join(REPOSITORY_DIRECTORY, '.data');
