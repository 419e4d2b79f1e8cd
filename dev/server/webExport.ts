import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile, rename, rm, stat, utimes } from 'node:fs/promises';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import { DEV_DIRECTORY, REPOSITORY_DIRECTORY } from './directories';
import { spawnExpo } from './expoProcess';

const EXPORTS_DIRECTORY = path.join(DEV_DIRECTORY, 'dist');
const RETAINED_EXPORT_COUNT = 8;
const resolvePath = (relativePath: string): string => path.join(REPOSITORY_DIRECTORY, relativePath);

const SOURCE_DIRECTORIES = ['app/src', 'app/assets', 'contract/src', 'dev/client'].map(resolvePath);
const SOURCE_FILES = [
  'package-lock.json',
  'app/babel.config.json',
  'app/global.css',
  'app/tailwind.config.ts',
  'dev/app.json',
  'dev/index.ts',
  'dev/metro.config.ts',
].map(resolvePath);

export async function hashSources(): Promise<string> {
  const filePaths = [...SOURCE_FILES];
  for (const directory of SOURCE_DIRECTORIES) {
    for (const entry of await readdir(directory, { recursive: true, withFileTypes: true })) {
      if (entry.isFile() && !entry.name.includes('.test.'))
        filePaths.push(path.join(entry.parentPath, entry.name));
    }
  }
  const hash = createHash('sha256');
  for (const filePath of filePaths.sort()) hash.update(filePath).update(await readFile(filePath));
  return hash.digest('hex').slice(0, 16);
}

async function deleteOldExports(): Promise<void> {
  const webExports = await Promise.all(
    (await readdir(EXPORTS_DIRECTORY)).map(async (name) => {
      const directory = path.join(EXPORTS_DIRECTORY, name);
      return { directory, usedAtMs: (await stat(directory)).mtimeMs };
    }),
  );
  webExports.sort((first, second) => second.usedAtMs - first.usedAtMs);
  for (const { directory } of webExports.slice(RETAINED_EXPORT_COUNT)) {
    await rm(directory, { recursive: true, force: true });
  }
}

async function runExport(outputDirectory: string, signal?: AbortSignal): Promise<void> {
  console.warn('Building the app. The first build takes a minute or two.');
  const child = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    signal,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream?.on('data', (chunk) => (output += chunk));
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0 || !existsSync(path.join(outputDirectory, 'index.html'))) {
    throw new Error(
      `expo export failed with exit code ${exitCode}:\n${stripVTControlCharacters(output)}`,
    );
  }
}

/** Resolves to the directory of an optimized web bundle, which is cached by a hash of its sources. */
export async function exportWebApp(signal?: AbortSignal): Promise<string> {
  const exportDirectory = path.join(EXPORTS_DIRECTORY, await hashSources());
  if (!existsSync(exportDirectory)) {
    const temporaryDirectory = `${exportDirectory}-${process.pid}`;
    try {
      await runExport(temporaryDirectory, signal);
      if (!existsSync(exportDirectory)) await rename(temporaryDirectory, exportDirectory);
    } finally {
      await rm(temporaryDirectory, { recursive: true, force: true });
    }
  }
  await utimes(exportDirectory, new Date(), new Date());
  await deleteOldExports();
  return exportDirectory;
}
