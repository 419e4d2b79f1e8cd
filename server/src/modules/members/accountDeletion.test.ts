import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';

import { dumpTables, waitForJobs } from '@fairsies/dev/testing/databaseDump';
import { findInvariantViolations } from '@fairsies/dev/testing/matchingInvariants';
import {
  createTestItem,
  createTestMatch,
  createTestMember,
  signInTestMember,
  uploadTestPhoto,
} from '@fairsies/dev/testing/testMember';
import { startTestServer } from '@fairsies/dev/testing/testServer';
import { afterAll, expect, it } from 'vitest';

import { deleteExpiredRows } from '../system/systemRepository';

const server = await startTestServer();
afterAll(() => server.close());

async function readStoredText() {
  await waitForJobs(server);
  return JSON.stringify([
    await dumpTables(server),
    await readdir(server.context.config.storage.directory),
  ]);
}

it('leaves no personal data in any table or in the photo store, and keeps reports', async () => {
  const { firstMember: member, secondMember, firstItem, match } = await createTestMatch(server);
  const thirdMember = await createTestMember(server);
  const avatar = await uploadTestPhoto(member);
  const unusedUpload = await uploadTestPhoto(member);
  const { lng } = await member.api.updateMe({
    body: {
      displayName: 'SecretName',
      city: 'SecretCity',
      lat: 52.4,
      lng: 13.1,
      avatarKey: avatar.photoKey,
    },
  });
  const item = await createTestItem(member, {
    title: 'SecretTitle',
    description: 'SecretDescription',
  });
  await member.api.setPushHandle({ body: { pushHandle: 'SecretHandle' } });
  await member.api.sendMessage({
    params: match,
    body: { clientId: randomUUID(), body: 'SecretMessage' },
  });
  await secondMember.api.sendMessage({
    params: match,
    body: { clientId: randomUUID(), body: 'Reply' },
  });
  await member.api.createBlock({ body: { blockedId: thirdMember.id } });
  await member.api.createReport({
    body: { targetMemberId: thirdMember.id, reason: 'spam', note: 'SecretNote' },
  });
  await secondMember.api.createReport({
    body: {
      targetMemberId: member.id,
      targetItemId: item.id,
      reason: 'no_show',
      note: 'SecretName never came',
    },
  });
  const personalValues = [
    member.email,
    String(lng),
    ...['Name', 'City', 'Title', 'Description', 'Handle', 'Message', 'Note'].map(
      (suffix) => `Secret${suffix}`,
    ),
    ...[avatar, unusedUpload, item, firstItem].map(({ photoKey }) => photoKey),
  ];
  const textBefore = await readStoredText();
  expect(personalValues.filter((value) => textBefore.includes(value))).toEqual(personalValues);

  await member.api.deleteMe();

  await expect(member.api.getMe()).rejects.toMatchObject({ statusCode: 401 });
  await waitForJobs(server);
  await secondMember.api.createReport({
    body: { targetMemberId: member.id, reason: 'other', note: 'SecretName left' },
  });
  const textAfter = await readStoredText();
  expect(personalValues.filter((value) => textAfter.includes(value))).toEqual([]);
  expect(await server.queryRows('select reason from reports order by created_at')).toEqual([
    { reason: 'spam' },
    { reason: 'no_show' },
    { reason: 'other' },
  ]);
  expect(await server.queryRows('select from blocks union all select from swipes')).toEqual([]);
  expect(await secondMember.api.getMatch({ params: match })).toMatchObject({
    status: 'cancelled',
    theirItem: null,
    otherMember: { displayName: 'Deleted member', avatarUrl: null, isDeleted: true },
  });
  expect((await secondMember.api.listMessages({ params: match })).messages).toMatchObject([
    { body: '', isDeleted: true },
    { body: 'Reply', isDeleted: false },
  ]);
  expect(await findInvariantViolations(server)).toEqual({});
});

it('refuses the address for 30 days, then creates a new account for it', async () => {
  const member = await createTestMember(server);
  await member.api.deleteMe();
  const advanceDays = async (dayCount) => {
    await server.queryRows(
      'update deleted_accounts set expires_at = expires_at - make_interval(days => $1)',
      [dayCount],
    );
    await deleteExpiredRows(server.context.database);
  };

  await advanceDays(29);
  await expect(signInTestMember(server, member.email)).rejects.toMatchObject({
    code: 'ACCOUNT_DELETED',
  });

  await advanceDays(2);
  expect(await server.queryRows('select from deleted_accounts')).toEqual([]);
  expect((await signInTestMember(server, member.email)).id).not.toBe(member.id);
});
