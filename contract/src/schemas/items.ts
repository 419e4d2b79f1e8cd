import { z } from 'zod';

import { CONDITIONS, ITEM_STATUSES } from '../enums';
import { TEXT_LIMITS } from '../limits';
import {
  categorySchema,
  createTextSchema,
  idSchema,
  photoKeySchema,
  timestampSchema,
  valueSchema,
} from './primitives';

const typeIdSchema = z.string().regex(/^[\w.-]{1,100}$/);
export const conditionSchema = z.enum(CONDITIONS);
export const titleSchema = createTextSchema('The title', TEXT_LIMITS.title);
export const descriptionSchema = createTextSchema('The description', TEXT_LIMITS.description);

export const uploadSchema = z.object({
  photoKey: z.string(),
  thumbKey: z.string(),
  photoUrl: z.string(),
  thumbUrl: z.string(),
});
export type Upload = z.infer<typeof uploadSchema>;

const suggestionOptionSchema = z.object({
  title: z.string(),
  category: categorySchema,
  value: z.int().describe("For good condition, in the value unit of the member's currency."),
  typeId: z.string(),
});
export type SuggestionOption = z.infer<typeof suggestionOptionSchema>;

export const suggestionSchema = suggestionOptionSchema.extend({
  alternatives: z.array(suggestionOptionSchema),
});
export type Suggestion = z.infer<typeof suggestionSchema>;

/** The fields of an item that other members see. */
export const publicItemSchema = z.object({
  id: idSchema,
  title: z.string(),
  category: categorySchema,
  condition: conditionSchema,
  description: z.string().nullable(),
  value: z.int(),
  currency: z.string(),
  photoUrl: z.string(),
  thumbUrl: z.string(),
  thumbHash: z.string().describe('Base64 ThumbHash placeholder.'),
  photoWidth: z.int(),
  photoHeight: z.int(),
  createdAt: timestampSchema,
});
export type PublicItem = z.infer<typeof publicItemSchema>;

/** An item as its owner sees it. */
export const itemSchema = publicItemSchema.extend({
  ownerId: idSchema,
  status: z.enum(ITEM_STATUSES),
  photoKey: z.string(),
  thumbKey: z.string(),
  typeId: z.string().nullable(),
  aiTitle: z.string().nullable(),
  aiCategory: categorySchema.nullable(),
  aiValue: z.int().nullable(),
  wantCount: z.int(),
  minWantedValue: z.int().nullable().describe('The lowest value at which a current want was made.'),
  openMatchId: idSchema.nullable(),
  updatedAt: timestampSchema,
});
export type Item = z.infer<typeof itemSchema>;

const itemFieldsSchema = z.object({
  title: titleSchema,
  category: categorySchema,
  condition: conditionSchema,
  value: valueSchema,
  description: descriptionSchema.nullish(),
});

export const newItemSchema = itemFieldsSchema.extend({
  clientId: idSchema,
  photoKey: photoKeySchema,
  typeId: typeIdSchema.nullish(),
});
export type NewItem = z.infer<typeof newItemSchema>;

export const itemUpdateSchema = itemFieldsSchema
  .extend({
    status: z.enum(['active', 'paused']),
    photoKey: z.never("An item's photo can't be replaced. List it again with the new photo."),
  })
  .partial();
export type ItemUpdate = z.infer<typeof itemUpdateSchema>;
