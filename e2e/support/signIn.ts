import type { TestServer } from '@fairsies/dev/testing/testServer';
import { expect, type Page } from '@playwright/test';

import { getButton } from './deck';

export function getCodeField(page: Page) {
  return page.getByLabel('6-digit code');
}

export async function requestCode(page: Page, typedEmail: string) {
  await getButton(page, 'Continue with e-mail').click();
  await page.getByLabel('E-mail address').fill(typedEmail);
  await getButton(page, 'Send code').click();
}

export async function signInByEmail(page: Page, server: TestServer, email: string) {
  await requestCode(page, email);
  await expect(getCodeField(page)).toBeVisible();
  await getCodeField(page).fill(server.inbox.getLatestCode(email));
}

export async function submitDisplayName(page: Page, displayName: string) {
  await page.getByLabel('Display name').fill(displayName);
  await getButton(page, 'Continue').click();
}
