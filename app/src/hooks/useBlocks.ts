import type { Block } from '@fairsies/contract';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../context/AccountContext';
import { queryKeys } from '../services/queryClient';

export function useBlocks(): UseQueryResult<Block[]> {
  const { api } = useAccount();
  return useQuery({
    queryKey: queryKeys.blocks,
    queryFn: async ({ signal }) => (await api.listBlocks({ signal })).blocks,
  });
}

export function useCreateBlock(): UseMutationResult<void, Error, string> {
  const { api, deck, queryClient } = useAccount();
  return useMutation({
    mutationFn: (blockedId) => api.createBlock({ body: { blockedId } }),
    onSuccess(_, blockedId) {
      deck.removeOwner(blockedId);
      const { blocks, matches, items, wants } = queryKeys;
      for (const queryKey of [blocks, matches, items, wants])
        void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useDeleteBlock(): UseMutationResult<void, Error, string> {
  const { api, deck, queryClient } = useAccount();
  return useMutation({
    mutationFn: (blockedId) => api.deleteBlock({ params: { blockedId } }),
    onSuccess(_, blockedId) {
      deck.refresh();
      queryClient.setQueryData<Block[]>(queryKeys.blocks, (blocks) =>
        blocks?.filter((block) => block.member.id !== blockedId),
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.matches });
    },
  });
}
