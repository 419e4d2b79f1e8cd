import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const APP_DIRECTORY = path.join(__dirname, '../..');
export const REPOSITORY_DIRECTORY = path.dirname(APP_DIRECTORY);

/** Runs Expo CLI on the production project, with no network requests, and returns its output. */
export function runExpo(commandArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: {
      API_URL: 'https://api.example.com',
      ...process.env,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });
}
