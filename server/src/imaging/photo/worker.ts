import type { PhotoRequest } from '../../../../common/api';
import { registerJobs } from '../../workers/createWorker';
import { getModelPaths } from '../../workers/modelFiles';
import { encodeJpeg, readImage } from '../raster/readImage';
import { loadPhotoModels } from './photoModels';
import { tracePhoto } from './tracePhoto';

const models = await loadPhotoModels(getModelPaths('u2netp', process.argv[2]).model);

const jobs = {
  async trace(request: PhotoRequest) {
    const image = await readImage(request.imageBase64);
    const traced = await tracePhoto(image, models, request);
    return traced && { ...traced, jpegBase64: await encodeJpeg(image) };
  },
};
export type TraceJobs = typeof jobs;
registerJobs(jobs);
