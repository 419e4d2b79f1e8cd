import { expect, it } from 'vitest';

import { computeDotProduct, encodeRecord, hashLabel, readRecords } from './labelEmbeddings';
import { listLabels } from './labels';
import { loadTaxonomy } from './taxonomy';

it("holds exactly the taxonomy's labels", () => {
  const labels = listLabels(loadTaxonomy());
  const records = readRecords();

  expect(
    labels.filter((label) => !records.has(hashLabel(label))),
    'Run npm run embed-labels',
  ).toEqual([]);
  expect(records.size, 'Run npm run embed-labels').toBe(labels.length);
});

it('keeps small components precise beside a large one', () => {
  const embedding = Float32Array.from({ length: 768 }, (_, index) =>
    index === 0 ? 0.9 : 0.001 * Math.sin(index),
  );
  const record = encodeRecord('label', embedding);

  for (const index of [0, 100, 767]) {
    expect(computeDotProduct(record, new Float32Array(768).with(index, 1))).toBeCloseTo(
      embedding[index],
      5,
    );
  }
});
