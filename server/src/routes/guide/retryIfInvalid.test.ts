import { expect, test } from 'vitest';
import type { GuideRequest } from '../../../../common/api';
import { createPlainReading } from '../../language/idea/readIdea';
import { retryIfInvalid } from './retryIfInvalid';
import { createSketchbookGuide } from './sketchbookGuide';

const request: GuideRequest = { level: 'kid', language: 'en', attempt: 0 };
const valid = createSketchbookGuide(createPlainReading('fox'), request);
const tooShort = { ...valid, steps: valid.steps.slice(0, 1) };

test('an invalid guide is replaced by the next attempt', async () => {
  const guide = await retryIfInvalid(request, ({ attempt }) => (attempt === 0 ? tooShort : valid));
  expect(guide).toBe(valid);
});

test('a second invalid guide is a failure', async () => {
  await expect(retryIfInvalid(request, () => tooShort)).rejects.toThrow('invalid_model_output');
});
