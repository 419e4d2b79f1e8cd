import type { Page } from '@playwright/test';

/** Lets matching requests reach the server, and withholds their responses until `release()`. */
export async function delayResponses(page: Page, urlPattern: RegExp) {
  let release!: () => void;
  let notifyResponse!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  const firstResponse = new Promise<void>((resolve) => (notifyResponse = resolve));
  const deliveries: Promise<unknown>[] = [];

  await page.route(urlPattern, (route) => {
    const delivery = route
      .fetch()
      .then(async (response) => {
        notifyResponse();
        await released;
        await route.fulfill({ response });
      })
      // The app aborted the request, or the test ended.
      .catch(() => undefined);
    deliveries.push(delivery);
    return delivery;
  });

  return {
    firstResponse,
    async release() {
      release();
      await Promise.all(deliveries);
    },
  };
}
