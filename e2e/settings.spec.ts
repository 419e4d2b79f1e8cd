import {
  createTestItem,
  createTestMember,
  signInTestMember,
} from '@fairsies/dev/testing/testMember';

import { expectNoSeriousViolations } from './support/accessibility';
import { createSeenMatch, getMessage, sendMessageByApi, sendMessageInApp } from './support/chat';
import { getButton } from './support/deck';
import { expect, test } from './support/memberFixtures';
import { openChat, openTab, tapSignOut } from './support/navigation';
import { signInByEmail } from './support/signIn';

test('acceptance check 9: single-device sign-out', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  const firstPhone = await openApp(firstMember);
  const secondPhone = await openApp(await signInTestMember(server, firstMember.email));
  await openChat(secondPhone, 'Ben');

  await tapSignOut(firstPhone);

  await expect(getButton(firstPhone, 'Continue with e-mail')).toBeVisible();
  await expect
    .poll(() => firstMember.api.getMe().catch((error) => error.code))
    .toBe('UNAUTHENTICATED');
  await expect.poll(() => firstPhone.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await sendMessageByApi(secondMember, match, 'Still there?');
  await expect(getMessage(secondPhone, 'Still there?')).toBeVisible();
});

test('acceptance check 11: account deletion', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  await createTestItem(firstMember, { title: 'Desk lamp', category: 'homeware' });
  await sendMessageByApi(firstMember, match, 'I live on Elm Street');
  const neighbor = await createTestMember(server, { displayName: 'Cleo' });
  const listDeckTitles = async () => (await neighbor.api.getDeck()).cards.map((card) => card.title);
  expect(await listDeckTitles()).toEqual(['Desk lamp']);
  const [anaPage, benPage] = await Promise.all([openApp(firstMember), openApp(secondMember)]);
  await openChat(benPage, 'Ana');
  await expect(getMessage(benPage, 'I live on Elm Street')).toBeVisible();

  await openTab(anaPage, 'Settings');
  await getButton(anaPage, 'Delete account').click();
  await expect(getButton(anaPage, 'Delete my account')).toBeDisabled();
  await anaPage.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectNoSeriousViolations(anaPage);
  await getButton(anaPage, 'Delete my account').click();

  await expect(anaPage.getByText(/account (has been|was) deleted/)).toBeVisible();
  await signInByEmail(anaPage, server, firstMember.email);
  await expect(anaPage.getByRole('alert')).toContainText('deleted');
  expect(await listDeckTitles()).toEqual(['Leather boots']);
  await expect(benPage.getByRole('heading', { name: 'Deleted member' })).toBeVisible();
  await expect(getMessage(benPage, 'Message removed')).toBeVisible();
  await expect(benPage.getByText('Elm Street')).toHaveCount(0);
});

test('asks before an offline sign-out discards a message, and revokes the session later', async ({
  server,
  openApp,
}) => {
  const { firstMember } = await createSeenMatch(server);
  const page = await openApp(firstMember);
  await openChat(page, 'Ben');
  await page.context().setOffline(true);
  await expect(page.getByText('Messages will send later')).toBeVisible();
  await sendMessageInApp(page, 'Unsent');
  await getButton(page, 'Back').click();

  await tapSignOut(page);
  await expect(page.getByText('Signing out now discards 1 unsent message.')).toBeVisible();
  await getButton(page, 'Discard and sign out').click();
  await expect(getButton(page, 'Continue with e-mail')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => firstMember.api.getMe().catch((error) => error.code))
    .toBe('UNAUTHENTICATED');
});

test('saves the radius, notification toggles and profile, and reverts a failed change', async ({
  server,
  ana,
  openApp,
}) => {
  const page = await openApp(ana);
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: '100 km' }).click();
  await page.getByRole('switch', { name: 'New messages' }).click();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Edit profile, Ana').click();
  await page.getByLabel('Display name').fill('Ana María');
  await page.getByLabel('Country').selectOption('Switzerland');
  await expectNoSeriousViolations(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Edit profile, Ana María')).toBeVisible();
  expect(await ana.api.getMe()).toMatchObject({
    currency: 'CHF',
    city: 'Berlin',
    radiusKm: 100,
    notifyOnMatch: true,
    notifyOnMessage: false,
  });
  expect(await server.queryRows('select push_handle from devices')).toEqual([
    { push_handle: expect.any(String) },
  ]);

  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'New matches' }).click();
  await expect(page.getByTestId('toast')).toContainText("Can't connect");
  await expect(page.getByRole('switch', { name: 'New matches' })).toBeChecked();
});
