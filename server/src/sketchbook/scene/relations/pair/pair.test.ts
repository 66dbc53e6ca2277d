import { describe, expect, test } from 'vitest';
import { getCentre } from '../../../../../../common/geometry';
import { measureSubject } from '../../../../../../dev/testing/measureSubject';
import {
  findLines,
  listParts,
  measureGap,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../../dev/tools/scenes/notation';
import type { Sketch } from '../../../format/sketch';
import { createFilledRegion, sampleOutlines } from '../../geometry/measure';

const reportFigures = (scene: string) => reportScene(scene).figures;

const facesRight = (sketch: Sketch, suffix = '') =>
  measurePart(sketch, `head${suffix}`).left > measurePart(sketch, `tail${suffix}`).left;

describe('facing', () => {
  test('one who is chased faces away from the chaser', () => {
    const sketch = sketchScene('lion+chase,horse');
    expect([facesRight(sketch), facesRight(sketch, '.2')]).toEqual([true, true]);
  });

  test('two who fight face each other', () => {
    const sketch = sketchScene('lion+fight,horse');
    expect([facesRight(sketch), facesRight(sketch, '.2')]).toEqual([true, false]);
  });

  test('a rocket in a race lies level', () => {
    const sketch = sketchScene('rocket+race,aeroplane');
    expect(measurePart(sketch, 'nose').bottom).toBeGreaterThan(measurePart(sketch, 'flames').top);
  });

  test('a rocket points up at the planet that it is going to', () => {
    const sketch = sketchScene('rocket+goTo,planet');
    const [nose, flames] = [measurePart(sketch, 'nose'), measurePart(sketch, 'flames')];
    expect(nose.left).toBeGreaterThan(flames.right);
    expect(nose.bottom).toBeLessThan(flames.top);
    expect(getCentre(measureSubject(sketch, 'planet')).y).toBeLessThan(nose.top);
  });
});

describe('behaviours', () => {
  test('a behaviour gives its mood to a figure that has none', () => {
    expect(sketchScene('lion+scaredOf,mouse')).toEqual(sketchScene('lion+scared+scaredOf,mouse'));
  });

  test('a mood that was asked for wins over that of the behaviour', () => {
    expect(sketchScene('cat+sad+friends,dog')).not.toEqual(sketchScene('cat+friends,dog'));
  });

  test('what a behaviour adds is not reported', () => {
    expect(reportFigures('pig+marry,frog')).toEqual(parseScene('pig+marry,frog').figures);
  });

  test('a thing gets a face for a behaviour that needs one', () => {
    expect(listParts(sketchScene('pear+love,apple'))).toContain('eyes.2');
  });

  test('a thing gets no face for a behaviour that needs none', () => {
    expect(listParts(sketchScene('girl+hug,tree'))).not.toContain('eyes.2');
  });

  test.each(['girl+kiss,king', 'woman+kiss,baby', 'me+love,boy', 'king+love,princess+little'])(
    'a child in %s is drawn in a hug',
    scene => {
      expect(sketchScene(scene)).toEqual(sketchScene(scene.replace(/kiss|love/, 'hug')));
    },
  );

  test('two grown-ups may kiss', () => {
    expect(reportFigures('queen+kiss,king')[0].relation).toBe('kiss');
  });

  test('a farmer puts down his fork to feed a pig', () => {
    expect(listParts(sketchScene('farmer+feed,pig'))).not.toContain('fork');
  });
});

describe('arms', () => {
  test('two of different heights hold hands', () => {
    expect(measureGap(sketchScene('girl+holdHands,princess'), 'arms', 'arms.2')).toBeLessThan(10);
  });

  test('in a high five, the hands meet above the chins', () => {
    const sketch = sketchScene('girl+highFive,boy');
    expect(measurePart(sketch, 'arms').top).toBeLessThan(measurePart(sketch, 'head').bottom);
  });

  test('an animal on all fours holds no hands', () => {
    expect(reportFigures('cow+holdHands,girl')).toEqual(parseScene('cow,girl').figures);
  });

  test('in a hug, an arm lies over the other one', () => {
    const sketch = sketchScene('girl+hug,woman');
    const isOnDress = createFilledRegion(findLines(sketch, 'dress.2'));
    expect(sampleOutlines(findLines(sketch, 'arms')).some(isOnDress)).toBe(true);
  });

  test('a hug leaves the face of the one behind in view', () => {
    const sketch = sketchScene('pig+hug,bear');
    const isCovered = createFilledRegion(sketch.shapes.filter(shape => shape.subject === 'pig'));
    const face = ['eyes.2', 'nose.2'].flatMap(part => findLines(sketch, part));
    expect(sampleOutlines(face).some(isCovered)).toBe(false);
  });

  test('two whose hands are out of reach do not hold hands', () => {
    expect(reportFigures('gnome+holdHands,superhero')[0].relation).toBeUndefined();
  });

  test('two whose faces cannot meet do not kiss', () => {
    expect(reportFigures('giraffe+kiss,hedgehog')[0].relation).toBeUndefined();
  });
});

describe('lines and pieces', () => {
  test('a lead runs from a hand to a collar', () => {
    const sketch = sketchScene('woman+walkOnLead,dog');
    expect(measureGap(sketch, 'ropes', 'hands')).toBeLessThan(30);
    expect(measureGap(sketch, 'ropes', 'collar.2')).toBeLessThan(30);
  });

  test('speed lines that would run into the chaser are left out', () => {
    const parts = listParts(sketchScene('dog+chase,cat'));
    expect(parts).toContain('movementLines');
    expect(parts).not.toContain('movementLines.2');
  });

  test('two dogs have a lead each', () => {
    expect(findLines(sketchScene('woman+walkOnLead,2dog'), 'ropes')).toHaveLength(2);
  });

  test('hearts float above the two faces', () => {
    const sketch = sketchScene('cat+love,dog');
    expect(measurePart(sketch, 'hearts').bottom).toBeLessThan(measurePart(sketch, 'eyes').top);
  });

  test('a piece is taught after the figures', () => {
    expect(sketchScene('cat+love,dog').steps.at(-1)).toBe('loveHearts');
  });

  test('a giver with nothing to give gets a present', () => {
    expect(listParts(sketchScene('girl+give,woman'))).toContain('present');
  });

  test("a giver's own item takes the place of the present", () => {
    expect(listParts(sketchScene('girl+hold:apple+give,woman'))).not.toContain('present');
  });
});

describe('three kinds', () => {
  test.each(['knight/horse+chase,dragon', 'horse+pull,cat+in,sleigh', 'girl+feed,man+feed,2duck'])(
    '%s is drawn whole',
    scene => {
      expect(reportFigures(scene)).toEqual(parseScene(scene).figures);
    },
  );

  test('a rider stays on the horse that chases', () => {
    const sketch = sketchScene('knight/horse+chase,dragon');
    expect(getCentre(measureSubject(sketch, 'knight')).x).toBeLessThan(
      measureSubject(sketch, 'dragon').x,
    );
  });

  test('a host is in one pair only', () => {
    expect(reportFigures('cat+chase,dog+hug,pig')).toEqual(parseScene('cat+chase,dog,pig').figures);
  });
});
