import { range } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isCreature } from '../../../sketchbook/library/subjectGroups';
import { getActionRecipe } from '../../../sketchbook/scene/figure/recipes';
import { getGrammar } from '../../words/grammar';
import { isUnknownWord } from '../../words/phraseMatcher';
import { isEmoji } from '../../words/words';
import {
  findSubjectEntry,
  isGeneralWordFor,
  isPartOfAnyCreature,
  isRelative,
  namesOneOf,
  passesFor,
} from '../kinds';
import {
  dropMeanings,
  getSubjectId,
  is,
  isLink,
  isPossessive,
  isSubject,
  isThing,
  isTwist,
  markAs,
  markAsFiller,
  type IdeaMention,
  getAction,
} from '../mentions';
import { KINDS } from '../tables';
import { matchMentions } from '../matchMentions';
import { takesGift } from './gifts';

/** In letters, for each half of a glued word such as "Einhornkatze". */
const SHORTEST_HALF = 3;
const LONGEST_FIRST_HALF = 14;

/** A "tiger face" is a tiger, in any word order. */
const isFace = (mention: IdeaMention) => getSubjectId(mention) === 'portrait';
const findMix = (mention: IdeaMention) => findSubjectEntry(KINDS.mixes, mention);

/** German, Dutch and Swedish write "unicorn cat" and "baby elephant" as one word. */
export function splitGluedMixes(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!getGrammar(language).compoundHeadComesLast) return mentions;
  return mentions.flatMap(mention => {
    if (!isUnknownWord(mention)) return mention;
    const { exact } = mention.words[0];
    const lastCut = Math.min(exact.length - SHORTEST_HALF, LONGEST_FIRST_HALF);
    const splits = range(SHORTEST_HALF, lastCut + 1).map(cut =>
      matchMentions(`${exact.slice(0, cut)} ${exact.slice(cut)}`, language),
    );
    const isMix = ([first, second]: IdeaMention[]) =>
      (findMix(first) || is('size')(first) || isRelative(first)) &&
      isCreature(getSubjectId(second));
    return splits.find(isMix) ?? mention;
  });
}

/** A "robot dog" is one dog, a "unicorn cat" has a horn, and a "bus ticket" is no bus at all. */
export function resolveCompounds(said: IdeaMention[], language: Language): IdeaMention[] {
  // "A cat dressed as a wizard" is a "cat wizard".
  const mentions = said.filter(mention => !is('dressedAs')(mention));
  const heads = new Map<IdeaMention, IdeaMention>();
  for (let at = 0; at < mentions.length - 1; at++) {
    const [first, second, next] = mentions.slice(at);
    // Where "on" follows its noun, "cat horse on" is two things, and so is "cat milk drinks".
    if (getGrammar(language).mainSubjectComesLast && takesObject(next)) continue;
    if (isTakerAndGift(mentions, at, language) || !isCompound(first, second)) continue;
    const modifier = pickModifier(first, second, language);
    heads.set(modifier, modifier === first ? second : first);
  }
  return mentions.map(mention => {
    const head = heads.get(mention);
    return head ? resolveModifier(mention, head) : mention;
  });
}

/** With no articles, "gives a dog a fish" is "gives dog fish". */
const isTakerAndGift = (mentions: IdeaMention[], at: number, language: Language) =>
  getGrammar(language).indefinite === '' &&
  takesGift(mentions[at - 1]) &&
  isCreature(getSubjectId(mentions[at]));

const takesObject = (word?: IdeaMention) =>
  isLink(word) || getActionRecipe(getAction(word)).item !== undefined;

/** An affix on a subject may be the "and" or "with" that sets it apart. */
const canBeHalf = (mention: IdeaMention) =>
  isThing(mention) &&
  !(isSubject(mention) && mention.hasAffix) &&
  !is('and', 'beside', 'hostFirst')(mention) &&
  !isEmoji(mention.words[0]);

/** A "duck pond" is none: it is a duck in its setting. */
export const isCompound = (first: IdeaMention, second: IdeaMention) =>
  canBeHalf(first) &&
  canBeHalf(second) &&
  !is('setting')(second) &&
  !second.words[0].afterPunctuation;

function pickModifier(first: IdeaMention, second: IdeaMention, language: Language) {
  const face = [first, second].find(isFace);
  if (face) return face;
  if (is('mood')(first) || isGeneralWordFor(first, second)) return first;
  if (isGeneralWordFor(second, first) || isNameOrCostume(first, second)) return second;
  if (is('famous')(first) || (canMixInto(second, first) && !findMix(first))) return second;
  if (is('famous')(second) || (canMixInto(first, second) && !findMix(second))) return first;
  return getGrammar(language).compoundHeadComesLast ? first : second;
}

function canMixInto(modifier: IdeaMention, head: IdeaMention) {
  const mix = findMix(modifier);
  if (!mix) return false;
  return KINDS.patterns.includes(mix) || (isCreature(getSubjectId(head)) && !isRelative(head));
}

/** The second word of "my rabbit Cookie", "a penguin wizard" or "a pirate lady". */
function isNameOrCostume(first: IdeaMention, second: IdeaMention) {
  if (isRelative(first) || !isCreature(getSubjectId(first))) return false;
  return namesOneOf('pets')(first) || namesOneOf('roles')(second) || isRelative(second);
}

function resolveModifier(modifier: IdeaMention, head: IdeaMention): IdeaMention {
  const subject = getSubjectId(modifier);
  if (!subject) return modifier;
  // Nothing is left out of a "puppy dog", a "rose flower" or a "mummy bear".
  const isRepeated = subject === getSubjectId(head) || isGeneralWordFor(modifier, head);
  const isWhoItIs =
    isRelative(modifier) && isCreature(getSubjectId(head)) && passesFor(modifier, head);
  if (isRepeated || isWhoItIs || isFace(modifier)) return markAsFiller(modifier);

  const mix = findMix(modifier);
  if (mix && canMixInto(modifier, head)) return markAs(modifier, { kind: 'accessory', id: mix });
  const otherSense = dropMeanings(modifier, 'subject', 'near', 'part', 'parent', 'peers');
  return otherSense.meanings.length > 0
    ? otherSense
    : markAs(modifier, { kind: 'omitted', id: subject });
}

/** "Grandma's cat" is a cat. So is "a witch's cat", but there the note names the witch. */
export function dropOwners(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map((mention, at) => {
    const [next, ...later] = mentions.slice(at + 1);
    const owned = later.find(each => isThing(each) || !(is('fillers')(each) || isTwist(each)));
    const owner = getSubjectId(mention);
    if (!owner || !owned || !isPossessive(next) || !isThing(owned) || isPartOfAnyCreature(owned))
      return mention;
    return isRelative(mention)
      ? markAsFiller(mention)
      : markAs(mention, { kind: 'omitted', id: owner });
  });
}
