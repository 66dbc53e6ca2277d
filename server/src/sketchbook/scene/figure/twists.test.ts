import { describe, expect, test } from 'vitest';
import {
  findLines,
  listParts,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../dev/testing/scenes';
import { parseScene } from '../../../../../dev/tools/scenes/notation';
import { measureExtent } from '../../format/sketch';
import { loadSubject } from '../../library/subjects';
import { isClosed, ORIGIN } from '../geometry/measure';
import { rotateSketch } from '../geometry/transform';
import { findFace } from './face/findFace';

describe('moods', () => {
  test('a sad mouth turns down at its corners', () => {
    const sketch = sketchScene('robot+sad');
    const [{ points }] = findLines(sketch, 'mouth');
    expect(points[0].y).toBeGreaterThan(measurePart(sketch, 'mouth').top + 10);
  });

  test('jaws that cannot be redrawn droop at their corner', () => {
    const [{ points }] = findLines(sketchScene('whale+sad'), 'mouth');
    expect(points.at(-1)?.y).toBeGreaterThan(points[0].y);
  });

  test('the old grin goes with its teeth', () => {
    expect(listParts(sketchScene('shark+sad'))).not.toContain('teeth');
  });

  test('only a creature with teeth bares them', () => {
    expect(listParts(sketchScene('shark+angry'))).toContain('teeth');
    expect(listParts(sketchScene('girl+angry'))).not.toContain('teeth');
  });

  test('both angry brows slope down towards the nose', () => {
    const [left, right] = findLines(sketchScene('cat+angry'), 'eyebrows');
    expect(left.points[1].x).toBeGreaterThan(left.points[0].x);
    expect(right.points[1].x).toBeLessThan(right.points[0].x);
  });

  test('a side view gets one brow', () => {
    expect(findLines(sketchScene('dragon+angry'), 'eyebrows')).toHaveLength(1);
  });

  test('no mouth is drawn over a beak', () => {
    expect(listParts(sketchScene('penguin+surprised'))).not.toContain('mouth');
  });

  test('a sad face is not taught with the sentence for a happy one', () => {
    const { steps } = sketchScene('dragon+sad');
    expect(steps).toContain('sadFace');
    expect(steps).not.toContain('happyHead');
  });

  test.each([0, 1])("a sleeper's Zs read forwards on attempt %i", attempt => {
    const [{ points }] = findLines(sketchScene('cat+asleep', 'kid', attempt), 'zzz');
    expect(points[1].x).toBeGreaterThan(points[0].x);
  });

  test('a thing gets a face to show its mood', () => {
    expect(listParts(sketchScene('tree+sad'))).toContain('tears');
  });

  test('a face that is drawn upside down is known to be', () => {
    const turned = rotateSketch(loadSubject('smiley'), ORIGIN, Math.PI);
    expect(findFace(turned)?.tilt).toBeCloseTo(Math.PI);
  });

  test('a wink shuts only one eye', () => {
    expect(findLines(sketchScene('cat+winking'), 'eyes').map(isClosed)).toEqual([false, true]);
  });

  test('a face in profile cannot wink', () => {
    expect(reportScene('horse+winking')).toEqual(parseScene('horse'));
  });

  test('a beak that cannot frown gets a rain cloud', () => {
    expect(listParts(sketchScene('penguin+sad'))).toContain('rain');
    expect(listParts(sketchScene('cat+sad'))).not.toContain('rain');
  });

  test('a wicked grin has teeth on anyone', () => {
    expect(listParts(sketchScene('girl+evil'))).toContain('teeth');
  });

  test("a mood's cheeks take the place of a drawing's own blush", () => {
    const countPatches = (scene: string) =>
      sketchScene(scene).shapes.filter(shape => shape.width === 0 && shape.colour).length;
    expect(countPatches('penguin+shy')).toBe(countPatches('penguin+happy') - 2);
  });

  test('a mood with no face to show it is left out', () => {
    expect(reportScene('waterfall+sad')).toEqual(parseScene('waterfall'));
  });
});

describe('mixing', () => {
  test.each([1, 3, 5, 8])('a monster gets %i eyes as counted', count => {
    const { shapes } = sketchScene(`monster+${count}eyes`);
    const pupils = shapes.filter(shape => shape.part?.startsWith('eye') && shape.fill === 'black');
    expect(pupils.map(pupil => pupil.facts?.count)).toEqual(Array(count).fill(count));
  });

  test('more eyes than a head can hold are left out', () => {
    expect(reportScene('monster+40eyes')).toEqual(parseScene('monster'));
  });

  test("a mermaid's tail takes the place of the legs", () => {
    const parts = listParts(sketchScene('girl+mermaidTail'));
    expect(parts).toContain('fins');
    expect(parts).not.toContain('legs');
  });

  test("a creature with a mermaid's tail loses its own", () => {
    expect(findLines(sketchScene('cat+mermaidTail'), 'tail')).toHaveLength(1);
  });

  test('a side view wears glasses with one lens', () => {
    const lenses = findLines(sketchScene('shark+sunglasses'), 'glasses').filter(isClosed);
    expect(lenses).toHaveLength(1);
  });

  test('a thing gets a face to wear glasses on', () => {
    expect(listParts(sketchScene('pear+glasses'))).toEqual(
      expect.arrayContaining(['glasses', 'mouth']),
    );
  });

  test('a thing with no anchor for wings gets them all the same', () => {
    expect(listParts(sketchScene('bus+wings'))).toContain('wings');
  });

  test('a bird that is asked for with wings keeps its own', () => {
    expect(sketchScene('bird+wings')).toEqual(sketchScene('bird'));
  });
});

describe('actions', () => {
  test('flames reach out ahead from the mouth', () => {
    const sketch = sketchScene('dragon+breatheFire');
    const [flames, mouth] = [measurePart(sketch, 'flames'), measurePart(sketch, 'mouth')];
    expect(flames.right).toBeGreaterThan(mouth.left);
    expect(flames.right).toBeLessThan(mouth.right);
  });

  test('legs with no running pose are swung apart', () => {
    const measureStride = (scene: string) => {
      const sketch = sketchScene(scene);
      return measurePart(sketch, 'legs').width / measurePart(sketch, 'head').width;
    };
    expect(measureStride('giraffe+run')).toBeGreaterThan(measureStride('giraffe') * 1.3);
  });

  test('a drawing that cannot show an action leaves it out', () => {
    expect(reportScene('sloth+run')).toEqual(parseScene('sloth'));
  });

  test('a full hand is emptied for an item', () => {
    expect(listParts(sketchScene('squirrel+hold:apple'))).not.toContain('acorn');
  });

  test('a pig gets wings to fly', () => {
    expect(listParts(sketchScene('pig+fly'))).toContain('wings');
  });

  test('a flier needs no cloud to stand on', () => {
    expect(sketchScene('pig+fly@sky').steps).not.toContain('cloudToStandOn');
  });

  test('a swimmer gets the sea when no place was asked for', () => {
    expect(reportScene('chef+swim')).toEqual(parseScene('chef+swim@sea'));
  });

  test("a swimmer's feet are under the water", () => {
    expect(listParts(sketchScene('chef+swim'))).not.toContain('shoes');
  });

  test('an animal has its food at its mouth', () => {
    const sketch = sketchScene('giraffe+eat:apple');
    const apple = measureExtent({ shapes: sketch.shapes.filter(one => one.subject === 'apple') });
    const mouth = measurePart(sketch, 'mouth');
    expect(apple.y).toBeLessThan(mouth.bottom);
    expect(apple.x + apple.width).toBeGreaterThan(mouth.left);
  });

  test('a thing whose fill has no line of its own can be held', () => {
    expect(reportScene('girl+hold:heart')).toEqual(parseScene('girl+hold:heart'));
  });
});

describe('family', () => {
  test('a little one is smaller than a big one', () => {
    const sketch = sketchScene('cat+little,cat+big');
    expect(measurePart(sketch, 'body').height).toBeLessThan(
      measurePart(sketch, 'body.2').height / 2,
    );
  });

  test("a baby's head is bigger for its body than its mother's", () => {
    const sketch = sketchScene('cat+baby,cat');
    const baby = measurePart(sketch, 'head').width / measurePart(sketch, 'tail').height;
    const mother = measurePart(sketch, 'head.2').width / measurePart(sketch, 'tail.2').height;
    expect(baby).toBeGreaterThan(mother * 1.1);
  });

  test('"me" is a girl and a boy in turn', () => {
    const subjects = [0, 1].map(
      attempt => findLines(sketchScene('me', 'kid', attempt), 'head')[0].subject,
    );
    expect(subjects).toEqual(['girl', 'boy']);
  });
});
