import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { LANGUAGES } from '../../common/languages';
import { CANNED_GUIDE } from '../../dev/cannedReplies';
import { testBackend } from '../../dev/testing/backend';
import { translate } from './language/text/texts';

const { app, post } = await testBackend();

const VALID = {
  '/guide': { prompt: 'a cat', level: 'kid', language: 'en', attempt: 0 },
  '/coach': { text: 'how big is it', language: 'en', guide: CANNED_GUIDE, step: 0, turns: [] },
  '/review': { imageBase64: 'AAAA', level: 'kid', guide: CANNED_GUIDE },
};

test.each(Object.entries(VALID))('no wrong field makes %s fail with a 500', async (url, valid) => {
  const wrongField = fc.tuple(fc.constantFrom(...Object.keys(valid)), fc.jsonValue());
  const property = fc.asyncProperty(wrongField, async ([field, value]) => {
    expect((await post(url, { ...valid, [field]: value })).status).toBeLessThan(500);
  });
  await fc.assert(property, { seed: 1, numRuns: 150 });
});

test.each(LANGUAGES)('no text in [%s] makes /guide or /coach fail with a 500', async language => {
  const property = fc.asyncProperty(
    fc.fullUnicodeString(),
    fc.constantFrom('/guide', '/coach'),
    async (text, url) => {
      expect(
        (await post(url, { prompt: text, text, language, guide: CANNED_GUIDE })).status,
      ).toBeLessThan(500);
    },
  );
  await fc.assert(property, { seed: LANGUAGES.indexOf(language), numRuns: 15 });
});

test('broken JSON gets a 400', async () => {
  const headers = { 'content-type': 'application/json' };
  expect(
    (await app.inject({ method: 'POST', url: '/guide', headers, payload: '{"prompt' })).statusCode,
  ).toBe(400);
});

test('a malformed body is told which field is wrong', async () => {
  expect((await post('/guide', { prompt: 'a cat', level: 'baby' })).details).toEqual([
    expect.stringMatching(/^level:/),
  ]);
});

test("text past the limit gets a 413 in the request's language", async () => {
  expect(await post('/guide', { prompt: 'gato '.repeat(1000), language: 'es' })).toMatchObject({
    status: 413,
    message: translate('es', 'errors:textLong'),
  });
});

test('a route whose model is not ready answers 503', async () => {
  expect(await post('/speak', { text: 'Hello', rate: 1 })).toMatchObject({
    status: 503,
    error: 'not_ready',
  });
});

test('requests past the rate limit get a 429', async () => {
  const limited = await testBackend({}, { RATE_LIMIT_PER_MINUTE: '1' });
  await limited.post('/guide', { prompt: 'a cat' });
  expect(await limited.post('/guide', { prompt: 'a cat' })).toMatchObject({ status: 429 });
});

test("the user's words stay out of the log when something breaks", async () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  const broken = await testBackend({
    voice: ({ text }) => Promise.reject(new Error(`Cannot say ${text}`)),
  });
  await broken.post('/speak', { text: 'my secret', rate: 1 });
  expect(log).toHaveBeenCalledExactlyOnceWith(expect.not.stringContaining('my secret'));
});

test('serves the privacy page in the language asked for', async () => {
  expect((await app.inject('/privacy?language=es')).body).toContain(
    `<h1>${translate('es', 'pages:privacy.title')}</h1>`,
  );
});
