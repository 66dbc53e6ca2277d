import { readFileSync } from 'node:fs';
import * as z from 'zod';
import { COLOURS } from '../../sketchbook/format/palette';
import { ACTIONS } from '../../sketchbook/scene/idea';
import { RELATIONS } from '../../sketchbook/scene/relations/relationTable';

// What is known of ideas in no language. docs/ideas.md explains each table.

const ids = z.array(z.string());
const actions = z.array(z.enum(ACTIONS));
const relations = z.array(z.enum(RELATIONS));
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
      cycles: ids,
      privatePlaces: ids,
      grandparents: ids,
    }),
    drawnAsSeveral: ids,
    kindsOf: idsById,
    mixes: textById,
    costumes: idsById,
    lookalikes: idsById,
    roughDoers: idsById,
    roughObjects: idsById,
    patterns: ids,
    parents: textById,
    madeWith: idsById,
    madeBy: idsById,
    actionsOfObjects: actions,
    actionsOfMounts: actions,
    partsOfAnyCreature: ids,
    partsAllOver: ids,
    partsThatHold: ids,
    placesOnParts: z.record(z.string(), z.enum(RELATIONS)),
    largeParts: idsById,
    materialColours: z.record(z.string(), z.enum(COLOURS)),
    relations: z.object({
      mutual: relations,
      ofMounts: relations,
      withGifts: relations,
      withSettings: relations,
      prepositions: relations,
    }),
  }),
);
