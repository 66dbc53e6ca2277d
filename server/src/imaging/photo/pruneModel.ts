import { fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema, type NodeProto } from 'onnx-buf';

/**
 * An ONNX model cut down to one of its outputs and the layers that lead to it.
 * The runtime would otherwise run every layer, whichever output it is asked for.
 */
export function pruneModel(file: Uint8Array, outputIndex: number) {
  const model = fromBinary(ModelProtoSchema, file);
  const { graph } = model;
  const output = graph?.output.at(outputIndex);
  if (!graph || !output) throw new Error(`The model has no output ${outputIndex}`);

  // A layer always comes after those that feed it, so one pass from the end finds them all.
  const needed = new Set([output.name]);
  const isNeeded = (layer: NodeProto) => layer.output.some(name => needed.has(name));
  for (const layer of graph.node.toReversed()) {
    if (isNeeded(layer)) for (const name of layer.input) needed.add(name);
  }

  graph.output = [output];
  graph.node = graph.node.filter(isNeeded);
  graph.initializer = graph.initializer.filter(weights => needed.has(weights.name));
  return toBinary(ModelProtoSchema, model);
}
