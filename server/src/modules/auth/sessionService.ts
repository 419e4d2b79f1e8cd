import { hash, randomBytes } from 'node:crypto';

import { ApiError, type AccessLevel, type DevicePlatform, type Session } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { MemberRow } from '../../infrastructure/database/schema';
import { assertActive, assertProfiled, assertSignedIn } from '../members/memberGuards';
import { recordActivity } from '../members/activityService';
import { loadMemberView } from '../members/memberViews';
import { enqueuePushUnregistration } from '../notifications/notificationService';
import { deleteDevices, findCaller, insertDevice, type Caller } from './sessionRepository';

function hashToken(token: string): string {
  return hash('sha256', token);
}

export async function createSession(
  context: ServerContext,
  member: MemberRow,
  platform: DevicePlatform,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await insertDevice(context.database, {
    memberId: member.id,
    sessionId: hashToken(token),
    platform,
  });
  return { token, member: await loadMemberView(context, member) };
}

/** Returns the owner of `token`, or throws when they are below the `access` level. */
export async function authorizeSession(
  context: ServerContext,
  token: unknown,
  access: Exclude<AccessLevel, 'public'>,
): Promise<Caller> {
  const caller =
    typeof token === 'string' ? await findCaller(context.database, hashToken(token)) : undefined;
  assertSignedIn(caller?.member);
  if (access === 'session') return caller;

  assertActive(caller.member);
  if (access === 'moderator' && !caller.member.isModerator)
    throw new ApiError('FORBIDDEN', 'Only moderators can do this');
  if (access !== 'active') assertProfiled(caller.member);
  await recordActivity(context, caller.member);
  return caller;
}

export async function deleteSession(context: ServerContext, deviceId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await enqueuePushUnregistration(transaction, await deleteDevices(transaction, { deviceId }));
  });
  context.realtime.disconnectSockets(deviceId);
}
