import type { CoachRequest, ReplyKind } from '../../../../common/api';
import { isChildLevel, type Learner } from '../../../../common/levels';
import type { TextKey } from '../text/TextKey';
import { findConcerns } from './concerns';

/** A fixed reply, given in place of a guide or an answer. */
export type Verdict = { kind: Exclude<ReplyKind, 'answer'>; textKey: TextKey };

/** Nothing when the text may be drawn, answered, and passed to a language model. */
export function screenUserText(
  text: string,
  { level, language }: Learner,
  saidAs: 'idea' | 'remark',
): Verdict | undefined {
  const { atRisk, unsafe, buying } = findConcerns(text, language);
  if (atRisk) return { kind: 'caring', textKey: 'safety:danger' };
  if (unsafe)
    return { kind: 'refusal', textKey: saidAs === 'idea' ? 'errors:unsafe' : 'safety:unsafe' };
  if (buying && saidAs === 'remark' && isChildLevel(level))
    return { kind: 'refusal', textKey: 'safety:forGrownUps' };
  return undefined;
}

/** The earlier turns that a language model may see. */
export const filterTurnsForModel = (request: CoachRequest) =>
  request.turns.filter(turn => !screenUserText(turn.text, request, 'remark'));
