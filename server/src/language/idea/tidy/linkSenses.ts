import { isEqual, sum, takeWhile } from 'es-toolkit';
import type { Language } from '../../../../../common/languages';
import { isCreature, isInGroup } from '../../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../../sketchbook/library/subjects';
import { getActionRecipe } from '../../../sketchbook/scene/figure/recipes';
import type { ItemUse } from '../../../sketchbook/scene/idea';
import {
  isPairRelation,
  getRelationRecipe,
  type Relation,
} from '../../../sketchbook/scene/relations/relationTable';
import { readSceneCount } from '../counts';
import {
  addMeaning,
  dropMeanings,
  getAction,
  getRelation,
  getSubjectId,
  getUse,
  is,
  isLink,
  isNoun,
  isSubject,
  markAs,
  markAsUndrawnLink,
  type IdeaMention,
  type Kind,
} from '../mentions';
import { findObjectLink, splitNounGroups, type NounGroup, type Sentence } from '../nounGroups';
import { KINDS } from '../tables';

/** On the sketchbook's scale of 1 to 5. A child flies a kite by hand, and an aeroplane from inside. */
const LARGEST_TOY_SIZE = 2;

/** A verb may be in several lists. What follows it decides which of them is meant. */
export function chooseLinkSenses(mentions: IdeaMention[], language: Language): IdeaMention[] {
  if (!mentions.some(is('relation', 'use'))) return mentions;
  const sentence = { mentions, groups: splitNounGroups(mentions, language), language };
  return mentions.map((word, at) => {
    if (isOnlyFuture(word, mentions.at(at + 1))) return dropMeanings(word, 'relation');
    const group = sentence.groups.find(({ links }) => links.includes(word));
    if (!group) return word;
    const object = word === findObjectLink(group) ? group.object : undefined;
    // A verb that comes last seems to have its own doers as its object: "two otters hands hold".
    const isDoer = is('relation')(word) && isEqual(mentions.filter(isNoun), [object]);
    if (!object || isDoer || is('setting')(object))
      return chooseWithoutObject(word, group, sentence);
    const subject = getSubjectId(object);
    return subject ? chooseByObject(word, subject, group) : word;
  });
}

/** "Going to Mars" leads somewhere, but "going to be a dog" does not. */
const isOnlyFuture = (word: IdeaMention, next?: IdeaMention) =>
  getRelation(word) === 'goTo' && is('fillers')(word) && is('beside')(word) && !isSubject(next);

/** "…and a dog chasing it" and "…and a dog hugging" are about a figure that was named before. */
function chooseWithoutObject(link: IdeaMention, group: NounGroup, sentence: Sentence) {
  const relation = getRelation(link);
  const hasPronoun = endsInPronoun(link, group);
  // "Eating it" is not just having a meal.
  if (!relation) return hasPronoun ? dropMeanings(link, 'action') : link;
  const pointsBack = KINDS.relations.mutual.includes(relation) || hasPronoun;
  return pointsBack && hasSeveralFigures(sentence) ? markAsHostFirst(link, relation) : link;
}

/** "Chasing her" does, but not "chasing her ball". */
function endsInPronoun(link: IdeaMention, { mentions }: NounGroup) {
  const phrase = [
    link,
    ...takeWhile(mentions.slice(mentions.indexOf(link) + 1), word => !isLink(word)),
  ];
  return phrase.some(is('them')) && !phrase.some(isNoun);
}

function hasSeveralFigures({ mentions, language }: Sentence) {
  const counts = mentions.filter(isSubject).map(noun => readSceneCount(noun, mentions, language));
  return sum(counts) > 1;
}

function chooseByObject(link: IdeaMention, object: string, group: NounGroup) {
  const relation = getRelation(link);
  const use = getUse(link);
  // Mum is not inside anyone in "Mum driving me".
  if (relation === 'in' && isInGroup('relatives', object)) return markAsUndrawnLink(link);
  if (relation === 'in' && is('hostFirst')(link)) return keepInside(link, object);
  // Those who share a bed are both in it.
  if (getRelation(link, 'hostFirst') === 'give' && isLargeThing(object))
    return markAs(link, { kind: 'relation', id: 'in' });
  if (relation && (!use || suitsRelation(relation, object))) return keepRelation(link, relation);
  if (!use || getActionRecipe(getAction(link)).item) return dropMeanings(link, 'relation');
  // The cat is no item in "carrying a cat on his head".
  if (group.mentions.some(isPlaceOnDoer)) return markAs(link, { kind: 'with', id: 'with' });
  if (!canBeItem(object, use)) return markAsUndrawnLink(link);
  // Whoever eats a pear needs no meal as well.
  return use === 'eat' ? dropMeanings(link, 'relation', 'action') : dropMeanings(link, 'relation');
}

/** "In" a flower may be drawn as on it, but "inside" it may not. */
function keepInside(link: IdeaMention, host: string) {
  const inside = dropMeanings(link, 'hostFirst');
  const isDrawnOnTop = isInGroup('seats', host) || isInGroup('animals', host);
  return isDrawnOnTop ? addMeaning(inside, 'undrawnDetail') : inside;
}

const isLargeThing = (subject: string) =>
  !isCreature(subject) && loadSubject(subject).size > LARGEST_TOY_SIZE;

const isPlaceOnDoer = (word: IdeaMention) =>
  is('hostFirst')(word) && !isNoun(word) && !isLink(word);

function markAsHostFirst(link: IdeaMention, relation: Relation) {
  const { meanings } = dropMeanings(keepRelation(link, relation), 'relation', 'beside', 'with');
  return markAs(link, ...meanings, { kind: 'hostFirst', id: relation });
}

/** One plays with a friend, or with a ball. One flies a rocket, or a kite. */
const suitsRelation = (relation: Relation, subject: string) =>
  isPairRelation(relation) ? isCreature(subject) : loadSubject(subject).size > LARGEST_TOY_SIZE;

/** The scene makes a chaser run and a lover smile, so the verb need not ask for those as well. */
function keepRelation(link: IdeaMention, relation: Relation) {
  const otherSenses: Kind[] = is('use')(link) ? ['use', 'undrawnDetail'] : [];
  const isPosed = getAction(link) === getRelationRecipe(relation).guest.action;
  if (isPosed || KINDS.relations.mutual.includes(relation)) otherSenses.push('action');
  if (isPairRelation(relation)) otherSenses.push('mood');
  return dropMeanings(link, ...otherSenses);
}

/** An animal is no toy, and "a dog nibbling a boy" must not have the boy in its mouth. */
function canBeItem(subject: string, use: ItemUse) {
  if (use === 'play') return !isCreature(subject);
  return use === 'hold' || !isInGroup('relatives', subject);
}
