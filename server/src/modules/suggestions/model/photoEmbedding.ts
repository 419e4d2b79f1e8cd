import sharp from 'sharp';

import type { Encoder } from './encoder';
import { IMAGE_EDGE_PIXELS, IMAGE_SHAPE } from './siglipGraph';

const PIXEL_COUNT = IMAGE_EDGE_PIXELS ** 2;

/** Returns the image model's input: the whole photo, channels first, scaled to [-1, 1]. */
export async function createImageTensor(photo: Uint8Array): Promise<Float32Array> {
  const pixels = await sharp(photo, { autoOrient: true })
    .resize(IMAGE_EDGE_PIXELS, IMAGE_EDGE_PIXELS, {
      fit: 'fill',
      kernel: 'cubic',
      fastShrinkOnLoad: false,
    })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer();
  const tensor = new Float32Array(pixels.length);
  pixels.forEach((value, index) => {
    tensor[(index % 3) * PIXEL_COUNT + Math.floor(index / 3)] = value / 127.5 - 1;
  });
  return tensor;
}

export async function embedPhoto(encoder: Encoder, photo: Uint8Array): Promise<Float32Array> {
  return encoder(await createImageTensor(photo), IMAGE_SHAPE);
}
