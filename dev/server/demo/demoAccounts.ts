import { readFile } from 'node:fs/promises';

import type { Item } from '@fairsies/contract';

import {
  createTestItem,
  signInTestMember,
  type ServerAddress,
  type TestMember,
} from '../../testing/testMember';
import type { CatalogEntry } from './catalog';

/** Members with an address in this domain are scripted. */
export const DEMO_EMAIL_SUFFIX = '@demo.fairsies.test';

/** Marks the first items of Ana and Ben. Demo members ignore them, so that the two match each other. */
export const TEST_LOGIN_CLIENT_ID = '00000000-0000-4000-8000-000000000001';

export type GetSession = (email: string) => Promise<TestMember>;

/** Returns a function that signs each address in once, by an e-mailed code. */
export function createSessionCache(server: ServerAddress): GetSession {
  const sessionsByEmail = new Map<string, TestMember>();
  return async (email) => {
    const session = sessionsByEmail.get(email) ?? (await signInTestMember(server, email));
    sessionsByEmail.set(email, session);
    return session;
  };
}

export async function postEntry(
  member: TestMember,
  { photoPath, valueUsd, ...fields }: CatalogEntry & { clientId?: string },
  value: number,
): Promise<Item> {
  return createTestItem(member, { ...fields, value, photo: await readFile(photoPath) });
}
