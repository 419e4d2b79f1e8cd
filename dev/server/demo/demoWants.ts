import { isFairPair } from '@fairsies/contract';
import { getDistanceKm } from '@fairsies/server/modules/deck/grid';
import { estimateValue } from '@fairsies/server/modules/suggestions/valueEstimate';

import { swipeItem } from '../../testing/testMember';
import type { CatalogEntry } from './catalog';
import { postEntry, type GetSession } from './demoAccounts';
import type { ItemState, MemberState } from './demoRepository';

const WANTS_PER_ITEM = 3;

/** Returns a function that keeps every real member's item wanted by neighbors who own a fair one. */
export function createWantUpdater(
  catalog: CatalogEntry[],
  getSession: GetSession,
): (members: MemberState[], items: ItemState[]) => Promise<void> {
  const suppliedKeys = new Set<string>();

  /** Posts an item of the same value, once, so that a member who passes it can empty the deck. */
  async function supplyFairItem(
    item: ItemState,
    neighbor: MemberState | undefined,
  ): Promise<MemberState[]> {
    const getDifference = (entry: CatalogEntry): number =>
      Math.abs(estimateValue(entry, item.currency) - item.value);
    const [entry] = catalog.toSorted(
      (first, second) => getDifference(first) - getDifference(second),
    );
    const key = `${item.id}:${item.value}`;
    if (!neighbor || !entry || suppliedKeys.has(key)) return [];
    await postEntry(await getSession(neighbor.email), entry, item.value);
    suppliedKeys.add(key);
    return [neighbor];
  }

  return async (members, items) => {
    for (const owner of members.filter((member) => !member.isDemo)) {
      const neighbors = members
        .filter(
          (member) =>
            member.isDemo &&
            !owner.blockedIds.includes(member.id) &&
            getDistanceKm(member, owner) < owner.radiusKm,
        )
        .sort((first, second) => getDistanceKm(first, owner) - getDistanceKm(second, owner));

      for (const item of items.filter(({ ownerId }) => ownerId === owner.id)) {
        const fairItems = items.filter(
          (other) => isFairPair(item, other) && !other.passedByIds.includes(owner.id),
        );
        let candidates = neighbors.filter(({ id }) =>
          fairItems.some(({ ownerId }) => ownerId === id),
        );
        if (candidates.length === 0) {
          candidates = await supplyFairItem(
            item,
            neighbors.find(({ currency }) => currency === item.currency),
          );
        }
        for (const neighbor of candidates.slice(0, WANTS_PER_ITEM)) {
          if (!item.wantedByIds.includes(neighbor.id))
            await swipeItem(await getSession(neighbor.email), item);
        }
      }
    }
  };
}
