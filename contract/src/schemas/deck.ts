import { z } from 'zod';

import { publicItemSchema } from './items';
import { publicMemberSchema } from './members';
import {
  categorySchema,
  createQueryNumberSchema,
  currencySchema,
  cursorQuerySchema,
  radiusSchema,
  valueSchema,
} from './primitives';

export const deckFilterSchema = z.object({
  category: categorySchema.optional(),
  radius: createQueryNumberSchema(radiusSchema)
    .optional()
    .describe("Kilometres. Defaults to the member's radiusKm."),
});
export type DeckFilter = z.infer<typeof deckFilterSchema>;

export const deckQuerySchema = deckFilterSchema.extend(cursorQuerySchema.shape);
export type DeckQuery = z.infer<typeof deckQuerySchema>;

export const deckCardSchema = publicItemSchema.extend({
  distanceKm: z.int().describe('Whole kilometres, at least 1.'),
  owner: publicMemberSchema,
  fairFor: publicItemSchema
    .pick({ id: true, title: true, value: true, currency: true, thumbUrl: true })
    .nullable()
    .describe("The viewer's active item that is fair for this one and closest in value."),
});
export type DeckCard = z.infer<typeof deckCardSchema>;

export const deckPageSchema = z.object({
  cards: z.array(deckCardSchema),
  nextCursor: z.string().nullable(),
});
export type DeckPage = z.infer<typeof deckPageSchema>;

export const widerRadiusSchema = z.object({ radiusKm: z.int(), itemCount: z.int() });
export type WiderRadius = z.infer<typeof widerRadiusSchema>;

export const fairCountQuerySchema = z.object({
  value: createQueryNumberSchema(valueSchema),
  currency: currencySchema.optional().describe("Defaults to the member's currency."),
});
