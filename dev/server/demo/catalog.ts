import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import {
  categorySchema,
  conditionSchema,
  descriptionSchema,
  titleSchema,
} from '@fairsies/contract';
import { ConfigurationError } from '@fairsies/server/config';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { ILLUSTRATION_DIRECTORY } from './illustrations';

const DEFAULT_CSV_PATH = fileURLToPath(new URL('items.csv', import.meta.url));

const rowSchema = z.object({
  file: z.string().min(1),
  title: titleSchema,
  category: categorySchema,
  condition: conditionSchema,
  value_usd: z.coerce.number().positive(),
  description: descriptionSchema.optional(),
});

export type CatalogEntry = Omit<z.infer<typeof rowSchema>, 'file' | 'value_usd'> & {
  photoPath: string;
  valueUsd: number;
};

/** Reads the `items.csv` of `photoDirectory`, or by default the list of illustrated items. */
export async function loadCatalog(photoDirectory?: string): Promise<CatalogEntry[]> {
  const csvPath = photoDirectory ? path.join(photoDirectory, 'items.csv') : DEFAULT_CSV_PATH;

  function parseRow(row: unknown, index: number): CatalogEntry {
    const { data, error } = rowSchema.safeParse(row);
    if (!data)
      throw new Error(
        `row ${index + 1}, ${error.issues.map((issue) => `${issue.path.join()}: ${issue.message}`).join('; ')}`,
      );
    const { file, value_usd: valueUsd, ...fields } = data;
    const photoPath = path.join(photoDirectory ?? ILLUSTRATION_DIRECTORY, file);
    if (photoDirectory && !existsSync(photoPath))
      throw new Error(`row ${index + 1}, file: ${file} does not exist`);
    return { ...fields, photoPath, valueUsd };
  }

  try {
    const rows = parse(await readFile(csvPath), {
      columns: true,
      bom: true,
      trim: true,
      skipEmptyLines: true,
    });
    if (rows.length === 0) throw new Error('it has no rows');
    return rows.map(parseRow);
  } catch (error) {
    throw new ConfigurationError(`Cannot read ${csvPath}: ${(error as Error).message}`);
  }
}
