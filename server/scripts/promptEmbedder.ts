import { readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { Tokenizer } from '@huggingface/tokenizers';

import { loadEncoderFromWeights } from '../src/modules/suggestions/model/encoder';
import { ensureFile } from '../src/modules/suggestions/model/fileDownload';
import { getWeightsPath, prepareModel } from '../src/modules/suggestions/model/modelStore';
import {
  buildTextGraph,
  EMBEDDING_LENGTH,
  TOKEN_COUNT,
} from '../src/modules/suggestions/model/siglipGraph';
import { SIGLIP_SOURCE, SIGLIP_TOKENIZER } from '../src/modules/suggestions/model/siglipSource';

const PADDING_TOKEN_ID = 1;

export type PromptEmbedder = (prompts: string[]) => Promise<Float32Array[]>;

/** Loads the text model, which the server itself never needs. */
export async function loadPromptEmbedder(modelDirectory: string): Promise<PromptEmbedder> {
  await prepareModel(SIGLIP_SOURCE, modelDirectory);
  const tokenizerPath = join(modelDirectory, 'tokenizer.json');
  await ensureFile(SIGLIP_TOKENIZER, tokenizerPath);
  const tokenizer = new Tokenizer(JSON.parse(await readFile(tokenizerPath, 'utf8')), {});
  const encoder = await loadEncoderFromWeights(getWeightsPath(modelDirectory), buildTextGraph);

  return async (prompts) => {
    const tokenIds = new Int32Array(prompts.length * TOKEN_COUNT).fill(PADDING_TOKEN_ID);
    prompts.forEach((prompt, index) => {
      const { ids } = tokenizer.encode(prompt);
      if (ids.length > TOKEN_COUNT) {
        throw new RangeError(`prompt must have at most ${TOKEN_COUNT} tokens: ${prompt}`);
      }
      tokenIds.set(ids, index * TOKEN_COUNT);
    });
    const embeddings = await encoder(tokenIds, [prompts.length, TOKEN_COUNT]);
    return prompts.map((_, index) =>
      embeddings.slice(index * EMBEDDING_LENGTH, (index + 1) * EMBEDDING_LENGTH),
    );
  };
}
