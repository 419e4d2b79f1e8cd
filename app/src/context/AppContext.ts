import type { ApiClient } from '@fairsies/contract';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { SessionState, SessionStore } from '../stores/sessionStore';
import type { Adapters } from '../types/adapters';

export interface AppServices {
  adapters: Adapters;
  /** A client without a token, for the sign-in routes. */
  publicApi: ApiClient;
  sessionStore: SessionStore;
}

export const AppContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppContext);
  if (!services) throw new Error('useAppServices must be called inside AppContext');
  return services;
}

export function useSession<Slice>(selector: (state: SessionState) => Slice): Slice {
  return useStore(useAppServices().sessionStore, selector);
}
