import type { Item, ItemUpdate } from '@fairsies/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { refreshItemData, updateCachedItems } from '../services/accountSync';
import { queryKeys } from '../services/queryClient';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export function useMyItems(): UseQueryResult<Item[]> {
  const { api } = useAccount();
  useRefetchOnFocus(queryKeys.items);
  return useQuery({
    queryKey: queryKeys.items,
    queryFn: async ({ signal }) => (await api.listItems({ signal })).items,
  });
}

export function useUpdateItem(id: string): UseMutationResult<Item, Error, ItemUpdate> {
  const account = useAccount();
  return useMutation({
    mutationFn: (body: ItemUpdate) => account.api.updateItem({ params: { id }, body }),
    onSuccess: (updatedItem) =>
      updateCachedItems(account, (items) =>
        items.map((item) => (item.id === id ? updatedItem : item)),
      ),
    onError: () => refreshItemData(account),
  });
}

export function useDeleteItem(id: string): UseMutationResult<void, Error, void> {
  const account = useAccount();
  return useMutation({
    mutationFn: () => account.api.deleteItem({ params: { id } }),
    onSuccess: () => updateCachedItems(account, (items) => items.filter((item) => item.id !== id)),
  });
}
