import { ApiError } from '@fairsies/contract';
import type { FastifyBaseLogger } from 'fastify';

import { isConnectionFailure } from './database/database';

export const MAX_JSON_BYTES = 64 * 1024;

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, message } = error as Error & { statusCode?: number };
  if (statusCode === 413)
    return new ApiError(
      'PAYLOAD_TOO_LARGE',
      `A request can be at most ${MAX_JSON_BYTES / 1024} KB`,
    );
  if (statusCode === 415)
    return new ApiError('UNSUPPORTED_MEDIA_TYPE', 'Send the request as application/json');
  if (statusCode < 500) return new ApiError('INVALID_REQUEST', message);
  if (isConnectionFailure(error))
    return new ApiError(
      'SERVICE_UNAVAILABLE',
      "Fairsies isn't available right now. Try again in a minute.",
    );
  return new ApiError('INTERNAL_ERROR', 'Something went wrong on our side. Please try again.');
}

/** Returns the error that the client receives for `error`, and logs it if the server is at fault. */
export function reportError(error: unknown, logger: FastifyBaseLogger): ApiError {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) logger.error({ err: error }, 'Request failed');
  return apiError;
}
