import {
  ApiError,
  SUGGESTION_TIMEOUT_MS,
  type Suggestion,
  type SuggestionOption,
} from '@fairsies/contract';

import type { ServerContext } from '../../context';
import { getOwnedPhoto } from '../media/mediaService';
import type { Recognition, RecognizedItem } from './itemSuggester';
import { listPostedValues, saveSuggestion } from './suggestionRepository';
import { estimateValue } from './valueEstimate';

/** Shorter than the app's timeout, which also covers the upload. */
const RECOGNITION_TIMEOUT_MS = SUGGESTION_TIMEOUT_MS - 3000;
const FAILURE_MESSAGE = "Couldn't read the photo — fill in the details.";

async function recognizeWithTimeout(
  context: ServerContext,
  photo: Buffer,
): Promise<Recognition | null> {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setTimeout(() => {
      controller.abort();
      reject(new Error(`recognizeItem timed out after ${RECOGNITION_TIMEOUT_MS} ms`));
    }, RECOGNITION_TIMEOUT_MS);
  });
  try {
    return await Promise.race([
      context.itemSuggester.recognizeItem(photo, controller.signal),
      timeout,
    ]);
  } catch (error) {
    throw new ApiError('SUGGESTER_UNAVAILABLE', FAILURE_MESSAGE, { cause: error });
  } finally {
    clearTimeout(timer);
  }
}

export async function suggestItem(
  context: ServerContext,
  { id: memberId, currency }: { id: string; currency: string },
  photoKey: string,
): Promise<Suggestion> {
  await getOwnedPhoto(context.database, memberId, photoKey);
  const photo = await context.photoStore.readFile(photoKey);
  const recognition = await recognizeWithTimeout(context, photo);
  if (!recognition) throw new ApiError('NO_ITEM_RECOGNIZED', FAILURE_MESSAGE);

  const valueFactors = Object.fromEntries(
    [recognition, ...recognition.alternatives].map((item) => [item.typeId, item.valueFactor ?? 1]),
  );
  const postedValues = await listPostedValues(
    context.database,
    Object.keys(valueFactors),
    currency,
  );
  const convertToOption = (item: RecognizedItem): SuggestionOption => ({
    title: item.title,
    category: item.category,
    typeId: item.typeId,
    value: estimateValue(
      item,
      currency,
      postedValues.find(({ typeId }) => typeId === item.typeId),
    ),
  });

  const bestOption = convertToOption(recognition);
  await saveSuggestion(context.database, photoKey, { ...bestOption, valueFactors });
  return { ...bestOption, alternatives: recognition.alternatives.map(convertToOption) };
}
