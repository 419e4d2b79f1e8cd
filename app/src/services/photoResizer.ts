import { PHOTO_EDGE_PIXELS } from '@fairsies/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';

const QUALITY = 0.85;
const OPAQUE_TYPE_PATTERN = /^image\/(jpeg|hei[cf])$/;

async function encodePhoto(asset: ImagePickerAsset): Promise<string> {
  const { uri, width, height, mimeType = 'image/jpeg' } = asset;
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_EDGE_PIXELS) {
    context.resize(width > height ? { width: PHOTO_EDGE_PIXELS } : { height: PHOTO_EDGE_PIXELS });
  }
  const image = await context.renderAsync().finally(() => context.release());
  // JPEG would turn transparent pixels black.
  const format = OPAQUE_TYPE_PATTERN.test(mimeType) ? SaveFormat.JPEG : SaveFormat.WEBP;
  // A browser's blob URI ends with the page, so a draft needs the bytes themselves.
  const result = await image
    .saveAsync({ format, compress: QUALITY, base64: Platform.OS === 'web' })
    .finally(() => image.release());
  return result.base64 ? `data:image/${format};base64,${result.base64}` : result.uri;
}

/**
 * Returns the URI of an upright copy of `asset` at the stored size. A file that the device cannot
 * decode is returned unchanged, so that the server converts it or names what is wrong with it.
 */
export async function resizePhoto(asset: ImagePickerAsset): Promise<string> {
  if (asset.mimeType === 'image/svg+xml') return asset.uri;
  try {
    // A browser's image element accepts a truncated file, which createImageBitmap refuses.
    const [uri, bitmap] = await Promise.all([
      encodePhoto(asset),
      asset.file && createImageBitmap(asset.file),
    ]);
    bitmap?.close();
    return uri;
  } catch {
    return asset.uri;
  }
}
