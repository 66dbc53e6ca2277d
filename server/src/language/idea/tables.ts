import { readFileSync } from 'node:fs';
import * as z from 'zod';

// What is known of ideas in no language. docs/ideas.md explains each table.

const ids = z.array(z.string());
const textById = z.record(z.string(), z.string());
const idsById = z.record(z.string(), ids);

function readTable<Table>(name: string, schema: z.ZodType<Table>): Table {
  const file = new URL(`../../../sketchbook/tables/${name}.json`, import.meta.url);
  return schema.parse(JSON.parse(readFileSync(file, 'utf8')));
}

export const EMOJI = readTable(
  'emoji',
  z.object({ subjects: textById, settings: textById, accessories: textById, moods: textById }),
);

export const CHARACTERS = readTable(
  'characters',
  z.record(z.string(), z.object({ names: z.string(), choices: ids })),
);

export const KINDS = readTable(
  'kinds',
  z.object({
    favourites: ids,
    /** Each entry is a subject, or a folder of subjects with a slash after its name. */
    groups: z.object({
      animals: ids,
      people: ids,
      shapedLikePeople: ids,
      pets: ids,
      relatives: ids,
      roles: ids,
      whereabouts: ids,
      bodyParts: ids,
      worn: ids,
      decorated: ids,
      realistic: ids,
      vehicles: ids,
      seats: ids,
    }),
    kindsOf: idsById,
    mixes: textById,
    parents: textById,
    madeWith: idsById,
    actionProps: textById,
    partsOfAnyCreature: ids,
    partsAllOver: ids,
    partsThatHold: ids,
    partsThatTakeGuests: ids,
  }),
);
