import { randomInt } from 'node:crypto';

import { ApiError, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import type { Database } from '../../infrastructure/database/database';
import type { MemberRow } from '../../infrastructure/database/schema';
import { computeKeyedHash } from '../../infrastructure/keyedHash';
import { upsertMember } from '../members/memberRepository';
import {
  deleteSignInCode,
  isAccountDeleted,
  recordCodeAttempt,
  upsertDeletedAccount,
  upsertSignInCode,
} from './emailSignInRepository';

const MAX_CODE_ATTEMPTS = 5;
const DELETED_ADDRESS_LIFETIME_DAYS = 30;

function hashEmail({ config }: ServerContext, email: string): string {
  return computeKeyedHash(config.secretKey, 'email', email);
}

function hashCode({ config }: ServerContext, email: string, code: string): string {
  return computeKeyedHash(config.secretKey, 'code', `${email}:${code}`);
}

export async function sendSignInCode(context: ServerContext, email: string): Promise<void> {
  await context.rateLimiter.consumeQuota('codesPerAddress', email);
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  await upsertSignInCode(context.database, {
    emailHash: hashEmail(context, email),
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * 60_000),
  });
  await context.mailer.sendMail({
    to: email,
    subject: `${code} is your Fairsies code`,
    text: [
      `Your Fairsies sign-in code is ${code}.`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
      "If you didn't ask for it, you can ignore this e-mail.",
    ].join('\n\n'),
  });
}

/** Uses up the code and returns the member with that address, who is created on the first sign-in. */
export async function verifySignInCode(
  context: ServerContext,
  email: string,
  code: string,
): Promise<MemberRow> {
  const { database } = context;
  const expiryError = new ApiError('CODE_EXPIRED', 'That code has expired. Ask for a new one.');
  const storedCode = await recordCodeAttempt(database, hashEmail(context, email));
  if (!storedCode) throw expiryError;
  if (storedCode.attemptCount > MAX_CODE_ATTEMPTS) {
    throw new ApiError(
      'CODE_EXPIRED',
      `A code allows ${MAX_CODE_ATTEMPTS} tries. Ask for a new one.`,
    );
  }
  if (storedCode.codeHash !== hashCode(context, email, code)) {
    throw new ApiError('CODE_INVALID', "That code isn't right. Check the newest e-mail.");
  }
  if (!(await deleteSignInCode(database, storedCode))) throw expiryError;

  if (await isAccountDeleted(database, storedCode.emailHash)) {
    throw new ApiError(
      'ACCOUNT_DELETED',
      `This account was deleted. Its address can sign up again ${DELETED_ADDRESS_LIFETIME_DAYS} days later.`,
    );
  }
  return upsertMember(database, email);
}

export async function recordDeletedAddress(
  context: ServerContext,
  transaction: Database,
  email: string,
): Promise<void> {
  await upsertDeletedAccount(
    transaction,
    hashEmail(context, email),
    new Date(Date.now() + DELETED_ADDRESS_LIFETIME_DAYS * 86_400_000),
  );
}
