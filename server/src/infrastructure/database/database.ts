import { DrizzleQueryError, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type pg from 'pg';

/** The connection pool or an open transaction. */
export type Database = NodePgDatabase;
export type PooledDatabase = Database & { $client: pg.Pool };

export function createDatabase<Client extends pg.Pool | pg.PoolClient>(
  client: Client,
): Database & { $client: Client } {
  return drizzle({ client, casing: 'snake_case' }) as Database & { $client: Client };
}

export async function runTransaction<Result>(
  database: PooledDatabase,
  action: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  // On a pool, Drizzle's transaction() never releases a client whose BEGIN fails.
  const client = await database.$client.connect();
  try {
    return await createDatabase(client).transaction(action);
  } finally {
    client.release();
  }
}

/** Like `inArray`, but with one parameter, so that every list length shares one prepared statement. */
export function isAnyOf(column: SQLWrapper, values: readonly unknown[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1)
    throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}

/** Returns the driver's error. Drizzle's wrapper has no `code`, and its message lists the query parameters. */
export function unwrapQueryError(error: unknown): Error & { code?: string } {
  return (error instanceof DrizzleQueryError ? error.cause : error) as Error;
}

export function isConnectionFailure(error: unknown): boolean {
  const { code = '', message } = unwrapQueryError(error);
  return (
    /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|EAI_AGAIN)/.test(code) ||
    // node-postgres gives these errors no code.
    /^Connection terminated|not queryable|timeout exceeded when trying to connect/.test(message)
  );
}
