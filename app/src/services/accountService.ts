import { createApiClient, type ApiClient, type ApiError, type Member } from '@fairsies/contract';
import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { createStore, type StoreApi } from 'zustand';

import { loadDeck, type Deck } from '../stores/deckStore';
import { loadListing, type Listing } from '../stores/listingStore';
import { createMatchAnnouncer, type MatchAnnouncer } from '../stores/matchAnnouncer';
import { loadOfflineQueue, type OfflineQueue } from '../stores/offlineQueue';
import { createAccountStorage, type EraseScope } from './accountStorage';
import { synchronizeAccount } from './accountSync';
import { hasErrorCode, isSessionEnded } from './apiErrors';
import { createConnectionManager, type ConnectionManager } from './connectionManager';
import type { DeviceStore } from './deviceMonitor';
import { createDraftPhotoStorage } from './draftPhotoStorage';
import { createPhotoUploader, type PhotoUploader } from './photoUploader';
import { createQueryClient } from './queryClient';

export interface Credentials {
  token: string;
  memberId: string;
}

/** The services and stores of one signed-in member. Nothing in it outlives the session. */
export interface Account {
  memberId: string;
  api: ApiClient;
  uploadPhoto: PhotoUploader;
  queryClient: QueryClient;
  connection: ConnectionManager;
  queue: OfflineQueue;
  deck: Deck;
  listing: Listing;
  matchAnnouncer: MatchAnnouncer;
  memberStore: StoreApi<Member>;
  setMember(member: Member): void;
  refreshMember(): Promise<void>;
  start(): void;
  stop(): void;
  /** Deletes this member's data from the device. */
  erase(scope: EraseScope): Promise<void>;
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
  const apiOptions = { baseUrl: apiUrl, getToken: () => token, onError: handleApiError };
  const api = createApiClient(apiOptions);
  const uploadPhoto = createPhotoUploader(apiOptions);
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
  const deck = await loadDeck({ api, queue, storage });
  const listing = await loadListing({
    api,
    storage,
    photoStorage: createDraftPhotoStorage(memberId, reportError),
    uploadPhoto,
  });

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
    for (const service of [connection, queue, deck]) {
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

  connection.on('connected', refreshMemberInBackground);

  const account: Account = {
    memberId,
    api,
    uploadPhoto,
    queryClient,
    connection,
    queue,
    deck,
    listing,
    matchAnnouncer: createMatchAnnouncer(api),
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
    async erase(scope) {
      queryClient.clear();
      if (scope === 'all') listing.discardDraft();
      await Promise.all([storage.erase(scope), Image.clearDiskCache()]).catch(reportError);
    },
  };
  synchronizeAccount(account);
  return account;
}
