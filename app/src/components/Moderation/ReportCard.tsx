import type { Report } from '@fairsies/contract';
import { View } from 'react-native';

import { ITEM_STATUS_LABELS } from '../../config/labels';
import { REPORT_REASON_LABELS } from '../../config/reportLabels';
import { formatRecentTimestamp } from '../../utils/formatTimestamp';
import { Avatar, Card, Pill, Text } from '../Common';
import ItemPreview from '../Item/ItemPreview';
import ReportActions from './ReportActions';

export default function ReportCard({ report }: { report: Report }) {
  const { targetItem: item, targetMember: member } = report;

  return (
    <Card testID="report" className="mx-gutter mb-3 gap-3 p-3.5">
      <View className="flex-row items-center justify-between gap-2">
        <Pill
          label={REPORT_REASON_LABELS[report.reason]}
          icon="flag"
          tone="reminder"
          className="shrink"
        />
        <Text variant="caption" color="secondary">
          {formatRecentTimestamp(report.createdAt)}
        </Text>
      </View>
      <View className="flex-row items-center gap-2.5">
        <Avatar name={member.displayName} url={member.avatarUrl} size={36} />
        <Text variant="cardTitle" className="flex-1 text-left">
          {member.displayName}
        </Text>
        {member.status === 'suspended' && <Pill label="Suspended" tone="error" />}
      </View>
      {item && (
        <View className="flex-row rounded-tile bg-muted p-2">
          <ItemPreview item={item} caption={ITEM_STATUS_LABELS[item.status]} />
        </View>
      )}
      {!!report.note && (
        <View className="border-l-2 border-border pl-3">
          <Text variant="small" color="secondary">
            {report.note}
          </Text>
        </View>
      )}
      <ReportActions report={report} />
    </Card>
  );
}
