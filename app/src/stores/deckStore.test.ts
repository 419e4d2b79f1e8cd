import { ConnectionError } from '@fairsies/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';

import { createTestCard, createTestStorage } from '../../testing/fixtures';
import { loadDeck } from './deckStore';
import { loadOfflineQueue } from './offlineQueue';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());

const waitForIdle = () => jest.advanceTimersByTimeAsync(60_000);

/** Serves `cardCount` cards in id order. A response arrives `latencyMs` after it was computed. */
function createFakeServer(cardCount) {
  const server = {
    cards: Array.from({ length: cardCount }, (_, index) => createTestCard(String(100 + index))),
    swipes: new Map(),
    latencyMs: 100,
    isOffline: false,
  };
  const createRoute = (handleRequest) => async (request) => {
    if (server.isOffline) throw new ConnectionError('offline');
    const response = handleRequest(request);
    await new Promise((resolve) => setTimeout(resolve, server.latencyMs));
    return response;
  };
  const api = {
    getDeck: createRoute(({ query: { cursor = '', category } }) => {
      const cards = server.cards.filter(
        (card) =>
          card.id > cursor &&
          !server.swipes.has(card.id) &&
          (!category || card.category === category),
      );
      return { cards: cards.slice(0, 20), nextCursor: cards.length > 20 ? cards[19].id : null };
    }),
    recordSwipes: createRoute(({ body }) => {
      for (const { itemId, direction } of body.swipes) {
        if (!server.swipes.has(itemId)) server.swipes.set(itemId, direction);
      }
      return { results: [] };
    }),
    deleteSwipe: createRoute(({ params }) => server.swipes.delete(params.itemId)),
  };
  return Object.assign(server, { api });
}

async function startDeck({ api }) {
  const storage = createTestStorage();
  const queue = await loadOfflineQueue({ api, storage });
  const deck = await loadDeck({ api, queue, storage });
  queue.start();
  deck.start();
  await waitForIdle();
  return {
    deck,
    getCardIds: () => deck.store.getState().cards.map(({ id }) => id),
    passTopCard: () => deck.swipeCard(deck.store.getState().cards[0], 'pass'),
  };
}

it('reads from the start before it reports an empty deck', async () => {
  const server = createFakeServer(1);
  const { deck, getCardIds, passTopCard } = await startDeck(server);
  server.cards.unshift(createTestCard('099'));

  passTopCard();
  expect(deck.store.getState().isExhausted).toBe(false);
  await waitForIdle();
  expect(getCardIds()).toEqual(['099']);

  passTopCard();
  await waitForIdle();
  expect(deck.store.getState().isExhausted).toBe(true);
});

it('keeps the top card in place when a refresh ranks another card first', async () => {
  const server = createFakeServer(2);
  const { deck, getCardIds } = await startDeck(server);
  server.cards.unshift(createTestCard('099'));

  deck.refresh();
  await waitForIdle();

  expect(getCardIds()).toEqual(['100', '099', '101']);
});

it('drops cards that left the deck on a refresh, but not during a drag', async () => {
  const server = createFakeServer(3);
  const { deck, getCardIds } = await startDeck(server);
  server.cards.splice(0, 2);

  deck.setDragging('100', true);
  deck.refresh();
  await waitForIdle();
  expect(getCardIds()).toEqual(['100', '101', '102']);

  deck.setDragging('100', false);
  deck.refresh();
  await waitForIdle();
  expect(getCardIds()).toEqual(['102']);
});

it('accepts a new swipe on a card whose want the server deleted', async () => {
  const server = createFakeServer(1);
  const { deck, passTopCard } = await startDeck(server);
  deck.swipeCard(server.cards[0], 'want');
  await waitForIdle();
  server.swipes.clear();
  deck.refresh();
  await waitForIdle();

  passTopCard();
  await waitForIdle();

  expect([...server.swipes]).toEqual([['100', 'pass']]);
});

it('filters the cached cards while offline', async () => {
  const server = createFakeServer(2);
  server.cards.push(createTestCard('102', { category: 'shoes' }));
  (await startDeck(server)).deck.stop();
  server.isOffline = true;
  const { deck, getCardIds } = await startDeck(server);

  deck.setFilter({ category: 'shoes' });
  expect(getCardIds()).toEqual(['102']);
  deck.setFilter({ category: undefined });
  expect(getCardIds()).toEqual(['102', '100', '101']);
});

it('shows every card once and records every swipe, under any timing', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('want', 'want', 'pass', 'pass', 'undo', 'refresh', 'toggleConnection'),
    latencyMs: fc.nat(2000),
    pauseMs: fc.nat(600),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 60, maxLength: 120 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      await AsyncStorage.clear();
      const server = createFakeServer(50);
      const { deck, getCardIds } = await startDeck(server);
      const expectedSwipes = new Map();
      const swipeTopCard = (direction) => {
        const [card] = deck.store.getState().cards;
        if (!card) return;
        expectedSwipes.set(card.id, direction);
        deck.swipeCard(card, direction);
      };

      for (const { action, latencyMs, pauseMs } of steps) {
        server.latencyMs = latencyMs;
        if (action === 'refresh') deck.refresh();
        else if (action === 'toggleConnection') server.isOffline = !server.isOffline;
        else if (action !== 'undo') swipeTopCard(action);
        else if (deck.store.getState().history.length > 0) {
          const lastId = [...expectedSwipes.keys()].at(-1);
          expectedSwipes.delete(lastId);
          deck.undoSwipe();
          expect(getCardIds()[0]).toBe(lastId);
        }
        const [topId] = getCardIds();
        await jest.advanceTimersByTimeAsync(pauseMs);
        if (topId) expect(getCardIds()[0]).toBe(topId);
        expect(getCardIds().filter((id) => expectedSwipes.has(id))).toEqual([]);
      }

      server.isOffline = false;
      for (let index = 0; index <= server.cards.length; index += 1) {
        swipeTopCard('pass');
        await waitForIdle();
      }
      expect(deck.store.getState().isExhausted).toBe(true);
      expect(expectedSwipes.size).toBe(50);
      expect(server.swipes).toEqual(expectedSwipes);
    }),
    { seed: 5, numRuns: 20, endOnFailure: true },
  );
});
