import { getRelation, getUse, is, isThing, type IdeaMention } from './mentions';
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

function isShown(link: IdeaMention, object: IdeaMention | undefined) {
  const relation = getRelation(link);
  const { prepositions, withSettings } = KINDS.relations;
  if (relation && prepositions.includes(relation)) return true;
  if (is('setting')(object)) return relation !== undefined && withSettings.includes(relation);
  // A thing that cannot be drawn is named in the note, which says enough.
  if (isThing(object) || is('omitted')(object)) return true;
  return getUse(link) === 'hold' && is('accessory')(object);
}
