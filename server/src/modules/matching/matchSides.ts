import type { MatchRow } from '../../infrastructure/database/schema';

/** The suffix of the `matches` columns that belong to one member. */
export type MatchSide = 'A' | 'B';

export function getSides(match: MatchRow, memberId: string): { own: MatchSide; other: MatchSide } {
  return match.memberAId === memberId ? { own: 'A', other: 'B' } : { own: 'B', other: 'A' };
}

export function getMemberIds(match: MatchRow): string[] {
  return [match.memberAId, match.memberBId];
}

export function getItemIds(match: MatchRow): string[] {
  return [match.itemAId, match.itemBId].filter((itemId) => itemId !== null);
}
