import {
  API_ROUTES,
  ApiError,
  ConnectionError,
  parseApiResponse,
  type ApiClientOptions,
  type Upload,
} from '@fairsies/contract';
import { Platform } from 'react-native';

const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadOptions {
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

/** Uploads the file at `uri`. Rejects with `ApiError` or `ConnectionError`. */
export type PhotoUploader = (uri: string, options?: UploadOptions) => Promise<Upload>;

async function createFormData(uri: string): Promise<FormData> {
  // React Native's XMLHttpRequest streams a file part from its URI and does not accept a Blob.
  const part =
    Platform.OS === 'web'
      ? await (await fetch(uri)).blob()
      : { uri, name: 'photo', type: 'application/octet-stream' };
  const formData = new FormData();
  formData.append(API_ROUTES.uploadPhoto.fileField, part as Blob);
  return formData;
}

/** Uses XMLHttpRequest, because the API client's `fetch` reports no upload progress. */
export function createPhotoUploader(client: Required<ApiClientOptions>): PhotoUploader {
  return async (uri, { signal, onProgress } = {}) => {
    const formData = await createFormData(uri);
    const request = new XMLHttpRequest();
    const abortRequest = (): void => request.abort();
    signal?.addEventListener('abort', abortRequest);
    try {
      await new Promise((resolve, reject) => {
        request.open(API_ROUTES.uploadPhoto.method, client.baseUrl + API_ROUTES.uploadPhoto.path);
        request.setRequestHeader('authorization', `Bearer ${client.getToken()}`);
        request.timeout = UPLOAD_TIMEOUT_MS;
        request.upload.onprogress = ({ loaded, total }) =>
          total > 0 && onProgress?.(loaded / total);
        request.onload = resolve;
        for (const type of ['error', 'timeout', 'abort']) {
          request.addEventListener(type, () => reject(new ConnectionError(type)));
        }
        request.send(formData);
      });
      return parseApiResponse(request.status, request.responseText) as Upload;
    } catch (error) {
      if (error instanceof ApiError) client.onError(error);
      throw error;
    } finally {
      signal?.removeEventListener('abort', abortRequest);
    }
  };
}
