import { MAX_PHOTO_PIXELS, PHOTO_EDGE_PIXELS } from '@fairsies/contract';
import sharp, { type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

const THUMBNAIL_EDGE_PIXELS = 400;
// A ThumbHash keeps at most 7 × 7 coefficients, and computing it blocks the event loop.
const THUMB_HASH_EDGE_PIXELS = 32;

export interface ProcessedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
  /** Base64. */
  thumbHash: string;
  width: number;
  height: number;
}

export function shrinkToEdge(image: Sharp, edgePixels: number): Sharp {
  return image.resize(edgePixels, edgePixels, { fit: 'inside', withoutEnlargement: true });
}

/** Decodes `bytes` once and encodes every output from the raw pixels, which carry no metadata. */
export async function encodePhoto(bytes: Uint8Array): Promise<ProcessedPhoto> {
  // Many phones write JPEGs that raise harmless warnings, which sharp rejects by default.
  const source = sharp(bytes, {
    autoOrient: true,
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  const { data: pixels, info } = await shrinkToEdge(source, PHOTO_EDGE_PIXELS)
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const openPixels = (): Sharp => sharp(pixels, { raw: { width, height, channels } });

  const photo = await openPixels().webp({ quality: 78, effort: 2 }).toBuffer();
  const thumbnail = await shrinkToEdge(openPixels(), THUMBNAIL_EDGE_PIXELS)
    .webp({ quality: 72, effort: 2 })
    .toBuffer();
  const preview = await shrinkToEdge(sharp(thumbnail), THUMB_HASH_EDGE_PIXELS)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const thumbHash = rgbaToThumbHash(preview.info.width, preview.info.height, preview.data);

  return { photo, thumbnail, thumbHash: Buffer.from(thumbHash).toString('base64'), width, height };
}
