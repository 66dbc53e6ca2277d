import type { Language } from '../../../../../common/languages';
import { isCreature } from '../../../sketchbook/library/subjectGroups';
import { orderHeadFirst } from '../../words/grammar';
import { getSubjectId, is, isLink, type IdeaMention } from '../mentions';
import { findGroup, splitNounGroups } from '../nounGroups';

/** "A robot dancing with a cat" is a robot dancing with a dancing cat. */
export function shareActionWithCompany(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const ordered = orderHeadFirst(mentions, language);
  const at = ordered.findIndex(
    (word, index) => is('action')(word) && !isLink(word) && is('with')(ordered[index + 1]),
  );
  if (at < 0) return mentions;

  const companion = findGroup(ordered[at + 1], splitNounGroups(mentions, language))?.object;
  if (!companion || !isCreature(getSubjectId(companion))) return mentions;
  return mentions.toSpliced(mentions.indexOf(companion), 0, { ...ordered[at] });
}
