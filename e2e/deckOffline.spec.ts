import { createTestMember } from '@fairsies/dev/testing/testMember';
import fc from 'fast-check';

import {
  createNumberedItems,
  getButton,
  getTopCard,
  listRecordedSwipes,
  swipeTopCard,
} from './support/deck';
import { delayResponses } from './support/delayResponses';
import { expect, test } from './support/memberFixtures';
import { interceptConnection } from './support/interceptConnection';

test('an offline cold start shows the cached cards, and queued swipes and undos survive it', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 3);
  const page = await openApp(ana);
  await expect(getTopCard(page)).toBeVisible();
  const connection = await interceptConnection(page, server.url);
  connection.state = 'offline';
  await page.reload();

  await expect(page.getByText("You're offline. Your swipes are saved.")).toBeVisible();
  const firstTitle = await swipeTopCard(page, 'Want');
  const secondTitle = await swipeTopCard(page, 'Want');
  await getButton(page, 'Undo').click();
  await page.reload();
  expect(await swipeTopCard(page, 'Pass')).toBe(secondTitle);
  const thirdTitle = await swipeTopCard(page, 'Want');
  await expect(page.getByRole('heading', { name: "Can't connect" })).toBeVisible();
  expect(await listRecordedSwipes(server, ana)).toEqual([]);

  connection.state = 'online';
  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual([
      { title: firstTitle, direction: 'want' },
      { title: secondTitle, direction: 'pass' },
      { title: thirdTitle, direction: 'want' },
    ]);
  await expect(page.getByText('No more items near you')).toBeVisible();
});

test('a server that does not answer delays neither the cached cards nor swiping', async ({
  server,
  ana,
  ben,
  openApp,
}) => {
  await createNumberedItems(ben, 3);
  const page = await openApp(ana);
  await expect(getTopCard(page)).toBeVisible();
  const responses = await delayResponses(page, new RegExp(`^${server.url}/`));
  await page.reload({ waitUntil: 'commit' });

  const titles = [await swipeTopCard(page, 'Pass'), await swipeTopCard(page, 'Pass')];
  await responses.release();

  await expect
    .poll(() => listRecordedSwipes(server, ana))
    .toEqual(titles.map((title) => ({ title, direction: 'pass' })));
});

test('the server ends with exactly 500 swipes across random disconnections and reloads', async ({
  server,
  ana,
  openApp,
}) => {
  test.slow();
  await Promise.all(
    [0, 130, 260, 390].map(async (firstIndex) =>
      createNumberedItems(await createTestMember(server), 130, { firstIndex }),
    ),
  );
  const steps = fc.sample(
    fc.record({
      state: fc.constantFrom('online', 'offline', 'responsesLost'),
      shouldReload: fc.constantFrom(true, false, false, false, false),
      directions: fc.array(fc.constantFrom('want', 'pass'), { minLength: 10, maxLength: 10 }),
    }),
    { seed: 5, numRuns: 50 },
  );
  const page = await openApp(ana, { reducedMotion: 'reduce' });
  await expect(getTopCard(page)).toBeVisible();
  const connection = await interceptConnection(page, server.url);
  const expectedSwipes = [];

  for (const { state, shouldReload, directions } of steps) {
    connection.state = state;
    if (shouldReload) await page.reload();
    for (const direction of directions) {
      const tapButton = () =>
        page.evaluate((label) => {
          const card = document.querySelector('[data-testid=top-card]');
          if (card) document.querySelector<HTMLElement>(`[aria-label=${label} i]`)!.click();
          return card?.textContent?.match(/Item \d{3}/)?.[0];
        }, direction);
      let title = await tapButton();
      while (!title) {
        await expect(getTopCard(page).or(getButton(page, 'Retry'))).toBeVisible();
        if (await getButton(page, 'Retry').isVisible()) {
          // The cached cards ran out.
          connection.state = 'online';
          await page.reload();
        }
        title = await tapButton();
      }
      expectedSwipes.push({ title, direction });
    }
  }
  connection.state = 'online';
  await page.reload();

  expect(expectedSwipes).toHaveLength(500);
  await expect.poll(() => listRecordedSwipes(server, ana)).toEqual(expectedSwipes);
});
