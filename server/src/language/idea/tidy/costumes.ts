import { compact, windowed } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { getGrammar, orderHeadFirst } from '../../words/grammar';
import { findSubjectEntry, isGeneralWordFor, isRelative, namesOneOf, passesFor } from '../kinds';
import { getSubjectId, is, isSubject, markAs, type IdeaMention, type Meaning } from '../mentions';
import { KINDS } from '../tables';
import { isCompound } from './compounds';

const isPerson = namesOneOf('people');

/** The "is a" of "my granny is a pirate". */
const isCopula = (word: IdeaMention) => is('wants')(word) && is('indefinite')(word);

/** A "superhero granny" is a granny dressed as a superhero, since our superhero is a young man. */
export function dressRelatives(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const words = mentions.filter(word => !isCopula(word));
  for (const [first, second] of windowed(words, 2)) {
    const [relative, role] = isRelative(first) ? [first, second] : [second, first];
    if (!isRelative(relative) || !isPerson(role) || passesFor(relative, role)) continue;
    // Where the verb comes last, two nouns in a row may be its doer and its object.
    if (getGrammar(language).mainSubjectComesLast || !isCompound(first, second)) continue;
    const cue = markAs(role, { kind: 'dressedAs', id: 'dressedAs' });
    const [start, end] = [first, second].map(word => mentions.indexOf(word));
    return mentions.toSpliced(start, end - start + 1, relative, cue, role);
  }
  return mentions;
}

/** "A pug dressed as a bee" is a pug with stripes and wings. "Me dressed as a pirate" is a pirate. */
export function resolveCostumes(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = orderHeadFirst(mentions, language);
  const at = ordered.findIndex(is('dressedAs'));
  if (at < 1) return mentions;
  const [wearer, cue, ...later] = ordered.slice(at - 1);
  const costume = later.find(isSubject);
  const subject = getSubjectId(costume);
  if (!costume || !subject || !isCostume(costume, wearer)) return mentions;

  // Each piece gets a "with" of its own, so that none seems to describe another.
  const worn = listPieces(costume, subject).flatMap(piece =>
    orderHeadFirst([markAs(cue, { kind: 'with', id: 'with' }), markAs(costume, piece)], language),
  );
  return mentions.filter(word => word !== cue).flatMap(word => (word === costume ? worn : word));
}

function listPieces(costume: IdeaMention, subject: string): Meaning[] {
  const mix = findSubjectEntry(KINDS.mixes, costume);
  const accessories = findSubjectEntry(KINDS.costumes, costume) ?? compact([mix]);
  if (accessories.length === 0) return [{ kind: 'omitted', id: subject }];
  return accessories.map(id => ({ kind: 'accessory', id }));
}

/** Nobody dresses up in "a bird that is a flamingo". */
function isCostume(costume: IdeaMention, wearer: IdeaMention) {
  if (is('me')(wearer)) return !isPerson(costume);
  if (isRelative(wearer)) return !isPerson(costume) || !passesFor(wearer, costume);
  return isSubject(wearer) && !isGeneralWordFor(wearer, costume) && !isRelative(costume);
}
