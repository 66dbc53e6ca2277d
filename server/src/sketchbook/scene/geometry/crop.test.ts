import { expect, test } from 'vitest';
import { measureBounds } from '../../../../../common/geometry';
import { readSketch } from '../../format/readSketch';
import { createAreaAbove, cropSketch } from './crop';

const figure = readSketch(`
  <svg fill="white" stroke="black" stroke-width="9" data-steps="bodyAndLegs feet">
    <path data-part="body" data-step="bodyAndLegs" data-colour="red" d="M50 0 H100 V100 H0 V0 Z"/>
    <path data-part="legs" data-step="bodyAndLegs" d="M50 100 V200"/>
    <path data-part="feet" data-step="feet" d="M50 200 H80"/>
  </svg>`);
const topHalf = cropSketch(figure, createAreaAbove({ x: 0, y: 50 }, { x: 100, y: 50 }));

test('a cut shape keeps its colour in the part that is left', () => {
  const coloured = topHalf.shapes.filter(shape => shape.colour === 'red');
  expect(coloured.map(shape => measureBounds(shape.points))).toEqual([
    { x: 0, y: 0, width: 100, height: 50 },
  ]);
});

test('a closed outline that is cut once stays one line', () => {
  expect(topHalf.shapes.filter(shape => shape.width > 0)).toHaveLength(1);
});

test('no sentence is left that names a part which is gone', () => {
  expect(topHalf.steps).toEqual(['partsThatShow']);
});
