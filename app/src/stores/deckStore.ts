import type { ApiClient, DeckCard, DeckFilter, DeckPage, SwipeDirection } from '@fairsies/contract';
import { createStore, type StoreApi } from 'zustand';

import type { AccountStorage } from '../services/accountStorage';
import { isRefusal } from '../services/apiErrors';
import { createRetryTimer } from '../utils/retryTimer';
import { getQueuedActions, type OfflineQueue } from './offlineQueue';

/** Below this count the next page loads, which leaves time for it before the prefetch runs short. */
const MIN_CARD_COUNT = 16;
const MAX_HISTORY_LENGTH = 10;
export const VISIBLE_CARD_COUNT = 2;

export interface DeckSwipe {
  card: DeckCard;
  direction: SwipeDirection;
}

export interface DeckState {
  filter: DeckFilter;
  /** The loaded cards that have not been swiped, top card first. */
  cards: DeckCard[];
  /** The swipes that can be undone, oldest first. */
  history: DeckSwipe[];
  lastAction: (DeckSwipe & { kind: 'swipe' | 'undo' }) | null;
  /** Set from the start of a drag until that card has returned or left. */
  draggedCardId: string | null;
  /** A read of the whole deck found no card. */
  isExhausted: boolean;
  /** The failure of the latest request, which is retried with backoff. */
  error: unknown;
}

export interface Deck {
  store: StoreApi<DeckState>;
  /** Takes the card, not an index, so that it records the card that the member saw. */
  swipeCard(card: DeckCard, direction: SwipeDirection): void;
  undoSwipe(): void;
  removeWant(itemId: string): void;
  /** Removes a matched item. Undo cannot reach its swipe or an earlier one. */
  removeItem(itemId: string): void;
  removeOwner(memberId: string): void;
  setDragging(cardId: string, isDragging: boolean): void;
  setFilter(changes: DeckFilter): void;
  /** Reads from the first page again. The current cards show until it arrives. */
  refresh(): void;
  /** Like `refresh`, but a first page that is already loading is recent enough. */
  revalidate(): void;
  start(): void;
  stop(): void;
}

interface DeckOptions {
  api: Pick<ApiClient, 'getDeck'>;
  queue: OfflineQueue;
  storage: AccountStorage;
}

function matchesFilter(card: DeckCard, { category, radius }: DeckFilter): boolean {
  return (!category || card.category === category) && (!radius || card.distanceKm <= radius);
}

/** Drops repeated ids. A card keeps its first position and takes its last content. */
function deduplicateCards(cards: DeckCard[]): DeckCard[] {
  return [...new Map(cards.map((card) => [card.id, card])).values()];
}

