import { ApiError, ConnectionError } from '@fairsies/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as ImagePicker from 'expo-image-picker';

import { createTestStorage } from '../../testing/fixtures';
import { getDraftFields } from '../utils/listingDraft';
import { loadListing } from './listingStore';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-image-picker');
jest.mock('../services/photoResizer', () => ({ resizePhoto: async ({ uri }) => uri }));
jest.useFakeTimers();

const PICKER_RESULT = {
  canceled: false,
  assets: [{ uri: 'file:///cache/photo.jpg', width: 3000, height: 4000 }],
};
const SUGGESTION = {
  title: 'Denim jacket',
  category: 'clothes',
  value: 40,
  typeId: 'denim_jacket',
  alternatives: [],
};
const VALUES = {
  title: 'Denim jacket',
  category: 'clothes',
  condition: 'good',
  value: 40,
  description: null,
};

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
  ImagePicker.getPendingResultAsync.mockResolvedValue(null);
});
afterEach(() => jest.clearAllTimers());

const resolveAfter = (delayMs, value) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, value));

async function createListing() {
  const api = {
    suggestItem: jest.fn().mockResolvedValue(SUGGESTION),
    createItem: jest.fn(async ({ body }) => ({ id: 'item', ...body })),
  };
  const uploadPhoto = jest.fn().mockResolvedValue({ photoKey: 'first-key' });
  const photoStorage = {
    savePhoto: async (uri) => uri.split('/').at(-1),
    getUri: (fileName) => `file:///documents/${fileName}`,
    deletePhotos: jest.fn(),
  };
  const listing = await loadListing({
    api,
    uploadPhoto,
    photoStorage,
    storage: createTestStorage(),
  });
  return {
    api,
    uploadPhoto,
    photoStorage,
    listing,
    getDraft: () => listing.store.getState().draft,
  };
}

describe('camera', () => {
  it.each([true, false])(
    'offers the library when the permission is denied and canAskAgain is %s',
    async (canAskAgain) => {
      ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
      const { listing, getDraft } = await createListing();

      await listing.addPhoto('camera');
      expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
      expect(listing.store.getState().photoProblem).toEqual({
        message: 'Camera access is off. Choose a photo from your library instead.',
        needsSettings: !canAskAgain,
      });

      await listing.addPhoto('library');
      expect(listing.store.getState().photoProblem).toBeNull();
      expect(getDraftFields(getDraft()).title).toBe('Denim jacket');
    },
  );

  it('offers the library on a device without a camera', async () => {
    ImagePicker.launchCameraAsync.mockRejectedValue(new Error('No activity handles the intent'));
    const { listing } = await createListing();

    await listing.addPhoto('camera');

    expect(listing.store.getState().photoProblem.message).toBe(
      "The camera isn't available. Choose a photo from your library instead.",
    );
  });

  it('recovers the photo and the typed text when Android ends the app during a retake', async () => {
    const previous = await createListing();
    await previous.listing.addPhoto('camera');
    previous.listing.editFields({ description: 'Size M' });
    ImagePicker.getPendingResultAsync.mockResolvedValue({
      canceled: false,
      assets: [{ uri: 'file:///cache/retake.jpg' }],
    });
    const { listing, uploadPhoto, getDraft } = await createListing();

    expect(await listing.resumeDraft()).toBe(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(uploadPhoto.mock.calls[0][0]).toBe('file:///documents/retake.jpg');
    expect(getDraftFields(getDraft())).toMatchObject({
      title: 'Denim jacket',
      description: 'Size M',
    });
  });

  it('starts no draft from a pending result that is an error', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_PICK', message: 'Failed' });
    const { listing, getDraft } = await createListing();

    expect(await listing.resumeDraft()).toBe(false);
    expect(getDraft()).toBeNull();
  });
});

