import type { z } from 'zod';

/**
 * Each level adds a requirement to the previous one: `session` a valid token, `active` an account
 * that is not suspended, `member` a complete profile, `moderator` the moderator flag.
 */
export type AccessLevel = 'public' | 'session' | 'active' | 'member' | 'moderator';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: AccessLevel;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is `multipart/form-data` with one file in this field. */
  fileField?: string;
  /** The JSON body of status 200. A route without `response` or `responseType` answers 204. */
  response?: z.ZodType;
  /** The media type of a binary response. */
  responseType?: string;
}
