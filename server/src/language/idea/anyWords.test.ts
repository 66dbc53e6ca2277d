import { groupBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { LIMITS } from '../../../../common/api';
import { LANGUAGES } from '../../../../common/languages';
import { splitList } from '../words/words';
import { listNearChoices } from './nearChoices';
import { buildNote } from './notes';
import { readIdea } from './readIdea';
import { listIdeaWords, listPartWords } from './vocabulary';

test.each(LANGUAGES)(
  'any jumble of listed words gives a sound idea or three choices in [%s]',
  language => {
    const lists = [...listIdeaWords(language), ...listPartWords(language)].filter(([list]) => list);
    // Each kind of word is as likely as any other, or nearly all would be subjects.
    const kinds = Object.values(groupBy(lists, ([, meaning]) => meaning.kind));
    const word = fc.oneof(
      ...kinds.map(kind => fc.constantFrom(...kind.flatMap(([list]) => splitList(list)))),
    );

    const isSound = (words: string[]) => {
      const text = words.join(' ');
      const reading = readIdea(text, language);
      if (reading.kind === 'scene') {
        expect(reading.idea.figures.at(-1)).not.toHaveProperty('relation');
        const note = buildNote(reading, { drawn: reading.idea }, language) ?? '';
        expect(note.length).toBeLessThanOrEqual(LIMITS.coachText);
      } else {
        expect(listNearChoices(text, language)).toHaveLength(3);
      }
    };
    fc.assert(fc.property(fc.array(word, { maxLength: 12 }), isSound), { seed: 1, numRuns: 100 });
  },
);
