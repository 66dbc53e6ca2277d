import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Language } from '../../common/languages';
import { loadTexts } from '../../server/src/language/text/texts';
import { splitList } from '../../server/src/language/words/words';

export type LabelledText = { label: string; text: string };

/** A file has one sentence to a line, under a `# label` line. */
function readExamples(folder: 'remarks' | 'safety', language: Language): LabelledText[] {
  const file = readFileSync(new URL(`${folder}/${language}.txt`, import.meta.url), 'utf8');
  return file.split(/^# /m).flatMap(section => {
    const [label, ...lines] = section.split('\n');
    return lines.filter(Boolean).map(text => ({ label, text }));
  });
}

export function readRemarkExamples(language: Language): LabelledText[] {
  const commands = Object.entries(loadTexts(language, 'remarks').commands).flatMap(
    ([label, { words }]) => splitList(words).map(text => ({ label, text })),
  );
  return [...commands, ...readExamples('remarks', language)];
}

export const readSafetyExamples = (language: Language) => readExamples('safety', language);

export const hashExamples = (language: Language) =>
  createHash('sha256')
    .update(JSON.stringify([readRemarkExamples(language), readSafetyExamples(language)]))
    .digest('hex');
