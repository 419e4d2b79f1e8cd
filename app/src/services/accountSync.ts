import type { Item, Match, RouteResponse } from '@fairsies/contract';
import type { InfiniteData } from '@tanstack/react-query';

import { showErrorToast } from '../utils/showToast';
import type { Account } from './accountService';
import { createPhotoPrefetcher } from './photoPrefetcher';
import { queryKeys } from './queryClient';

/** Reloads everything that depends on the member's own items. */
export function refreshItemData({ queryClient, deck }: Account): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.items });
  void queryClient.invalidateQueries({ queryKey: queryKeys.wants });
  deck.refresh();
}

/** Shows a confirmed change to the member's items at once, and reloads what depends on them. */
export function updateCachedItems(account: Account, updateItems: (items: Item[]) => Item[]): void {
  account.queryClient.setQueryData<Item[]>(queryKeys.items, (items) => items && updateItems(items));
  refreshItemData(account);
}

/** Keeps the deck, items and wants of `account` current. The subscriptions end with it. */
export function synchronizeAccount(account: Account): void {
  const { connection, queue, deck, listing, matchAnnouncer, memberStore, queryClient } = account;

  function handleNewMatch(match: Match): void {
    if (match.status !== 'open') return;
    matchAnnouncer.addMatches([match]);
    if (match.theirItem) deck.removeItem(match.theirItem.id);
    refreshItemData(account);
  }

  connection.on('connected', () => {
    void queue.flush();
    void queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
    void queryClient.invalidateQueries({ queryKey: queryKeys.items });
    deck.revalidate();
    listing.retryUpload();
  });
  connection.on('match:new', handleNewMatch);
  connection.on('match:closed', (match) => {
    matchAnnouncer.removeMatch(match.id);
    refreshItemData(account);
  });

  queue.on('swipesRecorded', (results) => {
    void queryClient.invalidateQueries({ queryKey: queryKeys.wantList });
    for (const { match } of results) if (match) handleNewMatch(match);
  });
  queue.on('undoRecorded', ({ itemId }) => {
    queryClient.setQueryData<InfiniteData<RouteResponse<'listWants'>>>(
      queryKeys.wantList,
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({
            ...page,
            wants: page.wants.filter(({ id }) => id !== itemId),
          })),
        },
    );
    void queryClient.invalidateQueries({ queryKey: queryKeys.wants });
  });
  queue.on('refused', ({ entry, error }) => {
    if (entry.kind === 'undo') deck.removeItem(entry.itemId);
    if (entry.kind !== 'message') showErrorToast(error);
  });

  memberStore.subscribe((member, previous) => {
    if (member.radiusKm !== previous.radiusKm) deck.setFilter({ radius: undefined });
    if (member.currency !== previous.currency) listing.refreshSuggestion();
    const fields = ['lat', 'lng', 'currency'] as const;
    if (fields.some((field) => member[field] !== previous[field])) refreshItemData(account);
  });

  const prefetchPhotos = createPhotoPrefetcher();
  deck.store.subscribe(({ cards }, previous) => cards !== previous.cards && prefetchPhotos(cards));
}
