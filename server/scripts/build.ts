import { readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { build } from 'esbuild';

import { resolveServerPath } from '../src/infrastructure/serverPaths';

const ENTRY_POINT_PATTERN = /^(main|commands[/\\]\w+|.*Worker)\.ts$/;
const ALLOWED_INPUT_PATTERN = /^(src|data|\.\.\/contract\/src|\.\.\/node_modules)\//;

const sourcePaths = await readdir(resolveServerPath('src'), { recursive: true });
const { dependencies } = JSON.parse(await readFile(resolveServerPath('package.json'), 'utf8')) as {
  dependencies: Record<string, string>;
};

await rm(resolveServerPath('dist'), { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: resolveServerPath('.'),
  entryPoints: sourcePaths
    .filter((sourcePath) => ENTRY_POINT_PATTERN.test(sourcePath))
    .map((sourcePath) => path.join('src', sourcePath)),
  // Workers are located beside the module that starts them, so the output is flat.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  metafile: true,
  // The contract is TypeScript source, which Node cannot load.
  external: Object.keys(dependencies).filter((name) => name !== '@fairsies/contract'),
  logLevel: 'info',
});

const foreignInputs = Object.keys(metafile.inputs).filter(
  (inputPath) => !ALLOWED_INPUT_PATTERN.test(inputPath),
);
if (foreignInputs.length > 0)
  throw new Error(`The server build must not contain ${foreignInputs.join(', ')}`);
