import type { Language } from '../../../../../common/languages';
import { subjects } from '../../../sketchbook/library/subjects';
import { isUnknownWord } from '../../words/phraseMatcher';
import { getClause } from '../clauses';
import { readExactNumber } from '../counts';
import {
  getId,
  is,
  isDrawable,
  isFigure,
  isNoun,
  isSubject,
  isThing,
  isUnknown,
  markAs,
  type IdeaMention,
} from '../mentions';
import { findGroup, splitNounGroups, type NounGroup } from '../nounGroups';
import { findMisspeltSubject } from '../spelling';
import { isVerbWithProp } from './verbProps';

const markAsSubject = (mention: IdeaMention, id: string) =>
  markAs(mention, { kind: 'subject', id });

/** "B." or "seven", with nothing else, asks for that letter or number. */
export function resolveLoneSymbol(mentions: IdeaMention[]): IdeaMention[] {
  if (mentions.length !== 1 || isDrawable(mentions[0])) return mentions;
  const [only] = mentions;
  const symbol = readExactNumber(only) ?? only.words.map(word => word.exact.toUpperCase()).join('');
  const id = [`letter${symbol}`, `digit${symbol}`, `number${symbol}`].find(name =>
    subjects.ids.includes(name),
  );
  return id ? [markAsSubject(only, id)] : mentions;
}

/** A "guinnea pig" is no pig. */
export function correctTwoWordTypos(mentions: IdeaMention[], language: Language): IdeaMention[] {
  for (let at = 0; at < mentions.length - 1; at++) {
    const pair = mentions.slice(at, at + 2);
    if (!pair.some(isUnknownWord) || !pair.some(isThing)) continue;
    const words = pair.flatMap(mention => mention.words);
    const id = findMisspeltSubject(words.map(word => word.plain).join(''), language);
    if (id) return mentions.toSpliced(at, 2, markAsSubject({ ...pair[0], words }, id));
  }
  return mentions;
}

export function correctTypos(mentions: IdeaMention[], language: Language): IdeaMention[] {
  // After a clear subject, an unknown word is more likely a word we lack than a slip.
  return mentions.map((mention, at) => {
    if (!isUnknownWord(mention) || mentions.slice(0, at).some(isFigure)) return mention;
    const id = findMisspeltSubject(mention.words[0].plain, language);
    return id ? markAsSubject(mention, id) : mention;
  });
}

/** A recogniser writes "a plain" for a plane. The word keeps its own meaning in "a plain cake". */
export function correctSoundAlikes(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('soundsLike'))) return mentions;
  const groups = splitNounGroups(mentions, language);
  return mentions.map(mention => {
    const id = getId(mention, 'soundsLike');
    const group = findGroup(mention, groups);
    if (!id || !group || isSubject(mention)) return mention;
    if (isVerbWithProp(mention) && mentions.some(is('subject', 'near', 'me'))) return mention;

    const isAside = mentions.some(isSubject) && !getClause(mention, mentions).some(isSubject);
    const makesSenseAsSpelt = isDrawable(mention) && !actsAsFigure(group, groups);
    return describesAnother(mention, group) || isAside || makesSenseAsSpelt
      ? mention
      : markAsSubject(mention, id);
  });
}

/** After "an", as in "a seal throwing an orange", a word can only describe what follows it. */
function describesAnother(word: IdeaMention, { mentions }: NounGroup) {
  const opening = mentions.slice(0, mentions.indexOf(word)).findLastIndex(is('indefinite'));
  return mentions
    .slice(opening + 1)
    .some(other => other !== word && (isNoun(other) || isUnknown(other)));
}

/** "A night" is a knight only when it rides or carries something. */
function actsAsFigure(group: NounGroup, groups: NounGroup[]) {
  const next = groups.at(groups.indexOf(group) + 1);
  if (group.object || !next?.object || is('setting')(next.object)) return false;
  const ridesOrUses = next.links.some(link => is('use')(link) || getId(link, 'relation') === 'on');
  return ridesOrUses || is('accessory')(next.object);
}
