import type { Report } from '@fairsies/contract';
import { View } from 'react-native';

import ModerationButton from './ModerationButton';

export default function ReportActions({ report }: { report: Report }) {
  const { targetItem: item, targetMember: member } = report;
  const isItemListed =
    item?.status === 'active' || item?.status === 'paused' || item?.status === 'matched';

  return (
    <View className="flex-row flex-wrap gap-2">
      {report.status === 'open' && (
        <ModerationButton label="Dismiss" action="dismissReport" targetId={report.id} />
      )}
      {item?.status === 'hidden' && (
        <ModerationButton label="Restore item" action="restoreItem" targetId={item.id} />
      )}
      {item?.status === 'hidden' && report.status === 'open' && (
        <ModerationButton label="Keep hidden" action="hideItem" targetId={item.id} />
      )}
      {isItemListed && (
        <ModerationButton
          label="Hide item"
          action="hideItem"
          targetId={item.id}
          warning={`“${item.title}” leaves every deck, and its open match is cancelled. You can restore the item later.`}
        />
      )}
      {member.status === 'suspended' && (
        <ModerationButton label="Reinstate member" action="reinstateMember" targetId={member.id} />
      )}
      {member.status === 'active' && (
        <ModerationButton
          label="Suspend member"
          action="suspendMember"
          targetId={member.id}
          warning={`${member.displayName} can no longer swipe, list or chat, and their open matches are cancelled. You can reinstate them later.`}
        />
      )}
    </View>
  );
}
