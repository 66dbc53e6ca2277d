import { sumBy, uniq } from 'es-toolkit';
import { measureLength } from '../../../../common/geometry';
import { getAllStrokes, type Guide, type StrokeRole } from '../../../../common/guide';
import { parsePartKey } from '../../../../common/parts';
import { parsePath } from '../../../../common/path';
import { sampleLine, type LinePoint } from './chamfer';

/** The same number for any guide, so that a huge one costs no more. */
const GUIDE_POINTS = 4000;
/** More than any scene has. It bounds the work that one request can cause. */
const MAX_PARTS = 80;

export type GuidePart = {
  /** Such as `tail`. Empty for strokes that name no part. */
  name: string;
  figure: number;
  /** A guide without facts, such as a photo's, does not say which parts are scenery. */
  belongsTo: 'subject' | 'scenery' | 'unknown';
  points: LinePoint[];
};

export type SampledGuide = {
  /** The outlines, part by part. */
  parts: GuidePart[];
  hatching: LinePoint[];
  construction: LinePoint[];
};

export function sampleGuide(guide: Guide): SampledGuide {
  const strokes = getAllStrokes(guide).map(({ d, part = '', role = 'line' }) => ({
    line: parsePath(d),
    key: part,
    role,
  }));
  const spacing = Math.max(1, sumBy(strokes, ({ line }) => measureLength(line)) / GUIDE_POINTS);
  const sample = (chosen: typeof strokes) =>
    chosen.flatMap(({ line }) => sampleLine(line, spacing));
  const withRole = (role: StrokeRole) => strokes.filter(stroke => stroke.role === role);

  const outlines = withRole('line');
  const parts = uniq(outlines.map(({ key }) => key))
    .slice(0, MAX_PARTS)
    .map(key => ({
      ...parsePartKey(key),
      belongsTo: classifyPart(key, guide),
      points: sample(outlines.filter(stroke => stroke.key === key)),
    }))
    .filter(({ points }) => points.length > 0);
  return {
    parts,
    hatching: sample(withRole('shade')),
    construction: sample(withRole('construction')),
  };
}

function classifyPart(key: string, { parts = [] }: Guide): GuidePart['belongsTo'] {
  const subjectKeys = parts.filter(({ subject }) => subject).map(facts => facts.key);
  if (subjectKeys.length === 0) return 'unknown';
  return subjectKeys.includes(key) ? 'subject' : 'scenery';
}

export const listPoints = (parts: GuidePart[]) => parts.flatMap(({ points }) => points);
