import {
  DEFAULT_RADIUS_KM,
  MAX_RADIUS_KM,
  MEMBER_STATUSES,
  MIN_RADIUS_KM,
  PLATFORMS,
  TEXT_LIMITS,
} from '@fairsies/contract';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';

import { checkLength, checkRange, WITH_TIMEZONE } from './columns';

export const memberStatus = pgEnum('member_status', MEMBER_STATUSES);
export const devicePlatform = pgEnum('device_platform', PLATFORMS);

export const members = pgTable(
  'members',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** The WebAuthn user handle. */
    authSubject: uuid().notNull().defaultRandom(),
    email: text().unique(),
    displayName: text(),
    avatarKey: text(),
    country: text(),
    currency: text(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    city: text(),
    radiusKm: integer().notNull().default(DEFAULT_RADIUS_KM),
    isModerator: boolean().notNull().default(false),
    status: memberStatus().notNull().default('active'),
    notifyOnMatch: boolean().notNull().default(true),
    notifyOnMessage: boolean().notNull().default(true),
    lastActiveAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
    isIdle: boolean().notNull().default(false),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [
    index('members_activity_index')
      .on(table.lastActiveAt)
      .where(sql`not is_idle`),
    check('members_email_check', sql`(email is null) = (status = 'deleted')`),
    checkLength('members_display_name_check', table.displayName, TEXT_LIMITS.displayName),
    checkRange('members_radius_check', table.radiusKm, { min: MIN_RADIUS_KM, max: MAX_RADIUS_KM }),
  ],
);
export type MemberRow = typeof members.$inferSelect;

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey().defaultRandom(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    /** SHA-256 of the session token. */
    sessionId: text().notNull().unique('devices_session_id_unique'),
    pushHandle: text().unique('devices_push_handle_unique'),
    platform: devicePlatform().notNull(),
    signedInAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [index('devices_member_index').on(table.memberId)],
);
export type DeviceRow = typeof devices.$inferSelect;

export const passkeys = pgTable(
  'passkeys',
  {
    credentialId: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id),
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: timestamp(WITH_TIMEZONE).notNull().defaultNow(),
  },
  (table) => [index('passkeys_member_index').on(table.memberId)],
);
export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = pgTable('passkey_challenges', {
  id: uuid().primaryKey().defaultRandom(),
  challenge: text().notNull(),
  /** Set for a registration, null for a sign-in. */
  memberId: uuid().references(() => members.id),
  expiresAt: timestamp(WITH_TIMEZONE).notNull(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp(WITH_TIMEZONE).notNull(),
});
export type SignInCodeRow = typeof signInCodes.$inferSelect;

export const deletedAccounts = pgTable('deleted_accounts', {
  emailHash: text().primaryKey(),
  expiresAt: timestamp(WITH_TIMEZONE).notNull(),
});
