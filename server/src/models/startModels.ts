import { connectLanguageModel } from '../llm/languageModel';
import type { ReviewJobs } from '../pictures/reviewWorker';
import type { TraceJobs } from '../pictures/traceWorker';
import type { Settings } from '../settings';
import type { VoiceJobs } from '../speak/worker';
import type { RecogniserJobs } from '../transcribe/worker';
import { folderOf } from './modelFiles';
import type { Models, ReadyModels } from './Models';
import { workerProcess } from './workerProcess';

type Model<Name extends keyof Models> = NonNullable<Models[Name]>;

/** About as many jobs as a worker can finish inside the app's timeout. */
const LONGEST_QUEUE = { recogniser: 8, voice: 24, tracer: 5, reviewer: 24 };

const script = (path: string) => new URL(path, import.meta.url);

export async function startRecogniser(
  whisper: string,
  silero: string,
): Promise<Model<'recogniser'>> {
  const worker = workerProcess<RecogniserJobs>(
    script('../transcribe/worker.ts'),
    [whisper, silero],
    LONGEST_QUEUE.recogniser,
  );
  await worker.ready();
  return (audio, language) => worker.run('transcribe', audio, language);
}

export async function startVoice(supertonic: string): Promise<Model<'voice'>> {
  const worker = workerProcess<VoiceJobs>(
    script('../speak/worker.ts'),
    [supertonic],
    LONGEST_QUEUE.voice,
  );
  await worker.ready();
  return request => worker.run('speak', request);
}

export async function startTracer(u2netp: string): Promise<Model<'tracer'>> {
  const worker = workerProcess<TraceJobs>(
    script('../pictures/traceWorker.ts'),
    [u2netp],
    LONGEST_QUEUE.tracer,
  );
  await worker.ready();
  return request => worker.run('trace', request);
}

/** Needs no model file, so it takes reviews at once, while its process is still starting. */
export function startReviewer(): Model<'reviewer'> {
  const worker = workerProcess<ReviewJobs>(
    script('../pictures/reviewWorker.ts'),
    [],
    LONGEST_QUEUE.reviewer,
  );
  worker.ready().catch(error => console.warn(`The reviewer could not be started: ${error}`));
  return request => worker.run('review', request);
}

/** Loads the real models in the background, so that the server answers from its first second. */
export function startModels(settings: Settings): ReadyModels {
  const models: Models = {
    reviewer: startReviewer(),
    languageModel: connectLanguageModel(settings),
  };
  const dir = settings.MODELS_DIR;

  async function load<Name extends keyof Models>(name: Name, start: () => Promise<Model<Name>>) {
    try {
      models[name] = await start();
      console.log(`The ${name} is ready`);
    } catch (error) {
      console.warn(`The ${name} could not be loaded: ${error}`);
    }
  }

  void load('recogniser', async () =>
    startRecogniser(await folderOf('whisper', dir), await folderOf('silero', dir)),
  );
  void load('voice', async () => startVoice(await folderOf('supertonic', dir)));
  void load('tracer', async () => startTracer(await folderOf('u2netp', dir)));
  return () => models;
}
