import { sumBy } from 'es-toolkit';
import * as z from 'zod';
import { MAX_STEPS, MIN_STEPS } from './levels';
import { POLYLINE_PATH } from './path';

/** Every drawing lies on a square of this many units. */
export const CANVAS = 1000;

/** Characters in an instruction or a cue. */
export const MAX_SENTENCE_LENGTH = 400;

export const STROKE_ROLES = ['construction', 'line', 'shade'] as const;
export type StrokeRole = (typeof STROKE_ROLES)[number];

const pathData = z.string().max(20_000, { abort: true }).regex(POLYLINE_PATH);
const id = z.string().max(60);
const point = z.object({ x: z.number(), y: z.number() });
const sentence = z.string().min(1).max(MAX_SENTENCE_LENGTH);

const strokeSchema = z.object({
  d: pathData,
  width: z.number().positive().max(100),
  part: id.optional(),
  role: z.enum(STROKE_ROLES).optional(),
});

/** One line, or one mark repeated, and what the coach says while it is drawn. */
const cueSchema = z.object({ text: sentence, strokeCount: z.int().min(1) });

/** An area of the coloured picture. Its path closes by itself. */
const fillSchema = z.object({ d: pathData, colour: z.string().regex(/^#[0-9A-F]{6}$/i) });

/** What a drawing's file says of one part. The coach answers from these, and guesses none. */
const partFactsSchema = z.object({
  /** As a stroke's `part`. */
  key: id,
  /** The sketchbook's subject that it belongs to. Scenery has none. */
  subject: id.optional(),
  shape: id.optional(),
  count: z.int().min(1).max(1000).optional(),
  /** A colour's name, such as `orange`. */
  colour: id.optional(),
  /** For a part with no stroke of its own, the key of the part whose outline holds it. */
  within: id.optional(),
});

const stepSchema = z
  .object({
    instruction: sentence,
    /** The whole picture so far. Those from `newStrokeFrom` on are this step's. */
    strokes: z.array(strokeSchema).min(1).max(2000),
    newStrokeFrom: z.int().min(0),
    /** They cover the step's new strokes, in order. */
    cues: z.array(cueSchema).min(1).max(300).optional(),
  })
  .refine(step => step.newStrokeFrom < step.strokes.length, 'A step must add a stroke')
  .refine(
    ({ cues, strokes, newStrokeFrom }) =>
      !cues || sumBy(cues, cue => cue.strokeCount) === strokes.length - newStrokeFrom,
    "The cues must cover the step's new strokes",
  );

export const guideSchema = z.object({
  title: z.string().min(1).max(160),
  steps: z
    .array(stepSchema)
    .min(MIN_STEPS)
    .max(MAX_STEPS.adult)
    .refine(
      steps => steps.every((step, i) => step.newStrokeFrom === (steps[i - 1]?.strokes.length ?? 0)),
      'Each step must start where the last one ended',
    ),
  /** From back to front. */
  fills: z.array(fillSchema).max(1000).optional(),
  parts: z.array(partFactsSchema).max(300).optional(),
  /** For a guide from a photo, where the photo's corners lie on the canvas, clockwise from its top left. */
  photoCorners: z.tuple([point, point, point, point]).optional(),
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Cue = z.infer<typeof cueSchema>;
export type Fill = z.infer<typeof fillSchema>;
export type PartFacts = z.infer<typeof partFactsSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Guide = z.infer<typeof guideSchema>;

export const getNewStrokes = (step: Step) => step.strokes.slice(step.newStrokeFrom);

export const getAllStrokes = ({ steps }: Pick<Guide, 'steps'>) => steps[steps.length - 1].strokes;
