import { DataType, GraphBuilder, type WeightIndex } from './graphBuilder';

/** Part of the converted file's name. Increment it whenever the image graph changes. */
export const IMAGE_GRAPH_VERSION = 2;
export const GRAPH_INPUT_NAME = 'input';
export const EMBEDDING_LENGTH = 768;
export const IMAGE_EDGE_PIXELS = 224;
export const IMAGE_SHAPE = [1, 3, IMAGE_EDGE_PIXELS, IMAGE_EDGE_PIXELS];
export const TOKEN_COUNT = 64;

const LAYER_COUNT = 12;
const HEAD_COUNT = 12;
const PATCH_EDGE_PIXELS = 16;
// Seven bits, because AVX2 adds pairs of 8-bit products in 16 bits, which 127 could saturate.
const MAX_QUANTIZED_WEIGHT = 63;

export type Precision = 'float' | 'int8';

function addLayerNorm(graph: GraphBuilder, input: string, prefix: string): string {
  return graph.addNode(
    'LayerNormalization',
    [input, graph.addWeight(`${prefix}.weight`), graph.addWeight(`${prefix}.bias`)],
    { epsilon: { float: 1e-6 } },
  );
}

/** Multiplies by `weight` rounded to 8 bits. The rounding is folded when the graph is loaded. */
function addQuantizedMatMul(graph: GraphBuilder, input: string, weight: string, bias = ''): string {
  const columns = graph.addNode('Transpose', [weight]);
  const columnMaxima = graph.addNode(
    'ReduceMax',
    [graph.addNode('Abs', [columns]), graph.addIntegers([0])],
    { keepdims: 0 },
  );
  const scales = graph.addNode('Div', [columnMaxima, graph.addScalar(MAX_QUANTIZED_WEIGHT)]);
  const rounded = graph.addNode('Round', [graph.addNode('Div', [columns, scales])]);
  const quantized = graph.addNode('Cast', [rounded], { to: DataType.INT8 });
  return graph.addContribNode('DynamicQuantizeMatMul', [input, quantized, scales, '', bias]);
}

function addFloatMatMul(graph: GraphBuilder, input: string, weight: string, bias: string): string {
  const product = graph.addNode('MatMul', [input, graph.addNode('Transpose', [weight])]);
  return graph.addNode('Add', [product, bias]);
}

function addLinear(
  graph: GraphBuilder,
  input: string,
  prefix: string,
  precision: Precision,
): string {
  const addMatMul = precision === 'int8' ? addQuantizedMatMul : addFloatMatMul;
  return addMatMul(
    graph,
    input,
    graph.addWeight(`${prefix}.weight`),
    graph.addWeight(`${prefix}.bias`),
  );
}

/**
 * An 8-bit linear layer with one activation scale for each token. After GELU a few tokens have
 * extreme activations, and a scale shared with them would round the other tokens coarsely.
 */
function addTokenScaledLinear(graph: GraphBuilder, input: string, prefix: string): string {
  const tokenMaxima = graph.addNode('ReduceMax', [input, graph.addIntegers([-1])]);
  const scales = graph.addNode('Max', [tokenMaxima, graph.addScalar(1)]);
  const scaledInput = graph.addNode('Div', [input, scales]);
  const product = addQuantizedMatMul(graph, scaledInput, graph.addWeight(`${prefix}.weight`));
  return graph.addNode('Add', [
    graph.addNode('Mul', [product, scales]),
    graph.addWeight(`${prefix}.bias`),
  ]);
}

function addMlp(graph: GraphBuilder, input: string, prefix: string, precision: Precision): string {
  const hidden = graph.addNode('Gelu', [addLinear(graph, input, `${prefix}.fc1`, precision)], {
    approximate: 'tanh',
  });
  return precision === 'int8'
    ? addTokenScaledLinear(graph, hidden, `${prefix}.fc2`)
    : addLinear(graph, hidden, `${prefix}.fc2`, precision);
}

function addAttention(graph: GraphBuilder, queryKeyValue: string[]): string {
  return graph.addContribNode('MultiHeadAttention', queryKeyValue, { num_heads: HEAD_COUNT });
}

