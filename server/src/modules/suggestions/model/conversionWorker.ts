import { loadEncoderFromWeights } from './encoder';
import { buildImageGraph } from './siglipGraph';

/** Saves the 8-bit image model. This takes about 2 GB, so it runs in a process that then exits. */
export async function convertWeights(paths: {
  weightsPath: string;
  outputPath: string;
}): Promise<void> {
  await loadEncoderFromWeights(
    paths.weightsPath,
    (weightIndex) => buildImageGraph(weightIndex, 'int8'),
    { optimizedModelFilePath: paths.outputPath },
  );
}
