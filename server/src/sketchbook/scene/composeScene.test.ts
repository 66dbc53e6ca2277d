import { describe, expect, test } from 'vitest';
import { getCentre, measureBounds } from '../../../../common/geometry';
import { parsePartKey } from '../../../../common/parts';
import { measureSubject } from '../../../../dev/testing/measureSubject';
import { listParts, measurePart, reportScene, sketchScene } from '../../../../dev/testing/scenes';
import { parseScene } from '../../../../dev/tools/scenes/notation';
import { measureExtent } from '../format/sketch';
import { composeScene } from './composeScene';

describe('what is drawn', () => {
  test('the first attempt is just what was asked', () => {
    expect(reportScene('fox@snow')).toEqual(parseScene('fox@snow'));
  });

  test('a fourth kind is left out', () => {
    expect(reportScene('cat,dog,pig,cow')).toEqual(parseScene('cat,dog,pig'));
  });

  test('five figures are shared out so that every kind has one', () => {
    expect(reportScene('9duck,3frog')).toEqual(parseScene('4duck,frog'));
  });

  test('a toddler gets two figures at most', () => {
    expect(reportScene('3cat,dog,pig', 'toddler')).toEqual(parseScene('cat,dog'));
  });

  test('a toddler with two figures gets nothing for them to hold', () => {
    expect(reportScene('cat+hold:apple,dog', 'toddler')).toEqual(parseScene('cat,dog'));
  });

  test('a water animal floats in its own water', () => {
    expect(reportScene('otter+float').setting).toBe('sea');
  });

  test('as many items as holders are held one each', () => {
    const item = { subject: 'pear', use: 'hold', count: 2 } as const;
    const figures = [{ subject: 'monkey', count: 2, accessories: [], item }];
    const { shapes } = composeScene({ figures }, 'kid', 0).sketch;
    const pears = shapes.filter(shape => shape.subject === 'pear' && shape.part);
    expect(new Set(pears.map(shape => parsePartKey(shape.step).figure))).toEqual(new Set([3, 4]));
  });

  test('a toddler gets one accessory', () => {
    expect(reportScene('cat+hat+scarf', 'toddler')).toEqual(parseScene('cat+hat'));
  });

  test('an accessory with nowhere to go is left out', () => {
    expect(reportScene('sunset+wand')).toEqual(parseScene('sunset'));
  });

  test('of two hats, only the first is worn', () => {
    expect(reportScene('cat+crown+hat')).toEqual(parseScene('cat+crown'));
  });

  test('a king who is asked to wear a crown keeps his own', () => {
    expect(sketchScene('king+crown')).toEqual(sketchScene('king'));
  });

  test('a landscape takes no setting and no company', () => {
    expect(reportScene('sunset,cat@snow')).toEqual(parseScene('sunset'));
  });

  test('a study of a hand is no company for a cat', () => {
    expect(reportScene('cat,hand')).toEqual(parseScene('cat'));
  });

  test('figures that would make a thin strip get a setting', () => {
    expect(reportScene('truck+pull,car').setting).toBe('road');
  });

  test('a boat with company gets water to float on', () => {
    expect(reportScene('sailingBoat,whale').setting).toBe('sea');
  });

  test('a second attempt adds a setting that suits', () => {
    expect(reportScene('rocket', 'kid', 1)).toEqual(parseScene('rocket@space'));
  });
});

