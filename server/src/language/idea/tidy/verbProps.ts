import { takeWhile } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { orderHeadFirst } from '../../words/grammar';
import { namesOneOf } from '../kinds';
import {
  dropMeanings,
  getId,
  getSubjectId,
  is,
  isLink,
  isNoun,
  isUnknown,
  keepMeanings,
  markAs,
  type IdeaMention,
} from '../mentions';

/** A link that is also in a subject's `soundsLike`. */
export const isVerbWithProp = (mention: IdeaMention) =>
  isLink(mention) && is('soundsLike')(mention);

const canBeObject = (word: IdeaMention) =>
  (isNoun(word) || isUnknown(word) || is('undrawnDetail', 'soundsLike')(word)) &&
  !is('setting')(word);

/** "A dog surfing" is a dog on a surfboard, unless it says what the dog is surfing on. */
export function addVerbProps(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(isVerbWithProp)) return mentions;
  const ordered = orderHeadFirst(mentions, language);
  const withProps = ordered.flatMap((mention, at) => {
    const prop = getId(mention, 'soundsLike');
    if (!prop || !isVerbWithProp(mention)) return mention;

    // "On the roof" needs no house in "a barn with a hen on the roof".
    if (is('hostFirst')(mention) && ordered.slice(0, at).some(is('with')))
      return keepMeanings(mention, 'hostFirst');

    const verb = dropMeanings(mention, 'soundsLike', 'hostFirst');
    // One may surf on a whale, but "drinking on a whale" still needs its cup.
    const endsReach = (word: IdeaMention) =>
      is('and', 'with', 'beside')(word) || (is('use')(verb) && isLink(word));
    const hasObject = takeWhile(ordered.slice(at + 1), word => !endsReach(word)).some(canBeObject);
    const isNamed = ordered.some(word => getSubjectId(word) === prop);
    // "A bus driving" needs no car.
    const movesByItself = ordered.slice(0, at).some(namesOneOf('vehicles'));
    if (hasObject || isNamed || movesByItself) return verb;
    return [verb, markAs(mention, { kind: 'subject', id: prop })];
  });
  return orderHeadFirst(withProps, language);
}
