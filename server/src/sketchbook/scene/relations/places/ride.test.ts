import { describe, expect, test } from 'vitest';
import {
  listParts,
  measureGap,
  measurePart,
  sketchScene,
} from '../../../../../../dev/testing/scenes';

/** Lines that are nearer than this touch. */
const TOUCHING = 12;

describe('a rider in a pose', () => {
  test.each([
    ['boy/bicycle', 'handlebars.2'],
    ['boy+little/bicycle', 'handlebars.2'],
    ['cat/motorbike', 'handlebars.2'],
    ['dog/scooter', 'handle.2'],
    ['bear/swing', 'ropes.2'],
    ['boy/seesaw', 'handles.2'],
  ])('%s holds on to the %s', (scene, handle) => {
    expect(measureGap(sketchScene(scene), 'arms', handle)).toBeLessThan(TOUCHING);
  });

  test('has a foot on a pedal', () => {
    expect(measureGap(sketchScene('girl/bicycle'), 'shoes', 'pedals.2')).toBeLessThan(TOUCHING);
  });

  test('holds the handle at its own end of a seesaw', () => {
    const sketch = sketchScene('girl+on,cat/seesaw');
    expect(measureGap(sketch, 'arms.2', 'handles.3')).toBeLessThan(TOUCHING);
  });

  test('is not grown to fit a giant bicycle', () => {
    const measureHead = (scene: string) => {
      const sketch = sketchScene(scene);
      return measurePart(sketch, 'head').width / measurePart(sketch, 'wheels.2').width;
    };
    expect(measureHead('cat/bicycle+big')).toBeLessThan(measureHead('cat/bicycle') * 0.8);
  });
});

test('a rider with no pose reaches for the handlebars', () => {
  const sketch = sketchScene('astronaut/bicycle');
  expect(measureGap(sketch, 'hands', 'handlebars.2')).toBeLessThan(TOUCHING);
});

test('a sleeping rider lies down instead of holding on', () => {
  expect(listParts(sketchScene('cat+asleep/bicycle'))).not.toContain('arms');
});
