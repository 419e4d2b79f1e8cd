import { existsSync } from 'node:fs';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { createItemPhoto } from './fixtures/itemPhoto';
import { loadEncoder, loadEncoderFromWeights } from './model/encoder';
import { getWeightsPath, resolveModelDirectory } from './model/modelStore';
import { embedPhoto } from './model/photoEmbedding';
import { buildImageGraph, buildTextGraph, IMAGE_SHAPE } from './model/siglipGraph';
import { SIGLIP_SOURCE } from './model/siglipSource';
import { createModelSuggester } from './modelSuggester';

const TIMEOUT_MS = 240_000;

const weightsPath = resolve(getWeightsPath(resolveModelDirectory(process.env.MODEL_DIRECTORY)));
const hasRuntime = process.platform !== 'darwin' || process.arch === 'arm64';

function expectFirstComponents(embedding, expectedComponents) {
  expect([...embedding.slice(0, 4)]).toEqual(
    expectedComponents.map((component) => expect.closeTo(component, 4)),
  );
}

describe.runIf(hasRuntime && existsSync(weightsPath))(
  'the real model',
  { timeout: TIMEOUT_MS },
  () => {
    let modelDirectory, suggester;

    beforeAll(async () => {
      modelDirectory = await mkdtemp(join(tmpdir(), 'fairsies-model-'));
      await symlink(weightsPath, getWeightsPath(modelDirectory));
      suggester = createModelSuggester({ modelDirectory });
      await vi.waitFor(() => expect(suggester.getStatus()).toEqual({ state: 'ready' }), TIMEOUT_MS);
    }, TIMEOUT_MS);

    afterAll(async () => {
      await suggester.close();
      await rm(modelDirectory, { recursive: true });
    });

    it('reads the type and color of a T-shirt', async () => {
      expect(await suggester.recognizeItem(await createItemPhoto(640))).toMatchObject({
        title: 'Blue T-shirt',
        category: 'clothes',
      });
    });

    it('refuses a black frame', async () => {
      const frame = sharp({
        create: { width: 480, height: 640, channels: 3, background: 'black' },
      });

      expect(await suggester.recognizeItem(await frame.webp().toBuffer())).toBeNull();
    });

    it("matches the reference implementation's image embedding, closely also with 8 bits", async () => {
      const floatEncoder = await loadEncoderFromWeights(weightsPath, (weightIndex) =>
        buildImageGraph(weightIndex, 'float'),
      );
      const servedEncoder = await loadEncoder(
        join(modelDirectory, SIGLIP_SOURCE.convertedFileName),
      );
      const tensor = Float32Array.from(
        { length: 3 * 224 * 224 },
        (_, index) => (index % 251) / 125 - 1,
      );
      const photo = await createItemPhoto(640);

      expectFirstComponents(
        await floatEncoder(tensor, IMAGE_SHAPE),
        [0.00217, -0.02546, -0.00512, 0.00038],
      );
      const expected = await embedPhoto(floatEncoder, photo);
      const actual = await embedPhoto(servedEncoder, photo);
      expect(
        actual.reduce((sum, component, index) => sum + component * expected[index], 0),
      ).toBeGreaterThan(0.98);
    });

    it("matches the reference implementation's text embedding", async () => {
      const encoder = await loadEncoderFromWeights(weightsPath, buildTextGraph);
      const tokenIds = new Int32Array(64).fill(1);
      // "a photo of a backpack."
      tokenIds.set([262, 266, 1304, 267, 262, 266, 9263]);

      expectFirstComponents(
        await encoder(tokenIds, [1, 64]),
        [-0.00617, 0.01725, -0.00569, -0.00934],
      );
    });
  },
);