function addEncoder(
  graph: GraphBuilder,
  tokens: string,
  modelName: string,
  precision: Precision,
): string {
  const positions = graph.addWeight(`${modelName}.embeddings.position_embedding.weight`);
  let state = graph.addNode('Add', [tokens, positions]);
  for (let layerIndex = 0; layerIndex < LAYER_COUNT; layerIndex += 1) {
    const prefix = `${modelName}.encoder.layers.${layerIndex}`;
    const attentionInput = addLayerNorm(graph, state, `${prefix}.layer_norm1`);
    const attention = addAttention(
      graph,
      ['q', 'k', 'v'].map((name) =>
        addLinear(graph, attentionInput, `${prefix}.self_attn.${name}_proj`, precision),
      ),
    );
    const attentionOutput = addLinear(graph, attention, `${prefix}.self_attn.out_proj`, precision);
    state = graph.addNode('Add', [state, attentionOutput]);
    const mlpInput = addLayerNorm(graph, state, `${prefix}.layer_norm2`);
    state = graph.addNode('Add', [state, addMlp(graph, mlpInput, `${prefix}.mlp`, precision)]);
  }
  return state;
}

function addAttentionPooling(
  graph: GraphBuilder,
  tokens: string,
  prefix: string,
  precision: Precision,
): string {
  // in_proj stacks the query, key and value projections.
  const projections = [graph.addWeight(`${prefix}.probe`), tokens, tokens].map((input, index) => {
    const addSlice = (name: string): string =>
      graph.addNode('Slice', [
        graph.addWeight(`${prefix}.attention.${name}`),
        graph.addIntegers([index * EMBEDDING_LENGTH]),
        graph.addIntegers([(index + 1) * EMBEDDING_LENGTH]),
      ]);
    return addFloatMatMul(graph, input, addSlice('in_proj_weight'), addSlice('in_proj_bias'));
  });
  const attention = addAttention(graph, projections);
  const pooled = addLinear(graph, attention, `${prefix}.attention.out_proj`, 'float');
  const mlpInput = addLayerNorm(graph, pooled, `${prefix}.layernorm`);
  return graph.addNode('Add', [pooled, addMlp(graph, mlpInput, `${prefix}.mlp`, precision)]);
}

/** Returns an ONNX model from one image tensor to its unit-length embedding. */
export function buildImageGraph(weightIndex: WeightIndex, precision: Precision): Uint8Array {
  const graph = new GraphBuilder(weightIndex);
  const patchPrefix = 'vision_model.embeddings.patch_embedding';
  const patchGrid = graph.addNode(
    'Conv',
    [
      GRAPH_INPUT_NAME,
      graph.addWeight(`${patchPrefix}.weight`),
      graph.addWeight(`${patchPrefix}.bias`),
    ],
    { strides: [PATCH_EDGE_PIXELS, PATCH_EDGE_PIXELS] },
  );
  const patches = graph.addNode(
    'Transpose',
    [graph.addNode('Reshape', [patchGrid, graph.addIntegers([1, EMBEDDING_LENGTH, -1])])],
    { perm: [0, 2, 1] },
  );
  const encoded = addEncoder(graph, patches, 'vision_model', precision);
  const tokens = addLayerNorm(graph, encoded, 'vision_model.post_layernorm');
  return graph.encodeModel(
    { name: GRAPH_INPUT_NAME, dataType: DataType.FLOAT, shape: IMAGE_SHAPE },
    graph.addNode('LpNormalization', [
      addAttentionPooling(graph, tokens, 'vision_model.head', precision),
    ]),
  );
}

/** Returns an ONNX model from a batch of padded token ids to their unit-length embeddings. */
export function buildTextGraph(weightIndex: WeightIndex): Uint8Array {
  const graph = new GraphBuilder(weightIndex);
  const tokens = graph.addNode('Gather', [
    graph.addWeight('text_model.embeddings.token_embedding.weight'),
    GRAPH_INPUT_NAME,
  ]);
  const lastToken = graph.addNode(
    'Gather',
    [addEncoder(graph, tokens, 'text_model', 'float'), graph.addIntegers([TOKEN_COUNT - 1])],
    { axis: 1 },
  );
  const normalized = addLayerNorm(graph, lastToken, 'text_model.final_layer_norm');
  return graph.encodeModel(
    { name: GRAPH_INPUT_NAME, dataType: DataType.INT32, shape: ['batch', TOKEN_COUNT] },
    graph.addNode('LpNormalization', [addLinear(graph, normalized, 'text_model.head', 'float')]),
  );
}
