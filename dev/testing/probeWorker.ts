import { Failure } from '../../server/src/Failure';
import { registerJobs } from '../../server/src/workers/createWorker';

const jobs = {
  pid: () => process.pid,
  refuse: () => Promise.reject(new Failure('no_subject')),
};
export type ProbeJobs = typeof jobs;
registerJobs(jobs);
