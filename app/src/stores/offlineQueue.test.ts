import { ApiError, ConnectionError } from '@fairsies/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestStorage } from '../../testing/fixtures';
import { loadOfflineQueue } from './offlineQueue';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.useFakeTimers();
beforeEach(() => AsyncStorage.clear());
afterEach(() => jest.clearAllTimers());

async function createQueue(memberId?: string) {
  const api = {
    recordSwipes: jest.fn().mockResolvedValue({ results: [] }),
    deleteSwipe: jest.fn(),
    sendMessage: jest.fn(),
  };
  const connection = { isConnected: jest.fn(() => true), sendMessage: jest.fn() };
  const queue = await loadOfflineQueue({ api, connection, storage: createTestStorage(memberId) });
  return { api, connection, queue };
}

it('sends entries in order after a restart, with at most 100 swipes in a request', async () => {
  const previous = await createQueue();
  for (let index = 0; index < 130; index += 1) {
    previous.queue.enqueueSwipe({ itemId: `item-${index}`, direction: 'pass' });
  }
  previous.queue.enqueueUndo('item-129');
  previous.queue.enqueueMessage('match', 'Hello');
  previous.queue.enqueueSwipe({ itemId: 'item-129', direction: 'want' });

  const { api, connection, queue } = await createQueue();
  const requests = [];
  api.recordSwipes.mockImplementation(async ({ body }) => {
    requests.push(`${body.swipes.length} from ${body.swipes[0].itemId}`);
    return { results: [] };
  });
  api.deleteSwipe.mockImplementation(({ params }) => requests.push(`undo ${params.itemId}`));
  connection.sendMessage.mockImplementation(({ body }) => requests.push(body));
  queue.start();
  await queue.flush();

  expect(requests).toEqual([
    '100 from item-0',
    '30 from item-100',
    'undo item-129',
    'Hello',
    '1 from item-129',
  ]);
  expect((await createQueue()).queue.store.getState().entries).toEqual([]);
});

it("does not load another account's entries", async () => {
  (await createQueue('ana')).queue.enqueueMessage('match', 'Hello');

  expect((await createQueue('ben')).queue.store.getState().entries).toEqual([]);
});

it.each([
  new ConnectionError('timeout'),
  new ApiError('SERVICE_UNAVAILABLE', 'Busy'),
  new ApiError('RATE_LIMITED', 'Too fast'),
  new ApiError('UNAUTHENTICATED', 'Sign in'),
  new ApiError('ACCOUNT_SUSPENDED', 'Suspended'),
])('repeats a request with the same client id after %s', async (error) => {
  const { api, queue } = await createQueue();
  api.recordSwipes.mockRejectedValueOnce(error);
  queue.start();

  queue.enqueueSwipe({ itemId: 'coat', direction: 'want' });
  await jest.advanceTimersByTimeAsync(1000);

  const [[firstRequest], [secondRequest]] = api.recordSwipes.mock.calls;
  expect(firstRequest.body.swipes[0].clientId).toHaveLength(36);
  expect(secondRequest).toEqual(firstRequest);
  expect(queue.store.getState().entries).toEqual([]);
});

it('doubles the delay between attempts up to 30 seconds, however many entries arrive', async () => {
  const { api, queue } = await createQueue();
  const attemptTimesMs = [];
  api.recordSwipes.mockImplementation(async () => {
    attemptTimesMs.push(Date.now());
    throw new ConnectionError('offline');
  });
  const random = jest.spyOn(Math, 'random').mockReturnValue(1);
  queue.start();

  for (let index = 0; index < 100; index += 1) {
    queue.enqueueSwipe({ itemId: `item-${index}`, direction: 'pass' });
    await jest.advanceTimersByTimeAsync(1000);
  }
  random.mockRestore();

  const delaysMs = attemptTimesMs.slice(1).map((timeMs, index) => timeMs - attemptTimesMs[index]);
  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

it('keeps the text and reason of a refused message, and sends what follows it', async () => {
  const { api, connection, queue } = await createQueue();
  connection.sendMessage.mockRejectedValue(new ApiError('MATCH_CLOSED', 'This match is closed'));
  queue.start();

  queue.enqueueMessage('match', 'See you at six');
  queue.enqueueUndo('coat');
  await queue.flush();

  expect(api.deleteSwipe).toHaveBeenCalledTimes(1);
  expect((await createQueue()).queue.store.getState()).toMatchObject({
    entries: [],
    refusedMessages: [{ body: 'See you at six', refusalReason: 'This match is closed' }],
  });
});

it('sends a message over HTTP while the socket is disconnected', async () => {
  const { api, connection, queue } = await createQueue();
  connection.isConnected.mockReturnValue(false);
  queue.start();

  queue.enqueueMessage('match', 'Hello');
  await queue.flush();

  expect(api.sendMessage).toHaveBeenCalledWith({
    params: { id: 'match' },
    body: { clientId: expect.any(String), body: 'Hello' },
  });
});
