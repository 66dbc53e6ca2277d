import { availableParallelism } from 'node:os';
import { clamp } from '../../../common/geometry';
import { connectLanguageModel } from '../llm/languageModel';
import type { ReviewJobs } from '../imaging/review/worker';
import type { TraceJobs } from '../imaging/photo/worker';
import type { Config } from '../config';
import type { VoiceJobs } from '../speech/voiceWorker';
import type { RecogniserJobs } from '../speech/recogniserWorker';
import { locateModel } from '../workers/modelFiles';
import type { Models, ReadyModels } from './Models';
import { createWorker } from '../workers/createWorker';

type Model<Name extends keyof Models> = NonNullable<Models[Name]>;

/** About as many jobs as a process can finish inside the app's timeout. */
const LONGEST_QUEUE = { recogniser: 8, voice: 24, tracer: 5, reviewer: 24 };

const MOST_VOICE_PROCESSES = 4;
/** Speech is most of the traffic. Each process has its own copy of the voice, which uses two cores. */
export const VOICE_PROCESS_COUNT = clamp(
  Math.floor(availableParallelism() / 2),
  1,
  MOST_VOICE_PROCESSES,
);

const locateScript = (path: string) => new URL(path, import.meta.url);

export async function startRecogniser(
  whisper: string,
  silero: string,
): Promise<Model<'recogniser'>> {
  const worker = createWorker<RecogniserJobs>(locateScript('../speech/recogniserWorker.ts'), {
    args: [whisper, silero],
    longestQueue: LONGEST_QUEUE.recogniser,
  });
  await worker.waitUntilReady();
  return (audio, language, clientLeft) => worker.run('transcribe', [audio, language], clientLeft);
}

export async function startVoice(supertonic: string): Promise<Model<'voice'>> {
  const worker = createWorker<VoiceJobs>(locateScript('../speech/voiceWorker.ts'), {
    args: [supertonic],
    longestQueue: LONGEST_QUEUE.voice * VOICE_PROCESS_COUNT,
    processCount: VOICE_PROCESS_COUNT,
  });
  await worker.waitUntilReady();
  return (request, clientLeft) => worker.run('speak', [request], clientLeft);
}

export async function startTracer(u2netp: string): Promise<Model<'tracer'>> {
  const worker = createWorker<TraceJobs>(locateScript('../imaging/photo/worker.ts'), {
    args: [u2netp],
    longestQueue: LONGEST_QUEUE.tracer,
  });
  await worker.waitUntilReady();
  return (request, clientLeft) => worker.run('trace', [request], clientLeft);
}

/** Needs no model file, so it takes reviews at once, while its process is still starting. */
export function startReviewer(): Model<'reviewer'> {
  const worker = createWorker<ReviewJobs>(locateScript('../imaging/review/worker.ts'), {
    longestQueue: LONGEST_QUEUE.reviewer,
  });
  worker
    .waitUntilReady()
    .catch(error => console.warn(`The reviewer could not be started: ${error}`));
  return (request, clientLeft) => worker.run('review', [request], clientLeft);
}

/** Loads the real models in the background, so that the server answers from its first second. */
export function startModels(config: Config): ReadyModels {
  const models: Models = {
    reviewer: startReviewer(),
    languageModel: connectLanguageModel(config),
  };
  const dir = config.MODELS_DIR;

  async function load<Name extends keyof Models>(name: Name, start: () => Promise<Model<Name>>) {
    try {
      models[name] = await start();
      console.log(`The ${name} is ready`);
    } catch (error) {
      console.warn(`The ${name} could not be loaded: ${error}`);
    }
  }

  void load('recogniser', async () =>
    startRecogniser(await locateModel('whisper', dir), await locateModel('silero', dir)),
  );
  void load('voice', async () => startVoice(await locateModel('supertonic', dir)));
  void load('tracer', async () => startTracer(await locateModel('u2netp', dir)));
  return () => models;
}
