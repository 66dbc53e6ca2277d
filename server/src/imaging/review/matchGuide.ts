import { groupBy } from 'es-toolkit';
import type { Guide } from '../../../../common/guide';
import { measureShare } from '../../../../common/statistics';
import { alignGuide, type Alignment } from './alignGuide';
import { buildChamferDistance, type LinePoint } from './chamfer';
import { traceAllEdges, traceOutlines, type DrawnLines } from './drawnLines';
import type { Marks } from './findMarks';
import { listPoints, sampleGuide, type GuidePart, type SampledGuide } from './guideParts';
import { transformPoints, type Matrix } from './pose';

// The numbers were chosen on generated copies of guides, each tried against its own guide and others.

/** Two lines are the same one within this share of the drawing's diagonal. */
const NEAR = 0.022;
const MIN_SHARE_OF_GUIDE = 0.55;
const MIN_SHARE_OF_DRAWING = 0.6;
/** An unfinished copy matches if it adds little, and one with extras if it leaves little out. */
const MIN_SUM_OF_SHARES = 1.5;
/** A scribble runs every way, so it fits the guide's lines turned crosswise nearly as well. */
const MIN_SHARE_OVER_CHANCE = 0.25;
/** A figure, or the scenery, is there when this share of its lines is. */
const MIN_SHARE_OF_FIGURE = 0.55;
/** With no facts to say which lines are the subject, this share of all of them must be there. */
const MIN_SHARE_WITHOUT_FACTS = 0.8;

export type Match = Alignment & {
  drawn: DrawnLines;
  /** The guide, laid on the drawn lines. */
  guide: SampledGuide;
  /** Whether every figure and the scenery are there, so that the guide's title is true of it. */
  isComplete: boolean;
};

/** The guide laid over the drawing. Nothing unless they are, overall, the same picture. */
export function matchGuide(marks: Marks, guide: Guide, isColouredIn: boolean): Match | undefined {
  const sampled = sampleGuide(guide);
  const byOutlines = isColouredIn ? matchLines(traceOutlines(marks), sampled) : undefined;
  return byOutlines ?? matchLines(traceAllEdges(marks), sampled);
}

function matchLines(drawn: DrawnLines, sampled: SampledGuide): Match | undefined {
  if (sampled.parts.length === 0 || drawn.points.length === 0) return undefined;
  const alignment = alignGuide(listPoints(sampled.parts), drawn);
  if (!alignment) return undefined;

  const guide = transformGuide(sampled, alignment.matrix);
  const outlines = listPoints(guide.parts);
  const measureShareNear = (points: LinePoint[], measureDistance = drawn.measureDistance) =>
    measureShare(points, point => measureDistance(point) <= NEAR * alignment.diagonal);
  const ofGuide = measureShareNear(outlines);
  const byChance = measureShareNear(outlines.map(turnCrosswise));
  if (ofGuide < Math.max(MIN_SHARE_OF_GUIDE, byChance + MIN_SHARE_OVER_CHANCE)) return undefined;

  const allLines = [...outlines, ...guide.hatching, ...guide.construction];
  const ofDrawing = measureShareNear(drawn.points, buildChamferDistance(allLines, drawn.size));
  if (ofDrawing < Math.max(MIN_SHARE_OF_DRAWING, MIN_SUM_OF_SHARES - ofGuide)) return undefined;

  const isThere = (parts: GuidePart[]) =>
    measureShareNear(listPoints(parts)) >= MIN_SHARE_OF_FIGURE;
  const subject = guide.parts.filter(part => part.belongsTo === 'subject');
  if (subject.length === 0) {
    return { ...alignment, drawn, guide, isComplete: ofGuide >= MIN_SHARE_WITHOUT_FACTS };
  }
  const figures = Object.values(groupBy(subject, part => part.figure));
  if (!figures.some(isThere)) return undefined;
  const scenery = guide.parts.filter(part => part.belongsTo === 'scenery');
  const isComplete = figures.every(isThere) && (scenery.length === 0 || isThere(scenery));
  return { ...alignment, drawn, guide, isComplete };
}

const transformGuide = (guide: SampledGuide, matrix: Matrix): SampledGuide => ({
  parts: guide.parts.map(part => ({ ...part, points: transformPoints(part.points, matrix) })),
  hatching: transformPoints(guide.hatching, matrix),
  construction: transformPoints(guide.construction, matrix),
});

const turnCrosswise = (point: LinePoint) => ({ ...point, angle: point.angle + Math.PI / 2 });
