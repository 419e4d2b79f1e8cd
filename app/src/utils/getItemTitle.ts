import type { PublicItem } from '@fairsies/contract';

export function getItemTitle(item: PublicItem | null): string {
  return item?.title ?? 'Removed item';
}
