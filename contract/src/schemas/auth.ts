import { z } from 'zod';

import { PLATFORMS } from '../enums';
import { SIGN_IN_CODE_LENGTH } from '../limits';
import { normalizeDigits } from '../rules/text';
import { memberSchema } from './members';
import { idSchema } from './primitives';

const EMAIL_MESSAGE = 'Enter an e-mail address like ana@example.com';
const CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`;

export const emailSchema = z
  .string(EMAIL_MESSAGE)
  .trim()
  .toLowerCase()
  .max(254, { error: EMAIL_MESSAGE, abort: true })
  .regex(z.regexes.html5Email, EMAIL_MESSAGE)
  .regex(/@.+\./, EMAIL_MESSAGE);

export const signInCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((code) => normalizeDigits(code.slice(0, 100)).replace(/[\s\p{Cf}-]/gu, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), CODE_MESSAGE);

export const emailStartSchema = z.object({ email: emailSchema });
export const emailVerificationSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  platform: z.enum(PLATFORMS),
});

export const sessionSchema = z.object({ token: z.string(), member: memberSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `options` is WebAuthn's JSON form of the creation or request options. */
export const passkeyChallengeSchema = z.object({
  challengeId: idSchema,
  options: z.looseObject({ challenge: z.string() }),
});
export type PasskeyChallenge = z.infer<typeof passkeyChallengeSchema>;

/** `credential` is WebAuthn's JSON form of the authenticator's response. */
export const passkeyRegistrationSchema = z.object({
  challengeId: idSchema,
  credential: z.looseObject({ id: z.string().regex(/^[\w-]{1,1400}$/) }),
});
export type PasskeyRegistration = z.infer<typeof passkeyRegistrationSchema>;

export const passkeySignInSchema = passkeyRegistrationSchema.extend({
  platform: z.enum(PLATFORMS),
});
