import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import {
  encodeRecord,
  hashLabel,
  LABEL_EMBEDDINGS_PATH,
  readRecords,
  type EmbeddingRecord,
} from '../src/modules/suggestions/recognition/labelEmbeddings';
import type { Label } from '../src/modules/suggestions/recognition/labels';
import type { PromptEmbedder } from './promptEmbedder';

function computeMeanDirection(embeddings: Float32Array[]): Float32Array {
  const sum = embeddings.reduce((total, embedding) =>
    total.map((component, index) => component + (embedding[index] ?? 0)),
  );
  const norm = Math.hypot(...sum);
  return sum.map((component) => component / norm);
}

/** Rewrites the embeddings file to hold exactly `labels`, and returns how many of them were new. */
export async function writeLabelEmbeddings(
  labels: Label[],
  embedPrompts: PromptEmbedder,
): Promise<number> {
  const existingRecords = existsSync(LABEL_EMBEDDINGS_PATH) ? readRecords() : undefined;
  const records: EmbeddingRecord[] = [];
  let newLabelCount = 0;
  for (const label of labels) {
    let record = existingRecords?.get(hashLabel(label));
    if (!record) {
      record = encodeRecord(label, computeMeanDirection(await embedPrompts(label.split('\n'))));
      newLabelCount += 1;
      if (newLabelCount % 250 === 0)
        console.error(`Label ${records.length + 1} of ${labels.length}`);
    }
    records.push(record);
  }
  await writeFile(LABEL_EMBEDDINGS_PATH, records);
  return newLabelCount;
}
