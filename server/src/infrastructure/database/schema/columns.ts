import { sql } from 'drizzle-orm';
import { check, type AnyPgColumn, type CheckBuilder } from 'drizzle-orm/pg-core';

interface Bounds {
  min: number;
  max: number;
}

export const WITH_TIMEZONE = { withTimezone: true } as const;

export function checkRange(name: string, column: AnyPgColumn, { min, max }: Bounds): CheckBuilder {
  return check(name, sql`${column} between ${min} and ${max}`.inlineParams());
}

export function checkLength(name: string, column: AnyPgColumn, { min, max }: Bounds): CheckBuilder {
  return check(name, sql`char_length(${column}) between ${min} and ${max}`.inlineParams());
}
