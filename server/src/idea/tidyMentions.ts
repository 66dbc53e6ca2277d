import type { Language } from '../../../common/languages';
import { grammarOf } from '../words/grammar';
import { isUnknownWord } from '../words/phraseBook';
import { subjectMisspeltAs } from './typos';
import { ideaBookFor, idOf, is, isDrawable, isSubject, type IdeaMention } from './vocabulary';

/** What a speaker meant to mention, with the slips and second thoughts of real speech taken out. */
export function mentionsIn(text: string, language: Language): IdeaMention[] {
  const heard = ideaBookFor(language)(text);
  const tidyings = [
    withTyposRead,
    withoutOwnParts,
    withCompounds,
    afterCorrections,
    withoutNegated,
  ];
  return tidyings.reduce((mentions, tidy) => tidy(mentions, language), heard);
}

/** These subjects are also parts of others: "a cat with big eyes" has no eye standing beside it. */
const ALSO_PARTS = ['eye', 'hand', 'portrait', 'feather', 'leaf', 'dress', 'shoe'];

function withoutOwnParts(mentions: IdeaMention[]): IdeaMention[] {
  const isPart = (mention: IdeaMention) =>
    ALSO_PARTS.includes(idOf(mention, 'subject', 'near') ?? '');
  const hasWhole = mentions.some(
    mention => isSubject(mention) && !isPart(mention) && !is('accessory', 'setting')(mention),
  );
  if (!hasWhole || mentions.some(is('correction'))) return mentions;
  return mentions.map(mention =>
    isPart(mention) ? { ...mention, meanings: [{ kind: 'fillers', id: 'fillers' }] } : mention,
  );
}

function withTyposRead(mentions: IdeaMention[], language: Language): IdeaMention[] {
  return mentions.map(mention => {
    const id = isUnknownWord(mention) && subjectMisspeltAs(mention.words[0].plain, language);
    return id ? { ...mention, meanings: [{ kind: 'subject', id }] } : mention;
  });
}

/** A "tiger shark" is one shark, and a "puppy dog" one dog. */
function withCompounds(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const towardsHead = grammarOf(language).compoundHeadComesLast ? 1 : -1;
  return mentions.flatMap((mention, at) => {
    const head = mentions[at + towardsHead];
    const isModifier =
      [mention, head].every(half => isSubject(half) && !half.hasAffix) &&
      !mentions[Math.max(at, at + towardsHead)].words[0].afterPunctuation;
    if (!isModifier) return mention;
    if (idOf(mention, 'subject', 'near') === idOf(head, 'subject', 'near')) return [];
    const meanings = mention.meanings.filter(({ kind }) => kind !== 'subject' && kind !== 'near');
    return { ...mention, meanings };
  });
}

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

/** Drops the cat from "a dog, not a cat". */
function withoutNegated(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = grammarOf(language).mainSubjectComesLast ? mentions.toReversed() : mentions;
  const negated = ordered.flatMap((mention, at) =>
    is('negation')(mention)
      ? (ordered.slice(at + 1).find(next => isDrawable(next) || isUnknownWord(next)) ?? [])
      : [],
  );
  const kept = mentions.filter(mention => !negated.includes(mention));
  return kept.some(isDrawable) ? kept : mentions;
}
