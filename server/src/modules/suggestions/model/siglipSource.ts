import { createRequire } from 'node:module';

import { withWorkerProcess, type WorkerProcess } from '../../../infrastructure/workerProcess';
import type * as conversionWorker from './conversionWorker';
import type { RemoteFile } from './fileDownload';
import type { ModelSource } from './modelStore';
import { IMAGE_GRAPH_VERSION } from './siglipGraph';

const REVISION_URL =
  'https://huggingface.co/google/siglip-base-patch16-224/resolve/7fd15f0689c79d79e38b1c2e2e2370a7bf2761ed';
const CONVERSION_TIMEOUT_MS = 300_000;

const runtimePackage: { version: string } = createRequire(import.meta.url)(
  'onnxruntime-node/package.json',
);

export const SIGLIP_TOKENIZER: RemoteFile = {
  url: `${REVISION_URL}/tokenizer.json`,
  byteLength: 2_399_357,
  sha256: 'c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920',
};

export const SIGLIP_SOURCE: ModelSource = {
  weights: {
    url: `${REVISION_URL}/model.safetensors`,
    byteLength: 812_672_320,
    sha256: '2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8',
  },
  // An optimized model is specific to the runtime and the architecture that saved it.
  convertedFileName: `image-v${IMAGE_GRAPH_VERSION}-${runtimePackage.version}-${process.arch}.ort`,
  convertWeights: (paths, signal) =>
    withWorkerProcess(
      { workerName: 'conversionWorker', parentUrl: import.meta.url, signal },
      (worker: WorkerProcess<typeof conversionWorker>) =>
        worker.call('convertWeights', paths, CONVERSION_TIMEOUT_MS),
    ),
};
