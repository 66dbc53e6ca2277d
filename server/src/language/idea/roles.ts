import { loadSubject } from '../../sketchbook/library/subjects';
import { ITEM_USES, type ItemUse } from '../../sketchbook/scene/idea';
import { RELATIONS, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { hasPart, isCreature, isInGroup, isPartOfAnyCreature, isRelative } from './kinds';
import { getId, getSubjectId, is, type IdeaMention } from './mentions';

/** On the sketchbook's scale of 1 to 5. A child flies a kite by hand, and an aeroplane from inside. */
const LARGEST_TOY_SIZE = 2;
/** On the same scale. Apples decorate a tree, and a house stands beside it. */
const LARGEST_DECORATION_SIZE = 2;

/**
 * What a noun is in the picture. A `host` is the bed of "a cat on a bed". A `gesture` is the paw of
 * "a cat licking its paw", which is drawn, but not doing that.
 */
export type Role =
  | { kind: 'figure'; subject: string }
  | { kind: 'host'; subject: string; relation: Relation }
  | { kind: 'item'; subject: string; use: ItemUse }
  | { kind: 'accessory'; id: string }
  | { kind: 'setting'; id: string }
  | { kind: 'drawnPart' }
  | { kind: 'gesture' }
  | { kind: 'missing' };

type Context = {
  /** The subject that the noun would belong to. */
  owner: string;
  /** The links that lead to the noun, nearest first. */
  links: IdeaMention[];
  /** The idea only lists things, as in "a butterfly and a flower". */
  isPlainList: boolean;
  /** The owner has an accessory, so "on its head" only says where that goes. */
  wearsSomething: boolean;
};

export function chooseRole(noun: IdeaMention, context: Context): Role {
  const setting = getId(noun, 'setting');
  if (setting) return { kind: 'setting', id: setting };
  const subject = getSubjectId(noun);
  return subject ? chooseSubjectRole(noun, subject, context) : chooseDetailRole(noun, context);
}

function chooseSubjectRole(
  noun: IdeaMention,
  subject: string,
  { owner, links, isPlainList }: Context,
): Role {
  if (isPlainList || isEatenPerson(noun, links)) return { kind: 'figure', subject };
  const { relation, use } = readLink(links, subject);
  if (relation) return { kind: 'host', subject, relation };
  if (use === 'play' && isCreature(subject)) return { kind: 'figure', subject };
  if (use === 'play' || use === 'eat') return { kind: 'item', subject, use };
  if (links.some(is('beside')) || isTooBigToHug(subject, owner, links))
    return { kind: 'figure', subject };

  const accessory = getId(noun, 'accessory');
  if (accessory && isCreature(owner)) return { kind: 'accessory', id: accessory };
  if (use) return { kind: 'item', subject, use };
  if (hasPart(owner, noun)) return { kind: 'drawnPart' };
  if (links.length > 0 && canDecorate(subject, owner)) return { kind: 'missing' };
  return { kind: 'figure', subject };
}

/** "A dog licking a boy" must not be drawn with the boy in its mouth. */
export const isEatenPerson = (noun: IdeaMention, links: IdeaMention[]) =>
  isRelative(noun) && links.some(link => getId(link, 'use') === 'eat');

/** "Hugging" is drawn as holding a teddy, but as standing beside Mum. */
const isTooBigToHug = (subject: string, owner: string, links: IdeaMention[]) =>
  links.some(is('undrawnDetail')) &&
  isCreature(subject) &&
  loadSubject(subject).size >= loadSubject(owner).size;

/** The mushrooms of "a pizza with mushrooms" belong on the pizza, where no scene can put them. */
const canDecorate = (subject: string, owner: string) =>
  isInGroup('decorated', owner) &&
  subject !== owner &&
  !isCreature(subject) &&
  loadSubject(subject).size <= LARGEST_DECORATION_SIZE;

function readLink(links: IdeaMention[], object: string): { relation?: Relation; use?: ItemUse } {
  const link = links.find(is('relation', 'use'));
  const relation = RELATIONS.find(id => id === getId(link, 'relation'));
  const use = ITEM_USES.find(id => id === getId(link, 'use'));
  if (!relation || !use) return { relation, use };
  return loadSubject(object).size <= LARGEST_TOY_SIZE ? { use } : { relation };
}

function chooseDetailRole(noun: IdeaMention, { owner, links, wearsSomething }: Context): Role {
  if (isCreature(owner) && isPartOfAnyCreature(noun)) {
    const isDoneWith = links.some(is('use', 'relation')) && !links.some(is('with'));
    return { kind: isDoneWith && !wearsSomething ? 'gesture' : 'drawnPart' };
  }
  const accessory = getId(noun, 'accessory');
  if (accessory) return { kind: 'accessory', id: accessory };
  return { kind: hasPart(owner, noun) ? 'drawnPart' : 'missing' };
}
