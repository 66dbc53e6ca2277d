import { uniqBy } from 'es-toolkit';
import { toStroke } from '../strokes/drawMarks';
import { findCheck } from './checks';
import type { Label, LineCue } from './cuePlan';
import { groupRepeats } from './groupRepeats';
import { listPartFacts } from './partFacts';
import type { PencilLine } from './planLines';

export function planLineCues(lines: PencilLine[]): LineCue[] {
  const groups = groupRepeats(lines);
  const grouped = groups.flat();
  const facts = listPartFacts(lines.map(line => line.shape));

  return groups.map(group => {
    const [{ shape, part, movement }] = group;
    const ofPart = grouped.filter(line => line.part === part);
    const label = chooseLabel(group, ofPart, facts.find(({ key }) => key === part)?.count);
    // A dot that is partly hidden takes many strokes, and is still one dot.
    const marks = movement === 'dot' ? uniqBy(group, line => line.shape) : group;
    return {
      kind: 'line',
      step: shape.step,
      subject: shape.subject,
      part,
      label,
      movement,
      repeats: marks.length,
      check: findCheck(group, label, grouped),
      strokes: group.map(line => toStroke(line.points, { ...line.shape, part })),
    };
  });
}

function chooseLabel(group: PencilLine[], ofPart: PencilLine[], statedCount?: number): Label {
  const [first] = group;
  const openers = listOpeningLines(ofPart);
  const place = openers.indexOf(first);
  if (place < 0 && first.continues) return 'onward';
  if (first.isInside) return 'inside';

  // With more shapes than things, as when each leg is two lines, a shape is not "one leg".
  const count = statedCount ?? openers.length;
  const isCountable = first.shape.label === 'one' || (first.shape.label !== 'all' && openers.length > 1 && openers.length <= count);
  if (isCountable && group.every(line => openers.includes(line))) {
    if (group.length === 2 && count === 2) return 'both';
    if (group.length === 1 && place === 0) return 'one';
    if (group.length === 1) return count === 2 ? 'other' : 'next';
  }
  return place === 0 ? 'all' : 'more';
}

/** The first line of each thing in a part: of each ear, or of each leg on a body's outline. */
export function listOpeningLines(ofPart: PencilLine[]) {
  const outer = ofPart.filter(line => !line.isInside);
  return outer.filter((line, index) => {
    const earlier = outer.slice(0, index).filter(({ shape }) => shape === line.shape);
    if (line.part === line.shape.part) return earlier.length === 0;
    return !earlier.some(({ points }) => points.includes(line.points[0]));
  });
}
