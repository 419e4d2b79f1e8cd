import type { Page } from '@playwright/test';

interface Connection {
  /** With `responsesLost`, the server handles each request and the app never learns of it. */
  state: 'online' | 'offline' | 'responsesLost';
}

/** Controls the connection to the API alone, so that the page can still reload while offline. */
export async function interceptConnection(page: Page, apiUrl: string) {
  const connection: Connection = { state: 'online' };
  await page.route(new RegExp(`^${apiUrl}/(?!media/)`), async (route) => {
    if (connection.state === 'online') return route.continue();
    if (connection.state === 'responsesLost') await route.fetch().catch(() => undefined);
    await route.abort().catch(() => undefined);
  });
  await page.routeWebSocket(/socket\.io/, async (socket) => {
    if (connection.state === 'online') socket.connectToServer();
    else await socket.close();
  });
  return connection;
}
