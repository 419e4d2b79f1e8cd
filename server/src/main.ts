import { once } from 'node:events';

import { loadConfig } from './config';
import { createLogger } from './infrastructure/logger';
import { runEntryPoint } from './infrastructure/runEntryPoint';
import { importCities } from './modules/cities/cityService';
import { createModelSuggester } from './modules/suggestions/modelSuggester';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 25_000;

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const itemSuggester = createModelSuggester({
    modelDirectory: config.modelDirectory,
    onStatusChange: (status) => logger.info(status, 'Suggestion model status changed'),
  });

  try {
    const server = await createServer({ config, adapters: { itemSuggester }, logger });
    importCities(server.context).catch((err: unknown) =>
      logger.warn({ err }, 'City import failed'),
    );

    await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
    logger.info('Shutting down');
    setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
    await server.close();
  } finally {
    await itemSuggester.close();
  }
});
