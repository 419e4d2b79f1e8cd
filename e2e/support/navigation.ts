import type { Page } from '@playwright/test';

type TabName = 'Deck' | 'My items' | 'New listing' | 'Matches' | 'Settings';

export function getTab(page: Page, name: TabName) {
  return page.getByRole('tab', { name });
}

export async function openTab(page: Page, name: TabName) {
  await getTab(page, name).click();
}

export async function openChat(page: Page, otherMemberName: string) {
  await openTab(page, 'Matches');
  await page.getByRole('button', { name: `Chat with ${otherMemberName}` }).click();
}
