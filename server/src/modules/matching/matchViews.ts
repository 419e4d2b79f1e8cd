import type { Match, PublicItem } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { getOnlyRow } from '../../infrastructure/database/database';
import type { MatchRow } from '../../infrastructure/database/schema';
import { listMessagesAt } from '../chat/chatRepository';
import { toMessage } from '../chat/messageViews';
import { listPublicItems } from '../items/itemRepository';
import { toPublicItem } from '../items/itemViews';
import { listPublicMembers } from '../members/memberRepository';
import { toPublicMember } from '../members/memberViews';
import { getItemIds, getMemberIds, getSides } from './matchSides';

type MatchViewFactory = (match: MatchRow, viewerId: string) => Match;

/** Loads what `matches` refer to, and returns a function that renders one for either of its members. */
export async function loadMatchViewFactory(
  context: ServerContext,
  matches: MatchRow[],
): Promise<MatchViewFactory> {
  const { database } = context;
  const messageKeys = matches
    .filter(({ lastSequence }) => lastSequence > 0)
    .map(({ id, lastSequence }) => ({ matchId: id, sequence: lastSequence }));
  const [items, members, lastMessages] = await Promise.all([
    matches.length > 0 ? listPublicItems(database, matches.flatMap(getItemIds)) : [],
    matches.length > 0 ? listPublicMembers(database, matches.flatMap(getMemberIds)) : [],
    messageKeys.length > 0 ? listMessagesAt(database, messageKeys) : [],
  ]);

  function findVisibleItem(itemId: string | null): PublicItem | null {
    const item = items.find(({ id }) => id === itemId);
    return item && item.status !== 'hidden' ? toPublicItem(context, item) : null;
  }

  return (match, viewerId) => {
    const { own, other } = getSides(match, viewerId);
    const otherMemberId = match[`member${other}Id`];
    const otherMember = getOnlyRow(members.filter(({ id }) => id === otherMemberId));
    const lastMessage = lastMessages.find(({ matchId }) => matchId === match.id);
    return {
      id: match.id,
      status: match.status,
      otherMember: {
        ...toPublicMember(context, otherMember),
        isDeleted: otherMember.status === 'deleted',
      },
      myItem: findVisibleItem(match[`item${own}Id`]),
      theirItem: findVisibleItem(match[`item${other}Id`]),
      swappedByMe: match[`swappedBy${own}`],
      swappedByOther: match[`swappedBy${other}`],
      isWritable: match.isWritable,
      isSeen: match[`seenBy${own}`],
      isOpened: match[`openedBy${own}`],
      unreadCount: match[`unreadCount${own}`],
      lastMessage: lastMessage ? toMessage(lastMessage) : null,
      createdAt: match.createdAt.toISOString(),
      closedAt: match.closedAt?.toISOString() ?? null,
    };
  };
}

export async function loadMatchViews(
  context: ServerContext,
  viewerId: string,
  matches: MatchRow[],
): Promise<Match[]> {
  const toView = await loadMatchViewFactory(context, matches);
  return matches.map((match) => toView(match, viewerId));
}
