import { superviseInference, type ModelStatus, type ModelSuggester } from './inferenceSupervisor';
import { prepareModel, resolveModelDirectory } from './model/modelStore';
import { SIGLIP_SOURCE } from './model/siglipSource';

export type { ModelStatus, ModelSuggester };

export interface ModelSuggesterOptions {
  /** Defaults to `fairsies/model` in the user's cache directory. */
  modelDirectory?: string;
  onStatusChange?: (status: ModelStatus) => void;
}

/** Returns the production suggester at once, and prepares its model in the background. */
export function createModelSuggester({
  modelDirectory,
  onStatusChange,
}: ModelSuggesterOptions = {}): ModelSuggester {
  return superviseInference({
    workerLocation: { workerName: 'inferenceWorker', parentUrl: import.meta.url },
    prepareModel: (options) =>
      prepareModel(SIGLIP_SOURCE, resolveModelDirectory(modelDirectory), options),
    inferenceTimeoutMs: 10_000,
    // About as many photos as two cores read within the app's timeout.
    maxQueueLength: 60,
    onStatusChange,
  });
}
