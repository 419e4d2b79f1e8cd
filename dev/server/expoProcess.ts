import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { createRequire } from 'node:module';

import { DEV_DIRECTORY } from './directories';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs Expo CLI on the development project, with its telemetry and other requests off. */
export function spawnExpo(commandArguments: string[], options: SpawnOptions): ChildProcess {
  // A test runner's NODE_ENV and module loader must not reach the bundler.
  const { NODE_ENV, NODE_OPTIONS, ...environment } = process.env;
  return spawn(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    ...options,
    cwd: DEV_DIRECTORY,
    env: {
      ...environment,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...options.env,
    },
  });
}
