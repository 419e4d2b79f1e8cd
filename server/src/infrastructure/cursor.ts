import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import { ApiError } from '@fairsies/contract';

import type { PageRequest } from './database/pagination';
import { computeKeyedHash } from './keyedHash';

const ALGORITHM = 'aes-256-gcm';
const NONCE_LENGTH = 12;
const TAG_LENGTH = 16;

interface PageOptions {
  secretKey: string;
  /** Names the list, so that a cursor of another list is invalid. */
  listName: string;
  cursor: string | undefined;
  pageSize: number;
}

function encryptPosition(key: Buffer, position: unknown): string {
  const nonce = randomBytes(NONCE_LENGTH);
  const cipher = createCipheriv(ALGORITHM, key, nonce);
  return Buffer.concat([
    nonce,
    cipher.update(JSON.stringify(position)),
    cipher.final(),
    cipher.getAuthTag(),
  ]).toString('base64url');
}

function decryptPosition<Position>(key: Buffer, cursor: string): Position {
  try {
    const bytes = Buffer.from(cursor, 'base64url');
    const decipher = createDecipheriv(ALGORITHM, key, bytes.subarray(0, NONCE_LENGTH), {
      authTagLength: TAG_LENGTH,
    });
    decipher.setAuthTag(bytes.subarray(-TAG_LENGTH));
    return JSON.parse(
      Buffer.concat([
        decipher.update(bytes.subarray(NONCE_LENGTH, -TAG_LENGTH)),
        decipher.final(),
      ]).toString(),
    );
  } catch {
    throw new ApiError('INVALID_CURSOR', "The cursor isn't valid. Load the list from the start.");
  }
}

/** Loads one page of a list. Cursors are encrypted because a deck position holds an owner's grid cell. */
export async function loadPage<Row extends { position: unknown }>(
  { secretKey, listName, cursor, pageSize }: PageOptions,
  listRows: (request: PageRequest<Row['position']>) => Promise<Row[]>,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const key = Buffer.from(computeKeyedHash(secretKey, 'cursor', listName), 'hex');
  const after = cursor ? decryptPosition<Row['position']>(key, cursor) : undefined;
  const rows = await listRows({ after, limit: pageSize + 1 });
  return {
    rows: rows.slice(0, pageSize),
    nextCursor: rows.length > pageSize ? encryptPosition(key, rows[pageSize - 1]?.position) : null,
  };
}
