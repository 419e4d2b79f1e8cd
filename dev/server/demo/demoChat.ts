import { randomUUID } from 'node:crypto';

import type { Match, Message } from '@fairsies/contract';

import type { TestMember } from '../../testing/testMember';

const REPLY_DELAY_MS = 1000;
const REPLIES = [
  'Does Saturday at 11 work for you? I could meet outside the library.',
  "Perfect, see you there! Tap Mark swapped once we've traded, and I'll do the same.",
];

async function chooseReply(
  member: TestMember,
  match: Match,
  message: Message | null,
): Promise<string> {
  if (!message)
    return `Hi! I've been looking for something like your “${match.theirItem?.title}”. Shall we swap?`;
  if (message.hasMoneyReminder) return "No money needed, it's a straight swap.";
  if (match.status === 'swapped') return 'Thanks again!';
  const { messages } = await member.api.listMessages({ params: { id: match.id } });
  return (
    REPLIES.find((reply) => !messages.some(({ body }) => body === reply)) ?? 'Sounds good to me.'
  );
}

/** Makes a demo member greet, answer and confirm the swap in each of their chats. */
export async function answerChats(member: TestMember): Promise<void> {
  for (const match of (await member.api.listMatches()).matches) {
    if (!match.isWritable) continue;
    const { lastMessage } = match;
    const params = { id: match.id };
    const sendMessage = (body: string): Promise<Message> =>
      member.api.sendMessage({ params, body: { clientId: randomUUID(), body } });
    const idleMs = Date.now() - Date.parse(lastMessage?.sentAt ?? match.createdAt);

    if (match.swappedByOther && !match.swappedByMe) {
      await member.api.markMatchSwapped({ params });
      await sendMessage('Marked it on my side too. Enjoy!');
    } else if (lastMessage?.senderId !== member.id && idleMs >= REPLY_DELAY_MS) {
      await sendMessage(await chooseReply(member, match, lastMessage));
    }
  }
}
