import { compact } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isInGroup } from '../../../sketchbook/library/subjectGroups';
import { orderHeadFirst } from '../../words/grammar';
import { findSubjectEntry, isGeneralWordFor, isRelative } from '../kinds';
import { getSubjectId, is, isSubject, markAs, type IdeaMention, type Meaning } from '../mentions';
import { KINDS } from '../tables';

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
  if (is('me')(wearer) || isRelative(wearer)) return !isInGroup('people', getSubjectId(costume));
  return isSubject(wearer) && !isGeneralWordFor(wearer, costume) && !isRelative(costume);
}
