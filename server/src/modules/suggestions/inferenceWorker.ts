import { constants, getPriority, setPriority } from 'node:os';

import sharp from 'sharp';

import type { Recognition } from './itemSuggester';
import { loadEncoder } from './model/encoder';
import { embedPhoto } from './model/photoEmbedding';
import { loadRecognizer } from './recognition/recognizer';

let recognizePhoto: ((photo: Uint8Array) => Promise<Recognition | null>) | undefined;

export async function loadModel(modelPath: string): Promise<void> {
  sharp.cache(false);
  // Inference yields the CPU to the API and the database. Its threads inherit this priority.
  setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
  const encoder = await loadEncoder(modelPath);
  const recognizeEmbedding = loadRecognizer();
  recognizePhoto = async (photo) => recognizeEmbedding(await embedPhoto(encoder, photo));
}

export async function recognizeItem(photo: Uint8Array): Promise<Recognition | null> {
  if (!recognizePhoto) throw new Error('loadModel must be called before recognizeItem');
  return recognizePhoto(photo);
}
