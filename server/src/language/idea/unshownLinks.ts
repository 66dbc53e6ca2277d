import { takeWhile } from 'es-toolkit';
import {
  getRelation,
  getUse,
  is,
  isLink,
  isNoun,
  isOnlyPart,
  isThing,
  type IdeaMention,
} from './mentions';
import { findObjectLink, type NounGroup } from './nounGroups';
import { KINDS } from './tables';

/** The verbs that have nothing to show them by: "a dog pulling", "a cat licking its tail". */
export function listUnshownLinks(groups: NounGroup[], mainNoun: IdeaMention) {
  return groups.flatMap(group => {
    // In "a talking dog", the dog is not the one that is talked to.
    const objectLink = group.object === mainNoun ? undefined : findObjectLink(group);
    const verbs = group.links
      .filter(link => is('relation', 'use')(link) && !is('mood', 'action', 'with')(link))
      .filter(link => !isShown(link, link === objectLink ? group.object : undefined));
    // A setting cannot be a guest: "a snail with a city on its back".
    const lacksGuest = group.links.some(is('with')) && group.nouns.every(is('setting'));
    return lacksGuest && group.object
      ? [...verbs, ...group.mentions.filter(is('hostFirst'))]
      : verbs;
  });
}

/** Nothing else is there in "a turtle on its back", so it asks for a pose that no drawing has. */
export function listUnshownPoses(mentions: IdeaMention[]) {
  if (mentions.filter(word => isNoun(word) && !is('setting')(word)).length > 1) return [];
  return mentions.filter(word => getRelation(word, 'hostFirst') === 'on' && !isLink(word));
}

/** No action can be done to a setting or a part: "painting the sky", "eating a tail". */
export function listUnshownActions(mentions: IdeaMention[]) {
  return mentions.filter((verb, at) => {
    if (!is('action')(verb) || is('beside', 'setting')(verb)) return false;
    const later = mentions.slice(at + 1);
    const beforeObject = takeWhile(later, word => isDeterminer(word) || is('size')(word));
    const object = later.at(beforeObject.length);
    // With no "the", "dancing outside" only says where.
    const takesObject = is('use')(verb) || beforeObject.some(isDeterminer);
    if (!object || !takesObject || is('action')(object)) return false;
    return (is('setting')(object) || isOnlyPart(object)) && !isShown(verb, object);
  });
}

const isDeterminer = (word: IdeaMention) =>
  is('definite', 'indefinite', 'its', 'my')(word) && !isLink(word);

function isShown(link: IdeaMention, object: IdeaMention | undefined) {
  const relation = getRelation(link);
  const { prepositions, withSettings } = KINDS.relations;
  if (relation && prepositions.includes(relation)) return true;
  if (is('setting')(object)) return relation !== undefined && withSettings.includes(relation);
  // A thing that cannot be drawn is named in the note, which says enough.
  if (isThing(object) || is('omitted')(object)) return true;
  return getUse(link) === 'hold' && is('accessory')(object);
}
