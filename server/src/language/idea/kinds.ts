import {
  isAmong,
  isCreature,
  isInGroup,
  type SubjectGroup,
} from '../../sketchbook/library/subjectGroups';
import { loadSubject } from '../../sketchbook/library/subjects';
import { getAction, getSubjectId, listIds, type IdeaMention } from './mentions';
import { KINDS } from './tables';

export const namesOneOf = (group: SubjectGroup) => (mention: IdeaMention) =>
  isInGroup(group, getSubjectId(mention));

export const isRelative = namesOneOf('relatives');

/** What a table of kinds.json holds for the subject that a mention names. */
export function findSubjectEntry<Entry>(table: Record<string, Entry>, mention: IdeaMention) {
  const subject = getSubjectId(mention);
  return subject && subject in table ? table[subject] : undefined;
}

/** "Bird" is also the everyday word for an owl. */
export const isGeneralWordFor = (general: IdeaMention, particular: IdeaMention) =>
  findSubjectEntry(KINDS.kindsOf, general)?.some(id => id === getSubjectId(particular)) ?? false;

/** A princess serves as "my sister the princess", and a pig as "Daddy Pig". Neither looks like a granny. */
export function passesFor(relative: IdeaMention, role: IdeaMention) {
  const subject = getSubjectId(role);
  if (!isInGroup('people', subject)) return !namesOneOf('grandparents')(relative);
  return isRelative(role) || isAmong(findSubjectEntry(KINDS.lookalikes, relative) ?? [], subject);
}

/** It is the snowman that melts in "a dragon melting a snowman". */
export const happensToObject = (verb: IdeaMention) =>
  KINDS.actionsOfObjects.some(action => action === getAction(verb));

/** What the subject's drawing says of the part that a mention names, if it shows that part. */
export function findDrawnPart(subject: string, mention: IdeaMention) {
  const named = listIds(mention, 'part', 'pattern', 'unwantedPart');
  return loadSubject(subject)
    .shapes.flatMap(({ part, facts, holds = [] }) => [{ name: part, ...facts }, ...holds])
    .find(({ name }) => name && named.includes(name));
}

export const hasPart = (subject: string, mention: IdeaMention) =>
  findDrawnPart(subject, mention) !== undefined;

export const isPattern = (mention: IdeaMention) =>
  listIds(mention, 'accessory').some(id => KINDS.patterns.includes(id));

/** The scarf of "a pig in a bus with a scarf" is the pig's, but wheels or spots would be the bus's. */
export const canOwn = (subject: string, detail: IdeaMention) =>
  isCreature(subject) || isPattern(detail) || hasPart(subject, detail);

export const isPartOfAnyCreature = (mention?: IdeaMention) =>
  listIds(mention, 'part').some(part => KINDS.partsOfAnyCreature.includes(part));

/** The part that a colour is asked of. "Pink fur" and "a pink stripy cat" colour the whole figure. */
export function findPaintedPart(subject: string, mention: IdeaMention) {
  const named = listIds(mention, 'part');
  if (named.length === 0 || named.some(part => KINDS.partsAllOver.includes(part))) return undefined;
  return findDrawnPart(subject, mention)?.name ?? named[0];
}
