import { realpath } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { dirname } from 'node:path';

import type { InferenceSession } from 'onnxruntime-node';

import { readWeightIndex, type WeightIndex } from './graphBuilder';
import { GRAPH_INPUT_NAME } from './siglipGraph';

const CORE_COUNT = availableParallelism();
/** Half of the cores, from two to four. */
const THREAD_COUNT = Math.min(CORE_COUNT, 4, Math.max(2, Math.floor(CORE_COUNT / 2)));

/** Runs a graph. It blocks the event loop, so the server calls it only in a child process. */
export type Encoder = (input: Float32Array | Int32Array, shape: number[]) => Promise<Float32Array>;

/** Loads `model`, which is a file path or a serialized graph. */
export async function loadEncoder(
  model: string | Uint8Array,
  options: InferenceSession.SessionOptions = {},
): Promise<Encoder> {
  // ONNX Runtime sends telemetry unless this is set before it loads.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = await import('onnxruntime-node');
  const session = await runtime.InferenceSession.create(model as string, {
    graphOptimizationLevel: 'extended',
    intraOpNumThreads: THREAD_COUNT,
    logSeverityLevel: 3,
    ...options,
  });
  return async (input, shape) => {
    const outputs = await session.run({ [GRAPH_INPUT_NAME]: new runtime.Tensor(input, shape) });
    return Object.values(outputs)[0]?.data as Float32Array;
  };
}

/** Loads the graph that `buildGraph` returns, with its weights read from `weightsPath`. */
export async function loadEncoderFromWeights(
  weightsPath: string,
  buildGraph: (weightIndex: WeightIndex) => Uint8Array,
  options: InferenceSession.SessionOptions = {},
): Promise<Encoder> {
  // ONNX Runtime refuses external data behind a symbolic link that leaves its directory.
  const resolvedPath = await realpath(weightsPath);
  return loadEncoder(buildGraph(await readWeightIndex(resolvedPath)), {
    ...options,
    extra: { session: { model_external_initializers_file_folder_path: dirname(resolvedPath) } },
  });
}
