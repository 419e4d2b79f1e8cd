import { z } from 'zod';

import { MEMBER_STATUSES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import {
  countrySchema,
  createTextSchema,
  idSchema,
  photoKeySchema,
  radiusSchema,
  timestampSchema,
} from './primitives';

/** The signed-in member's own account. The profile fields are null until Profile setup. */
export const memberSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  country: z.string().nullable(),
  currency: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  city: z.string().nullable(),
  radiusKm: z.int(),
  isModerator: z.boolean(),
  status: z.enum(MEMBER_STATUSES),
  isProfileComplete: z.boolean(),
  hasPasskey: z.boolean(),
  notifyOnMatch: z.boolean(),
  notifyOnMessage: z.boolean(),
  createdAt: timestampSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** All that one member may learn about another. */
export const publicMemberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
});
export type PublicMember = z.infer<typeof publicMemberSchema>;

export const displayNameSchema = createTextSchema('Your name', TEXT_LIMITS.displayName);

export const profileUpdateSchema = z
  .object({
    displayName: displayNameSchema,
    avatarKey: photoKeySchema.nullable(),
    country: countrySchema,
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    city: createTextSchema('The city', TEXT_LIMITS.city)
      .nullable()
      .describe('Defaults to the city nearest to lat and lng.'),
    radiusKm: radiusSchema,
    notifyOnMatch: z.boolean(),
    notifyOnMessage: z.boolean(),
  })
  .partial()
  .refine(
    ({ lat, lng }) => (lat === undefined) === (lng === undefined),
    'A location needs both lat and lng',
  );
export type ProfileUpdate = z.infer<typeof profileUpdateSchema>;

export const pushHandleSchema = z.object({
  pushHandle: z
    .string()
    .regex(/^[!-~]{1,1024}$/)
    .nullable(),
});

export const cityQuerySchema = z.object({
  query: createTextSchema('The city', TEXT_LIMITS.city),
  country: countrySchema.optional(),
});

export const citySchema = z.object({
  id: z.int(),
  name: z.string(),
  region: z.string().nullable().describe('Tells apart cities that share a name.'),
  country: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type City = z.infer<typeof citySchema>;
