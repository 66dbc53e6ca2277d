import { registerJobs } from '../../server/src/workers/createWorker';
import { speakWithEspeak } from './espeak';

registerJobs({ speak: speakWithEspeak });
