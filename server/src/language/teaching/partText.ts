import type { Language } from '../../../../common/languages';
import { parsePartKey } from '../../../../common/parts';
import { isInGroup } from '../../sketchbook/library/subjectGroups';
import { subjects } from '../../sketchbook/library/subjects';
import { loadTexts, lookUp } from '../text/texts';

/** Only a part that comes in twos or more has the labels beside its name. */
export type PartText = { name: string } & Partial<
  Record<'one' | 'other' | 'next' | 'both', string>
>;

/** Some languages have another word for an animal's legs or mouth than for a person's. */
type PartEntry = PartText & { ofAnimal?: PartText };

/** Nothing for a part that the table does not know, which a language model may draw. */
export function findPartText(
  { part = '', subject = '' }: { part?: string; subject?: string },
  language: Language,
): PartText | undefined {
  const parts = loadTexts(language, 'parts');
  const { name } = parsePartKey(part);
  if (!Object.hasOwn(parts, name)) return undefined;

  const entry = lookUp<PartEntry>(parts, name);
  const isAnimal =
    subjects.has(subject) &&
    isInGroup('animals', subject) &&
    !isInGroup('shapedLikePeople', subject);
  return isAnimal && entry.ofAnimal ? entry.ofAnimal : entry;
}
