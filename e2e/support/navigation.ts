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

/** Taps a button that opens a sheet, then the sheet's button of the same name. */
export async function confirmAction(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function tapSignOut(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
}
