import { createTestPhoto } from '@fairsies/dev/testing/testMember';
import { expect, type Page } from '@playwright/test';

import { getButton } from './deck';
import { openTab } from './navigation';

export interface PhotoFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export function getField(page: Page, name: 'Title' | 'Value' | 'Description' | 'Category') {
  return page.getByRole(name === 'Category' ? 'combobox' : 'textbox', { name });
}

export async function choosePhoto(page: Page, buttonName = 'Take a photo', file?: PhotoFile) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  file ??= { name: 'jacket.jpg', mimeType: 'image/jpeg', buffer: await createTestPhoto() };
  await (await fileChooser).setFiles(file);
}

/** Takes a photo and waits for the suggestion of the fixed suggester. */
export async function openReview(page: Page) {
  await openTab(page, 'New listing');
  await choosePhoto(page);
  await expect(getField(page, 'Title')).toHaveValue('Denim jacket');
}

export async function postListing(page: Page) {
  await getButton(page, 'Post').click();
  await expect(getButton(page, 'List another')).toBeVisible();
}
