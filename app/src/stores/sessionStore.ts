import { ApiError, ConnectionError, type Member, type Session } from '@fairsies/contract';
import { createStore, type StoreApi } from 'zustand';

import { loadAccount, type Account, type Credentials } from '../services/accountService';
import type { EraseScope } from '../services/accountStorage';
import { isSessionEnded } from '../services/apiErrors';
import type { DeviceStore } from '../services/deviceMonitor';
import { createTokenRevoker } from '../services/tokenRevoker';
import type { Adapters } from '../types/adapters';

const CREDENTIALS_KEY = 'session';

/** What signing out would discard. */
export interface UnsentData {
  swipeCount: number;
  messageCount: number;
  hasDraft: boolean;
}

export interface SessionState {
  isRestoring: boolean;
  account: Account | null;
  /** Member-facing reason why the previous session ended, unless the member signed out. */
  notice: string | null;
  restoreSession(): Promise<void>;
  signIn(session: Session): Promise<void>;
  /** Sends the queue, then resolves to what `signOut` would discard, or to null if nothing. */
  prepareSignOut(): Promise<UnsentData | null>;
  /** Works offline: the session is then revoked on the next connection. */
  signOut(): Promise<void>;
  /** Rejects, and keeps the session, unless the server confirms. */
  deleteAccount(): Promise<void>;
}

export type SessionStore = StoreApi<SessionState>;

interface SessionOptions {
  apiUrl: string;
  adapters: Pick<Adapters, 'tokenStorage' | 'crashReporter'>;
  deviceStore: DeviceStore;
}

export function createSessionStore(options: SessionOptions): SessionStore {
  const { apiUrl, deviceStore } = options;
  const { tokenStorage, crashReporter } = options.adapters;
  const reportError = (error: unknown): void => crashReporter.reportError(error);
  const revoker = createTokenRevoker(apiUrl, tokenStorage);
  const revokeTokens = (): void => void revoker.revokeTokens().catch(reportError);
  deviceStore.subscribe(({ isServerReachable }) => isServerReachable && revokeTokens());
  let currentToken: string | null = null;

  return createStore<SessionState>((set, get) => {
    async function openAccount(credentials: Credentials, member?: Member): Promise<void> {
      const account = await loadAccount({
        ...credentials,
        apiUrl,
        deviceStore,
        member,
        onSessionEnd: (error) => void handleSessionEnd(error).catch(reportError),
        reportError,
      });
      get().account?.stop();
      currentToken = credentials.token;
      account.start();
      set({ account, notice: null });
    }

    async function closeAccount(notice: string | null, eraseScope: EraseScope): Promise<void> {
      const { account } = get();
      if (!account) return;
      account.stop();
      currentToken = null;
      try {
        await tokenStorage.removeItem(CREDENTIALS_KEY);
      } finally {
        set({ account: null, notice });
        await account.erase(eraseScope);
      }
    }

    function handleSessionEnd(error: ApiError): Promise<void> {
      // An expired session keeps its queue and draft for the member's next sign-in.
      return error.code === 'ACCOUNT_DELETED'
        ? closeAccount(error.message, 'all')
        : closeAccount('You were signed out. Sign in again to continue.', 'cache');
    }

    return {
      isRestoring: true,
      account: null,
      notice: null,
      async restoreSession() {
        try {
          const json = await tokenStorage.getItem(CREDENTIALS_KEY);
          if (json) await openAccount(JSON.parse(json));
        } catch (error) {
          if (isSessionEnded(error)) await tokenStorage.removeItem(CREDENTIALS_KEY);
          else if (error instanceof ApiError || error instanceof ConnectionError) {
            set({ notice: error.message });
          } else reportError(error);
        } finally {
          set({ isRestoring: false });
        }
      },
      async signIn({ token, member }) {
        const credentials: Credentials = { token, memberId: member.id };
        await tokenStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
        await openAccount(credentials, member);
        revokeTokens();
      },
      async prepareSignOut() {
        const { account } = get();
        if (!account) return null;
        await account.queue.flush();
        const { entries } = account.queue.store.getState();
        const messageCount = entries.filter((entry) => entry.kind === 'message').length;
        const hasDraft = account.listing.store.getState().draft !== null;
        if (entries.length === 0 && !hasDraft) return null;
        return { swipeCount: entries.length - messageCount, messageCount, hasDraft };
      },
      async signOut() {
        if (currentToken) await revoker.addToken(currentToken);
        await closeAccount(null, 'all');
        revokeTokens();
      },
      async deleteAccount() {
        await get().account?.api.deleteMe();
        await closeAccount('Your account has been deleted.', 'all');
      },
    };
  });
}
