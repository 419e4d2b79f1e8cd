import { randomUUID } from 'node:crypto';

import { createTestMatch, type TestMember } from '@fairsies/dev/testing/testMember';
import type { Page } from '@playwright/test';

import { getButton } from './deck';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export function getMessage(page: Page, text: string) {
  return page.getByTestId('message').filter({ has: page.getByText(text, { exact: true }) });
}

export async function sendMessageInApp(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export function sendMessageByApi(member: TestMember, match: { id: string }, body: string) {
  return member.api.sendMessage({
    params: { id: match.id },
    body: { clientId: randomUUID(), body },
  });
}

/** Creates a match that both members have seen, so that the app opens without announcing it. */
export async function createSeenMatch(...parameters: Parameters<typeof createTestMatch>) {
  const testMatch = await createTestMatch(...parameters);
  for (const { api } of [testMatch.firstMember, testMatch.secondMember])
    await api.markMatchSeen({ params: { id: testMatch.match.id } });
  return testMatch;
}
