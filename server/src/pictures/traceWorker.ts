import { filesOf } from '../models/modelFiles';
import type { PhotoRequest } from '../models/Models';
import { offerJobs } from '../models/workerProcess';
import { loadCutOut } from '../photo/cutOut';
import { tracePhoto } from '../photo/tracePhoto';
import { jpegBase64Of, readImage } from './readImage';

const cutOut = await loadCutOut(filesOf('u2netp', process.argv[2]).model);

const jobs = {
  async trace(request: PhotoRequest) {
    const image = await readImage(request.imageBase64);
    const steps = await tracePhoto(image, cutOut, request);
    return steps && { steps, jpegBase64: await jpegBase64Of(image) };
  },
};
export type TraceJobs = typeof jobs;
offerJobs(jobs);
