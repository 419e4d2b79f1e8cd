import { MAX_PHOTO_BYTES } from '@fairsies/contract';
import sharp from 'sharp';
import { thumbHashToAverageRGBA } from 'thumbhash';
import { afterAll, describe, expect, it } from 'vitest';

import {
  createQuadrantImage,
  GPS_EXIF,
  QUADRANT_COLORS,
  readHeicFixture,
} from './fixtures/testPhotos';
import { createPhotoProcessor } from './photoProcessor';

const processor = createPhotoProcessor();
afterAll(() => processor.close());

function createPlainImage(width, height, background = '#4477aa') {
  return sharp({ create: { width, height, channels: 4, background } });
}

async function readQuadrantColors(bytes) {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => {
      const offset =
        (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
      return [...data.subarray(offset, offset + info.channels)];
    }),
  );
}

async function expectCleanQuadrants({ photo, thumbnail }, colorTolerance = 6) {
  for (const bytes of [photo, thumbnail]) {
    const { format, exif, icc, xmp, orientation } = await sharp(bytes).metadata();
    expect({ format, exif, icc, xmp, orientation }).toEqual({ format: 'webp' });
    expect(bytes.includes('TestPhone')).toBe(false);
    const colorErrors = (await readQuadrantColors(bytes))
      .flat()
      .map((value, index) => Math.abs(value - QUADRANT_COLORS.flat()[index]));
    expect(Math.max(...colorErrors)).toBeLessThanOrEqual(colorTolerance);
  }
}

describe('formats', () => {
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 270, true],
    [6, 270, false],
    [7, 90, true],
    [8, 90, false],
  ])('applies EXIF orientation %i', async (orientation, angle, isMirrored) => {
    const upright = await createQuadrantImage().png().toBuffer();
    const stored = sharp(upright).flop(isMirrored).rotate(angle).withMetadata({ orientation });

    const result = await processor.processPhoto(await stored.jpeg().toBuffer());

    expect(result).toMatchObject({ width: 300, height: 200 });
    await expectCleanQuadrants(result);
  });

  it.each([
    ['a JPEG with GPS EXIF', (image) => image.withExif(GPS_EXIF).jpeg()],
    ['a JPEG with XMP', (image) => image.withXmp('<x:xmpmeta>TestPhone</x:xmpmeta>').jpeg()],
    ['a Display P3 JPEG', (image) => image.withIccProfile('p3').jpeg()],
    ['a progressive JPEG', (image) => image.jpeg({ progressive: true })],
    ['a 16-bit PNG', (image) => image.toColorspace('rgb16').png()],
    ['a lossy WebP', (image) => image.withExif(GPS_EXIF).webp()],
    ['a 4:2:0 AVIF', (image) => image.avif({ chromaSubsampling: '4:2:0', effort: 0 })],
  ])('converts %s to sRGB WebP without metadata', async (_, encode) => {
    await expectCleanQuadrants(
      await processor.processPhoto(await encode(createQuadrantImage()).toBuffer()),
    );
  });

  it('converts a CMYK JPEG', async () => {
    const bytes = await createQuadrantImage().toColorspace('cmyk').jpeg().toBuffer();

    await expectCleanQuadrants(await processor.processPhoto(bytes), 25);
  });

  it('applies the rotation and the Display P3 profile of a HEIC', async () => {
    const result = await processor.processPhoto(await readHeicFixture());

    expect(result).toMatchObject({ width: 300, height: 200 });
    await expectCleanQuadrants(result);
  });

  it('ignores the video after a motion photo', async () => {
    const videoBox = Buffer.from('\0\0\0\x19mpvdftypmp42TestPhone', 'latin1');

    await expectCleanQuadrants(
      await processor.processPhoto(Buffer.concat([await readHeicFixture(), videoBox])),
    );
  });

  it('ignores the gain map after an HDR JPEG', async () => {
    const images = [createQuadrantImage(), createPlainImage(75, 50, 'grey')];
    const bytes = Buffer.concat(await Promise.all(images.map((image) => image.jpeg().toBuffer())));

    await expectCleanQuadrants(await processor.processPhoto(bytes));
  });

  it('keeps the first frame of an animated GIF', async () => {
    const frames = [createQuadrantImage(), createPlainImage(300, 200)];
    const animation = sharp(await Promise.all(frames.map((frame) => frame.png().toBuffer())), {
      join: { animated: true },
    });

    const result = await processor.processPhoto(await animation.gif().toBuffer());

    expect(result).toMatchObject({ width: 300, height: 200 });
    await expectCleanQuadrants(result);
  });

  it.each([
    ['a transparent PNG as white', () => createPlainImage(64, 64, '#00000000').png(), 255],
    [
      'a grey PNG with alpha as white',
      () => createPlainImage(64, 64, '#00000000').toColorspace('b-w').png(),
      255,
    ],
    [
      'a single-channel JPEG as grey',
      () => createPlainImage(64, 64, '#808080').toColorspace('b-w').jpeg(),
      128,
    ],
  ])('renders %s', async (_, createImage, expectedLevel) => {
    const { photo } = await processor.processPhoto(await createImage().toBuffer());

    expect((await readQuadrantColors(photo))[3]).toEqual(Array(3).fill(expectedLevel));
  });
});

