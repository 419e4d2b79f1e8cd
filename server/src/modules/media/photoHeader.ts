import { ApiError, MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from '@fairsies/contract';
import sharp, { type Metadata } from 'sharp';

const FORMAT_ADVICE = 'Choose a JPEG, PNG, HEIC, WebP, AVIF or GIF photo.';
const MAX_HEIF_BOX_COUNT = 32;

export function createDamagedPhotoError(cause?: unknown): ApiError {
  return new ApiError('PHOTO_INVALID', 'This photo is incomplete or damaged. Try another one.', {
    cause,
  });
}

function createUnreadableHeaderError(bytes: Buffer, cause: Error): ApiError {
  if (/<svg[\s>]/i.test(bytes.toString('latin1', 0, 4096))) {
    return new ApiError('PHOTO_INVALID', `This file is an SVG drawing. ${FORMAT_ADVICE}`);
  }
  return cause.message.includes('unsupported image format')
    ? new ApiError('PHOTO_INVALID', `This file isn't a photo. ${FORMAT_ADVICE}`, { cause })
    : createDamagedPhotoError(cause);
}

/** libheif fills missing tiles with black, so compare the `mdat` box's size with the file's. */
function isTruncatedHeif(bytes: Buffer): boolean {
  let offset = 0;
  for (let index = 0; index < MAX_HEIF_BOX_COUNT && offset + 16 <= bytes.length; index += 1) {
    const shortSize = bytes.readUInt32BE(offset);
    const size = shortSize === 1 ? Number(bytes.readBigUInt64BE(offset + 8)) : shortSize;
    const type = bytes.toString('latin1', offset + 4, offset + 8);
    offset += size;
    if (type === 'mdat') break;
  }
  return offset > bytes.length;
}

/** Reads the header of an upload and checks it against the limits, without decoding any pixels. */
export async function readPhotoHeader(bytes: Buffer): Promise<Metadata> {
  if (bytes.length === 0) {
    throw new ApiError('PHOTO_INVALID', 'This file is empty. Choose another photo.');
  }
  if (bytes.length > MAX_PHOTO_BYTES) {
    throw new ApiError(
      'PHOTO_TOO_LARGE',
      `This photo is over ${MAX_PHOTO_BYTES / 1024 / 1024} MB. Choose a smaller one.`,
    );
  }
  const header = await sharp(bytes, { limitInputPixels: false, failOn: 'error' })
    .metadata()
    .catch((error: Error) => {
      throw createUnreadableHeaderError(bytes, error);
    });
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'PHOTO_TOO_LARGE',
      `This photo is over ${MAX_PHOTO_PIXELS / 1e6} megapixels. Choose a smaller one.`,
    );
  }
  if (header.format === 'heif' && isTruncatedHeif(bytes)) throw createDamagedPhotoError();
  return header;
}
