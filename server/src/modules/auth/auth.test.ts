import { randomUUID } from 'node:crypto';

import { createApiClient } from '@fairsies/contract';
import { dumpTables } from '@fairsies/dev/testing/databaseDump';
import { findFreePort } from '@fairsies/dev/testing/testEnvironment';
import { createTestMember, signInTestMember } from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { connectTestSocket } from '@fairsies/dev/testing/testSocket';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { deleteExpiredRows } from '../system/systemRepository';

const server = await startTestServer({ rateLimits: { codesPerAddress: 3 } });
afterAll(() => server.close());
const api = createApiClient({ baseUrl: server.url });

async function requestCode(email = `${randomUUID()}@example.com`) {
  await api.startEmailSignIn({ body: { email } });
  const code = server.inbox.getLatestCode(email);
  return { email, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

const verifyCode = (email, code) =>
  api.verifyEmailSignIn({ body: { email, code, platform: 'ios' } });

describe('e-mail sign-in', () => {
  it('creates an account with an incomplete profile', async () => {
    const member = await signInTestMember(server, 'new@example.com');

    expect(await member.api.getMe()).toMatchObject({
      email: 'new@example.com',
      isProfileComplete: false,
      radiusKm: 25,
      isModerator: false,
    });
    await expect(member.api.getDeck()).rejects.toMatchObject({ code: 'PROFILE_INCOMPLETE' });
  });

  it('normalizes a typed address and a pasted code', async () => {
    const member = await signInTestMember(server, 'ana@example.com');
    await api.startEmailSignIn({ body: { email: ' Ana@Example.com ' } });
    const code = server.inbox.getLatestCode('ana@example.com');

    const session = await verifyCode('ANA@example.com', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(session.member.id).toBe(member.id);
  });

  it.each([
    'ana',
    'ana@example',
    'a@example.com, b@example.com',
    'a@example.com\r\nBcc: b@example.com',
  ])('returns 400 for the address %j', async (email) => {
    await expect(api.startEmailSignIn({ body: { email } })).rejects.toMatchObject({
      statusCode: 400,
      message: 'Enter an e-mail address like ana@example.com',
    });
  });

  it('accepts a code once, also from parallel requests', async () => {
    const { email, code } = await requestCode();

    const results = await Promise.allSettled([1, 2, 3].map(() => verifyCode(email, code)));

    expect(results.map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
      'rejected',
    ]);
  });

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong attempts the right code is %s', async (attemptCount, expectedStatus) => {
    const { email, code, wrongCode } = await requestCode();
    for (let index = 0; index < attemptCount; index++) {
      await expect(verifyCode(email, wrongCode)).rejects.toMatchObject({ code: 'CODE_INVALID' });
    }

    expect((await Promise.allSettled([verifyCode(email, code)]))[0].status).toBe(expectedStatus);
  });

  it('refuses a code after 10 minutes, and the cleanup job deletes it', async () => {
    const { email, code } = await requestCode();
    await server.queryRows(
      "update sign_in_codes set expires_at = expires_at - interval '10 minutes'",
    );

    await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'CODE_EXPIRED' });
    await requestCode();
    await deleteExpiredRows(server.context.database);
    expect(await server.queryRows('select from sign_in_codes')).toHaveLength(1);
  });

  it('stores neither a code nor a token in plain text', async () => {
    const { token } = await createTestMember(server);
    const { code } = await requestCode();

    const dump = await dumpTables(server);

    expect(JSON.stringify(dump)).not.toContain(token);
    expect(dump.sign_in_codes.join()).not.toContain(`,${code},`);
  });

  it('returns 429 past the limit for one address', async () => {
    const { email } = await requestCode();
    await requestCode(email);
    await requestCode(email);

    await expect(requestCode(email)).rejects.toMatchObject({
      statusCode: 429,
      message: expect.stringContaining('3 codes for one address'),
    });
  });

  it('returns 503 when the SMTP server is unreachable', async () => {
    const otherServer = await startTestServer({
      environment: { SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` },
    });
    onTestFinished(() => otherServer.close());

    await expect(signInTestMember(otherServer, 'ana@example.com')).rejects.toMatchObject({
      statusCode: 503,
      code: 'MAIL_UNAVAILABLE',
    });
  });
});

describe('rate limit by network', () => {
  async function getStatusCodes(environment, forwardedAddresses) {
    const limitedServer = await startTestServer({
      environment,
      rateLimits: { codesPerNetwork: 1 },
    });
    onTestFinished(() => limitedServer.close());
    const statusCodes = [];
    for (const address of forwardedAddresses) {
      const response = await fetch(`${limitedServer.url}/auth/email/start`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', 'x-forwarded-for': address },
        body: JSON.stringify({ email: 'ana@example.com' }),
      });
      statusCodes.push(response.status);
    }
    return statusCodes;
  }

  it('ignores X-Forwarded-For by default', async () => {
    expect(await getStatusCodes({}, ['192.0.2.1', '192.0.2.2'])).toEqual([204, 429]);
  });

  it('counts the address that a trusted proxy appended, and IPv6 by /64 prefix', async () => {
    const addresses = [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.9, 192.0.2.2',
      '2001:db8::1',
      '2001:db8::2',
      '2001:db8:0:1::1',
    ];

    expect(await getStatusCodes({ TRUSTED_PROXIES: '127.0.0.1' }, addresses)).toEqual([
      204, 204, 429, 204, 429, 204,
    ]);
  });
});

it("signs out one device, closes its socket, and keeps the other device's session", async () => {
  const firstDevice = await createTestMember(server);
  const secondDevice = await signInTestMember(server, firstDevice.email);
  const firstSocket = await connectTestSocket(server, firstDevice.token);
  const secondSocket = await connectTestSocket(server, secondDevice.token);
  onTestFinished(() => void secondSocket.close());

  await firstDevice.api.deleteSession();

  await expect.poll(() => firstSocket.connected).toBe(false);
  await expect(firstDevice.api.getMe()).rejects.toMatchObject({ statusCode: 401 });
  expect((await secondDevice.api.getMe()).id).toBe(firstDevice.id);
  expect(secondSocket.connected).toBe(true);
});
