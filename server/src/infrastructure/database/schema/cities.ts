import { sql } from 'drizzle-orm';
import { doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';

export const cities = pgTable(
  'cities',
  {
    id: integer().primaryKey(),
    name: text().notNull(),
    regionCode: text(),
    country: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    population: integer().notNull(),
    /** Every normalized name, each between two `|` characters, the primary name first. */
    searchText: text().notNull(),
  },
  (table) => [
    index('cities_country_index').on(table.country),
    index('cities_position_index').using('gist', sql`point(lng, lat)`),
  ],
);
export type CityRow = typeof cities.$inferSelect;
