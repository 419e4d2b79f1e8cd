import { fetchMessageHistory, mergeMessages } from './messageHistory';

function createMessages(...sequences: number[]) {
  return sequences.map((sequence) => ({ sequence }));
}

it('keeps syncedSequence before a gap until the gap is filled', () => {
  const history = mergeMessages(
    { messages: createMessages(1), syncedSequence: 1 },
    createMessages(4, 2, 2),
  );
  expect(history).toEqual({ messages: createMessages(1, 2, 4), syncedSequence: 2 });

  expect(mergeMessages(history, createMessages(3))).toEqual({
    messages: createMessages(1, 2, 3, 4),
    syncedSequence: 4,
  });
});

it('catches up from before a gap, over several pages', async () => {
  const serverMessages = createMessages(1, 2, 3, 4, 5, 6, 7);
  const listMessages = async ({ query: { since } }) => ({
    messages: serverMessages.slice(since, since + 2),
    hasMore: since + 2 < serverMessages.length,
  });

  const history = await fetchMessageHistory({ listMessages }, 'match', {
    messages: createMessages(1, 5),
    syncedSequence: 1,
  });

  expect(history).toEqual({ messages: serverMessages, syncedSequence: 7 });
});
