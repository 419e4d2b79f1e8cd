import type { Category } from '@fairsies/contract';

export interface RecognizedItem {
  typeId: string;
  title: string;
  category: Category;
  /** Estimated value in good condition, in US dollars. */
  valueUsd: number;
}

export interface Recognition extends RecognizedItem {
  alternatives: RecognizedItem[];
}

export interface ItemSuggester {
  /** Resolves to null when `photo` shows nothing to swap. Rejects when the suggester is unavailable. */
  recognizeItem(photo: Buffer): Promise<Recognition | null>;
}
