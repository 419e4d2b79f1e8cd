import { createTestItem, createTestMember } from '@fairsies/dev/testing/testMember';

import { expectNoSeriousViolations } from './support/accessibility';
import {
  createNumberedItems,
  dragTopCard,
  getButton,
  getTopCard,
  getTopCardTitle,
  listRecordedSwipes,
  swipeTopCard,
} from './support/deck';
import { delayResponses } from './support/delayResponses';
import { expect, test } from './support/memberFixtures';
import { openTab } from './support/navigation';

const EMPTY_MESSAGE = 'No more items near you — widen your radius.';

test('acceptance check 1: fresh install, new account', async ({ ana, ben, openApp }) => {
  await createTestItem(ben, { condition: 'like_new', description: 'Size M, <b>warm</b>' });
  const page = await openApp(ana);

  await expect(page.getByText('List an item to start matching')).toBeVisible();
  for (const text of ['Wool coat', 'Clothes', 'Like new', '€80', '1 km', 'Ben']) {
    await expect(getTopCard(page)).toContainText(text);
  }
  await expectNoSeriousViolations(page);

  await getTopCard(page).getByText('Wool coat').click();
  await expect(page.getByText('Size M, <b>warm</b>')).toBeVisible();
  await expect(page.getByText('To match, list something valued €40–160')).toBeVisible();
  await expectNoSeriousViolations(page);

  await getButton(page, 'Want').click();
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await expectNoSeriousViolations(page);
  await expect
    .poll(async () => (await ana.api.listWants()).wants)
    .toMatchObject([{ title: 'Wool coat' }]);
});

test('a drag shows its stamp and records its direction, and a short drag records nothing', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 3);
  const page = await openApp(ana);
  const firstTitle = await getTopCardTitle(page);
  await expectNoSeriousViolations(page);

  await dragTopCard(page, -28);
  await page.mouse.up();
  await dragTopCard(page, 180);
  await expect(getTopCard(page).getByTestId('want-stamp')).toHaveCSS('opacity', '1');
  await expect(getTopCard(page).getByTestId('pass-stamp')).toHaveCSS('opacity', '0');
  await page.mouse.up();
  await expect(getTopCard(page)).not.toContainText(firstTitle);
  const secondTitle = await getTopCardTitle(page);
  await dragTopCard(page, -180);
  await page.mouse.up();

  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual([
      { title: firstTitle, direction: 'want' },
      { title: secondTitle, direction: 'pass' },
    ]);
  await expect(getButton(page, 'Back')).toBeHidden();
});

test('a page that arrives during a drag does not change the dragged card', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 22);
  const page = await openApp(ana);
  const nextPage = await delayResponses(page, /\/deck\?.*cursor=/);
  for (let index = 0; index < 5; index += 1) await swipeTopCard(page, 'Pass');
  await nextPage.firstResponse;
  const title = await getTopCardTitle(page);

  await dragTopCard(page, 180);
  await nextPage.release();
  await expect(getTopCard(page)).toContainText(title);
  await page.mouse.up();

  await expect
    .poll(async () => (await listRecordedSwipes(server, ana)).slice(5))
    .toEqual([{ title, direction: 'want' }]);
});

test('a card that is leaving lets the next drag reach the top card', async ({
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 2);
  const page = await openApp(ana);
  await expect(getTopCard(page)).toBeVisible();

  const isTopCardHit = await getButton(page, 'Pass').evaluate(async (button: HTMLElement) => {
    const box = document.querySelector('[data-testid=top-card]')!.getBoundingClientRect();
    button.click();
    await new Promise(requestAnimationFrame);
    const target = document.elementFromPoint(box.x + box.width / 2, box.y + box.height / 2);
    return target!.closest('[data-testid=top-card]') !== null;
  });

  expect(isTopCardHit).toBe(true);
});

test('very fast taps record each displayed card once', async ({ server, ana, ben, openApp }) => {
  await createNumberedItems(ben, 12);
  const page = await openApp(ana);
  await expect(getTopCard(page)).toBeVisible();

  const displayedTitles = await getButton(page, 'Want').evaluate(async (button: HTMLElement) => {
    const titles = [];
    for (let index = 0; index < 10; index += 1) {
      titles.push(
        document.querySelector('[data-testid=top-card]')!.textContent!.match(/Item \d{3}/)![0],
      );
      // The second tap comes before the next card has rendered.
      button.click();
      button.click();
      await new Promise(requestAnimationFrame);
    }
    return titles;
  });

  expect(new Set(displayedTitles).size).toBe(10);
  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual(displayedTitles.map((title) => ({ title, direction: 'want' })));
});

