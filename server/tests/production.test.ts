import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';

import { createTestEnvironment, findFreePort } from '@fairsies/dev/testing/testEnvironment';
import { createTestMatch, uploadTestPhoto } from '@fairsies/dev/testing/testMember';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { bundleServer } from '../scripts/bundleServer';
import { resolveServerPath } from '../src/infrastructure/serverPaths';

const { variables, inbox, close } = await createTestEnvironment();
afterAll(close);
const buildDirectory = resolveServerPath('.data/test-build');
const port = await findFreePort();
const url = `http://127.0.0.1:${port}`;
const environment = {
  ...variables,
  PORT: String(port),
  PUBLIC_URL: url,
  // A directory below a file cannot be created, so no model is downloaded.
  MODEL_DIRECTORY: resolveServerPath('package.json/model'),
};

function runProgram(name, env, args = []) {
  return spawnSync(process.execPath, [`${buildDirectory}/${name}.js`, ...args], {
    env,
    encoding: 'utf8',
  });
}

beforeAll(async () => {
  await bundleServer(buildDirectory);
});

it.each([
  [{ SECRET_KEY: '' }, /^Set SECRET_KEY to at least 32 random characters\.\n$/],
  [
    { SECRET_KEY: 'short', PORT: 'http' },
    /^Set SECRET_KEY to at least 32 .* Set PORT to a port number\.\n$/,
  ],
  [{ MEDIA_DIRECTORY: '' }, /^Set either MEDIA_DIRECTORY or S3_BUCKET.*\n$/],
  [
    { DATABASE_URL: `postgres://127.0.0.1:${port}/none` },
    /^Cannot connect to PostgreSQL .* Set DATABASE_URL .*\n$/,
  ],
])('exits with one line for %j', (overrides, expectedOutput) => {
  const { status, stderr } = runProgram('main', { ...environment, ...overrides });

  expect(stderr).toMatch(expectedOutput);
  expect(status).toBe(1);
});

it('serves the API without a model, grants a moderator, and exits with 0 on SIGTERM', async () => {
  const child = spawn(process.execPath, [`${buildDirectory}/main.js`], {
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  await expect
    .poll(async () => (await fetch(`${url}/health`)).status, { timeout: 40_000 })
    .toBe(200);

  const { firstMember, match } = await createTestMatch({ url, inbox });
  expect(match.status).toBe('open');
  await expect(
    firstMember.api.suggestItem({ body: await uploadTestPhoto(firstMember) }),
  ).rejects.toMatchObject({ statusCode: 503 });

  for (const [args, isModerator] of [
    [[], true],
    [['--revoke'], false],
  ]) {
    runProgram('grantModerator', { DATABASE_URL: variables.DATABASE_URL }, [
      firstMember.email.toUpperCase(),
      ...args,
    ]);
    await expect.poll(() => firstMember.api.getMe()).toMatchObject({ isModerator });
  }

  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
}, 180_000);
