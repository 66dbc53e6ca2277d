import * as z from 'zod';
import actionTable from '../../../../sketchbook/tables/actions.json' with { type: 'json' };
import moodTable from '../../../../sketchbook/tables/moods.json' with { type: 'json' };
import { accessories, settings, type Setting } from '../../library/props';
import { subjects } from '../../library/subjects';
import { ACTIONS, MOODS, type Action, type Figure, type Mood } from '../idea';
import { BODY_CHANGES } from './action/bodyChanges';
import { LANDMARKS, type Landmark } from './action/landmarks';
import { pieces, TOWARDS } from './pieces';

// docs/actions.md explains each field of the two tables.

const keyOf = <Table extends object>(table: Table) =>
  z.custom<keyof Table>(key => Object.hasOwn(table, String(key)));

const eyes = z.string().refine(name => pieces.has(`${name}.eye`));
const mouth = z
  .string()
  .refine(name => pieces.has(`${name}.mouth.front`) && pieces.has(`${name}.mouth.side`));
const expression = z.strictObject({ eyes, otherEye: eyes, mouth }).partial();

const position = z.strictObject({
  at: z.union([keyOf(LANDMARKS), z.enum(['held', 'chest', 'lifted'])]),
  towards: z.array(keyOf(TOWARDS)).optional(),
  around: z.array(keyOf(TOWARDS)).optional(),
  stretch: z.enum(['width', 'figure', 'hands', 'ground']).optional(),
  isBehind: z.boolean().optional(),
  isShared: z.boolean().optional(),
  isTinted: z.boolean().optional(),
});
const piece = z.string().refine(pieces.has);
const positionByPiece = z.record(piece, position);

const itemInPiece = z.strictObject({ inside: piece });
const itemByItself = position.extend({
  insteadOf: z.array(piece).default([]),
  pieces: positionByPiece.optional(),
});

const subjectsOrGroups = z.array(
  z.enum(subjects.ids.flatMap(id => [id, `${subjects.getGroup(id)}/`])),
);
const poses = z.array(z.enum([...ACTIONS, 'sleep', 'hold'])).default([]);

const changedByHands = z
  .strictObject({
    body: keyOf(BODY_CHANGES),
    lean: z.number(),
    mouth,
    pieces: positionByPiece,
    item: z.union([itemInPiece, itemByItself]),
  })
  .partial();

const through = z.enum(['air', 'water']);
const changedByFloor = z
  .strictObject({ through, isAloft: z.boolean(), lean: z.number(), pieces: positionByPiece })
  .partial();

const actionRecipe = changedByHands.extend({
  needs: z.enum(['nothing', 'face', 'mouth', 'hands', 'pose']).default('face'),
  only: subjectsOrGroups.optional(),
  moves: z.boolean().default(false),
  isOnFoot: z.boolean().default(false),
  sameAs: poses,
  startsFrom: poses,
  withHands: changedByHands.optional(),
  byFloor: z.partialRecord(z.enum(['water', 'seabed', 'none']), changedByFloor).optional(),
  through: through.optional(),
  isAloft: z.boolean().optional(),
  face: expression.optional(),
  accessory: z.enum(accessories.ids).optional(),
  setting: z.enum(settings.ids).optional(),
  onlyItems: subjectsOrGroups.optional(),
  props: z.array(z.enum(subjects.ids)).default([]),
});

const moodRecipe = z.strictObject({
  step: z.string().optional(),
  isUnhappy: z.boolean().default(false),
  needsTwoEyes: z.boolean().default(false),
  face: expression,
  accessory: z.enum(accessories.ids).optional(),
  pieces: positionByPiece.optional(),
  piecesWithoutMouth: positionByPiece.optional(),
});

export type Expression = z.infer<typeof expression>;
export type Position = z.infer<typeof position>;
export type ItemPosition = z.infer<typeof itemByItself>;
export type ActionRecipe = z.infer<typeof actionRecipe>;

const ACTION_RECIPES = z.record(z.enum(ACTIONS), actionRecipe).parse(actionTable);
const MOOD_RECIPES = z.record(z.enum(MOODS), moodRecipe).parse(moodTable);
const NO_ACTION = actionRecipe.parse({ needs: 'nothing' });
const NO_MOOD = moodRecipe.parse({ face: {} });

export const getActionRecipe = (action?: Action) => (action ? ACTION_RECIPES[action] : NO_ACTION);
export const getMoodRecipe = (mood?: Mood) => (mood ? MOOD_RECIPES[mood] : NO_MOOD);

/** What a setting changes in an action's recipe: a diver at a pool needs no water of her own. */
export function getFloorChanges({ action, relation }: Figure, setting?: Setting) {
  if (relation || !setting || setting.floor === 'ground') return undefined;
  return getActionRecipe(action).byFloor?.[setting.floor];
}

const ON_THE_HEAD: Landmark[] = ['face', 'mouth', 'breath'];

/** Whether an action can be seen on a figure whose lower half is hidden, as it is in a boat. */
export function showsAboveWaist({ needs, moves, lean, body, pieces: added = {} }: ActionRecipe) {
  const isHigh = ({ at, stretch }: Position) =>
    stretch === undefined && (body === 'waveArm' || ON_THE_HEAD.some(landmark => landmark === at));
  return needs !== 'pose' && !moves && !lean && Object.values(added).every(isHigh);
}
