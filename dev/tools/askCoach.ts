// Prints the coach's reply to each line of a file. See docs/coach.md.
import { readFileSync } from 'node:fs';
import { parseLanguage } from '../../common/languages';
import { readRemark } from '../../server/src/language/coach/readRemark';
import { loadTexts } from '../../server/src/language/text/texts';
import { testBackend } from '../testing/backend';

const [tag = '', file, level = 'kid', idea] = process.argv.slice(2);
const language = parseLanguage(tag);
if (!language || !file) throw new Error('Usage: askCoach.ts <language> <file> [level] [idea]');

const { post } = await testBackend();
const prompt = idea ?? loadTexts(language, 'subjects').fox.titles[0];
const guide = await post('/guide', { prompt, level, language });

for (const text of readFileSync(file, 'utf8').split('\n').filter(Boolean)) {
  const { kind, action, reply } = await post('/coach', { text, level, language, guide, step: 1 });
  const { intent = 'no intent' } = readRemark(text, language);
  console.log(`${text} → [${intent}, ${action ? 'acts' : kind}] ${reply}`);
}
