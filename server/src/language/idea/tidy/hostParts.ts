import { windowed } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import {
  getId,
  is,
  isFigure,
  isOnlyPart,
  listIds,
  markAs,
  markAsFiller,
  type IdeaMention,
} from '../mentions';
import { splitNounGroups, type NounGroup } from '../nounGroups';
import { KINDS } from '../tables';

/** The head only says where the bird is, in "a bird on a cow's head" and "a cow with a bird on its head". */
export function resolveHostParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
  const groups = splitNounGroups(mentions, language);
  const resolved = new Map<IdeaMention, IdeaMention>();
  for (const [at, group] of groups.entries()) {
    const on = group.links.find(link => getId(link, 'relation') === 'on');
    const part = group.nouns.find(isOnlyPart);
    const partId = getId(part, 'part');
    if (at === 0 || !on || !part || !partId) continue;

    const namesHost = group.nouns.some(isFigure);
    if (!namesHost && !bringsGuest(groups[at - 1])) continue;
    resolved.set(part, markAs(part, { kind: 'hostPart', id: partId }));
    if (!namesHost) resolved.set(on, markAs(on, { kind: 'hostFirst', id: 'on' }));
  }
  return mentions.map(mention => resolved.get(mention) ?? mention);
}

/** "A cat with a fish in its mouth" holds the fish. */
export function resolveHoldingParts(mentions: IdeaMention[], language: Language): IdeaMention[] {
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

const bringsGuest = ({ links, object }: NounGroup) =>
  object !== undefined && isFigure(object) && links.some(is('with'));
