import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import ConfirmSheet from './ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  title?: string;
  message?: string;
}

/** While `hasChanges` is true, asks before any back action leaves the screen. */
export default function DiscardGuard({
  hasChanges,
  title = 'Discard your changes?',
  message = "They haven't been saved.",
}: DiscardGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setPendingAction(data.action));

  return (
    <ConfirmSheet
      isVisible={pendingAction !== null}
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => pendingAction && navigation.dispatch(pendingAction)}
      onClose={() => setPendingAction(null)}
    />
  );
}
