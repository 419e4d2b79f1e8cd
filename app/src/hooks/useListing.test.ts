import { renderHook } from '@testing-library/react-native';
import { getCameraPermissionsAsync } from 'expo-image-picker';
import { createStore } from 'zustand';

import { useAccount } from '../context/AccountContext';
import { useCameraShortcut } from './useListing';

jest.mock('expo-image-picker', () => ({ getCameraPermissionsAsync: jest.fn() }));
jest.mock('../context/AccountContext');

it.each([
  { granted: true, draft: null, expectedCalls: [['camera']] },
  { granted: false, draft: null, expectedCalls: [] },
  { granted: true, draft: {}, expectedCalls: [] },
])(
  'opens the camera only with its permission and no draft: %j',
  async ({ granted, draft, expectedCalls }) => {
    const listing = { store: createStore(() => ({ draft })), addPhoto: jest.fn() };
    jest.mocked(useAccount).mockReturnValue({ listing });
    jest.mocked(getCameraPermissionsAsync).mockResolvedValue({ granted });

    await renderHook(useCameraShortcut).result.current();

    expect(listing.addPhoto.mock.calls).toEqual(expectedCalls);
  },
);
