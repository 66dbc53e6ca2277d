import sherpa from 'sherpa-onnx-node';
import type { SpeakRequest } from '../../../common/api';
import { getModelPaths } from '../workers/modelFiles';
import { registerJobs } from '../workers/createWorker';
import { encodeWav } from './wav';

const supertonic = new sherpa.OfflineTts({
  model: { supertonic: getModelPaths('supertonic', process.argv[2]), numThreads: 2 },
});

const jobs = {
  speak: ({ text, language, rate }: SpeakRequest) =>
    encodeWav(
      supertonic.generate({
        text,
        generationConfig: { sid: 0, speed: rate, extra: { lang: language } },
      }),
    ),
};
export type VoiceJobs = typeof jobs;
registerJobs(jobs);