test('each undo restores one card, also from the empty state', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 3);
  const page = await openApp(ana);
  await expect(getButton(page, 'Undo')).toBeDisabled();
  const titles = [];
  for (let index = 0; index < 3; index += 1) titles.push(await swipeTopCard(page, 'Pass'));
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await getButton(page, 'Undo').click();
  await expect(getTopCard(page)).toContainText(titles[2]!);
  await getButton(page, 'Undo').click();
  await expect(getTopCard(page).getByText(titles[1]!)).toBeInViewport({ ratio: 1 });
  await swipeTopCard(page, 'Want');

  await expect(getTopCard(page).getByText(titles[2]!)).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual([
      { title: titles[0], direction: 'pass' },
      { title: titles[1], direction: 'want' },
    ]);
});

test('the last card stays gone while its swipe is unsent, and a new card fills the empty deck', async ({
  ana,
  ben,
  openApp,
}) => {
  await createTestItem(ben);
  const page = await openApp(ana);
  await page.route(/\/swipes$/, (route) => route.abort());
  await swipeTopCard(page, 'Pass');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();

  await createTestItem(ben, { title: 'Desk lamp' });
  await openTab(page, 'My items');
  await openTab(page, 'Deck');

  expect(await swipeTopCard(page, 'Pass')).toBe('Desk lamp');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});

test('a slow response for the previous filter does not fill the deck', async ({
  ana,
  ben,
  openApp,
}) => {
  await createTestItem(ben, { title: 'Leather boots', category: 'shoes' });
  await createTestItem(ben);
  const page = await openApp(ana);
  const shoesPage = await delayResponses(page, /\/deck\?category=shoes/);

  await page.getByRole('radio', { name: 'Shoes' }).click();
  await shoesPage.firstResponse;
  await page.getByRole('radio', { name: 'Clothes' }).click();
  await expect(getTopCard(page)).toContainText('Wool coat');
  await shoesPage.release();

  expect(await swipeTopCard(page, 'Pass')).toBe('Wool coat');
  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
  await getButton(page, 'Show all categories').click();
  await expect(getTopCard(page)).toContainText('Leather boots');
});

test('the empty state widens to the next radius that has items', async ({
  server,
  ana,
  openApp,
}) => {
  await createNumberedItems(await createTestMember(server, { lat: 53.2, lng: 13.405 }), 2);
  const page = await openApp(ana);

  await getButton(page, 'Widen to 100 km · 2 items').click();
  await expect(getTopCard(page)).toBeVisible();

  await getButton(page, 'Radius: 100 km').click();
  await expectNoSeriousViolations(page);
  await page.getByRole('radio', { name: '50 km' }).click();
  await expect(getButton(page, 'Widen to 100 km · 2 items')).toBeVisible();
});

test('prefetches the next 10 thumbnails and the next 3 photos', async ({ ana, ben, openApp }) => {
  await createNumberedItems(ben, 14);
  const { cards } = await ana.api.getDeck();
  const page = await openApp(ana);

  const listPhotoUrls = async () => {
    const urls = await page.evaluate(() =>
      performance.getEntriesByType('resource').map(({ name }) => name),
    );
    return new Set(urls.filter((url) => url.includes('/media/')));
  };
  await expect
    .poll(listPhotoUrls)
    .toEqual(
      new Set([
        ...cards.slice(0, 11).map((card) => card.thumbUrl),
        ...cards.slice(0, 4).map((card) => card.photoUrl),
      ]),
    );
});

test('a card whose photo fails to load can be read and swiped', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createTestItem(ben);
  const page = await openApp(ana);
  await page.route(/\/media\//, (route) => route.abort());
  await page.reload();

  await expect(getTopCard(page)).toContainText('Photo unavailable');
  await expect(getTopCard(page)).toContainText('Wool coat');
  await dragTopCard(page, 180);
  await page.mouse.up();

  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual([{ title: 'Wool coat', direction: 'want' }]);
});

test("Report and Block are one tap from the card, and a block removes the owner's cards", async ({
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 3);
  const page = await openApp(ana);

  await getButton(page, 'Report').click();
  await page
    .getByRole('dialog', { name: /Report/ })
    .getByRole('button', { name: 'Close' })
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Block').click();
  await page
    .getByRole('dialog', { name: 'Block Ben?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(page.getByText(EMPTY_MESSAGE)).toBeVisible();
});
