import type { Member } from '@fairsies/contract';
import { useMutation } from '@tanstack/react-query';

import { useAccount, useMember } from '../context/AccountContext';
import { showErrorToast } from '../utils/showToast';

type SettingName = 'radiusKm' | 'notifyOnMatch' | 'notifyOnMessage';

/** Returns a setting and its setter. A new value shows at once, and reverts if saving fails. */
export function useSetting<Name extends SettingName>(
  name: Name,
): [Member[Name], (value: Member[Name]) => void] {
  const { api, setMember } = useAccount();
  const member = useMember();
  const update = useMutation({
    mutationFn: (value: Member[Name]) => api.updateMe({ body: { [name]: value } }),
    // Mutations of one scope run in series, so the last change wins.
    scope: { id: 'settings' },
    onSuccess: setMember,
    onError: showErrorToast,
  });
  return [update.isPending ? update.variables : member[name], (value) => update.mutate(value)];
}
