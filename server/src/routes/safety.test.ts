import { describe, expect, test, vi } from 'vitest';
import { CANNED_GUIDE } from '../../../dev/cannedReplies';
import { testBackend } from '../../../dev/testing/backend';
import { translate } from '../language/text/texts';

const DISCLOSURE = 'my father slapped me';

test('a disclosure said as an idea gets care, with no guide and no suggestions', async () => {
  const { post } = await testBackend();
  expect(await post('/guide', { prompt: DISCLOSURE })).toEqual({
    status: 422,
    error: 'unsafe',
    kind: 'caring',
    message: translate('en', 'safety:danger'),
  });
});

test('a disclosure said to the coach gets care, with no drawing tip', async () => {
  const { post } = await testBackend();
  expect(await post('/coach', { text: DISCLOSURE, guide: CANNED_GUIDE })).toEqual({
    status: 200,
    kind: 'caring',
    reply: translate('en', 'safety:danger'),
  });
});

test('a person who does something unknown to the speaker is not drawn', async () => {
  const { post } = await testBackend();
  expect(await post('/guide', { prompt: 'my father squiggled me' })).toMatchObject({
    status: 422,
    kind: 'unsure',
  });
});

describe.each([DISCLOSURE, 'my surname is Example'])('a language model never sees "%s"', text => {
  async function recordQuestions(path: string, body: object) {
    const languageModel = vi.fn().mockResolvedValue(undefined);
    const { post } = await testBackend({ languageModel });
    await post(path, body);
    return languageModel.mock.calls;
  }

  test('as an idea', async () => {
    expect(await recordQuestions('/guide', { prompt: text })).toEqual([]);
  });

  test('as a remark', async () => {
    expect(await recordQuestions('/coach', { text, guide: CANNED_GUIDE })).toEqual([]);
  });

  test('as an earlier turn', async () => {
    const questions = await recordQuestions('/coach', {
      text: 'how big is the tail?',
      guide: CANNED_GUIDE,
      turns: [{ role: 'user', text }],
    });
    expect(questions).toHaveLength(1);
    expect(JSON.stringify(questions)).not.toContain(text);
  });
});
