import { memoize } from 'es-toolkit';
import * as z from 'zod';
import { subjects } from '../library/subjects';

const traitAttributes = z
  .object({ 'data-riders': z.enum(['sit', 'stand']).default('sit') })
  .transform(given => ({ riders: given['data-riders'] }));

/** What a subject's file says about its use in scenes. docs/scenes.md explains the attributes. */
export const readTraits = memoize((subject: string) =>
  traitAttributes.parse(subjects.open(subject).attributes),
);
