import type { Match } from '@fairsies/contract';
import { useState } from 'react';
import { View } from 'react-native';

import { useMatchAction } from '../../hooks/useMatches';
import { showErrorToast } from '../../utils/showToast';
import { Button, ConfirmSheet, Pill } from '../Common';

export default function MatchActions({ match }: { match: Match }) {
  const markSwapped = useMatchAction(match.id, 'markMatchSwapped');
  const cancel = useMatchAction(match.id, 'cancelMatch');
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  const { displayName } = match.otherMember;

  const handleCancelPress = () => {
    cancel.reset();
    setIsConfirmingCancel(true);
  };

  return (
    <>
      {match.swappedByMe && (
        <Pill
          tone="fair"
          icon="time-outline"
          label="Waiting for them to confirm the swap"
          className="justify-center"
        />
      )}
      {match.swappedByOther && (
        <Pill
          tone="fair"
          icon="checkmark"
          label="They marked it swapped. Your turn!"
          className="justify-center"
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Cancel match"
          variant="secondary"
          size="small"
          onPress={handleCancelPress}
          className="grow"
        />
        <Button
          label="Mark swapped"
          icon="checkmark-circle-outline"
          size="small"
          isDisabled={match.swappedByMe}
          isLoading={markSwapped.isPending}
          onPress={() => markSwapped.mutate(undefined, { onError: showErrorToast })}
          className="grow"
        />
      </View>
      <ConfirmSheet
        isVisible={isConfirmingCancel}
        title="Cancel this match?"
        message={`Both items go back into the deck, and your chat with ${displayName} closes.`}
        confirmLabel="Cancel match"
        cancelLabel="Keep match"
        isDestructive
        isLoading={cancel.isPending}
        error={cancel.error}
        onConfirm={cancel.mutate}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
