import type { City } from '@fairsies/contract';
import { sql } from 'drizzle-orm';

import type { Database } from '../../infrastructure/database/database';
import { cities, type CityRow } from '../../infrastructure/database/schema';
import type { Position } from '../deck/grid';

const RESULT_LIMIT = 10;
const LARGE_CITY_POPULATION = 100_000;

export async function hasCities(database: Database): Promise<boolean> {
  return (await database.select({ id: cities.id }).from(cities).limit(1)).length > 0;
}

export async function lockCities(transaction: Database): Promise<void> {
  await transaction.execute(sql`lock table cities in exclusive mode`);
}

export async function analyzeCities(transaction: Database): Promise<void> {
  await transaction.execute(sql`analyze cities`);
}

export async function insertCities(transaction: Database, rows: CityRow[]): Promise<void> {
  await transaction.execute(sql`
    insert into cities (id, name, region_code, country, lat, lng, population, search_text)
    select * from json_to_recordset(${JSON.stringify(rows)}) as city (
      id int, name text, "regionCode" text, country text,
      lat float8, lng float8, population int, "searchText" text
    )`);
}

/** Ranks by population, with more weight for a whole name and for the primary name. */
export async function listCitiesByPrefix(
  database: Database,
  prefix: string,
  country: string | undefined,
): Promise<City[]> {
  const { rows } = await database.execute<City>(sql`
    select id, name, country, lat, lng, nullif(concat_ws(', ', region_code, (
      select 'near ' || neighbor.name from cities neighbor
      where city.population < ${LARGE_CITY_POPULATION}
        and neighbor.population >= ${LARGE_CITY_POPULATION}
        and point(neighbor.lng, neighbor.lat) <@ circle(point(city.lng, city.lat), 1)
      order by point(neighbor.lng, neighbor.lat) <-> point(city.lng, city.lat)
      limit 1
    )), '') as region
    from (
      select *, (population + 1.0)
        * case when strpos(search_text, ${`|${prefix}|`}) > 0 then 10 else 1 end
        * case when starts_with(search_text, ${`|${prefix}`}) then 10 else 1 end as score
      from cities
      where search_text like ${`%|${prefix}%`} ${sql`and country = ${country}`.if(country)}
      order by score desc, id
      limit ${RESULT_LIMIT}
    ) city
    order by score desc, id`);
  return rows;
}

/** Lists the cities closest to `position` in degrees, which only approximates distance. */
export function listSurroundingCities(
  database: Database,
  { lat, lng }: Position,
): Promise<Pick<CityRow, 'name' | 'lat' | 'lng' | 'population'>[]> {
  return database
    .select({ name: cities.name, lat: cities.lat, lng: cities.lng, population: cities.population })
    .from(cities)
    .orderBy(sql`point(lng, lat) <-> point(${lng}, ${lat})`)
    .limit(30);
}
