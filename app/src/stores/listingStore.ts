import { SUGGESTION_TIMEOUT_MS, type ApiClient, type Item, type Upload } from '@fairsies/contract';
import { randomUUID } from 'expo-crypto';
import type { ImagePickerAsset } from 'expo-image-picker';
import { createStore, type StoreApi } from 'zustand';

import type { AccountStorage } from '../services/accountStorage';
import { hasErrorCode } from '../services/apiErrors';
import type { DraftPhotoStorage } from '../services/draftPhotoStorage';
import {
  pickPhoto,
  recoverPendingPhoto,
  type PhotoProblem,
  type PhotoSource,
} from '../services/photoPicker';
import { resizePhoto } from '../services/photoResizer';
import type { PhotoUploader } from '../services/photoUploader';
import { getErrorMessage } from '../utils/getErrorMessage';
import { getChangedFields, type ItemFormFields, type ItemFormValues } from '../utils/itemForm';
import {
  getApplicableOption,
  listSuggestionOptions,
  type ListingDraft,
} from '../utils/listingDraft';

export interface ListingState {
  draft: ListingDraft | null;
  /** The fraction of the photo that has been uploaded. */
  uploadProgress: number;
  /** Why the latest photo could not be taken or used. */
  photoProblem: PhotoProblem | null;
}

/** The listing in progress. It lives outside its screen and is persisted on every change. */
export interface Listing {
  store: StoreApi<ListingState>;
  getPhotoUri(draft: ListingDraft): string;
  /** Starts a draft, or replaces its photo and keeps what the member entered. */
  addPhoto(source: PhotoSource): Promise<void>;
  /** Continues after a restart. Resolves to true if it recovered a photo from the camera. */
  resumeDraft(): Promise<boolean>;
  skipReading(): void;
  /** Reads a photo whose upload failed, while the form stays open. */
  retryUpload(): void;
  /** Reads the photo again, because suggested values are in the member's currency. */
  refreshSuggestion(): void;
  editFields(edits: Partial<ItemFormFields>): void;
  selectOption(optionIndex: number): void;
  /** Keeps the draft if it rejects. */
  postDraft(values: ItemFormValues): Promise<Item>;
  discardDraft(): void;
}

interface ListingOptions {
  api: Pick<ApiClient, 'suggestItem' | 'createItem' | 'updateItem'>;
  storage: AccountStorage;
  photoStorage: DraftPhotoStorage;
  uploadPhoto: PhotoUploader;
}

function isPhotoRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    'PHOTO_INVALID',
    'PHOTO_TOO_LARGE',
    'PAYLOAD_TOO_LARGE',
    'UNSUPPORTED_MEDIA_TYPE',
  );
}

