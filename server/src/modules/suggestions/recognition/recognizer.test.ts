import { titleSchema } from '@fairsies/contract';
import { describe, expect, it } from 'vitest';

import { recognizeFromScores } from './recognizer';
import { loadTaxonomy } from './taxonomy';

const taxonomy = loadTaxonomy();

/** Scores each label by its last prompt; labels that `logits` omits get 0. */
function recognizeLogits(logits) {
  return recognizeFromScores(taxonomy, (label) => logits[label.split('\n').at(-1)] ?? 0);
}

describe('type', () => {
  it('chooses the category with the largest summed probability', () => {
    const recognition = recognizeLogits({ backpack: 30.4, jacket: 30, coat: 29.9 });

    expect(recognition).toMatchObject({ typeId: 'jacket', title: 'Jacket', category: 'clothes' });
    expect(recognition.alternatives).toMatchObject([
      { title: 'Backpack', category: 'bags', valueUsd: 20 },
      { title: 'Coat', category: 'clothes', valueUsd: 35 },
    ]);
  });

  it.each([
    ['a clear subtype', { 'denim jacket': 30, 'bomber jacket': 27 }, 'Denim jacket'],
    ['the parent of tied subtypes', { 'denim jacket': 30, 'bomber jacket': 30 }, 'Jacket'],
    ['a common type over a rare look-alike', { mug: 30, 'gravy boat': 31 }, 'Mug'],
    ['a clear rare type', { mug: 30, 'gravy boat': 36 }, 'Gravy boat'],
    ['a name in its own capitalization', { iPhone: 30 }, 'iPhone'],
  ])('suggests %s', (_, logits, expectedTitle) => {
    expect(recognizeLogits(logits).title).toBe(expectedTitle);
  });

  it('averages the values of likely types geometrically', () => {
    expect(recognizeLogits({ sofa: 30, 'office chair': 30 }).valueUsd).toBeCloseTo(90);
  });

  it('refuses a non-item, and a photo for which no category is likely', () => {
    expect(recognizeLogits({ 'a photo of a dog': 30, 'dog bed': 28 })).toBeNull();
    expect(recognizeLogits({ mug: 30, sofa: 30, coat: 30, tent: 30, doll: 30 })).toBeNull();
  });
});

describe('details', () => {
  it.each([
    [{ 'a photo of a red shoe': 9, 'a photo of a Nike sneakers': 9 }, 'Red Nike sneakers', 39.2],
    [{ 'a photo of a red shoe': 9, 'a photo of a pink shoe': 9 }, 'Sneakers', 28],
    [{ 'a photo of a Nike sneakers': 9, 'a photo of a sneakers': 8 }, 'Sneakers', 28],
  ])('adds only a confident color or brand: %j', (logits, title, valueUsd) => {
    expect(recognizeLogits({ sneakers: 30, ...logits })).toMatchObject({
      title,
      valueUsd: expect.closeTo(valueUsd),
    });
  });

  it("does not repeat a color that starts the brand's name", () => {
    const logits = {
      toaster: 30,
      'a photo of a black household item': 9,
      'a photo of a Black+Decker toaster': 9,
    };

    expect(recognizeLogits(logits).title).toBe('Black+Decker toaster');
  });

  it.each([
    [{}, 'Dining chairs, set of 4', 81],
    [{ 'a photo of six dining chairs': 8.9 }, 'Dining chairs', 81],
    [{ 'a single dining chair': 8.9 }, 'Dining chair', 25],
  ])('states a set and its count only when confident: %j', (logits, title, valueUsd) => {
    const recognition = recognizeLogits({
      'dining chair': 30,
      'a photo of four dining chairs': 9,
      ...logits,
    });

    expect(recognition).toMatchObject({ title, valueUsd: expect.closeTo(valueUsd, 0) });
  });

  it('keeps the shortest and the longest title of every type within the title limits', () => {
    const titles = taxonomy.types.flatMap(({ name, setName, brands }) => [
      name,
      ...['', ...brands.map((brand) => brand.name)].map(
        (brandName) => `Yellow ${brandName} ${setName ? `${setName}, set of 8` : name}`,
      ),
    ]);

    expect(titles.filter((title) => !titleSchema.safeParse(title).success)).toEqual([]);
  });
});
