import { prepareModel, resolveModelDirectory } from '../modules/suggestions/model/modelStore';
import { SIGLIP_SOURCE } from '../modules/suggestions/model/siglipSource';

const modelDirectory = resolveModelDirectory(process.env.MODEL_DIRECTORY);
const sizeMb = Math.round(SIGLIP_SOURCE.weights.byteLength / 1e6);

try {
  await prepareModel(SIGLIP_SOURCE, modelDirectory, {
    onProgress(progress) {
      const percent = Math.round(progress * 100);
      if (percent % 10 === 0) console.log(`Downloading the model (${sizeMb} MB): ${percent}%`);
    },
  });
  console.log(`The model is ready in ${modelDirectory}`);
} catch (error) {
  console.error(`Cannot prepare the model in ${modelDirectory}: ${(error as Error).message}`);
  process.exitCode = 1;
}