export async function loadDeck({ api, queue, storage }: DeckOptions): Promise<Deck> {
  const storedState = await storage.read<Pick<DeckState, 'filter' | 'cards'>>('deck');
  /** The latest action on each item that the response in flight may not reflect. */
  let unconfirmedActions = getQueuedActions(queue.store.getState());
  const isUnswiped = (card: DeckCard): boolean => unconfirmedActions.get(card.id) !== 'swipe';

  const store = createStore<DeckState>(() => ({
    filter: storedState?.filter ?? {},
    cards: storedState?.cards.filter(isUnswiped) ?? [],
    history: [],
    lastAction: null,
    draggedCardId: null,
    isExhausted: false,
    error: null,
  }));
  store.subscribe(({ filter, cards }, previous) => {
    if (cards !== previous.cards) void storage.write('deck', { filter, cards });
  });

  const retryTimer = createRetryTimer(loadCardsIfNeeded);
  let isStarted = false;
  let activeRequest: AbortController | null = null;
  let nextCursor: string | null = null;
  let isStale = true;
  /** Cards outside the filter, kept until a page arrives so that filters also work offline. */
  let filteredOutCards: DeckCard[] = [];

  /** Returns the current cards that stay ahead of a first page. */
  function getRetainedCards(pageCards: DeckCard[]): DeckCard[] {
    const { cards, draggedCardId } = store.getState();
    return cards.filter(
      (card, index) =>
        unconfirmedActions.get(card.id) === 'undo' ||
        (draggedCardId !== null && index < VISIBLE_CARD_COUNT) ||
        (index === 0 && pageCards.some(({ id }) => id === card.id)),
    );
  }

  /** Reads pages from `cursor` until they hold enough cards that the member has not swiped. */
  async function readPages(cursor: string | undefined, signal: AbortSignal): Promise<DeckPage> {
    let cards: DeckCard[] = [];
    do {
      const page = await api.getDeck({ query: { ...store.getState().filter, cursor }, signal });
      cards = [...cards, ...page.cards].filter(isUnswiped);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && cards.length < MIN_CARD_COUNT);
    return { cards, nextCursor: cursor ?? null };
  }

  function applyPage(page: DeckPage, isFirstPage: boolean): void {
    const leadingCards = isFirstPage ? getRetainedCards(page.cards) : store.getState().cards;
    const cards = deduplicateCards([...leadingCards, ...page.cards]);
    // The server returns a swiped card again once it has deleted that swipe.
    const isAbsent = ({ card }: DeckSwipe): boolean => !cards.some(({ id }) => id === card.id);
    nextCursor = page.nextCursor;
    isStale = false;
    filteredOutCards = [];
    store.setState(({ history, lastAction }) => ({
      cards,
      history: history.filter(isAbsent),
      lastAction: lastAction?.kind === 'swipe' && !isAbsent(lastAction) ? null : lastAction,
      isExhausted: isFirstPage && cards.length === 0,
      error: null,
    }));
  }

  async function loadCards(cursor?: string): Promise<void> {
    const { signal } = (activeRequest = new AbortController());
    unconfirmedActions = getQueuedActions(queue.store.getState());
    try {
      const page = await readPages(cursor, signal);
      if (signal.aborted) return;
      retryTimer.reset();
      applyPage(page, !cursor);
    } catch (error) {
      if (signal.aborted) return;
      isStale ||= isRefusal(error);
      retryTimer.schedule();
      store.setState({ error });
    }
    activeRequest = null;
    loadCardsIfNeeded();
  }

  function loadCardsIfNeeded(): void {
    if (!isStarted || activeRequest || retryTimer.isScheduled()) return;
    const { cards, isExhausted } = store.getState();
    // An item can move to an earlier page, so the deck is empty only after a read from the start.
    const needsRecheck = !nextCursor && cards.length === 0 && !isExhausted;
    if (isStale || needsRecheck) void loadCards();
    else if (nextCursor && cards.length < MIN_CARD_COUNT) void loadCards(nextCursor);
  }

  function refresh(): void {
    activeRequest?.abort();
    activeRequest = null;
    isStale = true;
    retryTimer.reset();
    loadCardsIfNeeded();
  }

  function removeCards(predicate: (card: DeckCard) => boolean, changes: Partial<DeckState>): void {
    filteredOutCards = filteredOutCards.filter((card) => !predicate(card));
    store.setState(({ cards }) => ({
      cards: cards.filter((card) => !predicate(card)),
      ...changes,
    }));
  }

  return {
    store,
    swipeCard(card, direction) {
      const { history } = store.getState();
      if (history.some((swipe) => swipe.card.id === card.id)) return;
      queue.enqueueSwipe({ itemId: card.id, direction, seenValue: card.value });
      unconfirmedActions.set(card.id, 'swipe');
      removeCards(({ id }) => id === card.id, {
        history: [...history, { card, direction }].slice(-MAX_HISTORY_LENGTH),
        lastAction: { kind: 'swipe', card, direction },
      });
      loadCardsIfNeeded();
    },
    undoSwipe() {
      const { cards, history } = store.getState();
      const swipe = history.at(-1);
      if (!swipe) return;
      queue.enqueueUndo(swipe.card.id);
      unconfirmedActions.set(swipe.card.id, 'undo');
      store.setState({
        cards: deduplicateCards([swipe.card, ...cards]),
        history: history.slice(0, -1),
        lastAction: { kind: 'undo', ...swipe },
        isExhausted: false,
      });
    },
    removeWant(itemId) {
      queue.enqueueUndo(itemId);
      const history = store.getState().history.filter(({ card }) => card.id !== itemId);
      store.setState({ history, lastAction: null });
    },
    removeItem(itemId) {
      const { history } = store.getState();
      const index = history.findIndex(({ card }) => card.id === itemId);
      unconfirmedActions.set(itemId, 'swipe');
      removeCards(({ id }) => id === itemId, { history: history.slice(index + 1) });
      loadCardsIfNeeded();
    },
    removeOwner(memberId) {
      const history = store.getState().history.filter(({ card }) => card.owner.id !== memberId);
      removeCards(({ owner }) => owner.id === memberId, { history });
      refresh();
    },
    setDragging(cardId, isDragging) {
      if (isDragging) store.setState({ draggedCardId: cardId });
      else if (store.getState().draggedCardId === cardId) store.setState({ draggedCardId: null });
    },
    setFilter(changes) {
      const filter = { ...store.getState().filter, ...changes };
      const loadedCards = [...store.getState().cards, ...filteredOutCards];
      const cards = loadedCards.filter((card) => matchesFilter(card, filter));
      filteredOutCards = loadedCards.filter((card) => !matchesFilter(card, filter));
      store.setState({ filter, cards, lastAction: null, isExhausted: false, error: null });
      refresh();
    },
    refresh,
    revalidate() {
      if (!isStale || !activeRequest) refresh();
    },
    start() {
      isStarted = true;
      loadCardsIfNeeded();
    },
    stop() {
      isStarted = false;
      refresh();
    },
  };
}
