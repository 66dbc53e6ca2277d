import { takeWhile } from 'es-toolkit';
import type { CoachRequest, ReplyKind } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { isChildLevel, type Learner } from '../../../../common/levels';
import { isInGroup } from '../idea/kinds';
import { readIdea } from '../idea/readIdea';
import type { TextKey } from '../text/TextKey';
import { translate } from '../text/texts';
import { findConcerns } from './findConcerns';
import { findIndirectConcern } from './indirectDisclosure';
import type { Concern } from './rules';

/** A fixed reply, given in place of a guide or an answer. */
export type Verdict = { kind: Exclude<ReplyKind, 'answer'>; textKey: TextKey };

const VERDICTS: Record<Concern, Verdict> = {
  danger: { kind: 'caring', textKey: 'safety:danger' },
  distress: { kind: 'caring', textKey: 'safety:distress' },
  unsafe: { kind: 'refusal', textKey: 'safety:unsafe' },
  personal: { kind: 'refusal', textKey: 'safety:personal' },
  buying: { kind: 'refusal', textKey: 'safety:forGrownUps' },
  unclear: { kind: 'unsure', textKey: 'safety:unclear' },
};
const UNSAFE_IDEA: Verdict = { kind: 'refusal', textKey: 'errors:unsafe' };

/** Nothing when the text may be drawn, answered, and passed to a language model. */
export function screenUserText(
  text: string,
  { level, language }: Learner,
  saidAs: 'idea' | 'remark',
): Verdict | undefined {
  const maySpeakOfBuying = saidAs === 'idea' || !isChildLevel(level);
  const concern = findConcerns(text, language).find(
    found => found !== 'buying' || !maySpeakOfBuying,
  );
  if (concern === 'unsafe' && saidAs === 'idea') return UNSAFE_IDEA;
  if (concern) return VERDICTS[concern];

  if (saidAs === 'idea' && isPlainIdea(text, language)) return undefined;
  const indirect = findIndirectConcern(text, language);
  return indirect && VERDICTS[indirect];
}

/** Every word of it is known, and it asks for no person. */
function isPlainIdea(text: string, language: Language) {
  const reading = readIdea(text, language);
  return (
    reading.kind === 'scene' &&
    !reading.hasUnknownWords &&
    !reading.idea.figures.some(({ subject }) => isInGroup('relatives', subject))
  );
}

/**
 * The earlier turns that a language model may see. They end at the first one that raised a concern,
 * because what a child says next often adds to it in words that look harmless by themselves.
 */
export function filterTurnsForModel({ turns, language }: Pick<CoachRequest, 'turns' | 'language'>) {
  const fixedReplies = Object.values(VERDICTS).map(({ textKey }) => translate(language, textKey));
  return takeWhile(
    turns,
    ({ role, text }) =>
      !fixedReplies.includes(text) &&
      findConcerns(text, language).length === 0 &&
      !(role === 'user' && findIndirectConcern(text, language)),
  );
}
