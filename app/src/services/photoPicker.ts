import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@fairsies/contract';
import {
  getCameraPermissionsAsync,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerOptions,
} from 'expo-image-picker';
import { Platform } from 'react-native';

export type PhotoSource = 'camera' | 'library';

export interface PhotoProblem {
  /** Member-facing. */
  message: string;
  /** Only the system settings can grant the camera permission now. */
  needsSettings?: boolean;
}

/** Has neither field when the member cancels. */
export interface PickResult {
  asset?: ImagePickerAsset;
  problem?: PhotoProblem;
}

const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images' };

async function takePhoto(): Promise<PickResult> {
  const { granted, canAskAgain } = await requestCameraPermissionsAsync();
  if (granted) return { asset: (await launchCameraAsync(PICKER_OPTIONS)).assets?.[0] };
  const message = 'Camera access is off. Choose a photo from your library instead.';
  return { problem: { message, needsSettings: !canAskAgain } };
}

/** The system's photo picker needs no permission. */
async function choosePhoto(): Promise<PickResult> {
  const asset = (await launchImageLibraryAsync(PICKER_OPTIONS)).assets?.[0];
  if (!asset) return {};
  if ((asset.fileSize ?? 0) > MAX_PHOTO_BYTES) {
    return { problem: { message: `A photo can be at most ${MAX_PHOTO_BYTES / 2 ** 20} MB` } };
  }
  if (asset.width * asset.height > MAX_PHOTO_PIXELS) {
    return {
      problem: { message: `A photo can have at most ${MAX_PHOTO_PIXELS / 1e6} megapixels` },
    };
  }
  return { asset };
}

export async function pickPhoto(source: PhotoSource): Promise<PickResult> {
  try {
    return await (source === 'camera' ? takePhoto() : choosePhoto());
  } catch {
    const message =
      source === 'camera' && Platform.OS !== 'web'
        ? "The camera isn't available. Choose a photo from your library instead."
        : "That file isn't a photo we can open. Choose another one.";
    return { problem: { message } };
  }
}

/** Returns the photo of a picker that was open when Android ended the app. */
export async function recoverPendingPhoto(): Promise<ImagePickerAsset | undefined> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? result.assets?.[0] : undefined;
}

/** Whether the camera opens with no prompt. A desktop browser would open a file dialog instead. */
export async function isCameraReady(): Promise<boolean> {
  return Platform.OS !== 'web' && (await getCameraPermissionsAsync()).granted;
}
