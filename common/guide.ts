import * as z from 'zod';
import { MAX_STEPS, MIN_STEPS } from './levels';
import { POLYLINE_PATH } from './path';

/** Every drawing lies on a square of this many units. */
export const CANVAS = 1000;

export const STROKE_ROLES = ['construction', 'line', 'shade'] as const;
export type StrokeRole = (typeof STROKE_ROLES)[number];

const strokeSchema = z.object({
  d: z.string().max(20_000, { abort: true }).regex(POLYLINE_PATH),
  width: z.number().positive().max(100),
  part: z.string().max(60).optional(),
  role: z.enum(STROKE_ROLES).optional(),
});

const stepSchema = z
  .object({
    instruction: z.string().min(1).max(400),
    /** The whole picture so far. Those from `newStrokeFrom` on are this step's. */
    strokes: z.array(strokeSchema).min(1).max(2000),
    newStrokeFrom: z.int().min(0),
  })
  .refine(step => step.newStrokeFrom < step.strokes.length, 'A step must add a stroke');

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
});

export type Stroke = z.infer<typeof strokeSchema>;
export type Step = z.infer<typeof stepSchema>;
export type Guide = z.infer<typeof guideSchema>;

export const getNewStrokes = (step: Step) => step.strokes.slice(step.newStrokeFrom);

export const getAllStrokes = ({ steps }: Pick<Guide, 'steps'>) => steps[steps.length - 1].strokes;
