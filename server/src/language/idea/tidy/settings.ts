import type { Language } from '../../../../../common/languages';
import { matchMentions } from '../matchMentions';
import {
  dropMeanings,
  getAction,
  getRelation,
  is,
  isLink,
  isNoun,
  markAs,
  type IdeaMention,
} from '../mentions';
import { findGroup, findObjectLink, splitNounGroups } from '../nounGroups';

/** A mountain that is climbed or stood on top of is a host, and not the view behind. */
export function resolveClimbedSettings(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const place = mentions.find(word => is('setting')(word) && is('subject')(word));
  const group = place && findGroup(place, splitNounGroups(mentions, language));
  const link = group && findObjectLink(group);
  if (!link || group.object !== place) return mentions;
  const relation = getRelation(link);
  // With no "a" or "the", "on" may be how a language says "in the mountains".
  const isOnTop = relation === 'on' && group.mentions.some(is('indefinite', 'definite'));
  if (!isOnTop && relation !== 'climb') return mentions;
  return mentions.with(mentions.indexOf(place), dropMeanings(place, 'setting'));
}

/** It is the forest that is spooky in "a girl in a spooky forest", and no setting has a mood. */
export function resolveSettingMoods(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('setting'))) return mentions;
  const adjectives = splitNounGroups(mentions, language).flatMap(({ object, mentions: words }) =>
    object && is('setting')(object)
      ? words.slice(words.findIndex(isLink), words.indexOf(object))
      : [],
  );
  return mentions.map(word =>
    adjectives.includes(word) && is('mood')(word) && !isLink(word) && !isNoun(word)
      ? markAs(word, { kind: 'undrawnDetail', id: 'undrawnDetail' })
      : word,
  );
}

/** A bath shows "floating in" it. Space does not, so there the verb is an action of its own. */
export function restorePlaceVerbs(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (mentions.some(is('action', 'use')) || !mentions.some(is('relation'))) return mentions;
  const hostless = splitNounGroups(mentions, language)
    .filter(({ object }) => !object || is('setting')(object))
    .flatMap(({ links }) => links.filter(link => is('relation')(link) && !is('mood')(link)));
  return mentions.map(link => {
    if (!hostless.includes(link)) return link;
    const [verb] = matchMentions(link.words[0].exact, language);
    const action = getAction(verb);
    return action ? markAs(link, ...link.meanings, { kind: 'action', id: action }) : link;
  });
}
