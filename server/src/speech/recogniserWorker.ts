import sherpa from 'sherpa-onnx-node';
import type { Language } from '../../../common/languages';
import { getModelPaths } from '../workers/modelFiles';
import { registerJobs } from '../workers/createWorker';
import { SAMPLE_RATE } from './readAudio';
import { createTranscriber, type Recognise } from './transcriber';

const [whisperFolder, sileroFolder] = process.argv.slice(2);
const { encoder, decoder, tokens } = getModelPaths('whisper', whisperFolder);

const createConfig = (language: Language) => ({
  featConfig: { sampleRate: SAMPLE_RATE, featureDim: 80 },
  modelConfig: {
    whisper: { encoder, decoder, language, task: 'transcribe' },
    tokens,
    numThreads: 2,
  },
});
const whisper = new sherpa.OfflineRecognizer(createConfig('en'));

const recognise: Recognise = (samples, language) => {
  whisper.setConfig(createConfig(language));
  const stream = whisper.createStream();
  // The default cuts short phrases off in scripts that take many tokens a word.
  stream.setOption('max_tokens_per_second', '30');
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  whisper.decode(stream);
  return whisper.getResult(stream).text;
};

const jobs = {
  transcribe: createTranscriber(getModelPaths('silero', sileroFolder).model, recognise),
};
export type RecogniserJobs = typeof jobs;
registerJobs(jobs);
