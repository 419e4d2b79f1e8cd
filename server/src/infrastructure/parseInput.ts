import { ApiError } from '@fairsies/contract';
import { z } from 'zod';

const { localeError } = z.locales.en();

// Applies only where the schema has no member-facing message of its own.
const describeIssue: z.core.$ZodErrorMap = (issue) =>
  `${issue.path?.join('.') || 'request'}: ${localeError(issue)}`;

/** Parses a part of a request or socket event. Throws INVALID_REQUEST that names the first fault. */
export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  throw new ApiError('INVALID_REQUEST', result.error.issues[0]?.message ?? result.error.message);
}
