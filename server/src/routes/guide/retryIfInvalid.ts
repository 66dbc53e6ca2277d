import type { GuideReply, GuideRequest } from '../../../../common/api';
import { isValidGuide } from '../../sketchbook/steps/validGuide';
import { Failure } from '../../Failure';

type Made = GuideReply | undefined;

export async function retryIfInvalid<Request extends GuideRequest>(
  request: Request,
  makeGuide: (request: Request) => Made | Promise<Made>,
): Promise<GuideReply> {
  for (const attempt of [request.attempt, request.attempt + 1]) {
    const guide = await makeGuide({ ...request, attempt });
    if (guide && isValidGuide(guide, request.level)) return guide;
  }
  throw new Failure('invalid_model_output');
}
