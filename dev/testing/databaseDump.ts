import { setTimeout } from 'node:timers/promises';

import type { TestServer } from './testServer';

type Queryable = Pick<TestServer, 'queryRows'>;

/** Returns the rows of every table as sorted text, by table name. */
export async function dumpTables({ queryRows }: Queryable): Promise<Record<string, string[]>> {
  const tables = await queryRows<{ name: string }>(`
    select format('%I.%I', schemaname, tablename)::regclass::text as name from pg_tables
    where schemaname in ('public', 'graphile_worker')`);
  const dump: Record<string, string[]> = {};
  for (const { name } of tables) {
    const rows = await queryRows<{ text: string }>(
      `select t::text as text from ${name} t order by 1`,
    );
    dump[name] = rows.map(({ text }) => text);
  }
  return dump;
}

/** Resolves when every job has finished or failed at least once. */
export async function waitForJobs({ queryRows }: Queryable): Promise<void> {
  while ((await queryRows('select from graphile_worker.jobs where last_error is null')).length > 0)
    await setTimeout(20);
}
