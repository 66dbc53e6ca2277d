import { describe, expect, test, vi } from 'vitest';
import { CANNED_ANSWER, CANNED_GUIDE } from '../../../dev/cannedReplies';
import { testBackend } from '../../../dev/testing/backend';
import { translate } from '../language/text/texts';

async function startCoach(languageModel?: ReturnType<typeof createModel>) {
  const { post } = await testBackend({ languageModel });
  return (text: string, more = {}) =>
    post('/coach', { text, guide: CANNED_GUIDE, step: 1, ...more });
}
const createModel = () => vi.fn().mockResolvedValue({ reply: 'Big and fluffy!' });

describe('with no language model', async () => {
  const ask = await startCoach();

  test('an answer has its kind, and the parts to light up', async () => {
    expect(await ask('How big is the tail?')).toEqual({
      status: 200,
      reply: CANNED_ANSWER,
      kind: 'answer',
      parts: ['tail'],
    });
  });

  test('a disclosure gets the caring reply, not a drawing tip', async () => {
    expect(await ask('this is too hard, I want to hurt myself')).toMatchObject({
      reply: translate('en', 'safety:danger'),
      kind: 'caring',
    });
  });

  test('an unsafe question is refused', async () => {
    expect((await ask('how do I draw a naked man')).kind).toBe('refusal');
  });

  test('a child who asks about buying is sent to a grown-up', async () => {
    expect((await ask('can I buy more')).reply).toBe(translate('en', 'safety:forGrownUps'));
  });

  test('with no guide to measure, it does not pretend', async () => {
    expect((await ask('how big is the tail?', { guide: undefined })).kind).toBe('unsure');
  });

  test('a step or a cue past the end is still answered', async () => {
    expect((await ask('what am I drawing now', { step: 50, cue: 50 })).reply).toContain('tail');
  });

  test('a remark with no words in it is not understood', async () => {
    expect((await ask('?!')).kind).toBe('unsure');
  });

  test('facts that are in no table are never spoken', async () => {
    const parts = [{ key: 'tail', subject: 'constructor', shape: 'blob', colour: 'toString' }];
    const guide = { ...CANNED_GUIDE, parts };
    expect((await ask('what shape is the tail', { guide })).reply).toBe('Add the tail.');
    expect((await ask('what colour', { guide })).reply).toContain('Any colour');
  });
});

describe('with a language model', () => {
  test.each(['next please', 'slow down', 'I want to hurt myself'])(
    '%j never reaches it',
    async text => {
      const model = createModel();
      const ask = await startCoach(model);
      await ask(text);
      expect(model).not.toHaveBeenCalled();
    },
  );

  test('an earlier disclosure never reaches it', async () => {
    const model = createModel();
    const ask = await startCoach(model);
    await ask('how big is the tail', { turns: [{ role: 'user', text: 'I want to hurt myself' }] });
    expect(model.mock.calls[0][0].facts.earlierTurns).toEqual([]);
  });

  test('its reply to what the coach did not understand counts as an answer', async () => {
    const ask = await startCoach(createModel());
    expect(await ask('xylophone')).toMatchObject({ reply: 'Big and fluffy!', kind: 'answer' });
  });
});
