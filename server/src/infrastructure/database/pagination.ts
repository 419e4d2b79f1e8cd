import { asc, desc, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

/** A timestamp as PostgreSQL text, which keeps the microseconds that `Date` drops, and a row id. */
export type KeysetPosition = [timestamp: string, id: string];

export interface PageRequest<Position = KeysetPosition> {
  after: Position | undefined;
  limit: number;
}

interface KeysetClauses {
  position: SQL<KeysetPosition>;
  condition: SQL | undefined;
  order: SQL[];
}

export function buildKeysetClauses(
  timestamp: PgColumn,
  id: PgColumn,
  direction: 'asc' | 'desc',
  after: KeysetPosition | undefined,
): KeysetClauses {
  const operator = direction === 'asc' ? sql`>` : sql`<`;
  return {
    position: sql<KeysetPosition>`json_build_array(${timestamp}, ${id})`,
    condition:
      after && sql`(${timestamp}, ${id}) ${operator} (${after[0]}::timestamptz, ${after[1]}::uuid)`,
    order: [timestamp, id].map(direction === 'asc' ? asc : desc),
  };
}
