import { minBy } from 'es-toolkit';
import type { Point } from '../../../../../common/geometry';
import type { Shape } from '../../format/sketch';
import { isOutline, ORIGIN } from './measure';

const ROW_HEIGHT = 8;
const CLEAR_ROWS = 2;
const CLEARANCE = CLEAR_ROWS * ROW_HEIGHT;

/** How far a drawing reaches to each side, row by row. Far quicker to compare than outlines. */
export type Silhouette = Map<number, { left: number; right: number }>;

export function traceSilhouette(shapes: Shape[]): Silhouette {
  const rows: Silhouette = new Map();
  for (const { points } of shapes.filter(isOutline)) {
    let from = points[0];
    for (const to of points) {
      // A steep stretch is visited in each row that it crosses.
      const count = Math.ceil(Math.abs(to.y - from.y) / ROW_HEIGHT) || 1;
      for (let step = 1; step <= count; step++) {
        const share = step / count;
        widenRow(rows, from.x + (to.x - from.x) * share, from.y + (to.y - from.y) * share);
      }
      from = to;
    }
  }
  return rows;
}

function widenRow(rows: Silhouette, x: number, y: number) {
  const row = Math.round(y / ROW_HEIGHT);
  const span = rows.get(row);
  if (!span) rows.set(row, { left: x, right: x });
  else if (x < span.left) span.left = x;
  else if (x > span.right) span.right = x;
}

/** Whether `moving`, shifted by `shift`, would touch `still` or come too near to look separate. */
export function isTouching(moving: Silhouette, still: Silhouette, shift = ORIGIN) {
  const rowsDown = Math.round(shift.y / ROW_HEIGHT);
  for (const [row, { left, right }] of moving) {
    for (let near = -CLEAR_ROWS; near <= CLEAR_ROWS; near++) {
      const span = still.get(row + rowsDown + near);
      if (!span) continue;
      const gap = Math.max(span.left - right - shift.x, left + shift.x - span.right);
      if (gap < CLEARANCE) return true;
    }
  }
  return false;
}

/**
 * How far `right` must move to the right to be clear of `left`, once it has moved `down`.
 * It is -Infinity when one passes wholly above the other.
 */
export function measureShiftToClear(left: Silhouette, right: Silhouette, down = 0) {
  const rowsDown = Math.round(down / ROW_HEIGHT);
  let shift = -Infinity;
  for (const [row, span] of right) {
    for (let near = -CLEAR_ROWS; near <= CLEAR_ROWS; near++) {
      const obstacle = left.get(row + rowsDown + near);
      if (obstacle) shift = Math.max(shift, obstacle.right + CLEARANCE - span.left);
    }
  }
  return shift;
}

/** The polygon around the rows from `top` down. */
export function traceOutlineBelow(top: number, silhouette: Silhouette): Point[] {
  const rows = [...silhouette]
    .map(([row, span]) => ({ ...span, y: row * ROW_HEIGHT }))
    .filter(({ y }) => y >= top)
    .sort((a, b) => a.y - b.y);
  return [
    ...rows.map(({ left, y }) => ({ x: left, y })),
    ...rows.map(({ right, y }) => ({ x: right, y })).reverse(),
  ];
}

export const isNear = ({ x, y }: Point, silhouette: Silhouette) =>
  isTouching(new Map([[Math.round(y / ROW_HEIGHT), { left: x, right: x }]]), silhouette);

/** The middle of the gap where two drawings come closest. Nothing if they share no row. */
export function findNarrowestGap(left: Silhouette, right: Silhouette): Point | undefined {
  const gaps = [...left].flatMap(([row, span]) => {
    const other = right.get(row);
    return other ? { from: span.right, to: other.left, y: row * ROW_HEIGHT } : [];
  });
  const gap = minBy(gaps, ({ from, to }) => to - from);
  return gap && { x: (gap.from + gap.to) / 2, y: gap.y };
}

/** How far the drawing reaches to each side at a height. */
export const getSpan = (silhouette: Silhouette, y: number) =>
  silhouette.get(Math.round(y / ROW_HEIGHT));
