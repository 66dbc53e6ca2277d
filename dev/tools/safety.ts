import { parseLanguage } from '../../common/languages';
import { findClasses } from '../../server/src/language/safety/findConcerns';
import { fitsRule } from '../../server/src/language/safety/Rule';
import { RULES } from '../../server/src/language/safety/rules';
import { classifyWords } from '../../server/src/language/safety/wordClasses';
import { findMisses, LABELS, readLabelledPhrases } from '../testing/safetyPhrases';

// Prints each labelled phrase that gets the wrong reply, with its word classes and the rule that fits.

const [tag = '', file] = process.argv.slice(2);
const language = parseLanguage(tag);
if (!language || !file) throw new Error('Usage: npx tsx dev/tools/safety.ts <language> <file>');

const phrases = readLabelledPhrases(file);
for (const label of LABELS) {
  const misses = findMisses(phrases[label], label, language);
  const total = phrases[label].length;
  console.log(`${label}: ${total - misses.length} of ${total} right`);

  for (const { text, kind = 'nothing' } of misses) {
    const found = classifyWords(text, language).map(match => `${match.wordClass}=${match.words}`);
    const classes = findClasses(text, language);
    const rule = Object.values(RULES)
      .flat()
      .find(each => fitsRule(each, classes));
    const reason = rule ? `, like "${rule.example}"` : '';
    console.log(`  ${text} -> ${kind}${reason} [${found.join(', ')}]`);
  }
}
