import { createApiClient, type ApiClient, type ApiError, type Member } from '@fairsies/contract';
import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand';

import { loadOfflineQueue, type OfflineQueue } from '../stores/offlineQueue';
import { createAccountStorage } from './accountStorage';
import { hasErrorCode, isSessionEnded } from './apiErrors';
import { createConnectionManager, type ConnectionManager } from './connectionManager';
import type { DeviceStore } from './deviceMonitor';
import { createQueryClient } from './queryClient';

export interface Credentials {
  token: string;
  memberId: string;
}

/** The services and stores of one signed-in member. Nothing in it outlives the session. */
export interface Account {
  memberId: string;
  api: ApiClient;
  queryClient: QueryClient;
  connection: ConnectionManager;
  queue: OfflineQueue;
  memberStore: StoreApi<Member>;
  setMember(member: Member): void;
  refreshMember(): Promise<void>;
  start(): void;
  stop(): void;
  /** Deletes this member's data from the device. */
  erase(): Promise<void>;
}

interface AccountOptions extends Credentials {
  apiUrl: string;
  deviceStore: DeviceStore;
  /** The member from a sign-in response. Defaults to the stored member. */
  member?: Member;
  onSessionEnd(error: ApiError): void;
  reportError(error: unknown): void;
}

/** Loads an account from the device. It needs a connection only when no member is stored. */
export async function loadAccount(options: AccountOptions): Promise<Account> {
  const { apiUrl, token, memberId, deviceStore, reportError } = options;
  const storage = createAccountStorage(memberId, reportError);
  const api = createApiClient({ baseUrl: apiUrl, getToken: () => token, onError: handleApiError });
  let isStarted = false;

  const member = options.member ?? (await storage.read<Member>('member')) ?? (await api.getMe());
  const memberStore = createStore(() => member);
  const connection = createConnectionManager({
    apiUrl,
    token,
    deviceStore,
    onError: handleApiError,
  });
  const queryClient = createQueryClient(() => connection.store.getState().isOffline);
  const queue = await loadOfflineQueue({ api, connection, storage });

  function handleApiError(error: ApiError): void {
    if (!isStarted) return;
    if (isSessionEnded(error)) options.onSessionEnd(error);
    else if (hasErrorCode(error, 'ACCOUNT_SUSPENDED')) {
      setMember({ ...memberStore.getState(), status: 'suspended' });
    }
  }

  function applyMemberAccess(): void {
    const { status, isProfileComplete } = memberStore.getState();
    const hasAccess = isStarted && status === 'active' && isProfileComplete;
    for (const service of [connection, queue]) {
      if (hasAccess) service.start();
      else service.stop();
    }
  }

  function setMember(nextMember: Member): void {
    memberStore.setState(nextMember, true);
    void storage.write('member', nextMember);
    applyMemberAccess();
  }

  async function refreshMember(): Promise<void> {
    const previousMember = memberStore.getState();
    const nextMember = await api.getMe();
    // A profile update that finished during the request is newer than this response.
    if (memberStore.getState() === previousMember) setMember(nextMember);
  }

  function refreshMemberInBackground(): void {
    // On failure the stored member stays, and the next connection refreshes it.
    refreshMember().catch(() => undefined);
  }

  connection.on('connected', () => {
    void queue.flush();
    refreshMemberInBackground();
    void queryClient.invalidateQueries({ predicate: (query) => query.state.status === 'error' });
  });

  return {
    memberId,
    api,
    queryClient,
    connection,
    queue,
    memberStore,
    setMember,
    refreshMember,
    start() {
      isStarted = true;
      setMember(memberStore.getState());
      if (!options.member) refreshMemberInBackground();
    },
    stop() {
      isStarted = false;
      applyMemberAccess();
    },
    async erase() {
      queryClient.clear();
      await Promise.all([storage.erase(), Image.clearDiskCache()]).catch(reportError);
    },
  };
}
