import { createTestItem } from '@fairsies/dev/testing/testMember';

import { expectNoSeriousViolations } from './support/accessibility';
import {
  createSeenMatch,
  getComposer,
  getMessage,
  sendMessageByApi,
  sendMessageInApp,
} from './support/chat';
import { getButton, getTopCard } from './support/deck';
import { interceptConnection } from './support/interceptConnection';
import { expect, test } from './support/memberFixtures';
import { confirmAction, getTab, openChat, openTab } from './support/navigation';

test('acceptance check 6: chat before a match', async ({ ana, ben, openApp }) => {
  await createTestItem(ana);
  await createTestItem(ben, { title: 'Leather boots' });
  const page = await openApp(ana);
  const messagingControls = page
    .getByRole('button', { name: /chat|message|hello|send/i })
    .or(page.getByRole('textbox'));

  await expect(getTopCard(page)).toContainText('Leather boots');
  await expect(messagingControls).toHaveCount(0);
  await getTopCard(page).getByRole('button').first().click();
  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(messagingControls).toHaveCount(0);
  await getButton(page, 'Want').click();

  await openTab(page, 'Matches');
  await expect(page.getByText('No matches yet')).toBeVisible();
  await expect(messagingControls).toHaveCount(0);
});

test('acceptance check 12: completing a swap', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  const [anaPage, benPage] = await Promise.all([openApp(firstMember), openApp(secondMember)]);
  await openChat(anaPage, 'Ben');
  await openChat(benPage, 'Ana');

  await getButton(anaPage, 'Mark swapped').click();
  await expect(anaPage.getByText('Waiting for them to confirm the swap')).toBeVisible();
  await expect(benPage.getByText('They marked it swapped')).toBeVisible();
  await getButton(benPage, 'Mark swapped').click();

  for (const page of [anaPage, benPage])
    await expect(page.getByText('Swap complete')).toBeVisible();
  expect((await firstMember.api.getMatch({ params: { id: match.id } })).status).toBe('swapped');
  await sendMessageInApp(anaPage, 'Thank you!');
  await expect(getMessage(benPage, 'Thank you!')).toBeVisible();
  for (const page of [anaPage, benPage]) {
    await getButton(page, 'Back').click();
    await openTab(page, 'My items');
    await expect(
      page.getByRole('button', { name: /^(Wool coat|Leather boots).*Swapped/ }),
    ).toBeVisible();
  }
});

test('delivers text as typed, and shows the money reminder to both members', async ({
  server,
  openApp,
}) => {
  const displayName = '<script>"سارة" 🧥</script>';
  const { firstMember, secondMember } = await createSeenMatch(server, { displayName });
  const [senderPage, recipientPage] = await Promise.all([
    openApp(firstMember),
    openApp(secondMember),
  ]);
  await openChat(senderPage, 'Ben');
  await openChat(recipientPage, displayName);
  await expect(recipientPage.getByRole('heading', { name: displayName })).toBeVisible();

  for (const text of [
    '<script>alert("hi")</script>',
    `It's "ours" 👩‍👩‍👧 & more`,
    'مرحبا، هل نتبادل؟',
    'I can PAY 20',
  ]) {
    await sendMessageInApp(senderPage, text);
    await expect(getMessage(recipientPage, text)).toContainText(/\d:\d\d/);
  }

  for (const page of [senderPage, recipientPage]) {
    await expect(page.getByTestId('message')).toHaveCount(4);
    await expect(page.getByText('Never send or ask for money')).toBeVisible();
  }
  await expectNoSeriousViolations(senderPage);
});

test('keeps a message of 1,001 characters in the composer, with an error', async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createSeenMatch(server)).firstMember);
  await openChat(page, 'Ben');

  await sendMessageInApp(page, 'a'.repeat(1001));
  await expect(page.getByRole('alert')).toContainText(
    'A message can have at most 1,000 characters',
  );
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getComposer(page)).toHaveValue('a'.repeat(1001));

  await getComposer(page).fill('🧥'.repeat(1000));
  await getComposer(page).press('Enter');
  await expect(getMessage(page, '🧥'.repeat(1000))).toContainText(/\d:\d\d/);
  await expect(getComposer(page)).toHaveValue('');
});

