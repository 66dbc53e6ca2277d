import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { is, isSubject, type IdeaMention } from '../mentions';

/** "A sleigh pulled by a reindeer" becomes "a reindeer pulling a sleigh". */
export function turnPassivesRound(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = orderHeadFirst(mentions, language);
  const at = ordered.findIndex(is('passive'));
  const [before, verb, after] = [ordered.slice(0, at), ordered[at], ordered.slice(at + 1)];
  if (at < 0 || !after.some(isSubject)) return mentions;

  // Where the verb comes last, both figures may be on one side of it, with the doer nearest.
  const doerLength = before.some(isSubject) ? after.length : after.findIndex(isSubject) + 1;
  const turned = [...after.slice(0, doerLength), verb, ...before, ...after.slice(doerLength)];
  return orderHeadFirst(turned, language);
}
