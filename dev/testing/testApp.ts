import type { AddressInfo } from 'node:net';

import Fastify from 'fastify';

import { createSessionEntry } from '../client/storageKeys';
import { registerWebAppRoutes, WEB_APP_PATH } from '../server/webAppRoutes';
import { exportWebApp } from '../server/webExport';
import { startTestServer, type TestServer } from './testServer';

interface StorageState {
  cookies: [];
  origins: { origin: string; localStorage: { name: string; value: string }[] }[];
}

export interface TestApp {
  /** The address of the app's page, which has another origin than the API. */
  url: string;
  server: TestServer;
  /** Returns the Playwright storage state of a browser where `member` is signed in. */
  createStorageState(member: { id: string; token: string }): StorageState;
  close(): Promise<void>;
}

/** Starts a test server, and serves the export in `WEB_EXPORT_DIRECTORY` or else a current one. */
export async function startTestApp(
  options: Parameters<typeof startTestServer>[0] = {},
): Promise<TestApp> {
  const exportDirectory = process.env.WEB_EXPORT_DIRECTORY ?? (await exportWebApp());
  const webServer = Fastify({ forceCloseConnections: true });
  await registerWebAppRoutes(webServer, {
    getExportDirectory: () => exportDirectory,
    getApiUrl: () => server.url,
  });
  await webServer.listen({ host: '127.0.0.1', port: 0 });
  const origin = `http://localhost:${(webServer.server.address() as AddressInfo).port}`;
  const server = await startTestServer({
    ...options,
    environment: { WEB_ORIGINS: origin, ...options.environment },
  });

  return {
    url: origin + WEB_APP_PATH,
    server,
    createStorageState: (member) => ({
      cookies: [],
      origins: [{ origin, localStorage: [createSessionEntry(member)] }],
    }),
    async close() {
      await Promise.all([webServer.close(), server.close()]);
    },
  };
}
