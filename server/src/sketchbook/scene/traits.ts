import { memoize } from 'es-toolkit';
import * as z from 'zod';
import { wordList } from '../format/readSketch';
import type { Sketch } from '../format/sketch';
import { subjects, type Subject } from '../library/subjects';
import { ACTIONS } from './idea';

const traitAttributes = z
  .object({
    'data-riders': z.enum(['sit', 'stand', 'ends', 'none']).default('sit'),
    'data-rider-pose': z.string().optional(),
    'data-play': z.enum(['toy', 'ball', 'music']).default('toy'),
    'data-doing': wordList.pipe(z.array(z.enum(ACTIONS))),
    'data-never': wordList.pipe(z.array(z.enum(ACTIONS))),
    'data-surroundings': wordList,
    'data-holding': wordList,
    'data-for-swimmers': z.string().refine(subjects.has).optional(),
    'data-mirror': z.enum(['yes', 'no']).default('yes'),
    'data-company': z.enum(['yes', 'no']).default('yes'),
  })
  .transform(given => ({
    riders: given['data-riders'],
    riderPose: given['data-rider-pose'],
    play: given['data-play'],
    doing: given['data-doing'],
    never: given['data-never'],
    surroundings: given['data-surroundings'],
    holding: given['data-holding'],
    forSwimmers: given['data-for-swimmers'],
    canMirror: given['data-mirror'] === 'yes',
    takesCompany: given['data-company'] === 'yes',
  }));

/** What a subject's file says about its use in scenes. docs/twists.md explains the attributes. */
export const readTraits = memoize((subject: string) =>
  traitAttributes.parse(subjects.open(subject).attributes),
);

/** The pieces that one of a subject's files draws itself, as a hanging monkey does its branch. */
export const listOwnPieces = (subject: string, variant?: string) =>
  wordList.parse(
    subjects.open(variant ? `${subject}.${variant}` : subject).attributes['data-draws'],
  );

/** A picture with a letter or a clock in it would be wrong back to front. */
export const canMirror = ({ shapes }: Sketch) =>
  shapes.every(({ subject }) => !subject || readTraits(subject).canMirror);

export const livesInAir = ({ lives }: Subject) => lives === 'air' || lives === 'space';

/** The actions that one of a subject's drawings shows by itself. */
export const listPosesShown = (subject: string, variant?: string): string[] =>
  variant ? [variant] : readTraits(subject).doing;
