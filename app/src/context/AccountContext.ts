import type { Member } from '@fairsies/contract';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

import type { Account } from '../services/accountService';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called inside AccountContext');
  return account;
}

export function useMember(): Member {
  return useStore(useAccount().memberStore);
}
