import { createTestItem, createTestMatch, swipeItem } from '@fairsies/dev/testing/testMember';

import { expectNoSeriousViolations } from './support/accessibility';
import { createNumberedItems, getButton, getTopCard, swipeTopCard } from './support/deck';
import { getField, openReview, postListing } from './support/listing';
import { expect, test } from './support/memberFixtures';
import { getTab, openTab } from './support/navigation';

const BOOTS = { title: 'Leather boots', category: 'shoes', value: 60 } as const;
const MATCH_MOMENT = { name: "It's a match!" };

test('acceptance check 4: mutual match', async ({ ana, ben, openApp }) => {
  await createTestItem(ana);
  await createTestItem(ben, BOOTS);
  const [anaPage, benPage] = [await openApp(ana), await openApp(ben)];

  await expect(getTopCard(anaPage)).toContainText('Fair for your Wool coat');
  expect(await swipeTopCard(anaPage, 'Want')).toBe('Leather boots');
  expect(await swipeTopCard(benPage, 'Want')).toBe('Wool coat');

  for (const page of [anaPage, benPage]) {
    const matchMoment = page.getByRole('dialog', MATCH_MOMENT);
    await expect(matchMoment).toContainText('Wool coat');
    await expect(matchMoment).toContainText('Leather boots');
  }
  await expectNoSeriousViolations(anaPage);
  for (const page of [anaPage, benPage]) await getButton(page, 'Say hello').click();
  await anaPage.getByRole('textbox').fill('Hello Ben');
  await getButton(anaPage, 'Send').click();
  await expect(benPage.getByText('Hello Ben')).toBeVisible();

  await getButton(benPage, 'Back').click();
  await expect(getButton(benPage, 'Undo')).toBeDisabled();
  await expect(benPage.getByRole('dialog', MATCH_MOMENT)).toBeHidden();
});

test('acceptance check 5: out-of-range items', async ({ ana, ben, openApp }) => {
  const coat = await createTestItem(ana);
  const page = await openApp(ben);
  await expect(getTopCard(page)).toContainText('Wool coat');

  await openReview(page);
  await getField(page, 'Title').fill('Keyring');
  await getField(page, 'Value').fill('5');
  await postListing(page);
  await openTab(page, 'Deck');

  await expect(page.getByText('No more items near you')).toBeVisible();
  await expect(page.getByText('Wool coat')).toBeHidden();
  await swipeItem(ana, (await ben.api.listItems()).items[0]!);
  await swipeItem(ben, coat);
  expect((await ben.api.listMatches()).matches).toEqual([]);
});

test('acceptance check 10: match during listing', async ({ ana, ben, openApp }) => {
  const coat = await createTestItem(ana);
  await swipeItem(ana, await createTestItem(ben, BOOTS));
  const page = await openApp(ana);
  await openReview(page);
  await getField(page, 'Description').fill('Barely worn');

  await swipeItem(ben, coat);

  await expect(page.getByTestId('toast')).toContainText('New match with Ben');
  await expect(getTab(page, 'Matches')).toHaveAccessibleName('Matches, 1 new');
  await expect(getField(page, 'Description')).toBeFocused();
  await expect(getField(page, 'Title')).toHaveValue('Denim jacket');
  await postListing(page);
  expect((await ana.api.listItems()).items[0]).toMatchObject({
    title: 'Denim jacket',
    description: 'Barely worn',
  });

  await openTab(page, 'Deck');
  await expect(page.getByText('No more items near you')).toBeVisible();
  await expect(page.getByRole('dialog', MATCH_MOMENT)).toBeHidden();
});

test('a match made while the member was away shows once', async ({ server, openApp }) => {
  const { secondMember } = await createTestMatch(server);
  const page = await openApp(secondMember);

  await getButton(page, 'Keep swiping').click();
  await expect(page.getByRole('dialog', MATCH_MOMENT)).toBeHidden();
  await expect
    .poll(async () => (await secondMember.api.getMatchSummary()).unseenMatches)
    .toEqual([]);
  await page.reload();

  await expect(getTab(page, 'Matches')).toHaveAccessibleName('Matches, 1 new');
  await expect(page.getByRole('dialog', MATCH_MOMENT)).toBeHidden();
});

test('an offline undo of a want that then matches is refused with the reason', async ({
  ana,
  ben,
  openApp,
}) => {
  await swipeItem(ben, await createTestItem(ana));
  await createTestItem(ben, BOOTS);
  const page = await openApp(ana);
  await expect(getTopCard(page)).toBeVisible();

  await page.context().setOffline(true);
  await swipeTopCard(page, 'Want');
  await getButton(page, 'Undo').click();
  await page.context().setOffline(false);

  await expect(page.getByTestId('toast')).toContainText(/match/);
  await getButton(page, 'Keep swiping').click();
  await expect(page.getByText('No more items near you')).toBeVisible();
});

test('Wants says what to list next, and a removed want returns to the deck', async ({
  ana,
  ben,
  openApp,
}) => {
  for (const item of await createNumberedItems(ben, 2, { value: 60 })) await swipeItem(ana, item);
  const page = await openApp(ana);

  await getButton(page, 'Wants').click();
  await expect(
    page.getByText('Something worth about €60 would be fair for 2 of your wants'),
  ).toBeVisible();
  await expectNoSeriousViolations(page);
  await getButton(page, 'Remove Item 001').click();
  await expect(page.getByText('would be fair for 1 of your wants')).toBeVisible();
  await page.getByRole('button', { name: /^Item 002/ }).click();
  await getButton(page, 'Remove want').click();
  await expect.poll(async () => (await ana.api.listWants()).wants).toEqual([]);
  await getButton(page, 'Start swiping').click();

  const titles = [await swipeTopCard(page, 'Pass'), await swipeTopCard(page, 'Pass')];
  expect(titles.sort()).toEqual(['Item 001', 'Item 002']);
});
