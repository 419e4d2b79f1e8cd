import { REPORT_STATUSES, type ReportStatus } from '@fairsies/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { Chip, EmptyState, PagedList, ScreenLayout } from '../../components/Common';
import ReportCard from '../../components/Moderation/ReportCard';
import { REPORT_STATUS_LABELS } from '../../config/reportLabels';
import { useReports } from '../../hooks/useModeration';
import type { RootScreenProps } from '../../navigation/types';

export default function ModerationScreen({ navigation }: RootScreenProps<'Moderation'>) {
  const [selectedStatus, setSelectedStatus] = useState<ReportStatus>('open');
  const reportsQuery = useReports(selectedStatus);

  return (
    <ScreenLayout title="Moderation" onBack={navigation.goBack}>
      <View
        role="radiogroup"
        aria-label="Report status"
        className="flex-row flex-wrap gap-x-2 px-gutter pb-2"
      >
        {REPORT_STATUSES.map((status) => (
          <Chip
            key={status}
            label={REPORT_STATUS_LABELS[status]}
            isSelected={status === selectedStatus}
            onPress={() => setSelectedStatus(status)}
          />
        ))}
      </View>
      <PagedList
        key={selectedStatus}
        query={reportsQuery}
        renderRow={(report) => <ReportCard report={report} />}
        emptyState={
          <EmptyState
            icon="shield-checkmark-outline"
            title={`No ${REPORT_STATUS_LABELS[selectedStatus].toLowerCase()} reports`}
            action={{
              label: 'Refresh',
              variant: 'secondary',
              isLoading: reportsQuery.isFetching,
              onPress: reportsQuery.refetch,
            }}
          />
        }
      />
    </ScreenLayout>
  );
}
