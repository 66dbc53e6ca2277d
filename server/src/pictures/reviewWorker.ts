import type { ReviewRequest } from '../../../common/api';
import { offerJobs } from '../models/workerProcess';
import { reviewDrawing } from '../review/reviewDrawing';
import { jpegBase64Of, readImage } from './readImage';

const jobs = {
  async review(request: ReviewRequest) {
    const review = await reviewDrawing(await readImage(request.imageBase64), request);
    return review && { feedback: review.feedback, scanBase64: await jpegBase64Of(review.scan) };
  },
};
export type ReviewJobs = typeof jobs;
offerJobs(jobs);
