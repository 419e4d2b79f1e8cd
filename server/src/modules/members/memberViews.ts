import type { Member, PublicMember } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import type { MemberRow } from '../../infrastructure/database/schema';
import { listPasskeys } from '../auth/passkeyRepository';
import { describePhoto } from '../media/photoKeys';
import { isProfiled } from './memberGuards';
import type { PublicMemberRow } from './memberRepository';

export function toPublicMember(
  context: ServerContext,
  { id, displayName, avatarKey, status }: PublicMemberRow,
): PublicMember {
  return {
    id,
    displayName: status === 'deleted' ? 'Deleted member' : (displayName ?? 'New member'),
    avatarUrl: avatarKey && describePhoto(context, avatarKey).thumbUrl,
  };
}

export async function loadMemberView(context: ServerContext, member: MemberRow): Promise<Member> {
  const passkeys = await listPasskeys(context.database, member.id);
  // The response schema drops the columns that it does not list.
  return {
    ...member,
    email: member.email ?? '',
    avatarUrl: toPublicMember(context, member).avatarUrl,
    isProfileComplete: isProfiled(member),
    hasPasskey: passkeys.length > 0,
    createdAt: member.createdAt.toISOString(),
  };
}
