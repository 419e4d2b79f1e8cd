import type { PooledDatabase } from '@fairsies/server/infrastructure/database/database';
import type { Position } from '@fairsies/server/modules/deck/grid';

import { DEMO_EMAIL_SUFFIX, TEST_LOGIN_CLIENT_ID } from './demoAccounts';

export interface Home extends Position {
  country: string;
}

export interface MemberState extends Home {
  id: string;
  email: string;
  currency: string;
  radiusKm: number;
  isDemo: boolean;
  hasWritableChat: boolean;
  /** In either direction. */
  blockedIds: string[];
}

export interface ItemState {
  id: string;
  ownerId: string;
  value: number;
  currency: string;
  wantedByIds: string[];
  passedByIds: string[];
}

export async function listActiveMembers(database: PooledDatabase): Promise<MemberState[]> {
  const { rows } = await database.$client.query<MemberState>(
    `select id, email, country, currency, lat, lng, radius_km as "radiusKm", email like $1 as "isDemo",
       exists (
         select from matches where is_writable and members.id in (member_a_id, member_b_id)
       ) as "hasWritableChat",
       array(
         select blocked_id from blocks where blocker_id = members.id
         union select blocker_id from blocks where blocked_id = members.id
       ) as "blockedIds"
     from members
     where status = 'active' and (display_name, country, lat) is not null
     order by created_at desc`,
    [`%${DEMO_EMAIL_SUFFIX}`],
  );
  return rows;
}

export async function listActiveItems(database: PooledDatabase): Promise<ItemState[]> {
  const { rows } = await database.$client.query<ItemState>(
    `select id, owner_id as "ownerId", value, currency,
       array(select swiper_id from swipes where item_id = items.id and direction = 'want') as "wantedByIds",
       array(select swiper_id from swipes where item_id = items.id and direction = 'pass') as "passedByIds"
     from items where status = 'active' and client_id <> $1 order by created_at`,
    [TEST_LOGIN_CLIENT_ID],
  );
  return rows;
}
