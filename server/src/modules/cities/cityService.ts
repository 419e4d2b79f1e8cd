import type { City } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { getDistanceKm, type Position } from '../deck/grid';
import {
  analyzeCities,
  hasCities,
  insertCities,
  listCitiesByPrefix,
  listSurroundingCities,
  lockCities,
} from './cityRepository';
import { normalizeCityName, readCities } from './citySource';

const IMPORT_BATCH_SIZE = 2000;
const MAX_CITY_DISTANCE_KM = 100;

/** Fills the `cities` table unless it has rows. Concurrent callers wait for the first one. */
export async function importCities({ database }: ServerContext): Promise<void> {
  if (await hasCities(database)) return;
  await runTransaction(database, async (transaction) => {
    await lockCities(transaction);
    if (await hasCities(transaction)) return;
    const batch = [];
    for await (const city of readCities()) {
      if (batch.push(city) === IMPORT_BATCH_SIZE) await insertCities(transaction, batch.splice(0));
    }
    await insertCities(transaction, batch);
    await analyzeCities(transaction);
  });
}

export async function searchCities(
  context: ServerContext,
  query: string,
  country: string | undefined,
): Promise<City[]> {
  // In "Springfield, IL" the name ends at the comma.
  const prefix = normalizeCityName(query.split(',')[0] ?? '');
  if (prefix === '') return [];
  await importCities(context);
  return listCitiesByPrefix(context.database, prefix, country);
}

/** Returns null while the import is in progress: a profile update never waits for a label. */
export async function findNearestCityName(
  context: ServerContext,
  position: Position,
): Promise<string | null> {
  const [nearestCity] = (await listSurroundingCities(context.database, position))
    // The distance is to the city's edge, estimated at 3,000 inhabitants per square kilometre.
    .map((city) => ({
      name: city.name,
      distanceKm: getDistanceKm(position, city) - Math.sqrt(city.population / 3000 / Math.PI),
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  return nearestCity && nearestCity.distanceKm <= MAX_CITY_DISTANCE_KM ? nearestCity.name : null;
}
