import type { ItemStatus } from '@fairsies/contract';

import { ITEM_STATUS_ICONS, ITEM_STATUS_LABELS } from '../../config/labels';
import { Pill, type Tone } from '../Common';

const STATUS_TONES: Record<ItemStatus, Tone> = {
  active: 'fair',
  paused: 'reminder',
  matched: 'accent',
  swapped: 'surface',
  hidden: 'error',
  deleted: 'error',
};

export default function ItemStatusPill({
  status,
  className,
}: {
  status: ItemStatus;
  className?: string;
}) {
  return (
    <Pill
      label={ITEM_STATUS_LABELS[status]}
      icon={ITEM_STATUS_ICONS[status]}
      tone={STATUS_TONES[status]}
      className={className}
    />
  );
}
