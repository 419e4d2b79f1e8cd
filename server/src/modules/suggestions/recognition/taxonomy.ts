import { readFileSync } from 'node:fs';

import { CATEGORIES, type Category } from '@fairsies/contract';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { resolveServerPath } from '../../../infrastructure/serverPaths';

export interface Brand {
  name: string;
  /** Value of this brand's item relative to the type's typical value. */
  valueFactor: number;
}

export interface ItemType {
  id: string;
  category: Category;
  /** The more general type, such as "jacket" for "denim jacket". */
  parent?: ItemType;
  /** As it reads in the middle of a title. */
  name: string;
  /** Typical second-hand value in good condition. */
  valueUsd: number;
  /** Prior weight: how often households give this type up, relative to the others. */
  priorWeight: number;
  hasColor: boolean;
  brands: readonly Brand[];
  /** The plural, for types that are often given up as a set. */
  setName?: string;
  descriptions: string[];
}

export interface Taxonomy {
  types: ItemType[];
  /** Descriptions of photos that show nothing to swap. */
  nonItems: string[];
}

const PRIOR_WEIGHTS = { common: 5, normal: 1, rare: 0.2 };
const NO_BRANDS: readonly Brand[] = [];

const typeRowSchema = z.object({
  id: z.string().regex(/^[a-z0-9-]+$/),
  parent: z.string(),
  name: z.string().min(2),
  value_usd: z.coerce.number().positive(),
  frequency: z.enum(['common', 'normal', 'rare']),
  has_color: z.stringbool(),
  brand_group: z.string(),
  set_name: z.string(),
  descriptions: z.string().min(1),
});
const brandRowSchema = z.object({
  brand_group: z.string(),
  name: z.string().min(1),
  value_factor: z.coerce.number().positive(),
});
const nonItemRowSchema = z.object({ description: z.string().min(1) });

function readRows<Row>(fileStem: string, rowSchema: z.ZodType<Row>): Row[] {
  const csv = readFileSync(resolveServerPath(`data/taxonomy/${fileStem}.csv`));
  const rows = parse(csv, { columns: true, bom: true, trim: true, skipEmptyLines: true });
  return rows.map((row, index) => {
    const result = rowSchema.safeParse(row);
    if (result.success) return result.data;
    throw new Error(`${fileStem}.csv, row ${index + 2}: ${z.prettifyError(result.error)}`);
  });
}

function getReference<Value>(values: Map<string, Value>, key: string, column: string): Value {
  const value = values.get(key);
  if (!value) throw new Error(`The taxonomy refers to an undefined ${column}: ${key}`);
  return value;
}

export function loadTaxonomy(): Taxonomy {
  const brandGroups = new Map<string, Brand[]>();
  for (const row of readRows('brands', brandRowSchema)) {
    const brand = { name: row.name, valueFactor: row.value_factor };
    brandGroups.set(row.brand_group, [...(brandGroups.get(row.brand_group) ?? []), brand]);
  }

  const typesById = new Map<string, ItemType>();
  for (const category of CATEGORIES) {
    for (const row of readRows(category, typeRowSchema)) {
      if (typesById.has(row.id)) throw new Error(`${category}.csv repeats the id ${row.id}`);
      typesById.set(row.id, {
        id: row.id,
        category,
        parent: row.parent ? getReference(typesById, row.parent, 'parent') : undefined,
        name: row.name,
        valueUsd: row.value_usd,
        priorWeight: PRIOR_WEIGHTS[row.frequency],
        hasColor: row.has_color,
        brands: row.brand_group
          ? getReference(brandGroups, row.brand_group, 'brand_group')
          : NO_BRANDS,
        setName: row.set_name || undefined,
        descriptions: row.descriptions.split(/\s*;\s*/),
      });
    }
  }

  return {
    types: [...typesById.values()],
    nonItems: readRows('non-items', nonItemRowSchema).map((row) => row.description),
  };
}
