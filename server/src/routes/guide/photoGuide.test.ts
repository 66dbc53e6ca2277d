import { expect, test, vi } from 'vitest';
import type { Level } from '../../../../common/levels';
import { CANNED_GUIDE } from '../../../../dev/cannedReplies';
import { testBackend } from '../../../../dev/testing/backend';
import type { TracedPhoto } from '../../imaging/photo/tracePhoto';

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

async function postPhoto(traced: Partial<TracedPhoto>, level: Level = 'kid') {
  const { post } = await testBackend({ tracer: async () => ({ ...VALID, ...traced }) });
  return post('/guide', { imageBase64: 'AAAA', level });
}

test('a guide is named after what the photo surely shows', async () => {
  expect(await postPhoto({ subject: 'dog' })).toMatchObject({ title: 'Your dog' });
});

test('a guide of something unknown is called "Your photo"', async () => {
  expect(await postPhoto({})).toMatchObject({ title: 'Your photo' });
});

test("a child is offered the sketchbook's drawing of the same thing", async () => {
  expect(await postPhoto({ subject: 'dog' })).toMatchObject({ alternative: { id: 'dog' } });
});

test('a teen is offered no alternative', async () => {
  expect(await postPhoto({ subject: 'dog' }, 'teen')).not.toHaveProperty('alternative');
});

test("the reply says where the photo's corners lie", async () => {
  const corner = { x: -40, y: 1200 };
  const photoCorners: TracedPhoto['photoCorners'] = [corner, corner, corner, corner];
  expect(await postPhoto({ photoCorners })).toMatchObject({ photoCorners });
});

test('the reply does not hold the photo', async () => {
  expect(await postPhoto({})).not.toHaveProperty('jpegBase64');
});
