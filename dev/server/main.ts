import { loadConfig } from '@fairsies/server/config';
import { runEntryPoint } from '@fairsies/server/infrastructure/runEntryPoint';
import { importCities } from '@fairsies/server/modules/cities/cityService';
import { createModelSuggester } from '@fairsies/server/modules/suggestions/modelSuggester';
import { createServer } from '@fairsies/server/server';

import { UNLIMITED_RATE_LIMITS } from '../testing/unlimitedRateLimits';
import { parseCommandOptions } from './commandOptions';
import { ensureDatabase, getDevelopmentDatabaseUrl } from './databaseUrl';
import { loadCatalog } from './demo/catalog';
import { startDemoCommunity } from './demo/demoCommunity';
import { seedTestLogins } from './demo/testLogins';
import { DEFAULT_MEDIA_DIRECTORY } from './directories';
import { spawnExpo } from './expoProcess';
import { createGateway } from './gateway';
import { createLoggingPushGateway } from './loggingPushGateway';
import { startMailInbox } from './mailInbox';
import { createModelStatusLogger } from './modelStatus';
import { findAvailablePort, getLanAddress } from './network';
import { createSwitchableSuggester } from './switchableSuggester';
import { watchWebBuild } from './webBuilder';

const DEFAULT_PORT = 4000;
const METRO_PORT = 8081;
const SHUTDOWN_TIMEOUT_MS = 5000;

const abortController = new AbortController();
const { signal } = abortController;
const services: { close(): PromiseLike<unknown> }[] = [];

function addService<Service extends (typeof services)[number]>(service: Service): Service {
  services.unshift(service);
  return service;
}

async function stopServices(): Promise<void> {
  abortController.abort();
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  for (const service of services) await service.close();
}

async function startMetro(lanAddress: string, apiUrl: string): Promise<string> {
  const port = await findAvailablePort(METRO_PORT);
  spawnExpo(['start', '--go', '--port', String(port)], {
    signal,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { EXPO_PUBLIC_API_URL: apiUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress },
  }).on('error', (error) => signal.aborted || console.error(`Metro failed: ${error.message}`));
  return `exp://${lanAddress}:${port}`;
}

async function startServices(): Promise<void> {
  const { isLan, photoDirectory } = parseCommandOptions();
  const databaseUrl = getDevelopmentDatabaseUrl();
  const catalog = await loadCatalog(photoDirectory);
  const hostName = isLan ? getLanAddress() : 'localhost';
  const port = await findAvailablePort(Number(process.env.PORT || DEFAULT_PORT));
  await ensureDatabase(databaseUrl);

  const build = watchWebBuild(signal);
  const inbox = addService(await startMailInbox());
  const config = loadConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    MAIL_FROM: 'Fairsies <hello@fairsies.test>',
    PUBLIC_URL: `http://${hostName}:${port}`,
    PORT: '0',
    SECRET_KEY: 'development-key-that-is-not-a-secret',
    MEDIA_DIRECTORY: process.env.MEDIA_DIRECTORY || DEFAULT_MEDIA_DIRECTORY,
    MODEL_DIRECTORY: process.env.MODEL_DIRECTORY,
    LOG_LEVEL: process.env.LOG_LEVEL || 'error',
  });
  const logModelStatus = createModelStatusLogger();
  const modelSuggester = addService(
    createModelSuggester({
      modelDirectory: config.modelDirectory,
      onStatusChange: (status) => signal.aborted || logModelStatus(status),
    }),
  );
  const suggester = createSwitchableSuggester(modelSuggester);
  const apiServer = addService(
    await createServer({
      // Every demo member and test login signs in from this computer's address.
      config: { ...config, rateLimits: UNLIMITED_RATE_LIMITS },
      adapters: { itemSuggester: suggester, pushGateway: createLoggingPushGateway() },
    }),
  );
  const server = { ...apiServer, inbox };
  Promise.all([importCities(server.context), seedTestLogins(server)]).catch(
    (error: Error) => signal.aborted || console.warn(`Seeding failed: ${error.message}`),
  );

  const community = addService(startDemoCommunity(server, catalog));
  const gateway = await createGateway({ server, build, modelSuggester, suggester, community });
  addService(gateway);
  await gateway.listen({ host: isLan ? '0.0.0.0' : '127.0.0.1', port });

  console.log(`\n  Fairsies is running at http://localhost:${port}`);
  if (isLan)
    console.log(
      `  On a phone, open ${config.publicUrl} in a browser, or ${await startMetro(hostName, config.publicUrl)} in Expo Go`,
    );
  console.log('  Press Ctrl-C to stop.\n');
}

// npm and tsx both forward a signal, so it can arrive more than once.
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => signal.aborted || stopServices().finally(() => process.exit()));
}

await runEntryPoint(() =>
  startServices().catch(async (error: unknown) => {
    await stopServices();
    throw error;
  }),
);
