// npx tsx dev/tools/ideas.ts de "ein trauriger Roboter" "Elsa"    shows how each idea is read
import * as z from 'zod';
import { LANGUAGES } from '../../common/languages';
import { listNearChoices } from '../../server/src/language/idea/nearChoices';
import { buildNote } from '../../server/src/language/idea/notes';
import { readIdea } from '../../server/src/language/idea/readIdea';
import { readMentions } from '../../server/src/language/idea/tidy/tidyMentions';
import { buildTitle } from '../../server/src/language/idea/titles';
import { isUnknownWord } from '../../server/src/language/words/phraseMatcher';
import { formatIdea } from '../testing/formatIdea';

const [code, ...ideas] = process.argv.slice(2);
const language = z.enum(LANGUAGES).parse(code);

/** The title and the note are those of a scene that draws all of the idea. */
function describeReading(text: string) {
  const reading = readIdea(text, language);
  if (reading.kind === 'surprise') return ['you pick'];
  if (reading.kind === 'unknown')
    return [`offers ${listNearChoices(text, language).map(choice => choice.id)}`];
  const { idea } = reading;
  return [
    formatIdea(idea),
    buildTitle(idea, language),
    buildNote(reading, { drawn: idea }, language),
  ];
}

for (const text of ideas) {
  const unlisted = readMentions(text, language)
    .filter(isUnknownWord)
    .map(({ words }) => `unlisted: ${words[0].exact}`);
  console.log(`${text} → ${[...describeReading(text), ...unlisted].filter(Boolean).join(' | ')}`);
}
