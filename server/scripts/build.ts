import { resolveServerPath } from '../src/infrastructure/serverPaths';
import { bundleServer } from './bundleServer';

const ALLOWED_INPUT_PATTERN = /^(src|data|\.\.\/contract\/src|\.\.\/node_modules)\//;

const inputPaths = await bundleServer(resolveServerPath('dist'));
const foreignPaths = inputPaths.filter((inputPath) => !ALLOWED_INPUT_PATTERN.test(inputPath));
if (foreignPaths.length > 0)
  throw new Error(`The server build must not contain ${foreignPaths.join(', ')}`);
console.log(`Built server/dist from ${inputPaths.length} files.`);
