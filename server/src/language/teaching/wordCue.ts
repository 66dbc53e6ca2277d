import { capitalise, type Language } from '../../../../common/languages';
import type { Learner } from '../../../../common/levels';
import type { CuePlan, Label, LineCue } from '../../sketchbook/steps/cuePlan';
import { loadTexts, lookUp, translate } from '../text/texts';
import { findPartText, type PartText } from './partText';

const VOICES = { toddler: 'toddler', kid: 'kid', teen: 'older', adult: 'older' } as const;

/** How each label is said with the part's plain name. */
const FRAMES = {
  all: 'all',
  one: 'all',
  both: 'all',
  other: 'more',
  next: 'more',
  more: 'more',
  inside: 'inside',
  onward: 'onward',
} as const;

/** Starts each sentence with a capital, as the tables leave that out, and skips those that are absent. */
export const joinSentences = (language: Language, sentences: (string | undefined)[]) =>
  sentences
    .filter(sentence => sentence !== undefined)
    .map(sentence => capitalise(sentence, language))
    .join(' ');

/** What the coach says for a cue: the part and the movement, and for older learners a check. */
export function wordCue(cue: CuePlan, learner: Learner): string {
  const { language } = learner;
  const { checks } = loadTexts(language, 'cues');
  const check = cue.check && lookUp(checks, cue.check);
  return joinSentences(language, [wordAction(cue, learner), wordRepeats(cue, language), check]);
}

function wordAction(cue: CuePlan, { level, language }: Learner) {
  const { movements, hatches, unnamed } = loadTexts(language, 'cues');
  const part = findPartText(cue, language);

  switch (cue.kind) {
    case 'line':
      return wordLine(
        cue,
        part ?? { name: unnamed.line },
        movements[cue.movement][VOICES[level]],
        language,
      );
    case 'construction': {
      const movement = movements[cue.movement].older;
      return part
        ? translate(language, 'cues:frames.construction', { label: part.name, movement })
        : translate(language, 'cues:frames.all', { label: unnamed.construction, movement });
    }
    case 'corners':
      return translate(language, `cues:corners.${cue.edge}`, {
        label: part?.name ?? unnamed.outline,
      });
    case 'shade':
      return translate(language, 'cues:frames.all', {
        label: part?.name ?? unnamed.shadow,
        movement: hatches[cue.hatch],
      });
  }
}

function wordLine({ label }: LineCue, part: PartText, movement: string, language: Language) {
  const counted: Partial<Record<Label, string>> = {
    one: part.one,
    both: part.both,
    // A part that comes in crowds has no word for "the other".
    other: part.other ?? part.next,
    next: part.next,
  };
  if (counted[label])
    return translate(language, 'cues:frames.all', { label: counted[label], movement });
  return translate(language, `cues:frames.${FRAMES[label]}`, { label: part.name, movement });
}

function wordRepeats(cue: CuePlan, language: Language) {
  if (!('repeats' in cue) || cue.repeats === 1 || cue.movement === 'cross') return undefined;
  const saysBoth = cue.kind === 'line' && cue.label === 'both' && findPartText(cue, language)?.both;
  if (saysBoth) return undefined;
  const { many, ...counted } = loadTexts(language, 'cues').repeats;
  return cue.repeats in counted ? lookUp(counted, String(cue.repeats)) : many;
}
