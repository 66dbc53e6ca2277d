import { expect, test } from 'vitest';
import type { Language } from '../../common/languages';
import { readIdea } from '../../server/src/language/idea/readIdea';
import { formatIdea } from './formatIdea';

type Case = [rule: string, text: string, idea: string];

/** One test for each rule: the text is read as that idea. */
export function testReadings(language: Language, cases: Case[]) {
  test.each(cases)('%s: %j', (_, text, expected) => {
    const reading = readIdea(text, language);
    expect(reading.kind === 'scene' ? formatIdea(reading.idea) : reading.kind).toBe(expected);
  });
}
