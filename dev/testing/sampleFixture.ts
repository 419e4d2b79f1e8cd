import { getOnlyRow } from '@fairsies/server/infrastructure/database/database';

import type { SampleFixture } from './sampleRequests';
import {
  createTestItem,
  createTestMatch,
  createTestMember,
  createTestPhoto,
  uploadTestPhoto,
  type TestMatch,
  type TestMember,
} from './testMember';
import type { TestServer } from './testServer';

/** Creates the rows of a `SampleFixture` that `firstMember` owns, and a reported third member. */
export async function createSampleFixture(
  server: TestServer,
): Promise<SampleFixture & TestMatch & { otherMember: TestMember }> {
  const [testMatch, otherMember] = await Promise.all([
    createTestMatch(server),
    createTestMember(server, { lat: 52.4, lng: 13.2 }),
  ]);
  const { firstMember, firstItem, match } = testMatch;
  const otherItem = await createTestItem(otherMember, { category: 'shoes' });
  await firstMember.api.createReport({
    body: { targetMemberId: otherMember.id, targetItemId: otherItem.id, reason: 'spam' },
  });
  const report = getOnlyRow(
    await server.queryRows<{ id: string }>('select id from reports where reporter_id = $1', [
      firstMember.id,
    ]),
  );
  return {
    ...testMatch,
    otherMember,
    itemId: firstItem.id,
    matchId: match.id,
    photoKey: (await uploadTestPhoto(firstMember)).photoKey,
    otherMemberId: otherMember.id,
    otherItemId: otherItem.id,
    reportId: report.id,
    photo: await createTestPhoto(),
  };
}