export async function loadListing(options: ListingOptions): Promise<Listing> {
  const { api, storage, photoStorage } = options;
  const storedDraft = await storage.read<ListingDraft>('draft');
  const store = createStore<ListingState>(() => ({
    draft: storedDraft,
    uploadProgress: 0,
    photoProblem: null,
  }));
  store.subscribe(({ draft }, previous) => {
    if (draft !== previous.draft) void storage.write('draft', draft);
  });

  /** Aborted when the draft's photo is replaced or discarded. */
  let photoController = new AbortController();
  let activeResize = Promise.resolve();
  let activeUpload: Promise<Upload> | null = null;
  let activePost: Promise<Item> | null = null;

  function getDraft(): ListingDraft {
    const { draft } = store.getState();
    if (!draft) throw new Error('The listing has no draft');
    return draft;
  }

  function updateDraft(changes: Partial<ListingDraft>, signal?: AbortSignal): void {
    if (signal?.aborted) return;
    store.setState(({ draft }) => ({ draft: draft && { ...draft, ...changes } }));
  }

  function replaceDraft(
    draft: ListingDraft | null,
    photoProblem: PhotoProblem | null = null,
  ): void {
    photoController.abort();
    photoController = new AbortController();
    activeUpload = null;
    store.setState({ draft, photoProblem, uploadProgress: 0 });
    if (!draft) photoStorage.deletePhotos();
  }

  async function uploadDraftPhoto(signal: AbortSignal): Promise<Upload> {
    try {
      await activeResize;
      if (signal.aborted) throw new Error('The photo was replaced before its upload');
      const upload = await options.uploadPhoto(photoStorage.getUri(getDraft().photoReference), {
        signal,
        onProgress: (uploadProgress) => store.setState({ uploadProgress }),
      });
      updateDraft({ upload }, signal);
      return upload;
    } finally {
      if (!signal.aborted) activeUpload = null;
    }
  }

  async function ensureUpload(): Promise<Upload> {
    return getDraft().upload ?? (activeUpload ??= uploadDraftPhoto(photoController.signal));
  }

  /** Uploads the photo and gets its suggestion. A refused photo restores `previousDraft`. */
  async function readPhoto(previousDraft: ListingDraft | null): Promise<void> {
    const { signal } = photoController;
    const showEmptyForm = (): void => {
      if (store.getState().draft?.stage === 'reading') updateDraft({ stage: 'unreadable' }, signal);
    };
    const timer = setTimeout(showEmptyForm, SUGGESTION_TIMEOUT_MS);
    try {
      const body = { photoKey: (await ensureUpload()).photoKey };
      const suggestion = await api.suggestItem({ body, signal, timeoutMs: SUGGESTION_TIMEOUT_MS });
      updateDraft({ stage: 'review', options: listSuggestionOptions(suggestion) }, signal);
    } catch (error) {
      if (signal.aborted) return;
      if (!isPhotoRefusal(error)) return showEmptyForm();
      // Once the form is open it can hold typed text, so it stays and asks for another photo.
      const draft = getDraft().stage === 'reading' ? previousDraft : getDraft();
      replaceDraft(draft, { message: getErrorMessage(error) });
    } finally {
      clearTimeout(timer);
    }
  }

  function startDraft(asset: ImagePickerAsset): Promise<void> {
    const previousDraft = store.getState().draft;
    replaceDraft({
      clientId: randomUUID(),
      photoReference: asset.uri,
      upload: null,
      stage: 'reading',
      options: [],
      selectedOptionIndex: 0,
      edits: previousDraft?.edits ?? {},
    });
    const { signal } = photoController;
    activeResize = resizePhoto(asset).then(async (uri) => {
      if (signal.aborted) return;
      updateDraft({ photoReference: await photoStorage.savePhoto(uri) }, signal);
    });
    return readPhoto(previousDraft?.stage === 'reading' ? null : previousDraft);
  }

  async function createItem(values: ItemFormValues): Promise<Item> {
    const { photoKey } = await ensureUpload();
    const draft = getDraft();
    const typeId = getApplicableOption(draft)?.typeId;
    return api.createItem({ body: { ...values, clientId: draft.clientId, photoKey, typeId } });
  }

  async function postDraft(values: ItemFormValues): Promise<Item> {
    let item = await createItem(values).catch(async (error: unknown) => {
      if (!hasErrorCode(error, 'PHOTO_NOT_FOUND')) throw error;
      // After a day the server deletes an unused upload, and the suggestion that it stored with it.
      updateDraft({ upload: null });
      const { photoKey } = await ensureUpload();
      await api.suggestItem({ body: { photoKey } }).catch(() => undefined);
      return createItem(values);
    });
    // If an earlier Post lost its response, the server returns that item without later edits.
    const changes = getChangedFields(item, values);
    if (changes) item = await api.updateItem({ params: { id: item.id }, body: changes });
    replaceDraft(null);
    return item;
  }

  return {
    store,
    getPhotoUri: (draft) => photoStorage.getUri(draft.photoReference),
    async addPhoto(source) {
      const { asset, problem } = await pickPhoto(source);
      if (problem) store.setState({ photoProblem: problem });
      if (asset) await startDraft(asset);
    },
    async resumeDraft() {
      const asset = await recoverPendingPhoto();
      if (asset) void startDraft(asset);
      else if (store.getState().draft?.stage === 'reading') void readPhoto(null);
      return asset !== undefined;
    },
    skipReading: () => updateDraft({ stage: 'review' }),
    retryUpload() {
      const { draft } = store.getState();
      if (draft?.stage === 'unreadable' && !draft.upload && !activeUpload) void readPhoto(null);
    },
    refreshSuggestion() {
      const { draft } = store.getState();
      if (!draft?.options.length) return;
      replaceDraft({ ...draft, stage: 'reading', options: [] });
      void readPhoto(null);
    },
    editFields: (edits) => updateDraft({ edits: { ...store.getState().draft?.edits, ...edits } }),
    selectOption(selectedOptionIndex) {
      const { title, category, value, ...edits } = getDraft().edits;
      updateDraft({ selectedOptionIndex, edits });
    },
    postDraft: (values) => (activePost ??= postDraft(values).finally(() => (activePost = null))),
    discardDraft: () => replaceDraft(null),
  };
}
