import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import type { ConnectionEvents } from '../services/connectionManager';

export function useIsOffline(): boolean {
  return useStore(useAccount().connection.store, (state) => state.isOffline);
}

/** Calls the latest `listener` for each socket event `name` while the component is mounted. */
export function useConnectionEvent<Name extends keyof ConnectionEvents>(
  name: Name,
  listener: (payload: ConnectionEvents[Name]) => void,
): void {
  const { connection } = useAccount();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => connection.on(name, (payload) => handleEvent(payload)), [connection, name]);
}
