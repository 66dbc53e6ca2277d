// This is JavaScript because `--import tsx` does not reach a worker thread on Node 20.
import { register } from 'tsx/esm/api';

register();
const { registerJobs } = await import('../../workers/createWorker');
const { loadDetector } = await import('./detector');

registerJobs({ detect: await loadDetector() });
