import sherpa from 'sherpa-onnx-node';
import type { Language } from '../../../common/languages';
import { filesOf } from '../models/modelFiles';
import { offerJobs } from '../models/workerProcess';
import { SAMPLE_RATE } from './readAudio';
import { transcriber, type Recognise } from './transcriber';

const [whisperFolder, sileroFolder] = process.argv.slice(2);
const { encoder, decoder, tokens } = filesOf('whisper', whisperFolder);

const configFor = (language: Language) => ({
  featConfig: { sampleRate: SAMPLE_RATE, featureDim: 80 },
  modelConfig: {
    whisper: { encoder, decoder, language, task: 'transcribe' },
    tokens,
    numThreads: 2,
  },
});
const whisper = new sherpa.OfflineRecognizer(configFor('en'));

const recognise: Recognise = (samples, language) => {
  whisper.setConfig(configFor(language));
  const stream = whisper.createStream();
  // The default cuts short phrases off in scripts that take many tokens a word.
  stream.setOption('max_tokens_per_second', '30');
  stream.acceptWaveform({ samples, sampleRate: SAMPLE_RATE });
  whisper.decode(stream);
  return whisper.getResult(stream).text;
};

const jobs = { transcribe: transcriber(filesOf('silero', sileroFolder).model, recognise) };
export type RecogniserJobs = typeof jobs;
offerJobs(jobs);
