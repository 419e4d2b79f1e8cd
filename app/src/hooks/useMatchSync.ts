import type { Match, Message } from '@fairsies/contract';
import { useEffect } from 'react';

import { useAccount } from '../context/AccountContext';
import { cacheMatch, cacheMessage, restartQueries } from '../services/matchCache';
import { queryKeys } from '../services/queryClient';

/** Keeps the cached matches and messages current from socket events and queue results. */
export function useMatchSync(): void {
  const { connection, memberId, queryClient, queue } = useAccount();

  useEffect(() => {
    const handleMatch = (match: Match): void => cacheMatch(queryClient, match);
    const handleMessage = (message: Message): void => cacheMessage(queryClient, message, memberId);
    const refetchMatches = (): void => restartQueries(queryClient, queryKeys.matches);

    const subscriptions = [
      connection.on('connected', refetchMatches),
      connection.on('match:new', handleMatch),
      connection.on('match:updated', handleMatch),
      connection.on('match:closed', handleMatch),
      connection.on('message:new', handleMessage),
      queue.on('messageSent', handleMessage),
      queue.on('refused', ({ entry }) => entry.kind === 'message' && refetchMatches()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [connection, memberId, queryClient, queue]);
}
