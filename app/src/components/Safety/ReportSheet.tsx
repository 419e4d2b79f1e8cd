import { newReportSchema, REPORT_REASONS, type PublicMember } from '@fairsies/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { REPORT_REASON_LABELS } from '../../config/reportLabels';
import { useCreateReport } from '../../hooks/useCreateReport';
import { showToast } from '../../utils/showToast';
import { Button, ControlledTextField, ErrorBanner, RadioRow, Sheet, Text } from '../Common';

const reportFormSchema = newReportSchema.pick({ reason: true, note: true });

interface ReportFormProps {
  member: PublicMember;
  item?: { id: string; title: string } | null;
  onClose: () => void;
  onReported?: () => void;
}

function ReportForm({ member, item, onClose, onReported }: ReportFormProps) {
  const report = useCreateReport();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(reportFormSchema) });
  const { field: reasonField } = useController({ control, name: 'reason' });

  const handleReported = () => {
    showToast({ type: 'success', title: 'Report sent', message: 'A moderator will review it.' });
    onClose();
    onReported?.();
  };
  const handleSend = handleSubmit(({ reason, note }) =>
    report.mutate(
      { targetMemberId: member.id, targetItemId: item?.id, reason, note: note || null },
      { onSuccess: handleReported },
    ),
  );

  return (
    <>
      <Text variant="small" color="secondary">
        {item ? `About “${item.title}”. ` : ''}They won&apos;t be told who reported them.
      </Text>
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      <ControlledTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What happened?"
        multiline
      />
      <ErrorBanner error={report.error} />
      <Button
        label="Send report"
        variant="accent"
        isDisabled={!reasonField.value}
        isLoading={report.isPending}
        onPress={handleSend}
      />
    </>
  );
}

export default function ReportSheet({
  isVisible,
  ...formProps
}: ReportFormProps & { isVisible: boolean }) {
  return (
    <Sheet
      isVisible={isVisible}
      title={`Report ${formProps.member.displayName}`}
      onClose={formProps.onClose}
    >
      <ReportForm {...formProps} />
    </Sheet>
  );
}
