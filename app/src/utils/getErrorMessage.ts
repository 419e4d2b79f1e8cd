import { ApiError, ConnectionError } from '@fairsies/contract';

/** Returns the member-facing text for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.message;
  if (error instanceof ConnectionError)
    return "Can't connect. Check your connection and try again.";
  return 'Something went wrong. Please try again.';
}
