import type { PhotoRequest } from '../../../../common/api';
import { getModelPaths } from '../../workers/modelFiles';
import { registerJobs } from '../../workers/createWorker';
import { loadCutOut } from './cutOut';
import { tracePhoto } from './tracePhoto';
import { encodeJpeg, readImage } from '../raster/readImage';

const cutOut = await loadCutOut(getModelPaths('u2netp', process.argv[2]).model);

const jobs = {
  async trace(request: PhotoRequest) {
    const image = await readImage(request.imageBase64);
    const steps = await tracePhoto(image, cutOut, request);
    return steps && { steps, jpegBase64: await encodeJpeg(image) };
  },
};
export type TraceJobs = typeof jobs;
registerJobs(jobs);
