import { resolveModelDirectory } from '../src/modules/suggestions/model/modelStore';
import { listLabels } from '../src/modules/suggestions/recognition/labels';
import { loadTaxonomy } from '../src/modules/suggestions/recognition/taxonomy';
import { writeLabelEmbeddings } from './labelEmbeddingWriter';
import { loadPromptEmbedder } from './promptEmbedder';

const labels = listLabels(loadTaxonomy());
const embedPrompts = await loadPromptEmbedder(resolveModelDirectory(process.env.MODEL_DIRECTORY));
const newLabelCount = await writeLabelEmbeddings(labels, embedPrompts);
console.log(`Wrote the embeddings of ${labels.length} labels, ${newLabelCount} of them new`);
