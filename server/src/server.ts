import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';

import { ConfigurationError, type ServerConfig } from './config';
import type { ServerAdapters, ServerContext } from './context';
import { createJobHandlers, createRouteHandlers } from './handlers';
import { createDatabase } from './infrastructure/database/database';
import { migrateDatabase } from './infrastructure/database/migrate';
import { createPool } from './infrastructure/database/pool';
import { createHttpServer } from './infrastructure/http/httpServer';
import { registerRoutes } from './infrastructure/http/registerRoutes';
import { startJobRunner } from './infrastructure/jobs';
import { createLogger } from './infrastructure/logger';
import { createMailer } from './infrastructure/mailer';
import { createMetricsServer } from './infrastructure/metrics';
import { createRateLimiter } from './infrastructure/rateLimiter';
import { createRealtime } from './infrastructure/realtime';
import { createPhotoStore } from './infrastructure/storage';
import { authorizeSession } from './modules/auth/sessionService';
import { registerSocketHandlers } from './modules/chat/socketHandlers';
import { createPhotoProcessor } from './modules/media/photoProcessor';

export interface ServerOptions {
  config: ServerConfig;
  adapters: ServerAdapters;
  logger?: Logger;
}

export interface RunningServer {
  /** The address that the server listens on. */
  url: string;
  context: ServerContext;
  /** Stops accepting work, finishes the requests and jobs in progress, and releases every resource. */
  close(): Promise<void>;
}

function startListening(
  server: FastifyInstance,
  { host, port }: { host: string; port: number },
  variablePrefix = '',
): Promise<string> {
  return server.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    if (!error.syscall) throw error;
    throw new ConfigurationError(
      `Cannot listen on ${host}:${port} (${error.code}). Set ${variablePrefix}HOST and ${variablePrefix}PORT to a free address.`,
    );
  });
}

/** Migrates the database, then starts the job runner, the HTTP API and the socket server. */
export async function createServer({
  config,
  adapters,
  logger = createLogger(config.logLevel),
}: ServerOptions): Promise<RunningServer> {
  const disposers: (() => unknown)[] = [];
  async function close(): Promise<void> {
    for (const dispose of disposers.splice(0).reverse()) await dispose();
  }

  try {
    const pool = createPool(config.databaseUrl, config.databasePoolSize, logger);
    disposers.push(() => pool.end());
    await migrateDatabase(pool);

    const context: ServerContext = {
      ...adapters,
      config,
      logger,
      database: createDatabase(pool),
      mailer: createMailer(config.smtpUrl, config.mailFrom),
      photoStore: await createPhotoStore(config.storage),
      photoProcessor: createPhotoProcessor(),
      rateLimiter: createRateLimiter(pool, config.rateLimits, config.secretKey),
      realtime: createRealtime(config.databaseUrl, logger),
    };
    disposers.push(
      () => context.photoProcessor.close(),
      () => context.realtime.close(),
    );

    const jobRunner = await startJobRunner(pool, createJobHandlers(context), logger);
    disposers.push(() => jobRunner.stop());

    const httpServer = await createHttpServer(config, logger);
    disposers.push(
      () => httpServer.close(),
      () => context.realtime.stopConnections(),
    );
    if (config.metrics) {
      const metricsServer = createMetricsServer(context, httpServer);
      disposers.push(() => metricsServer.close());
      await startListening(metricsServer, config.metrics, 'METRICS_');
    }
    registerRoutes(httpServer, createRouteHandlers(context), (token, access) =>
      authorizeSession(context, token, access),
    );
    registerSocketHandlers(context);
    context.realtime.socketServer.attach(httpServer.server);
    return { url: await startListening(httpServer, config), context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
