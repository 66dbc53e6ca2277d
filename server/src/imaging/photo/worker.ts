import type { PhotoRequest } from '../../../../common/api';
import { registerJobs } from '../../workers/createWorker';
import { getModelPaths } from '../../workers/modelFiles';
import { encodeJpeg, readImage } from '../raster/readImage';
import { startPhotoModels } from './photoModels';
import { tracePhoto } from './tracePhoto';
import { warmUp } from './warmUp';

const { models } = await startPhotoModels(getModelPaths('u2netp', process.argv[2]).model);
await warmUp(models);

const jobs = {
  async trace(request: PhotoRequest) {
    const image = await readImage(request.imageBase64);
    const [jpegBase64, traced] = await Promise.all([
      encodeJpeg(image),
      tracePhoto(image, models, request),
    ]);
    return traced && { ...traced, jpegBase64 };
  },
};
export type TraceJobs = typeof jobs;
registerJobs(jobs);
