import type { PublicMember } from '@fairsies/contract';

import { useCreateBlock } from '../../hooks/useBlocks';
import { showToast } from '../../utils/showToast';
import { ConfirmSheet } from '../Common';

interface BlockSheetProps {
  isVisible: boolean;
  member: PublicMember;
  onClose: () => void;
  onBlocked?: () => void;
}

export default function BlockSheet({ isVisible, member, onClose, onBlocked }: BlockSheetProps) {
  const block = useCreateBlock();

  const handleClose = () => {
    block.reset();
    onClose();
  };
  const handleBlocked = () => {
    showToast({ type: 'success', title: `${member.displayName} is blocked` });
    onClose();
    onBlocked?.();
  };
  // The callbacks of mutate() are dropped if removing the member's cards unmounts this sheet.
  const handleConfirm = () => block.mutateAsync(member.id).then(handleBlocked, () => undefined);

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Block ${member.displayName}?`}
      message="You won't see each other's items, any open match between you is cancelled, and they can't message you. You can unblock them in Settings."
      confirmLabel="Block"
      isDestructive
      isLoading={block.isPending}
      error={block.error}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
