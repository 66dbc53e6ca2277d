import type { Models } from '../server/src/models/Models';
import { startModels, startTracer, VOICE_PROCESS_COUNT } from '../server/src/models/startModels';
import { createWorker } from '../server/src/workers/createWorker';
import { serve } from '../server/src/serve';
import { readConfig } from '../server/src/config';
import type { VoiceJobs } from '../server/src/speech/voiceWorker';
import { U2NETP_FOLDER } from './models/packagedModels';

const LONGEST_ESPEAK_QUEUE = 200;

const config = readConfig(process.env);
const realModels = startModels(config);

const espeak = createWorker<VoiceJobs>(new URL('./models/espeakWorker.ts', import.meta.url), {
  longestQueue: LONGEST_ESPEAK_QUEUE,
  processCount: VOICE_PROCESS_COUNT,
});
const standIns: Partial<Models> = {
  voice: (request, clientLeft) => espeak.run('speak', [request], clientLeft),
};
console.log('Until the real models load, eSpeak is the voice and a packaged copy cuts photos out');

await serve(() => ({ ...standIns, ...realModels() }), config);
await espeak.waitUntilReady();
standIns.tracer = await startTracer(U2NETP_FOLDER);
