import { uniq, uniqBy } from 'es-toolkit';
import { isChildLevel, type Level } from '../../../../common/levels';
import { MOVEMENTS } from '../format/movements';
import { toStroke } from '../strokes/drawMarks';
import { findCheck } from './checks';
import type { Label, LineCue } from './cuePlan';
import { groupRepeats } from './groupRepeats';
import { listPartFacts } from './partFacts';
import type { PencilLine } from './planLines';

export function planLineCues(lines: PencilLine[], level: Level): LineCue[] {
  const groups = groupRepeats(lines);
  const grouped = groups.flat();
  const facts = listPartFacts(uniq(lines.map(line => line.shape)));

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
      check: isChildLevel(level) ? undefined : findCheck(group, label, grouped),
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

  const count = statedCount ?? openers.length;
  const { label } = first.shape;
  const isCountable = label ? label === 'one' : drawsOneEach(openers, statedCount);
  if (isCountable && group.every(line => openers.includes(line))) {
    if (group.length === 2 && count === 2) return 'both';
    if (group.length === 1 && place === 0) return 'one';
    if (group.length === 1) return count === 2 ? 'other' : 'next';
  }
  return place === 0 ? 'all' : 'more';
}

/** Whether each opening line starts one of several things. It does not when a leg is two lines, or one zigzag is all the teeth. */
export function drawsOneEach(openers: PencilLine[], statedCount?: number) {
  if (statedCount) return openers.length === statedCount;
  if (openers.length < 2) return false;
  const [{ shape }] = openers;
  return openers.every(
    line => line.shape.fill === shape.fill && MOVEMENTS[line.movement].path !== 'winding',
  );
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