test('shows offline messages as Sending, then sends them once and catches up', async ({
  server,
  openApp,
}) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  await sendMessageByApi(secondMember, match, 'Hello');
  const page = await openApp(firstMember);
  await openChat(page, 'Ben');
  await expect(getMessage(page, 'Hello')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('Messages will send later')).toBeVisible();
  await sendMessageInApp(page, 'First');
  await sendMessageInApp(page, 'Second');
  await expect(getMessage(page, 'Second')).toContainText('Sending');
  await sendMessageByApi(secondMember, match, 'Missed');
  await page.context().setOffline(false);

  await expect(getMessage(page, 'Missed')).toBeVisible();
  await expect(page.getByText('Sending')).toHaveCount(0);
  await expect(page.getByTestId('message')).toHaveCount(4);
  const { messages } = await secondMember.api.listMessages({ params: { id: match.id } });
  expect(messages.map(({ body }) => body)).toEqual(['Hello', 'Missed', 'First', 'Second']);
});

test('refuses a queued message when the match was cancelled meanwhile', async ({
  server,
  openApp,
}) => {
  const { firstMember, secondMember } = await createSeenMatch(server);
  const [anaPage, benPage] = await Promise.all([openApp(firstMember), openApp(secondMember)]);
  await openChat(anaPage, 'Ben');
  await expect(anaPage.getByText('Start the conversation')).toBeVisible();
  await anaPage.context().setOffline(true);
  await expect(anaPage.getByText('Messages will send later')).toBeVisible();
  await sendMessageInApp(anaPage, 'Too late');

  await openChat(benPage, 'Ana');
  await confirmAction(benPage, 'Cancel match');
  await expect(benPage.getByText('This match is closed')).toBeVisible();
  await anaPage.context().setOffline(false);

  await expect(getMessage(anaPage, 'Too late')).toContainText('Not sent');
  await expect(anaPage.getByRole('alert')).toContainText('This match is closed');
  await expect(getComposer(anaPage)).toBeHidden();
  await expect(getButton(anaPage, 'Block')).toBeVisible();
  await expect(getButton(anaPage, 'Report')).toBeVisible();
});

test('counts unread messages, and pages through a long chat', async ({ server, openApp }) => {
  const { firstMember, secondMember, match } = await createSeenMatch(server);
  for (let index = 1; index < 80; index += 1)
    await sendMessageByApi(secondMember, match, `Message ${index}`);
  const page = await openApp(firstMember);
  await openTab(page, 'Matches');
  await expect(page.getByRole('button', { name: '79 unread, Message 79' })).toBeVisible();
  await expect(getTab(page, 'Matches')).toHaveAccessibleName('Matches, 1 new');
  await expectNoSeriousViolations(page);

  await sendMessageByApi(secondMember, match, 'Message 80');
  await getButton(
    page,
    'Chat with Ben, Wool coat for Leather boots, 80 unread, Message 80',
  ).click();
  await expect(getMessage(page, 'Message 80')).toBeInViewport();
  await sendMessageByApi(secondMember, match, 'Message 81');
  await expect(getMessage(page, 'Message 81')).toBeInViewport();

  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getMessage(page, 'Message 1')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 40_000 });
  await sendMessageInApp(page, 'Caught up');
  await expect(getMessage(page, 'Caught up')).toBeInViewport();

  await getButton(page, 'Back').click();
  await expect(
    getButton(page, 'Chat with Ben, Wool coat for Leather boots, You: Caught up'),
  ).toBeVisible();
  await expect(getTab(page, 'Matches')).toHaveAccessibleName('Matches');
});

test("shows Can't connect on Matches, and loads them when the server returns", async ({
  server,
  openApp,
}) => {
  const page = await openApp((await createSeenMatch(server)).firstMember);
  await expect(getTab(page, 'Deck')).toBeAttached();
  const connection = await interceptConnection(page, server.url);
  connection.state = 'offline';
  await page.reload();

  await openTab(page, 'Matches');
  await expect(page.getByRole('heading', { name: "Can't connect" })).toBeVisible();
  connection.state = 'online';

  await expect(page.getByRole('button', { name: 'Chat with Ben' })).toBeVisible();
});
