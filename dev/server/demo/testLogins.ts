import path from 'node:path';

import { ApiError, getCountryCurrency } from '@fairsies/contract';
import { grantModerator } from '@fairsies/server/modules/moderation/moderationRepository';
import { estimateValue } from '@fairsies/server/modules/suggestions/valueEstimate';

import { TEST_LOGIN_NAMES, type TestLoginName } from '../../panel/protocol';
import { signInTestMember, type TestMember } from '../../testing/testMember';
import type { CatalogEntry } from './catalog';
import { postEntry, TEST_LOGIN_CLIENT_ID } from './demoAccounts';
import type { DemoServer } from './demoCommunity';
import { ensureIllustrations, ILLUSTRATION_DIRECTORY } from './illustrations';

const HOME = { country: 'DE', city: 'Berlin', lat: 52.52, lng: 13.405 };

/** Ana's and Ben's items are fair for each other. */
const FIRST_ITEMS: Partial<Record<TestLoginName, CatalogEntry>> = {
  Ana: {
    title: 'Student violin',
    category: 'other',
    condition: 'good',
    valueUsd: 90,
    photoPath: path.join(ILLUSTRATION_DIRECTORY, 'violin.jpg'),
  },
  Ben: {
    title: 'Boxing gloves',
    category: 'sports',
    condition: 'like_new',
    valueUsd: 65,
    photoPath: path.join(ILLUSTRATION_DIRECTORY, 'boxing-glove.jpg'),
  },
};

/** A deleted account's address is refused for 30 days, so the login moves on to a numbered one. */
async function signInAvailableAddress(
  server: DemoServer,
  name: TestLoginName,
  index = 0,
): Promise<TestMember> {
  try {
    const member = await signInTestMember(
      server,
      `${name.toLowerCase()}${index || ''}@fairsies.test`,
    );
    // The code is used up, so the panel need not list it.
    const { messages } = server.inbox;
    messages.splice(
      messages.findLastIndex(({ to }) => to === member.email),
      1,
    );
    return member;
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'ACCOUNT_DELETED')) throw error;
    return signInAvailableAddress(server, name, index + 1);
  }
}

/** Starts a new session for a test login, and creates its account on first use. */
export async function signInTestLogin(
  server: DemoServer,
  name: TestLoginName,
): Promise<TestMember> {
  const member = await signInAvailableAddress(server, name);
  if (name === 'Mo') await grantModerator(server.context.database, member.email);
  if ((await member.api.getMe()).isProfileComplete) return member;

  await member.api.updateMe({ body: { displayName: name, ...HOME } });
  const entry = FIRST_ITEMS[name];
  if (entry) {
    await ensureIllustrations([entry.photoPath]);
    await postEntry(
      member,
      { ...entry, clientId: TEST_LOGIN_CLIENT_ID },
      estimateValue(entry, getCountryCurrency(HOME.country)),
    );
  }
  return member;
}

export async function seedTestLogins(server: DemoServer): Promise<void> {
  for (const name of TEST_LOGIN_NAMES) await signInTestLogin(server, name);
}
