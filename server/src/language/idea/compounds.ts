import type { Language } from '../../../../common/languages';
import { getGrammar } from '../words/grammar';
import { isCharacter, isKindOf, isOneOf } from './kinds';
import { isRelative } from './relatives';
import { markAsFiller, is, isSubject, isThing, getSubjectId, type IdeaMention } from './vocabulary';

const isPet = isOneOf(['cat', 'dog', 'rabbit', 'hamster', 'guineaPig', 'horse', 'fish', 'parrot']);
const isRole = isOneOf([
  'astronaut',
  'ballerina',
  'chef',
  'cowboy',
  'doctor',
  'firefighter',
  'king',
  'knight',
  'ninja',
  'pirate',
  'princess',
  'superhero',
  'witch',
  'wizard',
]);
/** A "baby elephant" is an elephant and a "tiger face" a tiger, in any word order. */
const isAgeOrView = isOneOf(['baby', 'portrait']);

/** An affix on a subject may be the "and" or "with" that sets it apart. */
const canBeHalf = (mention: IdeaMention) =>
  isSubject(mention) ? !mention.hasAffix : is('undrawable')(mention);

/** A "robot dog" is one dog, and a "bus ticket" is no bus at all. */
export function resolveCompounds(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const modifiers = mentions.slice(1).flatMap((second, at) => {
    const first = mentions[at];
    // Where "on" follows its noun, "cat horse on" is two things.
    if (getGrammar(language).mainSubjectComesLast && is('on', 'with')(mentions[at + 2])) return [];
    // A "duck pond" is a duck in its setting.
    if (is('setting')(second)) return [];
    const isCompound = [first, second].every(canBeHalf) && !second.words[0].afterPunctuation;
    return isCompound ? pickModifier(first, second, language) : [];
  });
  return mentions.map(mention => {
    if (!modifiers.includes(mention) || !isSubject(mention)) return mention;
    // Nothing is left out of a "puppy dog" or a "rose flower".
    const isRepeated = mentions.some(
      other =>
        other !== mention &&
        (getSubjectId(other) === getSubjectId(mention) || isKindOf(mention, other)),
    );
    return isRepeated || isAgeOrView(mention) ? markAsFiller(mention) : markAsModifier(mention);
  });
}

function pickModifier(first: IdeaMention, second: IdeaMention, language: Language) {
  const ageOrView = [first, second].find(isAgeOrView);
  if (ageOrView) return ageOrView;
  if (isKindOf(first, second)) return first;
  if (isKindOf(second, first) || isNameOrCostume(first, second)) return second;
  return getGrammar(language).compoundHeadComesLast ? first : second;
}

/** The second word of "my rabbit Cookie", "a penguin wizard" or "a pirate lady". */
function isNameOrCostume(first: IdeaMention, second: IdeaMention) {
  const subject = getSubjectId(first);
  if (!subject || isRelative(first)) return false;
  return isPet(first) || (isCharacter(subject) && (isRole(second) || isRelative(second)));
}

/** "A witch's black cat" is a cat. */
export function dropOwners(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.map((mention, at) => {
    const [next, ...later] = mentions.slice(at + 1);
    const owned = later.find(each => isThing(each) || !is('fillers')(each));
    const isOwner =
      isSubject(mention) && owned && isPossessive(next) && isThing(owned) && !isAgeOrView(owned);
    return isOwner ? markAsFiller(mention) : mention;
  });
}

/** The apostrophe splits the "s" off as a word of its own. */
const isPossessive = ({ words, meanings }: IdeaMention) =>
  words[0].plain === 's' && meanings.length === 0;

const markAsModifier = (mention: IdeaMention): IdeaMention => ({
  ...mention,
  meanings: mention.meanings.filter(({ kind }) => kind !== 'subject' && kind !== 'near'),
});