describe('reading', () => {
  it('shows the empty form 15 s after the photo is chosen, and a late suggestion keeps typed text', async () => {
    const { api, uploadPhoto, listing, getDraft } = await createListing();
    uploadPhoto.mockImplementation(resolveAfter(10_000, { photoKey: 'first-key' }));
    api.suggestItem.mockImplementation(resolveAfter(10_000, SUGGESTION));

    void listing.addPhoto('camera');
    await jest.advanceTimersByTimeAsync(14_999);
    expect(getDraft().stage).toBe('reading');
    await jest.advanceTimersByTimeAsync(1);
    expect(getDraft()).toMatchObject({ stage: 'unreadable', photoReference: 'photo.jpg' });

    listing.editFields({ title: 'My old jacket', value: '12' });
    await jest.advanceTimersByTimeAsync(5000);
    expect(getDraftFields(getDraft())).toMatchObject({
      title: 'My old jacket',
      value: '12',
      category: 'clothes',
    });
  });

  it('suggests the untouched fields of an offline draft once its upload succeeds', async () => {
    const { uploadPhoto, listing, getDraft } = await createListing();
    uploadPhoto.mockRejectedValueOnce(new ConnectionError('offline'));
    await listing.addPhoto('camera');
    listing.editFields({ title: 'My old jacket' });

    listing.retryUpload();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDraftFields(getDraft())).toMatchObject({ title: 'My old jacket', value: '40' });
  });

  it('keeps typed text when the photo is refused after the form has opened', async () => {
    const { uploadPhoto, listing, getDraft } = await createListing();
    uploadPhoto.mockImplementation(async () => {
      listing.skipReading();
      listing.editFields({ title: 'My old jacket' });
      throw new ApiError('PHOTO_INVALID', 'This photo is damaged');
    });

    await listing.addPhoto('library');

    expect(listing.store.getState().photoProblem).toEqual({ message: 'This photo is damaged' });
    expect(getDraftFields(getDraft()).title).toBe('My old jacket');
  });

  it('replaces the suggested value after a change of currency', async () => {
    const { api, listing, getDraft } = await createListing();
    await listing.addPhoto('camera');
    api.suggestItem.mockResolvedValue({ ...SUGGESTION, value: 6000 });

    listing.refreshSuggestion();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDraftFields(getDraft()).value).toBe('6000');
  });

  it('continues after a restart', async () => {
    const previous = await createListing();
    previous.uploadPhoto.mockReturnValue(new Promise(() => {}));
    void previous.listing.addPhoto('camera');
    await jest.advanceTimersByTimeAsync(0);
    const { listing, getDraft } = await createListing();

    await listing.resumeDraft();
    await jest.advanceTimersByTimeAsync(0);

    expect(getDraftFields(getDraft()).title).toBe('Denim jacket');
  });

  it('ignores the late suggestion for a photo that was replaced', async () => {
    const { api, listing, getDraft } = await createListing();
    api.suggestItem.mockImplementationOnce(resolveAfter(5000, { ...SUGGESTION, title: 'Sofa' }));
    void listing.addPhoto('camera');
    await jest.advanceTimersByTimeAsync(0);

    await listing.addPhoto('camera');
    await jest.advanceTimersByTimeAsync(20_000);

    expect(getDraftFields(getDraft()).title).toBe('Denim jacket');
  });
});

describe('posting', () => {
  it('uploads again when the server has deleted the unused upload', async () => {
    const { api, uploadPhoto, photoStorage, listing, getDraft } = await createListing();
    await listing.addPhoto('camera');
    api.createItem.mockRejectedValueOnce(new ApiError('PHOTO_NOT_FOUND', 'No such photo'));
    uploadPhoto.mockResolvedValue({ photoKey: 'second-key' });

    expect(await listing.postDraft(VALUES)).toMatchObject({
      photoKey: 'second-key',
      typeId: 'denim_jacket',
    });
    expect(getDraft()).toBeNull();
    expect(photoStorage.deletePhotos).toHaveBeenCalledTimes(1);
  });

  it('drops the type when the member changes the category', async () => {
    const { listing } = await createListing();
    await listing.addPhoto('camera');
    listing.editFields({ category: 'sports' });

    const item = await listing.postDraft({ ...VALUES, category: 'sports' });

    expect(item.typeId).toBeUndefined();
  });
});
