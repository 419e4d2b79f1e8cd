import { createTestItem, createTestMatch, swipeItem } from '@fairsies/dev/testing/testMember';
import type { Page } from '@playwright/test';

import { expectNoSeriousViolations } from './support/accessibility';
import { getButton } from './support/deck';
import { getField } from './support/listing';
import { expect, test } from './support/memberFixtures';
import { openTab } from './support/navigation';

async function openCoat(page: Page) {
  await openTab(page, 'My items');
  await page.getByRole('button', { name: /^Wool coat/ }).click();
}

test('Edit saves every field, and asks before it drops changes', async ({ ana, openApp }) => {
  await createTestItem(ana);
  const page = await openApp(ana);
  await openCoat(page);
  await expectNoSeriousViolations(page);

  await getField(page, 'Title').fill('Ski jacket');
  await getField(page, 'Category').selectOption('sports');
  await getField(page, 'Value').fill('€1,500');
  await page.getByRole('radio', { name: 'Like new' }).click();
  await getField(page, 'Description').fill('Worn twice');
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Save').click();

  await expect(getButton(page, 'Ski jacket, Active, Value €1,500')).toBeVisible();
  expect((await ana.api.listItems()).items).toMatchObject([
    { category: 'sports', condition: 'like_new', description: 'Worn twice' },
  ]);
});

test('an item can be paused, resumed and deleted', async ({ ana, openApp }) => {
  await createTestItem(ana);
  const page = await openApp(ana);
  await openCoat(page);

  await getButton(page, 'Pause').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Wool coat, Paused, Value €80').click();
  await getButton(page, 'Resume').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  expect((await ana.api.listItems()).items).toMatchObject([{ status: 'active' }]);

  await getField(page, 'Title').fill('An unsaved title');
  await getButton(page, 'Delete').click();
  await getButton(page, 'Delete item').click();
  await expect(page.getByText('Nothing listed yet')).toBeVisible();
});

test('My items counts wants without names, and Edit warns before a raise removes them', async ({
  ana,
  ben,
  openApp,
}) => {
  await swipeItem(ben, await createTestItem(ana));
  const page = await openApp(ana);
  await openTab(page, 'My items');
  await getButton(page, 'Wool coat, Active, Value €80, 1 member wants this').click();
  await expect(page.getByText('Ben')).toHaveCount(0);

  await getField(page, 'Value').fill('160');
  await getButton(page, 'Save').click();
  await getButton(page, 'Wool coat, Active, Value €160, 1 member wants this').click();
  await getField(page, 'Value').fill('161');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText('Their wants will be removed');
  await getButton(page, 'Raise value').click();

  await expect(getButton(page, 'Wool coat, Active, Value €161')).toBeVisible();
});

test('a matched item keeps its value and cannot be paused, and deleting it says that the match ends', async ({
  server,
  openApp,
}) => {
  const { firstMember, match } = await createTestMatch(server);
  const page = await openApp(firstMember);
  await getButton(page, 'Keep swiping').click();
  await openCoat(page);

  await expect(getField(page, 'Value')).not.toBeEditable();
  await expect(getButton(page, 'Pause')).toBeHidden();
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('dialog')).toContainText('This cancels its match.');
  await getButton(page, 'Delete item').click();

  await expect(page.getByText('Nothing listed yet')).toBeVisible();
  expect((await firstMember.api.getMatch({ params: { id: match.id } })).status).toBe('cancelled');
});
