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

function problemWhen(reply: Replies[string]) {
  server.replies['/guide'] = reply;
  return connectBackend(server.url)
    .guide({ prompt: 'a cat', level: 'kid', language: 'en', attempt: 0 })
    .catch(problem => problem);
}

test("passes a refusal's own words on", async () => {
  const problem = await problemWhen({
    status: 422,
    body: { error: 'unsafe', message: 'Not that.' },
  });
  expect(problem.refusal).toBe('Not that.');
});

test('refuses a path that could crash the native SVG parser', async () => {
  const body = JSON.stringify(CANNED_GUIDE).replace('M300 200', 'M300 NaN');
  expect(await problemWhen({ body })).toMatchObject({ reason: 'unexpected' });
});

test("takes a proxy's error page for an unexpected reply", async () => {
  expect(await problemWhen({ status: 502, body: '<h1>Bad gateway</h1>' })).toMatchObject({
    reason: 'unexpected',
  });
});

test('reports a backend that is down as unreachable', async () => {
  server.stop();
  expect(await problemWhen({ body: CANNED_GUIDE })).toMatchObject({ reason: 'unreachable' });
});

test('gives up after 20 seconds', async () => {
  jest.useFakeTimers();
  const problem = problemWhen(neverAnswers);
  await jest.advanceTimersByTimeAsync(20_000);
  expect(await problem).toMatchObject({ reason: 'slow' });
});
