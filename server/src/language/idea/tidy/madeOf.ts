import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { is, isLink, isNoun, listIds, markAs, type IdeaMention, type Meaning } from '../mentions';
import { KINDS } from '../tables';

/** "A car made of chocolate" is one brown car, and the note says “made of chocolate”. */
export function resolveMadeOf(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = orderHeadFirst(mentions, language);
  const cue = ordered.find(is('madeOf'));
  if (!cue) return mentions;
  const next = ordered.slice(ordered.indexOf(cue) + 1).find(word => isNoun(word) || isLink(word));
  const material = next && isNoun(next) ? next : undefined;

  const colours = listIds(material, 'subject', 'near', 'soundsLike', 'setting')
    .flatMap(id => KINDS.materialColours[id] ?? [])
    .map((id): Meaning => ({ kind: 'colour', id }));
  const entry = mentions
    .filter(word => word === cue || word === material)
    .map(word => word.entry)
    .join(' ');
  const detail = markAs(
    { ...cue, entry },
    { kind: 'undrawnDetail', id: 'undrawnDetail' },
    ...colours,
  );
  return mentions.filter(word => word !== material).map(word => (word === cue ? detail : word));
}
