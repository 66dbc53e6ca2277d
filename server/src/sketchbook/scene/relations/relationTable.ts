import * as z from 'zod';
import table from '../../../../sketchbook/tables/relations.json' with { type: 'json' };
import { ACTIONS, MOODS } from '../idea';

// docs/relations.md explains each field. Lengths are in canvas units, beside a full-page figure.

export type Relation = keyof typeof table;

export const RELATIONS = Object.keys(table).filter((id): id is Relation => id in table);

const placeSchema = z.enum([
  'seat',
  'back',
  'rim',
  'window',
  'perch',
  'under',
  'hat',
  'top',
  'shoulder',
  'nose',
  'overhead',
  'beneath',
  'underwater',
  'behind',
  'front',
  'side',
  'hanging',
  'doorway',
  'orbit',
]);

const spotSchema = z.enum(['hand', 'neck', 'mouth', 'eye', 'edge', 'middle']);

const behaviourSchema = z.strictObject({
  action: z.enum(ACTIONS).optional(),
  mood: z.enum(MOODS).optional(),
  accessories: z.array(z.string()).default([]),
  pose: z.string().optional(),
  needsFace: z.boolean().default(false),
  needsArms: z.boolean().default(false),
  isEmptyHanded: z.boolean().default(false),
  faces: z.enum(['towards', 'away']).default('towards'),
  lean: z.number().default(0),
  isAimed: z.boolean().default(false),
  scale: z.number().positive().default(1),
});

const pairSchema = z.strictObject({
  gap: z.number().default(0),
  rise: z.number().default(0),
  riseInAir: z.number().default(0.6),
  scaleInAir: z.number().positive().default(1),
  leastScale: z.number().positive().default(0.5),
  facesMeet: z.boolean().default(false),
  arms: z.enum(['embrace', 'joinHands', 'clapHands', 'push']).optional(),
});

const lineSchema = z.strictObject({
  file: z.string(),
  from: z.array(spotSchema),
  to: z.array(spotSchema),
  lengthInGap: z.number().positive().optional(),
});

const pieceSchema = z.strictObject({
  file: z.string(),
  at: z.enum(['over', 'between', 'ahead', 'hand']),
  isItem: z.boolean().default(false),
});

const recipeSchema = z
  .strictObject({
    places: z.array(placeSchema).default([]),
    reportedAs: z.partialRecord(placeSchema, z.enum(RELATIONS)).default({}),
    pair: pairSchema.optional(),
    withChild: z.enum(RELATIONS).optional(),
    guest: behaviourSchema.prefault({}),
    host: behaviourSchema.prefault({}),
    line: lineSchema.optional(),
    piece: pieceSchema.optional(),
  })
  .refine(({ places, pair }) => (pair ? places.length === 0 : places.length > 0), {
    error: 'A relation has either places or a pair',
  });

export type Place = z.infer<typeof placeSchema>;
export type Spot = z.infer<typeof spotSchema>;
export type Behaviour = z.infer<typeof behaviourSchema>;
export type PairLayout = z.infer<typeof pairSchema>;
export type LineRecipe = z.infer<typeof lineSchema>;
export type PieceRecipe = z.infer<typeof pieceSchema>;
export type RelationRecipe = z.infer<typeof recipeSchema>;

const RELATION_RECIPES = z.record(z.enum(RELATIONS), recipeSchema).parse(table);

export const getRelationRecipe = (relation: Relation) => RELATION_RECIPES[relation];

/** Whether the two stand side by side, rather than one in a place on the other. */
export const isPairRelation = (relation?: Relation) =>
  relation !== undefined && getRelationRecipe(relation).pair !== undefined;
