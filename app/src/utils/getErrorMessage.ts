import { ApiError, ConnectionError } from '@fairsies/contract';

/** A failure on the device whose `message` is written for members. */
export class MemberFacingError extends Error {}

/** Returns the member-facing text for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || error instanceof MemberFacingError) return error.message;
  if (error instanceof ConnectionError)
    return "Can't connect. Check your connection and try again.";
  return 'Something went wrong. Please try again.';
}
