import { open } from 'node:fs/promises';
import { basename } from 'node:path';

import onnxProto, { type onnx as Onnx } from 'onnx-proto';

const { AttributeProto, ModelProto, TensorProto } = onnxProto.onnx;
export const { DataType } = TensorProto;

const CONTRIB_DOMAIN = 'com.microsoft';

interface TensorEntry {
  shape: number[];
  data_offsets: [number, number];
}

/** The location of each tensor in a safetensors file. */
export interface WeightIndex {
  fileName: string;
  dataOffset: number;
  tensors: Record<string, TensorEntry>;
}

type Attributes = Record<string, number | number[] | string | { float: number }>;

export async function readWeightIndex(weightsPath: string): Promise<WeightIndex> {
  const file = await open(weightsPath);
  try {
    const { buffer: prefix } = await file.read({ buffer: Buffer.alloc(8) });
    const { buffer: header } = await file.read({
      buffer: Buffer.alloc(Number(prefix.readBigUInt64LE())),
    });
    return {
      fileName: basename(weightsPath),
      dataOffset: prefix.length + header.length,
      tensors: JSON.parse(header.toString()),
    };
  } finally {
    await file.close();
  }
}

function encodeAttribute([name, value]: [string, Attributes[string]]): Onnx.IAttributeProto {
  const { INT, INTS, STRING, FLOAT } = AttributeProto.AttributeType;
  if (typeof value === 'number') return { name, type: INT, i: value };
  if (typeof value === 'string') return { name, type: STRING, s: Buffer.from(value) };
  if (Array.isArray(value)) return { name, type: INTS, ints: value };
  return { name, type: FLOAT, f: value.float };
}

/**
 * Builds an ONNX graph whose weights are external data in a safetensors file.
 * Each `add` method returns the name of the value that it adds.
 */
export class GraphBuilder {
  private readonly nodes: Onnx.INodeProto[] = [];
  private readonly initializers = new Map<string, Onnx.ITensorProto>();

  constructor(private readonly weightIndex: WeightIndex) {}

  addWeight(name: string): string {
    const { fileName, dataOffset, tensors } = this.weightIndex;
    const tensor = tensors[name];
    if (!tensor) throw new Error(`${fileName} has no tensor named ${name}`);
    const [start, end] = tensor.data_offsets;
    return this.addInitializer(name, {
      dataType: DataType.FLOAT,
      dims: tensor.shape,
      dataLocation: TensorProto.DataLocation.EXTERNAL,
      externalData: [
        { key: 'location', value: fileName },
        { key: 'offset', value: String(dataOffset + start) },
        { key: 'length', value: String(end - start) },
      ],
    });
  }

  addIntegers(values: number[]): string {
    return this.addInitializer(`integers_${values.join('_')}`, {
      dataType: DataType.INT64,
      dims: [values.length],
      int64Data: values,
    });
  }

  addScalar(value: number): string {
    return this.addInitializer(`scalar_${value}`, { dataType: DataType.FLOAT, floatData: [value] });
  }

  addNode(opType: string, input: string[], attributes: Attributes = {}, domain = ''): string {
    const name = `${opType}_${this.nodes.length}`;
    const attribute = Object.entries(attributes).map(encodeAttribute);
    this.nodes.push({ name, opType, domain, input, attribute, output: [name] });
    return name;
  }

  addContribNode(opType: string, input: string[], attributes: Attributes = {}): string {
    return this.addNode(opType, input, attributes, CONTRIB_DOMAIN);
  }

  encodeModel(
    input: { name: string; dataType: number; shape: (number | string)[] },
    outputName: string,
  ): Uint8Array {
    const dim = input.shape.map((size) =>
      typeof size === 'number' ? { dimValue: size } : { dimParam: size },
    );
    return ModelProto.encode({
      irVersion: 9,
      opsetImport: [
        { domain: '', version: 20 },
        { domain: CONTRIB_DOMAIN, version: 1 },
      ],
      graph: {
        name: 'encoder',
        node: this.nodes,
        initializer: [...this.initializers.values()],
        input: [
          { name: input.name, type: { tensorType: { elemType: input.dataType, shape: { dim } } } },
        ],
        output: [{ name: outputName, type: { tensorType: { elemType: DataType.FLOAT } } }],
      },
    }).finish();
  }

  private addInitializer(name: string, tensor: Onnx.ITensorProto): string {
    this.initializers.set(name, { name, ...tensor });
    return name;
  }
}
