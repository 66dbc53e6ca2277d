import { offerJobs } from '../../server/src/models/workerProcess';
import { speakWithEspeak } from './espeak';

offerJobs({ speak: speakWithEspeak });