describe('sizes', () => {
  it.each([
    [[3000, 4000], 'jpeg', [960, 1280], [300, 400]],
    [[9216, 2048], 'jpeg', [1280, 284], [400, 89]],
    [[3000, 1500], 'png', [1280, 640], [400, 200]],
    [[5000, 1], 'png', [1280, 1], [400, 1]],
    [[1, 1], 'png', [1, 1], [1, 1]],
  ])('resizes a %j %s to %j and %j', async (size, format, [width, height], thumbnailSize) => {
    const result = await processor.processPhoto(
      await createPlainImage(...size)
        .toFormat(format)
        .toBuffer(),
    );

    expect(result).toMatchObject({ width, height });
    expect(await sharp(result.photo).metadata()).toMatchObject({ width, height });
    const thumbnail = await sharp(result.thumbnail).metadata();
    expect([thumbnail.width, thumbnail.height]).toEqual(thumbnailSize);
  });

  it("encodes the photo's color in the ThumbHash", async () => {
    const { thumbHash } = await processor.processPhoto(
      await createPlainImage(90, 60, '#cc3333').png().toBuffer(),
    );

    expect(thumbHashToAverageRGBA(Buffer.from(thumbHash, 'base64'))).toEqual({
      r: expect.closeTo(0.8, 1),
      g: expect.closeTo(0.2, 1),
      b: expect.closeTo(0.2, 1),
      a: 1,
    });
  });
});

describe('bad input', () => {
  it.each([
    ['an empty file', '', 'This file is empty'],
    ['a PDF', '%PDF-1.7\n1 0 obj', "This file isn't a photo"],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', 'SVG drawing'],
  ])('names the cause for %s', async (_, content, expectedMessage) => {
    await expect(processor.processPhoto(Buffer.from(content))).rejects.toMatchObject({
      code: 'PHOTO_INVALID',
      message: expect.stringContaining(expectedMessage),
    });
  });

  it.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'heic'])(
    'rejects a truncated %s file',
    async (format) => {
      const bytes = await (format === 'heic'
        ? readHeicFixture()
        : createQuadrantImage().toFormat(format).toBuffer());

      for (const share of [0.3, 0.9]) {
        await expect(
          processor.processPhoto(bytes.subarray(0, share * bytes.length)),
        ).rejects.toMatchObject({
          code: 'PHOTO_INVALID',
          message: 'This photo is incomplete or damaged. Try another one.',
        });
      }
    },
  );

  it('rejects a file over 20 MB', async () => {
    await expect(processor.processPhoto(Buffer.alloc(MAX_PHOTO_BYTES + 1))).rejects.toMatchObject({
      code: 'PHOTO_TOO_LARGE',
      message: 'This photo is over 20 MB. Choose a smaller one.',
    });
  });

  it.each([8001, 60_000])('rejects %i² pixels by the header alone', async (edgePixels) => {
    const bytes = await createQuadrantImage().jpeg().toBuffer();
    const frameOffset = bytes.indexOf(Buffer.from([0xff, 0xc0]));
    bytes.writeUInt16BE(edgePixels, frameOffset + 5);
    bytes.writeUInt16BE(edgePixels, frameOffset + 7);

    await expect(processor.processPhoto(bytes)).rejects.toMatchObject({
      code: 'PHOTO_TOO_LARGE',
      message: 'This photo is over 64 megapixels. Choose a smaller one.',
    });
  });

  it('refuses uploads beyond 80 MB in the queue, and accepts them again afterwards', async () => {
    const bytes = Buffer.concat([await readHeicFixture()], MAX_PHOTO_BYTES);

    const results = await Promise.allSettled(
      Array.from({ length: 5 }, () => processor.processPhoto(bytes)),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['SERVICE_UNAVAILABLE']);
    expect(await processor.processPhoto(await readHeicFixture())).toMatchObject({ width: 300 });
  });
});
