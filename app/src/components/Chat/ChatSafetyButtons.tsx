import type { Match } from '@fairsies/contract';
import { useState } from 'react';

import { IconButton } from '../Common';
import BlockSheet from '../Safety/BlockSheet';
import ReportSheet from '../Safety/ReportSheet';

export default function ChatSafetyButtons({ match: { otherMember, theirItem } }: { match: Match }) {
  const [visibleSheet, setVisibleSheet] = useState<'report' | 'block' | null>(null);
  const handleClose = () => setVisibleSheet(null);

  return (
    <>
      <IconButton
        icon="flag-outline"
        accessibilityLabel="Report"
        color="secondary"
        onPress={() => setVisibleSheet('report')}
      />
      <IconButton
        icon="ban-outline"
        accessibilityLabel="Block"
        color="secondary"
        onPress={() => setVisibleSheet('block')}
      />
      <ReportSheet
        isVisible={visibleSheet === 'report'}
        member={otherMember}
        item={theirItem}
        onClose={handleClose}
      />
      <BlockSheet isVisible={visibleSheet === 'block'} member={otherMember} onClose={handleClose} />
    </>
  );
}
