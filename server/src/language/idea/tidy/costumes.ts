import { findSubjectEntry, isInGroup, isRelative } from '../kinds';
import { getSubjectId, is, isSubject, markAs, type IdeaMention } from '../mentions';
import { KINDS } from '../tables';

/** "Me dressed as a pirate" is drawn as a pirate, but "me dressed as a banana" is still a child. */
export function resolveCostumes(mentions: IdeaMention[]): IdeaMention[] {
  const at = mentions.findIndex(is('dressedAs'));
  if (at < 1 || !(is('me')(mentions[at - 1]) || isRelative(mentions[at - 1]))) return mentions;
  const costume = mentions.slice(at + 1).find(isSubject);
  const subject = getSubjectId(costume);
  if (!costume || !subject || isInGroup('people', subject)) return mentions;

  const mix = findSubjectEntry(KINDS.mixes, costume);
  const worn = markAs(
    costume,
    mix ? { kind: 'accessory', id: mix } : { kind: 'omitted', id: subject },
  );
  return mentions
    .with(at, markAs(mentions[at], { kind: 'with', id: 'with' }))
    .with(mentions.indexOf(costume), worn);
}
