import { expect, test, vi } from 'vitest';
import { CANNED_GUIDE } from '../../../../dev/cannedReplies';
import { testBackend } from '../../../../dev/testing/backend';

const VALID = { steps: CANNED_GUIDE.steps, jpegBase64: 'AAAA' };
const TOO_FEW_STEPS = { ...VALID, steps: VALID.steps.slice(0, 1) };

test('a generated guide that is invalid is made again', async () => {
  const tracer = vi.fn().mockResolvedValueOnce(TOO_FEW_STEPS).mockResolvedValue(VALID);
  const { post } = await testBackend({ tracer });
  expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ steps: VALID.steps });
});

test('a guide that is invalid twice gives 502', async () => {
  const tracer = vi.fn().mockResolvedValue(TOO_FEW_STEPS);
  const { post } = await testBackend({ tracer });
  expect(await post('/guide', { imageBase64: 'AAAA' })).toMatchObject({ status: 502 });
  expect(tracer).toHaveBeenCalledTimes(2);
});
