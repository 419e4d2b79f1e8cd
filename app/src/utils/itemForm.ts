import { newItemSchema, type Category, type Condition, type PublicItem } from '@fairsies/contract';

import { parseTypedValue } from './parseTypedValue';

/** The inputs of Review and Edit, as typed. */
export interface ItemFormFields {
  title: string;
  category: Category | null;
  condition: Condition;
  value: string;
  description: string;
}

export type ItemFormValues = Pick<PublicItem, keyof ItemFormFields>;
export type ItemFormErrors = Partial<Record<keyof ItemFormFields, string>>;

export const EMPTY_ITEM_FIELDS: ItemFormFields = {
  title: '',
  category: null,
  condition: 'good',
  value: '',
  description: '',
};

export function getItemFields(item: ItemFormValues): ItemFormFields {
  const { title, category, condition, value, description } = item;
  return { title, category, condition, value: String(value), description: description ?? '' };
}

/** Returns the entries of `next` that differ from `previous`, or null if none does. */
export function getChangedFields<Fields extends object>(
  previous: NoInfer<Fields>,
  next: Fields,
): Partial<Fields> | null {
  const entries = Object.entries(next).filter(
    ([name, value]) => previous[name as keyof Fields] !== value,
  );
  return entries.length > 0 ? (Object.fromEntries(entries) as Partial<Fields>) : null;
}

/** Applies the server's schemas to `fields`. `values` is null if any field has an error. */
export function validateItemForm(
  fields: ItemFormFields,
  currency: string,
): { values: ItemFormValues | null; errors: ItemFormErrors } {
  const { category, condition } = fields;
  const title = newItemSchema.shape.title.safeParse(fields.title);
  const description = newItemSchema.shape.description.safeParse(fields.description);
  const { value, error: valueError } = parseTypedValue(fields.value, currency);
  const isValid = title.success && description.success && category && value !== undefined;

  return {
    values: isValid
      ? { title: title.data, category, condition, value, description: description.data || null }
      : null,
    errors: {
      title: title.error?.issues[0]?.message,
      category: category ? undefined : 'Choose a category',
      value: valueError,
      description: description.error?.issues[0]?.message,
    },
  };
}
