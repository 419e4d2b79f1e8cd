import type { ItemRow } from '../../infrastructure/database/schema';
import { updateItems } from '../items/itemRepository';
import { cancelOpenMatches } from '../matching/matchClosure';
import type { MatchingScope } from '../matching/matchingScope';
import { countOpenReports } from './reportRepository';

const AUTO_HIDE_REPORT_COUNT = 3;

export async function hideItem(
  scope: MatchingScope,
  item: ItemRow,
  hiddenBy: NonNullable<ItemRow['hiddenBy']>,
): Promise<void> {
  if (item.status === 'deleted') return;
  await cancelOpenMatches(scope, { itemId: item.id });
  const restoredStatus =
    item.restoredStatus ?? (item.status === 'matched' ? 'active' : item.status);
  await updateItems(scope.transaction, [item.id], { status: 'hidden', hiddenBy, restoredStatus });
}

export async function restoreItem(scope: MatchingScope, item: ItemRow): Promise<void> {
  if (item.status !== 'hidden' || !item.restoredStatus) return;
  await updateItems(scope.transaction, [item.id], {
    status: item.restoredStatus,
    hiddenBy: null,
    restoredStatus: null,
  });
  scope.requestMatching([item.id]);
}

/** Hides or restores `item` by its count of open reports. A moderator's decision stands. */
export async function applyAutoHide(scope: MatchingScope, item: ItemRow): Promise<void> {
  if (item.hiddenBy === 'moderator') return;
  if ((await countOpenReports(scope.transaction, item.id)) >= AUTO_HIDE_REPORT_COUNT)
    await hideItem(scope, item, 'reports');
  else await restoreItem(scope, item);
}
