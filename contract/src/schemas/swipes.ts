import { z } from 'zod';

import { SWIPE_DIRECTIONS } from '../enums';
import { MAX_SWIPE_BATCH_SIZE } from '../limits';
import { deckCardSchema } from './deck';
import { matchSchema } from './matches';
import { idSchema, valueSchema } from './primitives';

const swipeSchema = z.object({
  itemId: idSchema,
  direction: z.enum(SWIPE_DIRECTIONS),
  clientId: idSchema.optional(),
  seenValue: valueSchema
    .optional()
    .describe('The value on the card, which can be stale when the swipe was queued.'),
});
export type Swipe = z.infer<typeof swipeSchema>;

export const swipeBatchSchema = z.object({
  swipes: z
    .array(swipeSchema)
    .max(MAX_SWIPE_BATCH_SIZE, `A batch can have at most ${MAX_SWIPE_BATCH_SIZE} swipes`),
});

export const swipeResultSchema = z.object({
  itemId: idSchema,
  status: z.enum(['recorded', 'duplicate', 'unavailable']),
  match: matchSchema.nullable(),
});
export type SwipeResult = z.infer<typeof swipeResultSchema>;

export const undoQuerySchema = z.object({
  clientId: idSchema
    .optional()
    .describe('Identifies this undo, so that its replay cannot delete a later swipe.'),
});

export const wantSchema = deckCardSchema.extend({
  isAvailable: z.boolean().describe('False while the item is paused or matched.'),
  openMatchId: idSchema.nullable().describe("The viewer's open match for this item."),
});
export type Want = z.infer<typeof wantSchema>;

/** The value that would be fair for the most wants that no item of the member is fair for. */
export const listingHintSchema = z.object({
  value: z.int(),
  currency: z.string(),
  wantCount: z.int(),
});
export type ListingHint = z.infer<typeof listingHintSchema>;
