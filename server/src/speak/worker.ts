import sherpa from 'sherpa-onnx-node';
import type { SpeakRequest } from '../../../common/api';
import { filesOf } from '../models/modelFiles';
import type { Sound } from '../models/Models';
import { offerJobs } from '../models/workerProcess';

const supertonic = new sherpa.OfflineTts({
  model: { supertonic: filesOf('supertonic', process.argv[2]), numThreads: 2 },
});

const jobs = {
  speak: ({ text, language, rate }: SpeakRequest): Sound =>
    supertonic.generate({
      text,
      generationConfig: { sid: 0, speed: rate, extra: { lang: language } },
    }),
};
export type VoiceJobs = typeof jobs;
offerJobs(jobs);
