import { Failure } from '../../server/src/http/Failure';
import { offerJobs } from '../../server/src/models/workerProcess';

const jobs = {
  pid: () => process.pid,
  refuse: () => Promise.reject(new Failure('no_subject')),
};
export type ProbeJobs = typeof jobs;
offerJobs(jobs);
