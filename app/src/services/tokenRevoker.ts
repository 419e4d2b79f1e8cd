import { createApiClient } from '@fairsies/contract';

import type { TokenStorage } from '../types/adapters';
import { isRefusal } from './apiErrors';

const STORAGE_KEY = 'pendingRevocations';

/** Keeps the tokens of signed-out sessions until the server has deleted those sessions. */
export interface TokenRevoker {
  addToken(token: string): Promise<void>;
  revokeTokens(): Promise<void>;
}

export function createTokenRevoker(apiUrl: string, tokenStorage: TokenStorage): TokenRevoker {
  let pendingTokens: Promise<Set<string>> | undefined;

  function loadTokens(): Promise<Set<string>> {
    pendingTokens ??= tokenStorage
      .getItem(STORAGE_KEY)
      .then((json) => new Set<string>(JSON.parse(json ?? '[]')));
    return pendingTokens;
  }

  function saveTokens(tokens: Set<string>): Promise<void> {
    return tokens.size > 0
      ? tokenStorage.setItem(STORAGE_KEY, JSON.stringify([...tokens]))
      : tokenStorage.removeItem(STORAGE_KEY);
  }

  return {
    addToken: async (token) => saveTokens((await loadTokens()).add(token)),
    async revokeTokens() {
      const tokens = await loadTokens();
      for (const token of tokens) {
        try {
          await createApiClient({ baseUrl: apiUrl, getToken: () => token }).deleteSession();
        } catch (error) {
          if (!isRefusal(error)) return;
        }
        tokens.delete(token);
        await saveTokens(tokens);
      }
    },
  };
}
