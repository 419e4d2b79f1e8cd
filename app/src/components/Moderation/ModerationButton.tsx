import { useState } from 'react';

import { useModerationAction, type ModerationAction } from '../../hooks/useModeration';
import { Button, ConfirmSheet } from '../Common';

interface ModerationButtonProps {
  label: string;
  action: ModerationAction;
  targetId: string;
  /** The effects of a destructive action, which the moderator must confirm. */
  warning?: string;
}

export default function ModerationButton({
  label,
  action,
  targetId,
  warning,
}: ModerationButtonProps) {
  const mutation = useModerationAction(action);
  // The list recycles rows, so a confirmation is tied to the target that it was opened for.
  const [confirmingId, setConfirmingId] = useState<string | null>(null);

  const handleConfirm = () => {
    setConfirmingId(null);
    mutation.mutate(targetId);
  };

  return (
    <>
      <Button
        label={label}
        variant={warning ? 'danger' : 'secondary'}
        size="small"
        isLoading={mutation.isPending}
        onPress={warning ? () => setConfirmingId(targetId) : handleConfirm}
        className="grow"
      />
      {!!warning && (
        <ConfirmSheet
          isVisible={confirmingId === targetId}
          title={`${label}?`}
          message={warning}
          confirmLabel={label}
          isDestructive
          onConfirm={handleConfirm}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  );
}
