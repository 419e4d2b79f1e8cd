import { hash } from 'node:crypto';

import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 10_000;

/** Names each parameterized statement by its text, so that PostgreSQL caches its plan. */
class PreparingClient extends pg.Client {
  override query(statement: unknown, ...rest: unknown[]): never {
    const [values] = rest;
    const config = statement as pg.QueryConfig;
    const isPreparable =
      typeof statement === 'object' && Array.isArray(values) && values.length > 0;
    const namedStatement = isPreparable
      ? { ...config, name: hash('sha1', config.text) }
      : statement;
    return Reflect.apply(super.query, this, [namedStatement, ...rest]) as never;
  }
}

export function createPool(databaseUrl: string, size: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
    keepAlive: true,
    // JIT compilation takes longer than any of our queries. The transaction timeout frees the row
    // locks of a server process that lost its network.
    options: '-c jit=off -c idle_in_transaction_session_timeout=60s',
  });
  // An error event without a listener ends the process. The pool repeats those of idle clients.
  pool.on('connect', (client) =>
    client.on('error', (err) => logger.warn({ err }, 'Database connection lost')),
  );
  pool.on('error', (err) => logger.debug({ err }, 'Idle database connection removed'));
  return pool;
}
