import { ApiError } from '@fairsies/contract';

import type { MemberRow } from '../../infrastructure/database/schema';

export interface ProfiledMember extends MemberRow {
  displayName: string;
  country: string;
  currency: string;
  lat: number;
  lng: number;
}

export function isProfiled(member: MemberRow): member is ProfiledMember {
  return member.displayName !== null && member.country !== null && member.lat !== null;
}

export function assertSignedIn(member: MemberRow | undefined): asserts member is MemberRow {
  if (!member || member.status === 'deleted')
    throw new ApiError('UNAUTHENTICATED', 'Please sign in again');
}

export function assertActive(member: MemberRow | undefined): asserts member is MemberRow {
  assertSignedIn(member);
  if (member.status === 'suspended')
    throw new ApiError('ACCOUNT_SUSPENDED', 'Your account is suspended');
}

export function assertProfiled(member: MemberRow | undefined): asserts member is ProfiledMember {
  assertActive(member);
  if (!isProfiled(member))
    throw new ApiError('PROFILE_INCOMPLETE', 'Add your name, country and location first');
}

export function createMemberNotFoundError(): ApiError {
  return new ApiError('NOT_FOUND', "We can't find that member");
}
