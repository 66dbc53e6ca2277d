import { expect, test } from 'vitest';
import {
  listParts,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../dev/tools/scenes/notation';
import { measureExtent, type Anchor, type Sketch } from '../../format/sketch';
import { buildFigure } from '../figure/buildFigure';
import { getBottom } from '../geometry/measure';
import { numberFigure } from '../parts';
import { putInWindow } from './window';

const measureSubject = ({ shapes }: Sketch, subject: string) =>
  measureExtent({ shapes: shapes.filter(shape => shape.subject === subject) });

function putCatsInCarWindow(count: number) {
  const [cat, car] = ['cat', 'car'].map(
    subject =>
      buildFigure({ subject, count: 1, accessories: [] }, { level: 'kid', itemNumber: 9 }).figure,
  );
  const window: Anchor = [
    { x: 345, y: 430 },
    { x: 518, y: 430 },
  ];
  return putInWindow(Array(count).fill(cat), numberFigure(car, 2), window);
}

test("a driver's head shows, and its legs are inside the car", () => {
  const parts = listParts(sketchScene('girl+in,car'));
  expect(parts).toContain('head');
  expect(parts).not.toContain('shoes');
});

test('two kinds share one host', () => {
  expect(reportScene('cat+in,dog+in,car')).toEqual(parseScene('cat+in,dog+in,car'));
});

test('a twist that the host would hide is left out', () => {
  expect(reportScene('cat+mermaidTail+in,car')).toEqual(parseScene('cat+in,car'));
});

test('nothing of a passenger shows outside its window', () => {
  const car = putCatsInCarWindow(1);
  expect.assert(car);
  expect(getBottom(measureSubject(car, 'cat'))).toBeLessThanOrEqual(
    measurePart(car, 'windows.2').bottom,
  );
});

test('a window takes no more passengers than can be drawn in it', () => {
  expect(putCatsInCarWindow(4)).toBeUndefined();
});

test('a bird in a tree is among the leaves', () => {
  const sketch = sketchScene('bird+in,tree');
  const [bird, leaves] = [measureSubject(sketch, 'bird'), measurePart(sketch, 'leaves.2')];
  expect(bird.y).toBeGreaterThan(leaves.top);
  expect(getBottom(bird)).toBeLessThan(leaves.bottom);
});

test("a rider's feet hang below the back of the horse", () => {
  const sketch = sketchScene('boy/horse');
  expect(measurePart(sketch, 'shoes').bottom).toBeGreaterThan(
    measurePart(sketch, 'tail.2').top + 50,
  );
});

test('two riders on two horses have one each', () => {
  const { steps } = sketchScene('2girl/2horse');
  const figures = new Set(steps.map(step => step.split('.')[1] ?? '1'));
  expect([...figures]).toEqual(['1', '3', '2', '4']);
});

test('a figure on a boat is reported as in it', () => {
  expect(reportScene('cat/sailingBoat')).toEqual(parseScene('cat+in,sailingBoat'));
});

test('a figure above another has its feet over the top of it', () => {
  const sketch = sketchScene('unicorn+above,house');
  expect(getBottom(measureSubject(sketch, 'unicorn'))).toBeLessThan(
    measurePart(sketch, 'roof.2').bottom,
  );
});

test('a figure can be under anything that flies', () => {
  const sketch = sketchScene('cat+under,bee');
  expect(measurePart(sketch, 'eyes').top).toBeGreaterThan(getBottom(measureSubject(sketch, 'bee')));
});

test('a guest stands beside a host that has no place for it', () => {
  expect(reportScene('cat+in,girl')).toEqual(parseScene('cat,girl'));
});

test('guests that do not fit stand beside their host', () => {
  expect(reportScene('2bird/girl')).toEqual(parseScene('2bird,girl'));
});

test('a relation with no host is left out', () => {
  expect(reportScene('cat+under')).toEqual(parseScene('cat'));
});
