import { z } from 'zod';

/** Every stable error code, with its HTTP status. */
export const ERROR_STATUSES = {
  INVALID_REQUEST: 400,
  INVALID_CURSOR: 400,
  CODE_INVALID: 400,
  CODE_EXPIRED: 400,
  PASSKEY_INVALID: 400,
  PHOTO_INVALID: 400,
  UNAUTHENTICATED: 401,
  ACCOUNT_DELETED: 403,
  ACCOUNT_SUSPENDED: 403,
  PROFILE_INCOMPLETE: 403,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  PHOTO_NOT_FOUND: 404,
  PHOTO_IN_USE: 409,
  ITEM_MATCHED: 409,
  ITEM_LOCKED: 409,
  ITEM_LIMIT_REACHED: 409,
  WANT_MATCHED: 409,
  MATCH_CLOSED: 409,
  REPORT_CLOSED: 409,
  PAYLOAD_TOO_LARGE: 413,
  PHOTO_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  NO_ITEM_RECOGNIZED: 422,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVICE_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  STORAGE_UNAVAILABLE: 503,
  SUGGESTER_UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

/** A refusal by the API. The server throws it and the client rethrows it. `message` is member-facing. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;

  constructor(
    code: ErrorCode,
    message: string,
    options: { cause?: unknown; statusCode?: number } = {},
  ) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = options.statusCode ?? ERROR_STATUSES[code];
  }
}