describe('the layout', () => {
  test('two subjects face each other', () => {
    const sketch = sketchScene('horse,cow');
    expect(measurePart(sketch, 'head').left).toBeGreaterThan(measurePart(sketch, 'tail').left);
    expect(measurePart(sketch, 'head.2').left).toBeLessThan(measurePart(sketch, 'tail.2').left);
  });

  test.each(['cat,dog', 'cat,dog,rabbit', '5duck'])('%s fills over half of the height', scene => {
    expect(measureExtent(sketchScene(scene)).height).toBeGreaterThan(500);
  });

  test('five figures in a setting stand in two rows, not in a low strip', () => {
    const sketch = sketchScene('5cat@garden');
    expect(measurePart(sketch, 'head.2').bottom).toBeLessThan(measurePart(sketch, 'head').top);
  });

  test.each([
    ['cat,dog@garden', 'gardenFlowers'],
    ['bear,lion,monkey@forest', 'forestTrees'],
    ['2elephant@pond', 'pondAndReeds'],
  ])('%s keeps the step that tells the place', (scene, step) => {
    expect(sketchScene(scene).steps).toContain(step);
  });

  test('figures that stand at different depths get ground under them', () => {
    expect(sketchScene('cat,dog,rabbit').steps).toContain('ground');
  });

  test('figures that stand level get no ground', () => {
    expect(sketchScene('girl+talkTo,woman').steps).not.toContain('ground');
  });

  test('the sun is higher than the house beside it', () => {
    const sketch = sketchScene('house,sun');
    expect(measurePart(sketch, 'eyes.2').bottom).toBeLessThan(measurePart(sketch, 'walls').top);
  });

  test('in the sea, a cat gets an island and a boat does not', () => {
    expect(sketchScene('cat@sea').steps).toContain('littleIsland');
    expect(sketchScene('sailingBoat@sea').steps).not.toContain('littleIsland');
  });

  test('a fish in the sea is under water', () => {
    expect(listParts(sketchScene('fish@sea'))).toContain('seaweed');
  });

  test('a picture of the sun gets no second sun', () => {
    expect(sketchScene('sun@beach').steps).not.toContain('sunInSky');
  });

  test('a boat has water under it in a dry setting', () => {
    expect(sketchScene('sailingBoat@night').steps).toContain('waves');
  });

  test.each([0, 1])('the shadow falls to the right of the legs on attempt %i', attempt => {
    const sketch = sketchScene('cow', 'adult', attempt);
    const shadows = sketch.shapes.filter(shape => shape.shade === 'cast');
    const shadow = getCentre(measureBounds(shadows.flatMap(shape => shape.points)));
    const legs = measurePart(sketch, 'legs');
    expect(shadow.x).toBeGreaterThan((legs.left + legs.right) / 2);
  });
});

describe('parts and steps', () => {
  test("each figure's parts have names of their own", () => {
    expect(listParts(sketchScene('3cat'))).toEqual(
      expect.arrayContaining(['tail', 'tail.2', 'tail.3']),
    );
  });

  test('a held thing is numbered after all the figures', () => {
    const apple = sketchScene('girl+hold:apple,dog').shapes.filter(
      shape => shape.subject === 'apple' && shape.part,
    );
    expect(apple.map(shape => shape.part?.slice(-2))).toEqual(apple.map(() => '.3'));
  });

  test('scenery does not take the name of a part of the subject', () => {
    expect(listParts(sketchScene('cat+balloon@party'))).toEqual(
      expect.arrayContaining(['balloon', 'balloon.2']),
    );
  });

  test('a second figure keeps its own steps, numbered', () => {
    const dogSteps = sketchScene('dog').steps.map(step => `${step}.2`);
    expect(sketchScene('cat,dog').steps).toEqual(expect.arrayContaining(dogSteps));
  });

  test('the figure in front is taught first', () => {
    expect(sketchScene('castle,cat').steps[0]).toBe(`${sketchScene('cat').steps[0]}.2`);
  });
});

test('a big figure is larger than one that usually dwarfs it', () => {
  const sketch = sketchScene('squid+big,submarine');
  expect(measureSubject(sketch, 'squid').height).toBeGreaterThan(
    measureSubject(sketch, 'submarine').width,
  );
});

test('a setting keeps its line of ground when the figures crowd out the rest of that step', () => {
  const parts = listParts(sketchScene('2guineaPig@zoo'));
  expect(parts).not.toContain('fence');
  expect(parts).toContain('ground');
});

test('weather has water instead of grass unless someone needs the ground', () => {
  const hasGrass = (scene: string) =>
    sketchScene(scene).shapes.some(shape => shape.colour === 'grass');
  expect(['ship@rain', 'ship,cat@rain'].map(hasGrass)).toEqual([false, true]);
});
