import type { Language } from '../../../common/languages';
import { grammarOf, headFirst } from '../words/grammar';
import { isUnknownWord } from '../words/phraseBook';
import { withFamily, withoutOnlookers } from './relatives';
import { subjectMisspeltAs } from './typos';
import {
  ideaBookFor,
  is,
  isDrawable,
  isFigure,
  isSubject,
  meaning,
  subjectIn,
  type IdeaMention,
} from './vocabulary';

/** What a speaker meant to mention, with the slips and second thoughts of real speech taken out. */
export function mentionsIn(text: string, language: Language): IdeaMention[] {
  const heard = ideaBookFor(language)(text);
  const tidyings = [
    withTyposRead,
    withoutOwnParts,
    withCompounds,
    afterCorrections,
    withoutNegated,
    withoutOnlookers,
    withFamily,
  ];
  return tidyings.reduce((mentions, tidy) => tidy(mentions, language), heard);
}

/** These subjects are also parts of others: "a cat with big eyes" has no eye standing beside it. */
const ALSO_PARTS = ['eye', 'hand', 'portrait', 'feather', 'leaf', 'dress', 'shoe'];

function withoutOwnParts(mentions: IdeaMention[]): IdeaMention[] {
  const isPart = (mention: IdeaMention) => ALSO_PARTS.includes(subjectIn(mention) ?? '');
  const hasWhole = mentions.some(mention => isFigure(mention) && !isPart(mention));
  if (!hasWhole || mentions.some(is('correction'))) return mentions;
  return mentions.map(mention => (isPart(mention) ? asFiller(mention) : mention));
}

function withTyposRead(mentions: IdeaMention[], language: Language): IdeaMention[] {
  // After a clear subject, an unknown word is more likely a word we lack than a slip.
  return mentions.map((mention, at) => {
    const id =
      isUnknownWord(mention) &&
      !mentions.slice(0, at).some(isFigure) &&
      subjectMisspeltAs(mention.words[0].plain, language);
    return id ? meaning('subject', id, mention) : mention;
  });
}

/** A "robot dog" is one dog, and a "baby elephant" one elephant in any word order. */
function withCompounds(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const modifiers = mentions.slice(1).flatMap((second, at) => {
    const halves = [mentions[at], second];
    // Where "on" follows its noun, "cat horse on" is two things.
    if (grammarOf(language).mainSubjectComesLast && is('on', 'with')(mentions[at + 2])) return [];
    if (
      second.words[0].afterPunctuation ||
      !halves.every(half => isSubject(half) && !half.hasAffix)
    )
      return [];
    return (
      halves.find(half => subjectIn(half) === 'baby') ??
      halves[grammarOf(language).compoundHeadComesLast ? 0 : 1]
    );
  });
  return mentions.map(mention => {
    if (!modifiers.includes(mention)) return mention;
    // Nothing is left out of a "puppy dog".
    const isRepeated = mentions.some(
      other => other !== mention && subjectIn(other) === subjectIn(mention),
    );
    if (isRepeated || subjectIn(mention) === 'baby') return asFiller(mention);
    return {
      ...mention,
      meanings: mention.meanings.filter(({ kind }) => kind !== 'subject' && kind !== 'near'),
    };
  });
}

const asFiller = (mention: IdeaMention) => meaning('fillers', 'fillers', mention);

/** In "a kitty, no wait, a bunny", what follows the correction replaces its own kind. */
function afterCorrections(mentions: IdeaMention[]): IdeaMention[] {
  return mentions.filter((mention, at) => {
    const later = mentions.slice(at + 1);
    const correction = later.findIndex(is('correction'));
    const replacements = correction < 0 ? [] : later.slice(correction + 1);
    const kinds = [isSubject, is('setting'), is('accessory'), is('two', 'three', 'many')];
    return !kinds.some(isKind => isKind(mention) && replacements.some(isKind));
  });
}

/** Drops the cat from "a dog, not a cat", and the biscuit from "a dog called Biscuit". */
function withoutNegated(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = headFirst(mentions, language);
  const negated = ordered.flatMap((mention, at) =>
    is('negation', 'named')(mention)
      ? (ordered.slice(at + 1).find(next => isDrawable(next) || isUnknownWord(next)) ?? [])
      : [],
  );
  const kept = mentions.filter(
    mention =>
      !negated.some(
        other => other === mention || (isSubject(other) && subjectIn(other) === subjectIn(mention)),
      ),
  );
  return kept.some(isDrawable) ? kept : mentions;
}
