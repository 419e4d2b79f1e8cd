import type { NewReport } from '@fairsies/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';

export function useCreateReport(): UseMutationResult<void, Error, NewReport> {
  const { api } = useAccount();
  return useMutation({ mutationFn: (body) => api.createReport({ body }) });
}
