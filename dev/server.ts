import type { Models } from '../server/src/models/Models';
import { startModels, startTracer } from '../server/src/models/startModels';
import { workerProcess } from '../server/src/models/workerProcess';
import { serve } from '../server/src/serve';
import { readSettings } from '../server/src/settings';
import type { VoiceJobs } from '../server/src/speak/worker';
import { U2NETP_FOLDER } from './models/packagedModels';

const LONGEST_ESPEAK_QUEUE = 200;

const settings = readSettings(process.env);
const realModels = startModels(settings);

const espeak = workerProcess<VoiceJobs>(
  new URL('./models/espeakWorker.ts', import.meta.url),
  [],
  LONGEST_ESPEAK_QUEUE,
);
const standIns: Partial<Models> = { voice: request => espeak.run('speak', request) };
console.log('Until the real models load, eSpeak is the voice and a packaged copy cuts photos out');

await serve(() => ({ ...standIns, ...realModels() }), settings);
await espeak.ready();
standIns.tracer = await startTracer(U2NETP_FOLDER);
