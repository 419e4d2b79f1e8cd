import { fixedSuggester } from '@fairsies/dev/server/fixedSuggester';
import {
  createSwitchableSuggester,
  type SwitchableSuggester,
} from '@fairsies/dev/server/switchableSuggester';
import { startTestApp, type TestApp } from '@fairsies/dev/testing/testApp';
import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

interface Fixtures {
  suggester: SwitchableSuggester;
  testApp: TestApp;
  server: TestApp['server'];
  /** Opens the app on a new device, where `member` is signed in if given. */
  openApp(member?: { id: string; token: string }, options?: BrowserContextOptions): Promise<Page>;
}

/** Gives each test its own server and database. An uncaught error in a page fails the test. */
export const test = baseTest.extend<Fixtures>({
  suggester: ({}, use) => use(createSwitchableSuggester(fixedSuggester)),

  async testApp({ suggester }, use) {
    const testApp = await startTestApp({ itemSuggester: suggester });
    await use(testApp);
    await testApp.close();
  },

  server: ({ testApp }, use) => use(testApp.server),

  async openApp({ browser, testApp }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];
    await use(async (member, options) => {
      const storageState = member && testApp.createStorageState(member);
      const context = await browser.newContext({ storageState, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
      await page.goto(testApp.url);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
