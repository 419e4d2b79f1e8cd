import { CATEGORIES, type Category } from '@fairsies/contract';

import type { Brand, ItemType, Taxonomy } from './taxonomy';

/** One or more prompts, one on each line. A label's embedding is the mean of theirs. */
export type Label = string;

export interface LabelledOption<Value> {
  value: Value;
  label: Label;
}

const COLORS = 'black white grey brown beige red orange yellow green blue purple pink'.split(' ');
const COLOR_NOUNS: Record<Category, string> = {
  clothes: 'garment',
  shoes: 'shoe',
  bags: 'bag',
  kids: 'baby seat',
  toys: 'toy',
  furniture: 'piece of furniture',
  homeware: 'household item',
  electronics: 'device',
  sports: 'piece of sports equipment',
  other: 'object',
};
// With only one wording for a single item, the many plural labels would outweigh it.
const SINGULAR_PHRASES = ['a', 'a photo of a', 'a photo of one', 'a single', 'a close-up of a'];
const COUNT_WORDS = { 2: 'two', 3: 'three', 4: 'four', 5: 'five', 6: 'six', 8: 'eight' };

export function getTypeLabels(type: ItemType): Label[] {
  return type.descriptions.map((text) => `used ${text} for sale\n${text}`);
}

export function getNonItemLabel(description: string): Label {
  return `a photo of ${description}`;
}

export function getColorOptions(category: Category): LabelledOption<string | undefined>[] {
  return [...COLORS, undefined].map((color) => ({
    value: color,
    label: `a photo of a ${color ?? 'multicolored'} ${COLOR_NOUNS[category]}`,
  }));
}

export function getBrandOptions(type: ItemType): LabelledOption<Brand | undefined>[] {
  if (type.brands.length === 0) return [];
  const [noun] = (type.parent?.brands === type.brands ? type.parent : type).descriptions;
  return [undefined, ...type.brands].map((brand) => ({
    value: brand,
    label: brand ? `a photo of a ${brand.name} ${noun}` : `a photo of a ${noun}`,
  }));
}

export function getCountOptions(type: ItemType): LabelledOption<number>[] {
  if (!type.setName) return [];
  return [
    ...SINGULAR_PHRASES.map((phrase) => ({ value: 1, label: `${phrase} ${type.name}` })),
    ...Object.entries(COUNT_WORDS).map(([count, word]) => ({
      value: Number(count),
      label: `a photo of ${word} ${type.setName}`,
    })),
  ];
}

/** Returns every label that recognition can score. */
export function listLabels({ types, nonItems }: Taxonomy): Label[] {
  const options = [
    ...CATEGORIES.flatMap(getColorOptions),
    ...types.flatMap(getBrandOptions),
    ...types.flatMap(getCountOptions),
  ];
  return [
    ...new Set([
      ...types.flatMap(getTypeLabels),
      ...nonItems.map(getNonItemLabel),
      ...options.map(({ label }) => label),
    ]),
  ];
}
