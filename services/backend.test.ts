import { CANNED_GUIDE } from '../dev/cannedReplies';
import { neverAnswers, startFakeServer, type Replies } from '../dev/fakeServer';
import { connectBackend } from './backend';

let server: Awaited<ReturnType<typeof startFakeServer>>;
beforeEach(async () => {
  server = await startFakeServer({});
});
afterEach(() => {
  server.stop();
  jest.useRealTimers();
});

function catchErrorAfter(reply: Replies[string]) {
  server.replies['/guide'] = reply;
  return connectBackend(server.url)
    .guide({ prompt: 'a cat', level: 'kid', language: 'en', attempt: 0 })
    .catch(error => error);
}

test("passes a refusal's own words on", async () => {
  const error = await catchErrorAfter({
    status: 422,
    body: { error: 'unsafe', message: 'Not that.' },
  });
  expect(error.refusal.message).toBe('Not that.');
});

test('refuses a path that could crash the native SVG parser', async () => {
  const body = JSON.stringify(CANNED_GUIDE).replace('M300 200', 'M300 NaN');
  expect(await catchErrorAfter({ body })).toMatchObject({ reason: 'unexpected' });
});

test("takes a proxy's error page for an unexpected reply", async () => {
  expect(await catchErrorAfter({ status: 502, body: '<h1>Bad gateway</h1>' })).toMatchObject({
    reason: 'unexpected',
  });
});

test('reports a backend that is down as unreachable', async () => {
  server.stop();
  expect(await catchErrorAfter({ body: CANNED_GUIDE })).toMatchObject({ reason: 'unreachable' });
});

test('gives up after 20 seconds', async () => {
  jest.useFakeTimers();
  const error = catchErrorAfter(neverAnswers);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await error).toMatchObject({ reason: 'slow' });
});
