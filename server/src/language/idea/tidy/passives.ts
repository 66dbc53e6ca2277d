import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { is, isNoun, isSubject, type IdeaMention } from '../mentions';

/** "A sleigh pulled by a reindeer" becomes "a reindeer pulling a sleigh". */
export function turnPassivesRound(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const verb = mentions.find(is('passive'));
  if (!verb) return mentions;
  const ordered = putBeforeDoer(verb, orderHeadFirst(mentions, language));
  const at = ordered.indexOf(verb);
  const [before, after] = [ordered.slice(0, at), ordered.slice(at + 1)];
  if (!after.some(isSubject)) return mentions;

  // Where the verb comes last, both figures may be on one side of it, with the doer nearest.
  const doerLength = before.some(isSubject) ? after.length : after.findIndex(isSubject) + 1;
  const turned = [...after.slice(0, doerLength), verb, ...before, ...after.slice(doerLength)];
  return orderHeadFirst(turned, language);
}

/** German ends on the verb: "ein Schlitten, der von einem Rentier gezogen wird". */
function putBeforeDoer(verb: IdeaMention, mentions: IdeaMention[]) {
  if (mentions.slice(mentions.indexOf(verb)).some(isNoun)) return mentions;
  const others = mentions.filter(word => word !== verb);
  return others.toSpliced(others.findIndex(isSubject) + 1, 0, verb);
}
