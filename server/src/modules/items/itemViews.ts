import type { Item, PublicItem } from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { describePhoto } from '../media/photoKeys';
import type { OwnedItemRow, PublicItemRow } from './itemRepository';

// Fields are listed one by one because socket events pass through no response schema.
export function toPublicItem(context: ServerContext, item: PublicItemRow): PublicItem {
  const { photoUrl, thumbUrl } = describePhoto(context, item.photoKey);
  return {
    id: item.id,
    title: item.title,
    category: item.category,
    condition: item.condition,
    description: item.description,
    value: item.value,
    currency: item.currency,
    photoUrl,
    thumbUrl,
    thumbHash: item.thumbHash,
    photoWidth: item.photoWidth,
    photoHeight: item.photoHeight,
    createdAt: item.createdAt.toISOString(),
  };
}

export function toOwnedItem(context: ServerContext, item: OwnedItemRow): Item {
  return {
    ...item,
    ...describePhoto(context, item.photoKey),
    createdAt: item.createdAt.toISOString(),
    updatedAt: item.updatedAt.toISOString(),
  };
}
