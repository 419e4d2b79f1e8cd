import { readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
// Source map paths start at the repository root.
const ENTRY_SOURCE = '/app/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|e2e|benchmarks|server)\//;

function readOutputFile(relativePath: string): string {
  return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8');
}

/** Exports the iOS and Android bundles and finds the modules that must not ship in them. */
export function findBundleProblems(): string[] {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeFlags =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags]);
  const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));

  return ['ios', 'android'].flatMap((platform) => {
    const sources: string[] = JSON.parse(
      readOutputFile(`${fileMetadata[platform].bundle}.map`),
    ).sources;
    if (!sources.includes(ENTRY_SOURCE))
      return [`The ${platform} source map lacks ${ENTRY_SOURCE}`];
    return sources
      .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
      .map((source) => `The ${platform} bundle contains ${source}`);
  });
}
