import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';

import { ConfigurationError } from '../../config';
import { resolveServerPath } from '../serverPaths';
import { createDatabase } from './database';

/** Applies pending migrations. An advisory lock serializes servers that start together. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL (${error.message || error.code}). Set DATABASE_URL to a database on a running server.`,
    );
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('fairsies.migrate'))");
    await migrate(createDatabase(client), { migrationsFolder: resolveServerPath('migrations') });
    await runMigrations({ pgPool: pool });
  } finally {
    // Destroying the connection releases the advisory lock.
    client.release(true);
  }
}
