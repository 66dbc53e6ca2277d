import type { ReviewRequest } from '../../../../common/api';
import { registerJobs } from '../../workers/createWorker';
import { reviewDrawing } from './reviewDrawing';
import { encodeJpeg, readImage } from '../raster/readImage';

const jobs = {
  async review(request: ReviewRequest) {
    const review = await reviewDrawing(await readImage(request.imageBase64), request);
    return review && { feedback: review.feedback, scanBase64: await encodeJpeg(review.scan) };
  },
};
export type ReviewJobs = typeof jobs;
registerJobs(jobs);
