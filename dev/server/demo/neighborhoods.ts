import { getCountryCurrency } from '@fairsies/contract';
import { getDistanceKm, type Position } from '@fairsies/server/modules/deck/grid';
import { estimateValue } from '@fairsies/server/modules/suggestions/valueEstimate';

import type { CatalogEntry } from './catalog';
import { DEMO_EMAIL_SUFFIX, postEntry, type GetSession } from './demoAccounts';
import type { Home, MemberState } from './demoRepository';

const NEIGHBOR_NAMES = [
  'Maya',
  'Jonas',
  'Priya',
  'Tomás',
  'Yuki',
  'Amara',
  'Leo',
  'Noor',
  'Elin',
  'Kwame',
  'Sofia',
];
const NEIGHBORHOOD_RADIUS_KM = 8;
const KM_PER_DEGREE = 111.2;
const GOLDEN_ANGLE = 2.4;

/** Ends the address of each of a neighborhood's members, so that a later run finds its center. */
export function formatNeighborhoodKey({ country, lat, lng }: Home): string {
  return `${country.toLowerCase()}_${lat.toFixed(2)}_${lng.toFixed(2)}`;
}

function parseCenter(email: string): Home {
  const [, country = '', lat, lng] = email.replace(DEMO_EMAIL_SUFFIX, '').split('_');
  return { country: country.toUpperCase(), lat: Number(lat), lng: Number(lng) };
}

/** Returns the center of a neighborhood for each real member. Members who live close share one. */
export function listRequiredCenters(members: MemberState[]): Home[] {
  const centers = members
    .filter((member) => member.isDemo)
    .map((member) => parseCenter(member.email));
  return members
    .filter((member) => !member.isDemo)
    .map((member) => {
      const center = centers.find(
        (known) =>
          known.country === member.country &&
          getDistanceKm(known, member) <= NEIGHBORHOOD_RADIUS_KM,
      );
      if (!center) centers.push(member);
      return center ?? member;
    });
}

/** Places the neighbors on a spiral from 1 to 15 km around `center`. */
function getNeighborPosition(center: Position, index: number): Position {
  const distanceDegrees = (1 + 0.14 * index ** 2) / KM_PER_DEGREE;
  const lat = center.lat + distanceDegrees * Math.cos(index * GOLDEN_ANGLE);
  const lng =
    center.lng +
    (distanceDegrees * Math.sin(index * GOLDEN_ANGLE)) /
      Math.max(Math.cos((center.lat * Math.PI) / 180), 0.001);
  return { lat: Math.min(Math.max(lat, -90), 90), lng: ((lng + 540) % 360) - 180 };
}

/** Creates the demo members around `center` and posts the entries that they have not posted yet. */
export async function seedNeighborhood(
  center: Home,
  catalog: CatalogEntry[],
  getSession: GetSession,
  signal: AbortSignal,
): Promise<void> {
  const { country } = center;

  async function seedNeighbor(displayName: string, index: number): Promise<void> {
    const neighbor = await getSession(
      `${index}_${formatNeighborhoodKey(center)}${DEMO_EMAIL_SUFFIX}`,
    );
    const { status, isProfileComplete } = await neighbor.api.getMe();
    if (status !== 'active') return;
    if (!isProfileComplete)
      await neighbor.api.updateMe({
        body: { displayName, country, ...getNeighborPosition(center, index) },
      });

    const postedTitles = (await neighbor.api.listItems()).items.map((item) => item.title);
    for (const entry of catalog.filter(
      (_, entryIndex) => entryIndex % NEIGHBOR_NAMES.length === index,
    )) {
      if (signal.aborted) return;
      if (!postedTitles.includes(entry.title))
        await postEntry(neighbor, entry, estimateValue(entry, getCountryCurrency(country)));
    }
  }

  // Waiting for every neighbor keeps a retry from overlapping with this attempt.
  const tasks = NEIGHBOR_NAMES.map(seedNeighbor);
  await Promise.allSettled(tasks);
  await Promise.all(tasks);
}
