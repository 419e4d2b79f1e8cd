import type { Item, NewItem } from '@fairsies/contract';
import { createTestItem, type TestMember } from '@fairsies/dev/testing/testMember';
import type { TestServer } from '@fairsies/dev/testing/testServer';
import { expect, type Page } from '@playwright/test';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

export function getTopCard(page: Page) {
  return page.getByTestId('top-card');
}

export async function getTopCardTitle(page: Page) {
  const label = await getTopCard(page).getByRole('button').first().getAttribute('aria-label');
  return label!.split(', ')[0]!;
}

/** Taps Want or Pass, and returns the title of the card that was showing. */
export async function swipeTopCard(page: Page, buttonName: 'Want' | 'Pass') {
  const title = await getTopCardTitle(page);
  await getButton(page, buttonName).click();
  await expect(getTopCard(page).getByText(title, { exact: true })).toBeHidden();
  return title;
}

/** Drags the top card by `offsetX` and leaves the pointer down. */
export async function dragTopCard(page: Page, offsetX: number) {
  const box = (await getTopCard(page).boundingBox())!;
  const [x, y] = [box.x + box.width / 2, box.y + box.height / 2];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + offsetX, y, { steps: 12 });
}

/** Posts items titled "Item 001", "Item 002" and so on, after `firstIndex` others. */
export async function createNumberedItems(
  owner: TestMember,
  itemCount: number,
  { firstIndex = 0, ...fields }: Partial<NewItem> & { firstIndex?: number } = {},
) {
  const items: Item[] = [];
  for (let index = firstIndex + 1; index <= firstIndex + itemCount; index += 1) {
    const title = `Item ${String(index).padStart(3, '0')}`;
    items.push(await createTestItem(owner, { title, ...fields }));
  }
  return items;
}

/** Lists the swipes that the server holds for `member`, in the order that it recorded them. */
export function listRecordedSwipes(server: TestServer, member: TestMember) {
  return server.queryRows<{ title: string; direction: string }>(
    `select items.title, swipes.direction from swipes join items on items.id = swipes.item_id
     where swipes.swiper_id = $1 order by swipes.created_at`,
    [member.id],
  );
}
