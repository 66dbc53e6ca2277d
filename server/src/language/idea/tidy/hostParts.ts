import { isEqual, windowed } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isCreature } from '../../../sketchbook/library/subjectGroups';
import { isPairRelation } from '../../../sketchbook/scene/relations/relationTable';
import { getGrammar } from '../../words/grammar';
import {
  getId,
  getRelation,
  getSubjectId,
  getUse,
  is,
  isFigure,
  isLink,
  isOnlyPart,
  listIds,
  markAs,
  markAsFiller,
  type IdeaMention,
} from '../mentions';
import { findGroup, splitNounGroups, type NounGroup } from '../nounGroups';
import { KINDS } from '../tables';

const HANDS = ['hands', 'paws', 'flippers'];

/** The head only says where the bird is, in "a bird on a cow's head" and "a cow with a bird on its head". */
export function resolveHostParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(isOnlyPart)) return mentions;
  const groups = splitNounGroups(mentions, language);
  const resolved = new Map<IdeaMention, IdeaMention>();
  for (const [at, group] of groups.entries()) {
    const on = group.links.find(link => getId(link, 'relation') === 'on');
    const part = group.nouns.find(isOnlyPart);
    const partId = getId(part, 'part');
    if (at === 0 || !on || !part || !partId) continue;

    const namesHost = group.nouns.some(isFigure);
    if (!namesHost && !bringsGuest(groups[at - 1])) continue;
    const relation = KINDS.placesOnParts[partId] ?? 'on';
    resolved.set(part, markAs(part, { kind: 'hostPart', id: partId }));
    resolved.set(on, markAs(on, { kind: namesHost ? 'relation' : 'hostFirst', id: relation }));
  }
  return mentions.map(mention => resolved.get(mention) ?? mention);
}

/** "A cat with a fish in its mouth" holds the fish. */
export function resolveHoldingParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('relation'))) return mentions;
  const groups = splitNounGroups(mentions, language);
  const resolved = new Map<IdeaMention, IdeaMention>();
  for (const [previous, group] of windowed(groups, 2)) {
    const holds = listIds(group.object, 'part').some(part => KINDS.partsThatHold.includes(part));
    if (!group.object || !holds || !group.links.some(is('relation')) || !bringsGuest(previous))
      continue;

    for (const link of previous.links)
      resolved.set(link, markAs(link, { kind: 'use', id: 'hold' }));
    for (const word of [...group.links, group.object]) resolved.set(word, markAsFiller(word));
  }
  return mentions.map(mention => resolved.get(mention) ?? mention);
}

/** "With an apple in hand" is holding the apple. */
export function resolveInHand(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const inHand = mentions.find(is('inHand'));
  const group = inHand && findGroup(inHand, splitNounGroups(mentions, language));
  const link = group && bringsGuest(group) && group.links.find(is('with'));
  return mentions.map(word => (word === link ? markAs(word, { kind: 'use', id: 'hold' }) : word));
}

/** The "on" of "with a hat on" leads to no noun, so it must not pass for a closing verb. */
export function dropWornOn(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!getGrammar(language).verbMayComeLast) return mentions;
  return mentions.map((word, at) => {
    const next = mentions.at(at + 1);
    const leadsToNoun = next !== undefined && !isLink(next) && !is('and')(next);
    const saysWorn =
      getRelation(word) === 'on' && is('accessory')(mentions[at - 1]) && !leadsToNoun;
    return saysWorn ? markAsFiller(word) : word;
  });
}

/** "A car with a dog inside" has the dog inside it. */
export function resolveLastPreposition(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const last = mentions.at(-1);
  const relation = getRelation(last);
  if (!last || !relation || isPairRelation(relation) || is('soundsLike')(last)) return mentions;
  const [previous, group] = splitNounGroups(mentions, language).slice(-2);
  if (!isEqual(group?.mentions, [last]) || !bringsGuest(previous)) return mentions;
  return mentions.with(-1, markAs(last, { kind: 'hostFirst', id: relation }));
}

/** "With a hen" or "carrying a hen". */
const bringsGuest = ({ links, object }: NounGroup) =>
  object !== undefined &&
  isFigure(object) &&
  links.some(link => is('with')(link) || getUse(link) === 'hold');

/** "Holding a monkey's hand" is holding hands with the monkey. */
export function resolveHeldHands(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const hand = mentions.find(word => listIds(word, 'part').some(id => HANDS.includes(id)));
  const group = hand && findGroup(hand, splitNounGroups(mentions, language));
  const holding = group?.links.find(link => getUse(link) === 'hold');
  if (!holding || !group?.nouns.some(noun => isCreature(getSubjectId(noun)))) return mentions;
  return mentions
    .filter(word => word !== hand)
    .map(word => (word === holding ? markAs(word, { kind: 'relation', id: 'holdHands' }) : word));
}
