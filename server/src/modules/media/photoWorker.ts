import { crc32, deflateSync } from 'node:zlib';

import { PHOTO_EDGE_PIXELS } from '@fairsies/contract';
import decodeHeic from 'heic-decode';
import sharp, { type Metadata } from 'sharp';

import { encodePhoto, shrinkToEdge, type ProcessedPhoto } from './photoEncoding';

/** Length of a PNG's signature and IHDR chunk. */
const PNG_HEADER_LENGTH = 33;

/** Tags `png` with an ICC profile. sharp can convert to a profile but cannot assign one. */
function assignIccProfile(png: Buffer, iccProfile: Buffer): Buffer {
  const typeAndData = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(iccProfile)]);
  const chunk = Buffer.alloc(typeAndData.length + 8);
  chunk.writeUInt32BE(typeAndData.length - 4);
  typeAndData.copy(chunk, 4);
  chunk.writeUInt32BE(crc32(typeAndData), chunk.length - 4);
  return Buffer.concat([
    png.subarray(0, PNG_HEADER_LENGTH),
    chunk,
    png.subarray(PNG_HEADER_LENGTH),
  ]);
}

/** libheif applies the rotation but not the color profile, which is Display P3 on most phones. */
async function convertHeicToPng(bytes: Uint8Array, header: Metadata): Promise<Buffer> {
  const images = await decodeHeic.all({ buffer: bytes });
  const primaryImage = images[header.pagePrimary ?? 0];
  if (!primaryImage) throw new Error(`HEIC has no image at index ${header.pagePrimary}`);
  const { data, width, height } = await primaryImage.decode();
  const pixels = sharp(data, { raw: { width, height, channels: 4 } });
  const png = await shrinkToEdge(pixels.flatten({ background: 'white' }), PHOTO_EDGE_PIXELS)
    .png({ compressionLevel: 0 })
    .toBuffer();
  return header.icc ? assignIccProfile(png, header.icc) : png;
}

export async function processPhoto(bytes: Uint8Array): Promise<ProcessedPhoto> {
  const header = await sharp(bytes, { failOn: 'error' }).metadata();
  return encodePhoto(header.compression === 'hevc' ? await convertHeicToPng(bytes, header) : bytes);
}
