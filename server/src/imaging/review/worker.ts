import type { ReviewRequest } from '../../../../common/api';
import { registerJobs } from '../../workers/createWorker';
import { reviewDrawing } from './reviewDrawing';
import { encodeJpeg, readImage } from '../raster/readImage';

const jobs = {
  async review(request: ReviewRequest) {
    const review = await reviewDrawing(await readImage(request.imageBase64), request);
    if (!review) return undefined;
    const { feedback, scan, guideTransform } = review;
    return { feedback, scanBase64: await encodeJpeg(scan), guideTransform };
  },
};
export type ReviewJobs = typeof jobs;
registerJobs(jobs);
