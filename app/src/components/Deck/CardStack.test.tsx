import { fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createTestCard, createTestStorage } from '../../../testing/fixtures';
import { AccountContext } from '../../context/AccountContext';
import { loadDeck } from '../../stores/deckStore';
import { loadOfflineQueue } from '../../stores/offlineQueue';
import { createEventEmitter } from '../../utils/eventEmitter';
import CardStack from './CardStack';

jest.useFakeTimers();

it('offers Want, Pass and Undo as screen-reader actions of the top card alone', async () => {
  const storage = createTestStorage();
  await storage.write('deck', { filter: {}, cards: [createTestCard('1'), createTestCard('2')] });
  const queue = await loadOfflineQueue({ storage });
  const deck = await loadDeck({ queue, storage });
  render(
    <AccountContext value={{ deck, connection: createEventEmitter() }}>
      <CardStack />
    </AccountContext>,
  );

  for (const actionName of ['pass', 'undo', 'want']) {
    fireEvent(screen.getByRole('button', { name: /^Item/ }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }

  expect(queue.store.getState().entries).toMatchObject([
    { itemId: '1', direction: 'pass' },
    { itemId: '1', kind: 'undo' },
    { itemId: '1', direction: 'want' },
  ]);
  const expectedLabel = 'Item 2, value €40, Clothes, Good, from Ben, 1 km away';
  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedLabel);
});
