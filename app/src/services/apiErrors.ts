import { ApiError, type ErrorCode } from '@fairsies/contract';

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Whether the server refused the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.statusCode < 500 && error.code !== 'RATE_LIMITED';
}

/** Whether the token will never be accepted again. */
export function isSessionEnded(error: unknown): boolean {
  return hasErrorCode(error, 'UNAUTHENTICATED', 'ACCOUNT_DELETED');
}
