import { createTestMember, type TestMember } from '@fairsies/dev/testing/testMember';

import { test as baseTest } from './fixtures';

/** Adds two members with complete profiles in the same city. */
export const test = baseTest.extend<{ ana: TestMember; ben: TestMember }>({
  ana: async ({ server }, use) => use(await createTestMember(server, { displayName: 'Ana' })),
  ben: async ({ server }, use) => use(await createTestMember(server, { displayName: 'Ben' })),
});

export { expect } from './fixtures';
