import { create, fromBinary, toBinary } from '@bufbuild/protobuf';
import { ModelProtoSchema } from 'onnx-buf';
import { expect, test } from 'vitest';
import { pruneModel } from './pruneModel';

const MODEL = create(ModelProtoSchema, {
  graph: {
    node: [
      { name: 'encode', input: ['photo', 'firstWeights'], output: ['features'] },
      { name: 'guess', input: ['features'], output: ['rough'] },
      { name: 'refine', input: ['rough', 'lastWeights'], output: ['fine'] },
    ],
    initializer: [{ name: 'firstWeights' }, { name: 'lastWeights' }],
    output: [{ name: 'fine' }, { name: 'rough' }],
  },
});
const FILE = toBinary(ModelProtoSchema, MODEL);

test.each([
  ['output', ['rough']],
  ['node', ['encode', 'guess']],
  ['initializer', ['firstWeights']],
] as const)('pruning to an early output keeps only the %s entries that it needs', (list, names) => {
  const { graph } = fromBinary(ModelProtoSchema, pruneModel(FILE, 1));

  expect(graph?.[list].map(({ name }) => name)).toEqual(names);
});

test('a model without that output is refused', () => {
  expect(() => pruneModel(FILE, 2)).toThrow('no output 2');
});
