import { groupBy, sortBy, uniq } from 'es-toolkit';
import { distance, measureLength, type Point } from '../../../../common/geometry';
import type { Shape } from '../format/sketch';
import { toStroke, type Hatching, type Mark } from '../strokes/drawMarks';
import { getEnd, measureRise } from '../strokes/lineTraits';
import { getFigureKey, type CuePlan, type Hatch } from './cuePlan';

/** In canvas units. */
const HATCH_WIDTH = 2.5;
/** Degrees from level. */
const RISE = { level: 15, upright: 72 };
/** A straight line's ends are at least this share of its length apart. */
const STRAIGHTNESS = 0.99;
/** A patch has one direction when this share of its lines do. */
const MAJORITY = 0.75;
const DIRECTIONS = ['level', 'upright', 'slanting'] as const;

/** One cue for each part's patch of hatching, whether it is generated or drawn in the file. */
export function planShadeCues(marks: Mark[], hatching: Hatching[]): CuePlan[] {
  const cues = [...planGeneratedPatches(hatching), ...planDrawnPatches(marks)];
  const figures = uniq(cues.map(getFigureKey));
  return sortBy(cues, [cue => figures.indexOf(getFigureKey(cue))]);
}

function planGeneratedPatches(hatching: Hatching[]): CuePlan[] {
  const getHatch = ({ step, shape }: Hatching): Hatch =>
    step === 'deepenShade' ? 'second' : (shape.shade ?? 'flat');
  const patches = groupBy(hatching, layer => `${layer.shape.part} ${getHatch(layer)}`);

  return Object.values(patches).map(layers => {
    const [
      {
        step,
        shape: { part, subject },
      },
    ] = layers;
    const strokes = layers
      .flatMap(layer => layer.lines)
      .map(line => toStroke(line, { part, role: 'shade', width: HATCH_WIDTH }));
    return { kind: 'shade', hatch: getHatch(layers[0]), step, part, subject, strokes };
  });
}

function planDrawnPatches(marks: Mark[]): CuePlan[] {
  const drawn = marks.filter(({ shape }) => shape.role === 'shade');
  const patches = groupBy(
    drawn,
    ({ shape }) => `${shape.step} ${shape.part} ${shape.turn} ${isSolid(shape)}`,
  );

  return sortBy(Object.values(patches), [([{ shape }]) => shape.turn ?? 0]).map(patch => {
    const { step, part, subject } = patch[0].shape;
    const strokes = patch.flatMap(({ shape, lines }) => lines.map(line => toStroke(line, shape)));
    return { kind: 'shade', hatch: classifyPatch(patch), step, part, subject, strokes };
  });
}

const isSolid = (shape: Shape) => shape.fill === 'black';

function classifyPatch(patch: Mark[]): Hatch {
  if (isSolid(patch[0].shape)) return 'solid';
  const directions = patch.flatMap(mark => mark.lines).map(classifyHatchLine);
  const isShared = (direction: Hatch) =>
    directions.filter(other => other === direction).length >= directions.length * MAJORITY;
  return DIRECTIONS.find(isShared) ?? 'flowing';
}

function classifyHatchLine(line: Point[]): Hatch {
  if (distance(line[0], getEnd(line)) < measureLength(line) * STRAIGHTNESS) return 'flowing';
  const rise = Math.abs(measureRise(line[0], getEnd(line)));
  if (rise < RISE.level) return 'level';
  return rise > RISE.upright ? 'upright' : 'slanting';
}
