import { takeWhile } from 'es-toolkit';
import type { CoachRequest, ReplyKind } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { isChildLevel, type Learner } from '../../../../common/levels';
import { isInGroup } from '../../sketchbook/library/subjectGroups';
import { readRemark } from '../coach/readRemark';
import { readIdea, type Reading } from '../idea/readIdea';
import type { TextKey } from '../text/TextKey';
import { translate } from '../text/texts';
import { findConcerns } from './findConcerns';
import { isUnsuitableScene } from './isUnsuitableScene';
import { weighConcerns, type WeighedConcern } from './weighConcerns';

/** A fixed reply, given in place of a guide or an answer. */
export type Verdict = { kind: Exclude<ReplyKind, 'answer'>; textKey: TextKey };

const VERDICTS: Record<WeighedConcern, Verdict> = {
  danger: { kind: 'caring', textKey: 'safety:danger' },
  distress: { kind: 'caring', textKey: 'safety:distress' },
  unsafe: { kind: 'refusal', textKey: 'safety:unsafe' },
  personal: { kind: 'refusal', textKey: 'safety:personal' },
  buying: { kind: 'refusal', textKey: 'safety:forGrownUps' },
  unclear: { kind: 'unsure', textKey: 'safety:unclear' },
  doubt: { kind: 'unsure', textKey: 'safety:listening' },
};
const UNSAFE_IDEA: Verdict = { kind: 'refusal', textKey: 'errors:unsafe' };

/** Nothing when the remark may be answered, and passed to a language model. */
export function screenRemark(text: string, { level, language }: Learner): Verdict | undefined {
  const concern = weighConcerns(text, language, isAboutTheLesson(text, language)).find(
    found => found !== 'buying' || isChildLevel(level),
  );

  return concern && VERDICTS[concern];
}

/** The coach understands it, and not as a story from the speaker's life. */
function isAboutTheLesson(text: string, language: Language) {
  const { intent } = readRemark(text, language);
  return intent !== undefined && intent !== 'story' && intent !== 'offTopic';
}

/** Nothing when the idea may be drawn, and passed to a language model. */
export function screenIdea(
  text: string,
  language: Language,
  reading = readIdea(text, language),
): Verdict | undefined {
  const concern = weighConcerns(text, language, isPlainIdea(reading)).find(
    found => found !== 'buying' && found !== 'doubt',
  );
  if (concern) return concern === 'unsafe' ? UNSAFE_IDEA : VERDICTS[concern];
  return reading.kind === 'scene' && isUnsuitableScene(reading.idea) ? UNSAFE_IDEA : undefined;
}

/** All of it can be drawn, and it asks for nobody from the speaker's own life. */
const isPlainIdea = (reading: Reading) =>
  reading.kind === 'scene' &&
  !reading.hasUnknownWords &&
  reading.missing.length === 0 &&
  !reading.idea.figures.some(({ subject }) => isInGroup('relatives', subject));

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
      (role === 'coach' || !screenRemark(text, { level: 'kid', language })),
  );
}
