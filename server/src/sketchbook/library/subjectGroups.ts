import kinds from '../../../sketchbook/tables/kinds.json' with { type: 'json' };
import { subjects } from './subjects';

export type SubjectGroup = keyof typeof kinds.groups;

/** Each member is a subject, or a folder of subjects with a slash after its name. */
export function isAmong(members: string[], subject: string | undefined) {
  if (!subject) return false;
  return members.includes(subject) || members.includes(`${subjects.getGroup(subject)}/`);
}

export const isInGroup = (group: SubjectGroup, subject: string | undefined) =>
  isAmong(kinds.groups[group], subject);

/** A person or an animal, which can wear and hold things as a house cannot. */
export const isCreature = (subject: string | undefined) =>
  isInGroup('animals', subject) || isInGroup('people', subject);
