import { randomBytes } from 'node:crypto';

import {
  ensureDatabase,
  executeAdminStatement,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../server/databaseUrl';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database with a random name on the development PostgreSQL server. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const databaseName = `fairsies_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), databaseName);
  await ensureDatabase(url);
  return {
    url,
    drop: () => executeAdminStatement(url, `drop database ${databaseName} with (force)`),
  };
}
