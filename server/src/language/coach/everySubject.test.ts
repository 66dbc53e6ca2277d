import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import type { Guide } from '../../../../common/guide';
import { parsePartKey } from '../../../../common/parts';
import { askCoach } from '../../../../dev/testing/coachFixtures';
import { loadSubject, subjects } from '../../sketchbook/library/subjects';
import { buildDrawing } from '../teaching/buildDrawing';
import { loadTexts, lookUp } from '../text/texts';
import { canName, namesThing, splitIntoPhrases } from './names';

/** In "a bumpy body, like a cloud" there is no cloud. */
const SIMILE = /\blike [^.!]*/g;

const listOwnParts = ({ parts = [] }: Guide) =>
  parts.map(({ key }) => lookUp(loadTexts('en', 'parts'), parsePartKey(key).name).name);

const listInstructedParts = ({ steps }: Guide) =>
  steps
    .flatMap(({ instruction }) => splitIntoPhrases(instruction.replace(SIMILE, ''), 'en'))
    .filter(phrase => canName('part', phrase) && namesThing(phrase))
    .map(phrase => `the ${phrase.words.map(word => word.exact).join(' ')}`);

test.each(subjects.ids)('every part that %s has or is said to have can be asked about', id => {
  for (const level of ['toddler', 'kid'] as const) {
    const guide = { title: id, ...buildDrawing(loadSubject(id, level), { level, language: 'en' }) };
    const unanswered = uniq([...listOwnParts(guide), ...listInstructedParts(guide)]).filter(
      name => {
        const { kind, parts } = askCoach(`how big is ${name}`, { guide, level });
        return kind !== 'answer' || !parts;
      },
    );
    expect.soft(unanswered, level).toEqual([]);
  }
});
