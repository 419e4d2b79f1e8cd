import { randomBytes, randomInt } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startMailInbox, type MailInbox } from '../server/mailInbox';
import { isPortInUse } from '../server/network';
import { createTestDatabase } from './testDatabase';

/** A database, an inbox and a photo directory that one or more servers can share. */
export interface TestEnvironment {
  variables: Record<
    'DATABASE_URL' | 'SMTP_URL' | 'MAIL_FROM' | 'SECRET_KEY' | 'MEDIA_DIRECTORY',
    string
  >;
  inbox: MailInbox;
  close(): Promise<void>;
}

/** Returns a free port below the ephemeral range, where no outgoing connection can take it meanwhile. */
export async function findFreePort(): Promise<number> {
  const port = randomInt(12_000, 32_000);
  return (await isPortInUse(port, '127.0.0.1')) ? findFreePort() : port;
}

export async function createTestEnvironment(): Promise<TestEnvironment> {
  const database = await createTestDatabase();
  const inbox = await startMailInbox();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'fairsies-media-'));
  return {
    variables: {
      DATABASE_URL: database.url,
      SMTP_URL: inbox.smtpUrl,
      MAIL_FROM: 'Fairsies <hello@fairsies.test>',
      SECRET_KEY: randomBytes(32).toString('hex'),
      MEDIA_DIRECTORY: mediaDirectory,
    },
    inbox,
    async close() {
      await Promise.all([
        database.drop(),
        inbox.close(),
        rm(mediaDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
