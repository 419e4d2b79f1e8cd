import { getCountryCurrency, type ProfileUpdate } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { runTransaction } from '../../infrastructure/database/database';
import type { MemberRow } from '../../infrastructure/database/schema';
import { findNearestCityName } from '../cities/cityService';
import { reindexOwnedItems } from '../deck/deckIndexRepository';
import { snapToGrid } from '../deck/grid';
import { attachPhoto, deletePhotos } from '../media/mediaService';
import { assertActive } from './memberGuards';
import { lockMembers, updateMember } from './memberRepository';

export async function updateProfile(
  context: ServerContext,
  memberId: string,
  { lat, lng, ...fields }: ProfileUpdate,
): Promise<MemberRow> {
  const changes: Partial<MemberRow> = { ...fields, lastActiveAt: new Date() };
  if (fields.country) changes.currency = getCountryCurrency(fields.country);
  if (lat !== undefined && lng !== undefined) {
    const position = snapToGrid({ lat, lng });
    Object.assign(changes, position, {
      city: fields.city ?? (await findNearestCityName(context, position)),
    });
  }

  return runTransaction(context.database, async (transaction) => {
    const [member] = await lockMembers(transaction, [memberId]);
    assertActive(member);
    if (fields.avatarKey !== undefined && fields.avatarKey !== member.avatarKey) {
      if (fields.avatarKey) await attachPhoto(transaction, memberId, fields.avatarKey);
      if (member.avatarKey) await deletePhotos(transaction, { photoKey: member.avatarKey });
    }
    const updatedMember = await updateMember(transaction, memberId, changes);
    if (lat !== undefined) await reindexOwnedItems(transaction, updatedMember);
    return updatedMember;
  });
}
