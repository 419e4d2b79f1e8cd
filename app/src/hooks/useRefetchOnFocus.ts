import { useIsFocused } from '@react-navigation/native';
import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Refetches a query whenever its screen gains focus, for data that no socket event covers. */
export function useRefetchOnFocus(queryKey: QueryKey): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const refetchQuery = useEffectEvent(() =>
    queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false }),
  );

  useEffect(() => {
    if (isFocused) void refetchQuery();
  }, [isFocused]);
}
