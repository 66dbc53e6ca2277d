import type { Language } from '../../../../../common/languages';
import { getId, is, isFigure, isOnlyPart, markAs, type IdeaMention } from '../mentions';
import { splitNounGroups, type NounGroup } from '../nounGroups';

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

const bringsGuest = ({ links, object }: NounGroup) =>
  object !== undefined && isFigure(object) && links.some(is('with'));
