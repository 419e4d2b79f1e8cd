import { useMember } from '../../context/AccountContext';
import { usePasskeyRegistration } from '../../hooks/usePasskeys';
import { showErrorToast } from '../../utils/showToast';
import { ListRow } from '../Common';

export default function PasskeyRow() {
  const { hasPasskey } = useMember();
  const registration = usePasskeyRegistration();

  return (
    <ListRow
      icon="key-outline"
      label={hasPasskey ? 'Add another passkey' : 'Add a passkey'}
      isLoading={registration.isPending}
      onPress={() => registration.mutate(undefined, { onError: showErrorToast })}
    />
  );
}
