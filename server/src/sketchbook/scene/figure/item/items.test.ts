import { uniq } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { getCentre } from '../../../../../../common/geometry';
import {
  listParts,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../../dev/testing/scenes';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { getBottom, isOutline } from '../../geometry/measure';

const findSubjectLines = ({ shapes }: Sketch, subject: string) =>
  shapes.filter(shape => shape.subject === subject && isOutline(shape));

const measureSubject = (sketch: Sketch, subject: string) =>
  measureExtent({ shapes: findSubjectLines(sketch, subject) });

const countCopies = (scene: string, subject: string) =>
  findSubjectLines(sketchScene(scene), subject).length /
  findSubjectLines(sketchScene(subject), subject).length;

describe('what an action is done to', () => {
  test('a juggler has three of it', () => {
    expect(countCopies('elf+juggle+hold:pear', 'pear')).toBe(3);
  });

  test('it takes the place of the picture on an easel', () => {
    const sketch = sketchScene('elf+paint+hold:bus');
    expect(listParts(sketch)).not.toContain('picture');
    expect(measureSubject(sketch, 'bus').width).toBeLessThan(measurePart(sketch, 'easel').width);
  });

  test('it is lifted instead of the weights', () => {
    const sketch = sketchScene('elf+lift+hold:bus');
    expect(listParts(sketch)).not.toContain('weights');
    expect(getBottom(measureSubject(sketch, 'bus'))).toBeLessThan(measurePart(sketch, 'eyes').top);
  });

  test('it gets the foam when it is washed', () => {
    const sketch = sketchScene('elf+wash+hold:bus');
    const bus = measureSubject(sketch, 'bus');
    expect(measurePart(sketch, 'foam').left).toBeLessThan(bus.x + bus.width / 2);
  });

  test.each(['cook', 'bake', 'stomp', 'throw', 'dig'])('nobody is drawn to %s a baby', action => {
    expect(reportScene(`elf+${action}+hold:baby`).figures[0].item).toBeUndefined();
  });

  test('food that is eaten is not painted', () => {
    expect(listParts(sketchScene('elf+paint+eat:pear'))).toContain('picture');
  });
});

describe('carrying', () => {
  test('a crane has its load hanging from the hook', () => {
    const sketch = sketchScene('crane+hold:pear');
    const [hook, pear] = [measurePart(sketch, 'hook'), measureSubject(sketch, 'pear')];
    expect(Math.abs(pear.y - hook.bottom)).toBeLessThan(hook.height / 2);
  });

  test('a bus has its load on the roof', () => {
    const sketch = sketchScene('bus+hold:pear');
    expect(getBottom(measureSubject(sketch, 'pear'))).toBeLessThan(
      measurePart(sketch, 'windows').top,
    );
  });

  test('a thing gets a hand to hold with', () => {
    expect(listParts(sketchScene('lemon+hold:pear'))).toContain('hands');
  });

  test('an item goes on the ground when the hand is full', () => {
    const sketch = sketchScene('elf+read+hold:pear');
    expect(getBottom(measureSubject(sketch, 'pear'))).toBeCloseTo(
      measurePart(sketch, 'shoes').bottom,
    );
  });
});

describe('several items', () => {
  test.each(['elf+hold', 'elf+eat', 'truck+hold'])('%s draws as many as were asked for', use => {
    expect(countCopies(`${use}:4pear`, 'pear')).toBe(4);
  });

  test('things on strings are all held in a bunch', () => {
    const sketch = sketchScene('elf+hold:3balloon');
    expect(getBottom(measureSubject(sketch, 'balloon'))).toBeLessThan(
      measurePart(sketch, 'shoes').top,
    );
  });

  test('more than five are reported as five', () => {
    expect(reportScene('elf+hold:9pear').figures[0].item?.count).toBe(5);
  });

  test('a toddler draws only one', () => {
    expect(reportScene('elf+hold:3pear', 'toddler').figures[0].item?.count).toBe(1);
  });
});

test('nobody eats a pet', () => {
  expect(reportScene('boy+eat:cat').figures[0].item).toBeUndefined();
});

test('an animal carries another on its back', () => {
  const sketch = sketchScene('tortoise+hold:snail');
  expect(measureSubject(sketch, 'snail').x).toBeGreaterThan(measurePart(sketch, 'head').right);
});

describe('a creature that someone holds', () => {
  test('it is under the chin', () => {
    const sketch = sketchScene('girl+hold:cat');
    const [head, cat] = [measurePart(sketch, 'head'), getCentre(measureSubject(sketch, 'cat'))];
    expect([cat.x > head.left, cat.x < head.right, cat.y > head.bottom]).toEqual([
      true,
      true,
      true,
    ]);
  });

  test.each([
    ['girl', 'arms'],
    ['firefighter', 'hands'],
  ])('it is in front of all of a %s but the %s', (holder, part) => {
    const { shapes } = sketchScene(`${holder}+hold:cat`);
    const inFront = shapes.slice(shapes.findLastIndex(shape => shape.subject === 'cat') + 1);
    expect(uniq(inFront.map(shape => shape.part))).toEqual([part]);
  });

  test('a snail sits out on the hand instead', () => {
    const sketch = sketchScene('girl+hold:snail');
    expect(getCentre(measureSubject(sketch, 'snail')).x).toBeLessThan(
      measurePart(sketch, 'head').left,
    );
  });

  test('it leaves its branch behind', () => {
    expect(listParts(sketchScene('elf+hold:parrot')).join()).not.toContain('branch');
  });
});
