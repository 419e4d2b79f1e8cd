import type { ServerContext } from '../../context';
import { runTransaction, type Database } from '../../infrastructure/database/database';
import type { DeviceRow } from '../../infrastructure/database/schema';
import { enqueueJob, type JobPayloads } from '../../infrastructure/jobs';
import { listMessagesAt } from '../chat/chatRepository';
import { findMatch } from '../matching/matchRepository';
import { loadMatchViewFactory } from '../matching/matchViews';
import { findDevice, listPushDevices, updatePushHandle } from './notificationRepository';

// With the job runner's backoff, the last attempt comes about 90 s after the first.
const MAX_PUSH_ATTEMPTS = 5;
const PREVIEW_LENGTH = 200;

export async function enqueuePushUnregistration(
  transaction: Database,
  devices: DeviceRow[],
): Promise<void> {
  for (const { platform, pushHandle } of devices) {
    // One attempt: a late retry could unregister a handle that a new session has registered.
    if (pushHandle)
      await enqueueJob(transaction, 'unregisterPushTarget', { platform, pushHandle }, 1);
  }
}

export function setPushHandle(
  context: ServerContext,
  deviceId: string,
  pushHandle: string | null,
): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    const device = await findDevice(transaction, deviceId);
    if (!device || device.pushHandle === pushHandle) return;
    await updatePushHandle(transaction, deviceId, pushHandle);
    await enqueuePushUnregistration(transaction, [device]);
    if (pushHandle)
      await enqueueJob(transaction, 'registerPushTarget', {
        platform: device.platform,
        pushHandle,
      });
  });
}

/** Enqueues a notification for each device of the members whose settings allow it. */
export async function enqueuePush(
  context: ServerContext,
  transaction: Database,
  memberIds: string[],
  subject: Omit<JobPayloads['sendPush'], 'deviceId'>,
): Promise<void> {
  if (!context.pushGateway) return;
  const setting = subject.sequence === undefined ? 'notifyOnMatch' : 'notifyOnMessage';
  for (const device of await listPushDevices(transaction, memberIds, setting)) {
    await enqueueJob(transaction, 'sendPush', { ...subject, ...device }, MAX_PUSH_ATTEMPTS);
  }
}

/** Builds the text at send time, so that job rows hold no member's name or message. */
export async function sendPush(
  context: ServerContext,
  { deviceId, matchId, sequence }: JobPayloads['sendPush'],
): Promise<void> {
  const { database, pushGateway } = context;
  const device = await findDevice(database, deviceId);
  if (!pushGateway || !device?.pushHandle) return;
  const match = await findMatch(database, device.memberId, matchId);
  if (!match?.isWritable) return;

  const { displayName } = (await loadMatchViewFactory(context, [match]))(
    match,
    device.memberId,
  ).otherMember;
  const [message] =
    sequence === undefined ? [] : await listMessagesAt(database, [{ matchId, sequence }]);
  const text = message
    ? {
        title: displayName,
        body: Array.from(message.body ?? '')
          .slice(0, PREVIEW_LENGTH)
          .join(''),
      }
    : {
        title: "It's a match!",
        body: `You and ${displayName} want each other's items. Say hello.`,
      };
  await pushGateway.send(
    { platform: device.platform, pushHandle: device.pushHandle },
    { ...text, data: { matchId } },
  );
}
