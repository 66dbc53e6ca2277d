import { minBy, uniq } from 'es-toolkit';
import type { CoachReply, CoachRequest } from '../../../../common/api';
import { capitalise } from '../../../../common/languages';
import { translate } from '../text/texts';
import type { Part, Picture } from './picture';

/** The app lights up the parts that a reply speaks of. */
export const createAnswer = (reply: string, ...parts: Part[]): CoachReply => ({
  reply,
  kind: 'answer',
  parts: parts.length > 0 ? uniq(parts.flatMap(part => part.keys)) : undefined,
});

/** Owns up to not knowing, then offers the line at hand. */
export function createUnsureReply(admission: string, picture?: Picture): CoachReply {
  if (!picture) return { reply: admission, kind: 'unsure' };
  const line = describeLineAtHand(picture);
  return { ...line, reply: `${admission} ${line.reply}`, kind: 'unsure' };
}

export const describeLineAtHand = ({ cue, currentKeys, language }: Picture): CoachReply => ({
  reply: translate(language, 'coach:lineAtHand', { cue }),
  kind: 'answer',
  parts: currentKeys,
});

export const sayYesOrNo = (isYes: boolean, fact: string, { language }: Picture) =>
  translate(language, isYes ? 'coach:yes' : 'coach:no', { fact: capitalise(fact, language) });

/** "The ears? Two of them." A name that stands alone needs no case or gender in any language. */
export function sayWithLabel({ label }: Part, fact: string, { language }: Picture) {
  if (!label) return fact;
  return translate(language, 'coach:about', {
    part: capitalise(label, language),
    fact: capitalise(fact, language),
  });
}

/** The wording that the coach has not used, or used longest ago. */
export function pickWording(wordings: string[], { turns }: CoachRequest) {
  const findLastUse = (wording: string) =>
    turns.findLastIndex(turn => turn.role === 'coach' && turn.text.startsWith(wording));
  return minBy(wordings, findLastUse) ?? wordings[0];
}
