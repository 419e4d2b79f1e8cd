import type { Item } from '@fairsies/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { updateCachedItems } from '../services/accountSync';
import { isCameraReady } from '../services/photoPicker';
import type { ListingState } from '../stores/listingStore';
import { playHaptic } from '../utils/haptics';
import type { ItemFormValues } from '../utils/itemForm';

export function useListingState(): ListingState {
  return useStore(useAccount().listing.store);
}

export function usePostDraft(
  onPosted: (itemId: string) => void,
): UseMutationResult<Item, Error, ItemFormValues> {
  const account = useAccount();
  return useMutation({
    mutationFn: account.listing.postDraft,
    onSuccess(item) {
      updateCachedItems(account, (items) => [item, ...items.filter(({ id }) => id !== item.id)]);
      playHaptic('success');
      onPosted(item.id);
    },
  });
}

/** Returns a function that opens the camera, unless a draft exists or it would need a prompt. */
export function useCameraShortcut(): () => Promise<void> {
  const { listing } = useAccount();
  return async () => {
    if (!listing.store.getState().draft && (await isCameraReady()))
      await listing.addPhoto('camera');
  };
}

/** Returns a function that does what a tap on the New listing tab does. */
export function useStartListing(): () => void {
  const navigation = useNavigation();
  const openCamera = useCameraShortcut();
  return () => {
    navigation.navigate('Tabs', { screen: 'NewListing' }, { pop: true });
    void openCamera();
  };
}

/** Resumes the draft, and returns to it if Android ended the app while the camera was open. */
export function useDraftRecovery(): void {
  const { listing } = useAccount();
  const showDraft = useEffectEvent(useStartListing());
  useEffect(() => {
    void listing.resumeDraft().then((isRecovered) => isRecovered && showDraft());
  }, [listing]);
}
