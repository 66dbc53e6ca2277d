import type { Point } from './geometry';

/**
 * A stroke's `d` is one unbroken polyline: `M10 20L30 40 50 60`. One pencil movement a stroke
 * lets the app animate and project it, and so narrow a form cannot crash a native SVG parser.
 */
const NUMBER = String.raw`-?\d{1,4}(?:\.\d{1,2})?`;
export const POLYLINE_PATH = new RegExp(
  `^M${NUMBER} ${NUMBER}L${NUMBER} ${NUMBER}(?: ${NUMBER} ${NUMBER})*$`,
);

export function toPath(line: readonly Point[]) {
  'worklet';
  let path = '';
  for (let i = 0; i < line.length; i++) {
    const command = i === 0 ? 'M' : i === 1 ? 'L' : ' ';
    path += `${command}${Math.round(line[i].x * 10) / 10} ${Math.round(line[i].y * 10) / 10}`;
  }
  return path;
}

export function parsePath(path: string): Point[] {
  const numbers = path.slice(1).split(/[ L]/).map(Number);
  const points: Point[] = [];
  for (let i = 0; i < numbers.length; i += 2) points.push({ x: numbers[i], y: numbers[i + 1] });
  return points;
}
