import { access } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { downloadFileToCacheDir } from '@huggingface/hub';

const MODELS = {
  whisper: {
    repo: 'csukuangfj/sherpa-onnx-whisper-small',
    revision: '8f3c18b358db4d1f2fc1eae49d75cd20989e4309',
    files: {
      encoder: 'small-encoder.int8.onnx',
      decoder: 'small-decoder.int8.onnx',
      tokens: 'small-tokens.txt',
    },
  },
  supertonic: {
    repo: 'csukuangfj2/sherpa-onnx-supertonic-3-tts-int8-2026-05-11',
    revision: 'cca5a0e6c96e1d2c720986bf7e75fcc81dee3ae4',
    files: {
      durationPredictor: 'duration_predictor.int8.onnx',
      textEncoder: 'text_encoder.int8.onnx',
      vectorEstimator: 'vector_estimator.int8.onnx',
      vocoder: 'vocoder.int8.onnx',
      ttsJson: 'tts.json',
      unicodeIndexer: 'unicode_indexer.bin',
      voiceStyle: 'voice.bin',
    },
  },
  silero: {
    repo: 'csukuangfj/vad',
    revision: 'fba88cd2e921609e7675c3aaf51e0b9b295da4bc',
    files: { model: 'silero_vad.onnx' },
  },
  u2netp: {
    repo: 'edgetools/u2netp',
    revision: '25dee37ab19c5b6ad64ba6578eba63f1ae07720c',
    files: { model: 'u2netp.onnx' },
  },
};

type ModelName = keyof typeof MODELS;

/** The folder that holds a model's files: under `modelsDir` when set, else in the hub's cache. */
export async function locateModel(name: ModelName, modelsDir?: string): Promise<string> {
  const { repo, revision, files } = MODELS[name];
  if (modelsDir) {
    await Promise.all(Object.values(files).map(file => access(join(modelsDir, name, file))));
    return join(modelsDir, name);
  }
  const [firstFile] = await Promise.all(
    Object.values(files).map(path => downloadFileToCacheDir({ repo, revision, path })),
  );
  return dirname(firstFile);
}

export function getModelPaths<Name extends ModelName>(name: Name, folder: string) {
  const paths = Object.entries(MODELS[name].files).map(([key, file]) => [key, join(folder, file)]);
  return Object.fromEntries(paths) as (typeof MODELS)[Name]['files'];
}
