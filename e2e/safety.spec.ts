import { createTestItem, createTestModerator } from '@fairsies/dev/testing/testMember';

import { expectNoSeriousViolations } from './support/accessibility';
import { createSeenMatch, getComposer, getMessage, sendMessageByApi } from './support/chat';
import { getButton, getTopCard } from './support/deck';
import { expect, test } from './support/memberFixtures';
import { confirmAction, getTab, openChat, openTab } from './support/navigation';

test('acceptance check 7: privacy of e-mail', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  await createTestItem(secondMember, { title: 'Desk lamp' });
  const page = await openApp(firstMember);
  const receivedTexts: string[] = [];
  await page.route(`${server.url}/**`, async (route) => {
    const response = await route.fetch();
    receivedTexts.push(await response.text());
    await route.fulfill({ response });
  });
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => receivedTexts.push(String(payload))),
  );
  await page.reload();

  await expect(getTopCard(page)).toContainText('Ben');
  await getTopCard(page).getByRole('button').first().click();
  await expect(getButton(page, 'Back')).toBeVisible();
  receivedTexts.push(await page.content());
  await getButton(page, 'Back').click();
  await openChat(page, 'Ben');
  await sendMessageByApi(secondMember, match, 'Hello');
  await expect(getMessage(page, 'Hello')).toBeVisible();
  receivedTexts.push(await page.content());

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  const receivedText = receivedTexts.join('\n');
  expect(receivedText).toContain(secondMember.id);
  expect(receivedText).not.toContain(secondMember.email);
});

test('acceptance check 8: block', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  await createTestItem(secondMember, { title: 'Desk lamp' });
  const [anaPage, benPage] = await Promise.all([openApp(firstMember), openApp(secondMember)]);
  await expect(getTopCard(anaPage)).toContainText('Desk lamp');
  await openChat(anaPage, 'Ben');
  await openChat(benPage, 'Ana');

  await confirmAction(anaPage, 'Block');

  for (const page of [benPage, anaPage]) {
    await expect(page.getByText('This match is closed')).toBeVisible();
    await expect(getComposer(page)).toBeHidden();
    await getButton(page, 'Back').click();
    await openTab(page, 'My items');
    await expect(
      page.getByRole('button', { name: /^(Wool coat|Leather boots).*Active/ }),
    ).toBeVisible();
    await openTab(page, 'Deck');
    await expect(page.getByText('No more items near you')).toBeVisible();
  }
  expect((await firstMember.api.getMatch({ params: { id: match.id } })).status).toBe('cancelled');
});

test("returns a member's items to the deck after unblocking", async ({ ana, ben, openApp }) => {
  await createTestItem(ben, { title: 'Desk lamp' });
  await ana.api.createBlock({ body: { blockedId: ben.id } });
  const page = await openApp(ana);
  await openTab(page, 'Settings');
  await expect(getButton(page, 'Blocked members')).toBeVisible();
  await expect(getButton(page, 'Moderation')).toBeHidden();
  await getButton(page, 'Blocked members').click();
  await expect(getButton(page, 'Unblock Ben')).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Unblock Ben').click();

  await getButton(page, 'Back to Settings').click();
  await openTab(page, 'Deck');
  await expect(getTopCard(page)).toContainText('Desk lamp');
});

test('sends a report from a chat to the queue, where a moderator hides and restores the item', async ({
  server,
  openApp,
}) => {
  const { firstMember, secondMember } = await createSeenMatch(server);
  const getItemStatus = async () => (await secondMember.api.listItems()).items[0]?.status;
  const anaPage = await openApp(firstMember);
  await openChat(anaPage, 'Ben');
  await getButton(anaPage, 'Report').click();
  await anaPage.getByRole('radio', { name: 'Asking for money' }).click();
  await anaPage.getByLabel('Note (optional)').fill('Asked for <b>€20</b>');
  await expectNoSeriousViolations(anaPage);
  // A keyboard shrinks the sheet's container as this resize does.
  await anaPage.setViewportSize({ width: 402, height: 500 });
  await expect
    .poll(async () => (await getButton(anaPage, 'Close').boundingBox())?.y)
    .toBeLessThan(60);
  await getButton(anaPage, 'Send report').click();
  await expect(anaPage.getByText('Report sent')).toBeVisible();

  const page = await openApp(await createTestModerator(server));
  await openTab(page, 'Settings');
  await getButton(page, 'Moderation').click();
  await expect(page.getByTestId('report')).toContainText(
    /Asking for money.*Ben.*Leather boots.*Asked for <b>€20<\/b>/,
  );
  await expectNoSeriousViolations(page);
  await confirmAction(page, 'Hide item');
  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await getItemStatus()).toBe('hidden');
  await expect(anaPage.getByText('This match is closed')).toBeVisible();

  await page.getByRole('radio', { name: 'Actioned' }).click();
  await getButton(page, 'Restore item').click();
  await expect(page.getByText('Item restored')).toBeVisible();
  expect(await getItemStatus()).toBe('matched');
});

test('dismisses a report, then suspends and reinstates its member', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await ana.api.createReport({ body: { targetMemberId: ben.id, reason: 'no_show' } });
  const [page, benPage] = await Promise.all([
    openApp(await createTestModerator(server)),
    openApp(ben),
  ]);
  await openTab(page, 'Settings');
  await getButton(page, 'Moderation').click();
  await getButton(page, 'Dismiss').click();
  await expect(page.getByText('No open reports')).toBeVisible();
  await page.getByRole('radio', { name: 'Dismissed' }).click();

  await confirmAction(page, 'Suspend member');
  await expect(benPage.getByText('Your account is suspended')).toBeVisible();
  await expect(benPage.getByRole('button')).toHaveText([
    /Check again/,
    /Sign out/,
    /Delete account/,
  ]);
  await expectNoSeriousViolations(benPage);

  await getButton(page, 'Reinstate member').click();
  await expect(page.getByText('Member reinstated')).toBeVisible();
  await getButton(benPage, 'Check again').click();
  await expect(getTab(benPage, 'Deck')).toBeVisible();
});
