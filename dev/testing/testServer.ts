import { loadConfig } from '@fairsies/server/config';
import type { ServerAdapters } from '@fairsies/server/context';
import { createLogger } from '@fairsies/server/infrastructure/logger';
import type { RateLimits } from '@fairsies/server/infrastructure/rateLimiter';
import { createServer, type RunningServer } from '@fairsies/server/server';
import type pg from 'pg';

import { fixedSuggester } from '../server/fixedSuggester';
import type { MailInbox } from '../server/mailInbox';
import { createTestEnvironment, findFreePort, type TestEnvironment } from './testEnvironment';
import { UNLIMITED_RATE_LIMITS } from './unlimitedRateLimits';

const MAX_LOG_LINE_COUNT = 20_000;

export interface TestServerOptions extends Partial<ServerAdapters> {
  environment?: Record<string, string>;
  /** Limits that are not named here are disabled. */
  rateLimits?: Partial<RateLimits>;
  /** The caller closes a shared environment. By default the server creates and closes its own. */
  sharedEnvironment?: TestEnvironment;
}

export interface TestServer extends RunningServer {
  inbox: MailInbox;
  logLines: string[];
  queryRows<Row extends pg.QueryResultRow>(statement: string, values?: unknown[]): Promise<Row[]>;
}

export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { itemSuggester = fixedSuggester, pushGateway, sharedEnvironment } = options;
  const environment = sharedEnvironment ?? (await createTestEnvironment());
  const port = options.environment?.PORT ?? String(await findFreePort());
  const config = loadConfig({
    ...environment.variables,
    PORT: port,
    PUBLIC_URL: `http://localhost:${port}`,
    DATABASE_POOL_SIZE: '8',
    ...options.environment,
  });

  const logLines: string[] = [];
  const logger = createLogger('debug', {
    write(line) {
      if (logLines.length < MAX_LOG_LINE_COUNT) logLines.push(line);
      if (line.includes('"level":50') && !line.includes('"type":"ApiError"'))
        process.stderr.write(line);
    },
  });
  const server = await createServer({
    config: { ...config, rateLimits: { ...UNLIMITED_RATE_LIMITS, ...options.rateLimits } },
    adapters: { itemSuggester, pushGateway },
    logger,
  });

  return {
    ...server,
    inbox: environment.inbox,
    logLines,
    queryRows: async (statement, values) =>
      (await server.context.database.$client.query(statement, values)).rows,
    async close() {
      await server.close();
      if (!sharedEnvironment) await environment.close();
    },
  };
}
