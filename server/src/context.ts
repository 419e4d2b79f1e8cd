import type { Logger } from 'pino';

import type { ServerConfig } from './config';
import type { PooledDatabase } from './infrastructure/database/database';
import type { Mailer } from './infrastructure/mailer';
import type { PushGateway } from './infrastructure/pushGateway';
import type { RateLimiter } from './infrastructure/rateLimiter';
import type { Realtime } from './infrastructure/realtime';
import type { PhotoStore } from './infrastructure/storage';
import type { PhotoProcessor } from './modules/media/photoProcessor';
import type { ItemSuggester } from './modules/suggestions/itemSuggester';

/** The parts that an entry point supplies. */
export interface ServerAdapters {
  itemSuggester: ItemSuggester;
  /** Without a gateway, matches and messages show only in the app. */
  pushGateway?: PushGateway;
}

export interface ServerContext extends ServerAdapters {
  config: ServerConfig;
  logger: Logger;
  database: PooledDatabase;
  mailer: Mailer;
  photoProcessor: PhotoProcessor;
  photoStore: PhotoStore;
  rateLimiter: RateLimiter;
  realtime: Realtime;
}
