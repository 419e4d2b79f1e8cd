import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useSession } from '../../context/AppContext';
import { Button, ErrorBanner, ListRow, Sheet, Text, TextField } from '../Common';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAccountForm() {
  const [confirmation, setConfirmation] = useState('');
  const deletion = useMutation({ mutationFn: useSession((state) => state.deleteAccount) });

  return (
    <>
      <Text color="secondary">
        Your profile, items, photos and messages are erased, and your matches are cancelled. This
        can&apos;t be undone.
      </Text>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={confirmation}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setConfirmation}
      />
      <ErrorBanner error={deletion.error} />
      <Button
        label="Delete my account"
        variant="accent"
        isDisabled={confirmation.trim().toUpperCase() !== CONFIRMATION_WORD}
        isLoading={deletion.isPending}
        onPress={deletion.mutate}
      />
    </>
  );
}

export default function DeleteAccountRow() {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <ListRow
        icon="trash-outline"
        label="Delete account"
        isDestructive
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title="Delete your account?"
        onClose={() => setIsSheetVisible(false)}
      >
        <DeleteAccountForm />
      </Sheet>
    </>
  );
}
