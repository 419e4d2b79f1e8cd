import { sendMalformedInput } from '@fairsies/dev/testing/malformedInput';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { expect, it, onTestFinished } from 'vitest';

it(
  'refuses 1,000 malformed requests and socket events with a 4xx and changes no row',
  { timeout: 180_000 },
  async () => {
    const server = await startTestServer();
    onTestFinished(() => server.close());

    expect(await sendMalformedInput(server, 1000, 1)).toMatchObject({
      malformedCount: 1000,
      failures: [],
      changedTables: [],
    });
  },
);
