import { z } from 'zod';

import { CATEGORIES } from '../enums';
import { MAX_ITEM_VALUE, MAX_RADIUS_KM, MIN_ITEM_VALUE, MIN_RADIUS_KM } from '../limits';
import { COUNTRY_CODES } from '../rules/currency';
import { countCharacters } from '../rules/text';

// PostgreSQL text cannot store NUL, and UTF-8 cannot encode a lone surrogate.
const UNSTORABLE_PATTERN = /[\0\p{Cs}]/u;

/** Creates the schema of member-typed text. `label` starts each member-facing error message. */
export function createTextSchema(
  label: string,
  { min, max }: { min: number; max: number },
): z.ZodString {
  return z
    .string(`${label} is required`)
    .trim()
    .refine(
      (text) => !UNSTORABLE_PATTERN.test(text),
      `${label} has a character that can't be saved`,
    )
    .refine(
      (text) => countCharacters(text) >= min,
      min > 1 ? `${label} needs at least ${min} characters` : `${label} can't be empty`,
    )
    .refine(
      (text) => countCharacters(text) <= max,
      `${label} can have at most ${max.toLocaleString('en')} characters`,
    )
    .meta({ minLength: min, maxLength: max });
}

function createIntegerSchema(min: number, max: number, message: string): z.ZodInt {
  return z.int(message).min(min, message).max(max, message);
}

/** Adapts a numeric `schema` to a query parameter, which arrives as a string. */
export function createQueryNumberSchema(
  schema: z.ZodType<number, number>,
): z.ZodType<number, number> {
  return z.preprocess((parameter: number) => Number(parameter), schema);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.string().meta({ format: 'date-time' });
export const cursorQuerySchema = z.object({ cursor: z.string().max(500).optional() });
export const photoKeySchema = z.string().regex(/^[\w.-]{1,100}$/);
export const currencySchema = z.string().regex(/^[A-Z]{3}$/);
export const categorySchema = z.enum(CATEGORIES, `Choose a category: ${CATEGORIES.join(', ')}`);
export const countrySchema = z
  .string('Choose a country')
  .trim()
  .toUpperCase()
  .refine((country) => COUNTRY_CODES.includes(country), 'Choose a country');
export const valueSchema = createIntegerSchema(
  MIN_ITEM_VALUE,
  MAX_ITEM_VALUE,
  `The value must be a whole number from ${MIN_ITEM_VALUE} to ${MAX_ITEM_VALUE.toLocaleString('en')}`,
);
export const radiusSchema = createIntegerSchema(
  MIN_RADIUS_KM,
  MAX_RADIUS_KM,
  `The radius must be a whole number from ${MIN_RADIUS_KM} to ${MAX_RADIUS_KM} km`,
);
