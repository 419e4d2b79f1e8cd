import type { Category } from '@fairsies/contract';

export interface RecognizedItem {
  typeId: string;
  title: string;
  category: Category;
  /** Estimated value in good condition, in US dollars. */
  valueUsd: number;
  /** The factor by which a brand or a set raised `valueUsd` above the type's. Defaults to 1. */
  valueFactor?: number;
}

export interface Recognition extends RecognizedItem {
  alternatives: RecognizedItem[];
}

export interface ItemSuggester {
  /**
   * Resolves to null when `photo` shows nothing to swap. Rejects when the suggester is unavailable.
   * `signal` aborts when the caller no longer waits for the result.
   */
  recognizeItem(photo: Buffer, signal?: AbortSignal): Promise<Recognition | null>;
}
