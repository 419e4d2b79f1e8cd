import { existsSync } from 'node:fs';

import { ConfigurationError, loadDatabaseUrl } from '@fairsies/server/config';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/fairsies';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const AUTHORIZATION_SQLSTATE_CLASS = '28';

const LOGIN_COMMAND =
  process.platform === 'darwin'
    ? `psql postgres -c "create role postgres superuser login password 'postgres'"`
    : `sudo -u postgres psql -c "alter role postgres password 'postgres'"`;

/** Returns DATABASE_URL from the environment or the repository's .env file, or the local default. */
export function getDevelopmentDatabaseUrl(): string {
  const environmentFile = new URL('../../.env', import.meta.url);
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile);
  return loadDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    if (error.code === UNKNOWN_DATABASE_SQLSTATE) throw error;
    const remedy = error.code?.startsWith(AUTHORIZATION_SQLSTATE_CLASS)
      ? 'create'
      : 'start PostgreSQL and, if it is new, create';
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}). Set DATABASE_URL, or ${remedy} the default login with: ${LOGIN_COMMAND}`,
    );
  });
  await client.query(statement).finally(() => client.end());
}

async function hasDatabase(databaseUrl: string): Promise<boolean> {
  try {
    await executeStatement(databaseUrl, 'select 1');
    return true;
  } catch (error) {
    if ((error as pg.DatabaseError).code === UNKNOWN_DATABASE_SQLSTATE) return false;
    throw error;
  }
}

/** Runs `statement` in the maintenance database of the server that `databaseUrl` names. */
export function executeAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  return executeStatement(replaceDatabaseName(databaseUrl, 'postgres'), statement);
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (await hasDatabase(databaseUrl)) return;
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await executeAdminStatement(
    databaseUrl,
    `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template template0`,
  );
}
