import { ApiError, type PasskeyChallenge, type PasskeyRegistration } from '@fairsies/contract';
import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
  type AuthenticationResponseJSON,
  type RegistrationResponseJSON,
} from '@simplewebauthn/server';

import type { ServerContext } from '../../context';
import { isConnectionFailure } from '../../infrastructure/database/database';
import type { MemberRow } from '../../infrastructure/database/schema';
import {
  consumeChallenge,
  findPasskey,
  insertChallenge,
  insertPasskey,
  listPasskeys,
  updatePasskeyCounter,
} from './passkeyRepository';

const CHALLENGE_LIFETIME_MS = 5 * 60_000;
const FAILURE_MESSAGE = "That passkey didn't work. Try again, or use your e-mail.";

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge: (challenge: string) => Promise<boolean>;
}

function getRelyingPartyId({ config }: ServerContext): string {
  return new URL(config.publicUrl).hostname;
}

function buildExpectations(
  context: ServerContext,
  challengeId: string,
  memberId: string | null,
): Expectations {
  const { publicUrl, webOrigins, androidFingerprints } = context.config;
  const relyingPartyId = getRelyingPartyId(context);
  // iOS reports the relying party as the origin; Android reports the app's signing certificate.
  const androidOrigins = androidFingerprints.map(
    (fingerprint) =>
      `android:apk-key-hash:${Buffer.from(fingerprint.replaceAll(':', ''), 'hex').toString('base64url')}`,
  );
  return {
    expectedRPID: relyingPartyId,
    expectedOrigin: [
      `https://${relyingPartyId}`,
      new URL(publicUrl).origin,
      ...webOrigins,
      ...androidOrigins,
    ],
    expectedChallenge: (challenge) =>
      consumeChallenge(context.database, challengeId, challenge, memberId),
  };
}

function throwVerificationError(cause: unknown): never {
  throw isConnectionFailure(cause)
    ? cause
    : new ApiError('PASSKEY_INVALID', FAILURE_MESSAGE, { cause });
}

async function storeChallenge(
  context: ServerContext,
  options: { challenge: string },
  memberId: string | null,
): Promise<PasskeyChallenge> {
  const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS);
  return {
    challengeId: await insertChallenge(context.database, {
      challenge: options.challenge,
      memberId,
      expiresAt,
    }),
    options,
  };
}

export async function startPasskeyRegistration(
  context: ServerContext,
  member: MemberRow,
): Promise<PasskeyChallenge> {
  const existingPasskeys = await listPasskeys(context.database, member.id);
  const options = await generateRegistrationOptions({
    rpName: 'Fairsies',
    rpID: getRelyingPartyId(context),
    userID: Buffer.from(member.authSubject),
    userName: member.email ?? '',
    userDisplayName: member.displayName ?? member.email ?? '',
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  return storeChallenge(context, options, member.id);
}

export async function verifyPasskeyRegistration(
  context: ServerContext,
  memberId: string,
  { challengeId, credential }: PasskeyRegistration,
): Promise<void> {
  const { registrationInfo } = await verifyRegistrationResponse({
    response: credential as unknown as RegistrationResponseJSON,
    ...buildExpectations(context, challengeId, memberId),
  }).catch(throwVerificationError);
  if (!registrationInfo) throw new ApiError('PASSKEY_INVALID', FAILURE_MESSAGE);

  const { id, publicKey, counter } = registrationInfo.credential;
  const isInserted = await insertPasskey(context.database, {
    credentialId: id,
    memberId,
    publicKey: Buffer.from(publicKey).toString('base64url'),
    counter,
  });
  if (!isInserted) throw new ApiError('PASSKEY_INVALID', 'That passkey is already in use');
}

export async function startPasskeySignIn(context: ServerContext): Promise<PasskeyChallenge> {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context),
    userVerification: 'required',
  });
  return storeChallenge(context, options, null);
}

export async function verifyPasskeySignIn(
  context: ServerContext,
  { challengeId, credential }: PasskeyRegistration,
): Promise<MemberRow> {
  const registration = await findPasskey(context.database, credential.id);
  if (!registration || registration.member.status === 'deleted') {
    throw new ApiError('PASSKEY_INVALID', 'No account has that passkey. Use your e-mail instead.');
  }
  const { passkey, member } = registration;
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    response: credential as unknown as AuthenticationResponseJSON,
    credential: {
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, 'base64url'),
      counter: passkey.counter,
    },
    ...buildExpectations(context, challengeId, null),
  }).catch(throwVerificationError);
  if (!verified) throw new ApiError('PASSKEY_INVALID', FAILURE_MESSAGE);

  await updatePasskeyCounter(context.database, passkey.credentialId, authenticationInfo.newCounter);
  return member;
}
