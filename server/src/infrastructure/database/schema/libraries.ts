import {
  bigint,
  bigserial,
  customType,
  integer,
  pgTable,
  timestamp,
  varchar,
} from 'drizzle-orm/pg-core';

import { WITH_TIMEZONE } from './columns';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** The table of rate-limiter-flexible, which inserts by column position. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

/** The table of @socket.io/postgres-adapter, for events over the NOTIFY payload limit. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: timestamp(WITH_TIMEZONE).defaultNow(),
  payload: bytea(),
});
