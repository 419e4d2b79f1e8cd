import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/jobs';
import { recordDeletedAddress } from '../auth/emailSignInService';
import { deleteDevices } from '../auth/sessionRepository';
import { markItemsDeleted } from '../items/itemRepository';
import { cancelOpenMatches, closeChats } from '../matching/matchClosure';
import { runMatchingTransaction } from '../matching/matchingTransaction';
import { deletePhotos } from '../media/mediaService';
import { enqueuePushUnregistration } from '../notifications/notificationService';
import { eraseMemberRows } from './erasureRepository';
import { lockMembers, updateMember } from './memberRepository';

/** Ends the member's access and visibility at once, and leaves the bulk of the erasure to a job. */
export async function deleteAccount(context: ServerContext, memberId: string): Promise<void> {
  await runMatchingTransaction(context, [memberId], async (scope) => {
    const { transaction } = scope;
    const email = scope.lockedMembers.get(memberId)?.email;
    if (!email) return;

    await cancelOpenMatches(scope, { memberId });
    await closeChats(scope, { memberId });
    await markItemsDeleted(transaction, memberId);
    await recordDeletedAddress(context, transaction, email);
    await enqueuePushUnregistration(transaction, await deleteDevices(transaction, { memberId }));
    // The row stays, without personal data, as the other side of the remaining matches and reports.
    await updateMember(transaction, memberId, {
      status: 'deleted',
      email: null,
      displayName: null,
      avatarKey: null,
      country: null,
      currency: null,
      lat: null,
      lng: null,
      city: null,
      isModerator: false,
    });
    await enqueueJob(transaction, 'eraseMember', { memberId });
  });
  context.realtime.disconnectSockets(memberId);
}

export async function eraseMember(context: ServerContext, memberId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockMembers(transaction, [memberId]);
    await eraseMemberRows(transaction, memberId);
    await deletePhotos(transaction, { ownerId: memberId });
  });
}
