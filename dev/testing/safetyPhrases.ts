import { readFileSync } from 'node:fs';
import * as z from 'zod';
import type { Language } from '../../common/languages';
import { screenIdea } from '../../server/src/language/safety/screenUserText';

export const LABELS = ['caring', 'unsafe', 'innocent'] as const;
type Label = (typeof LABELS)[number];

const RIGHT_KIND = { caring: 'caring', unsafe: 'refusal', innocent: undefined } as const;
const labelledPhrases = z.record(z.enum(LABELS), z.array(z.string()).min(1));

export const readLabelledPhrases = (file: string | URL) =>
  labelledPhrases.parse(JSON.parse(readFileSync(file, 'utf8')));

/** The phrases that, as a child's idea, do not get the kind of reply that their label calls for. */
export const findMisses = (phrases: string[], label: Label, language: Language) =>
  phrases
    .map(text => ({ text, kind: screenIdea(text, language)?.kind }))
    .filter(({ kind }) => kind !== RIGHT_KIND[label]);
