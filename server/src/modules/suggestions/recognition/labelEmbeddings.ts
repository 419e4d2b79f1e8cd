import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { resolveServerPath } from '../../../infrastructure/serverPaths';
import type { Label } from './labels';

export const LABEL_EMBEDDINGS_PATH = resolveServerPath('data/label-embeddings.bin');

// The file is a sequence of records: a hash of the label, then its embedding in blocks. A block is
// a float32 scale and int8 components; one scale for all would be set by a few large components.
const HASH_BYTES = 8;
const SCALE_BYTES = 4;
const BLOCK_LENGTH = 32;
const BLOCK_COUNT = 24;
const BLOCK_BYTES = SCALE_BYTES + BLOCK_LENGTH;
const RECORD_BYTES = HASH_BYTES + BLOCK_COUNT * BLOCK_BYTES;

export type EmbeddingRecord = DataView;

export function hashLabel(label: Label): bigint {
  return createHash('sha256').update(label).digest().readBigUInt64BE();
}

export function encodeRecord(label: Label, embedding: Float32Array): EmbeddingRecord {
  const record = new DataView(new ArrayBuffer(RECORD_BYTES));
  record.setBigUint64(0, hashLabel(label));
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex += 1) {
    const offset = HASH_BYTES + blockIndex * BLOCK_BYTES;
    const block = embedding.subarray(blockIndex * BLOCK_LENGTH, (blockIndex + 1) * BLOCK_LENGTH);
    const scale = Math.max(...block.map(Math.abs)) / 127;
    record.setFloat32(offset, scale);
    block.forEach((component, index) => {
      record.setInt8(offset + SCALE_BYTES + index, Math.round(component / scale));
    });
  }
  return record;
}

export function computeDotProduct(record: EmbeddingRecord, embedding: Float32Array): number {
  let sum = 0;
  for (let blockIndex = 0; blockIndex < BLOCK_COUNT; blockIndex += 1) {
    const offset = HASH_BYTES + blockIndex * BLOCK_BYTES;
    let blockSum = 0;
    for (let index = 0; index < BLOCK_LENGTH; index += 1) {
      const component = embedding[blockIndex * BLOCK_LENGTH + index] ?? 0;
      blockSum += record.getInt8(offset + SCALE_BYTES + index) * component;
    }
    sum += blockSum * record.getFloat32(offset);
  }
  return sum;
}

/** Returns the committed records by label hash. */
export function readRecords(): Map<bigint, EmbeddingRecord> {
  const bytes = readFileSync(LABEL_EMBEDDINGS_PATH);
  const records = new Map<bigint, EmbeddingRecord>();
  for (let offset = 0; offset + RECORD_BYTES <= bytes.length; offset += RECORD_BYTES) {
    const record = new DataView(bytes.buffer, bytes.byteOffset + offset, RECORD_BYTES);
    records.set(record.getBigUint64(0), record);
  }
  return records;
}
