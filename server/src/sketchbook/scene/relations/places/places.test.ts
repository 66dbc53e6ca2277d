import { expect, test } from 'vitest';
import { getCentre } from '../../../../../../common/geometry';
import {
  listParts,
  measurePart,
  reportScene,
  sketchScene,
} from '../../../../../../dev/testing/scenes';
import { measureSubject } from '../../../../../../dev/testing/measureSubject';
import { parseScene } from '../../../../../../dev/tools/scenes/notation';
import { readSketch } from '../../../format/readSketch';
import type { Anchor } from '../../../format/sketch';
import { loadSubject } from '../../../library/subjects';
import { getBottom, getRight } from '../../geometry/measure';
import { joinInside } from './guests';
import { putInWindow } from './window';

/** A hut whose window has a hedge in front of its lower third. */
const hut = readSketch(`
  <svg fill="white" stroke="black" stroke-width="9" data-steps="walls" data-step="walls">
    <rect data-part="walls" x="100" y="100" width="800" height="800"/>
    <rect data-part="window" x="350" y="300" width="300" height="300"/>
    <rect data-part="leaves" x="100" y="500" width="800" height="400"/>
  </svg>`);

function putCatsInHut(count: number) {
  const cat = { ...loadSubject('cat'), sizeFactor: 1, keepsPose: false };
  const across: Anchor = [
    { x: 360, y: 400 },
    { x: 640, y: 400 },
  ];
  return putInWindow(Array(count).fill(cat), { ...cat, ...hut }, across);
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
  const sketch = putCatsInHut(1);
  expect.assert(sketch);
  expect(getBottom(measureSubject(sketch, 'cat'))).toBeLessThanOrEqual(600);
});

test("a passenger's head is in the part of the window that shows", () => {
  const sketch = putCatsInHut(1);
  expect.assert(sketch);
  expect(measurePart(sketch, 'head').bottom).toBeLessThan(500);
});

test('a window takes no more passengers than can be drawn in it', () => {
  expect(putCatsInHut(8)).toBeUndefined();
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

test('a guest that is asked for on a head does not take the seat', () => {
  const sketch = sketchScene('bird+onHead,giraffe');
  expect(getBottom(measureSubject(sketch, 'bird'))).toBeLessThan(
    measurePart(sketch, 'head.2').bottom,
  );
});

test('a host with no anchor takes a guest on its tip', () => {
  expect(reportScene('cat/pyramid')).toEqual(parseScene('cat/pyramid'));
});

test('two riders sit on opposite sides of a seesaw', () => {
  const sketch = sketchScene('pig+on,frog+on,seesaw');
  const base = measurePart(sketch, 'base.3');
  expect(measureSubject(sketch, 'frog').x).toBeLessThan(base.left);
  expect(measureSubject(sketch, 'pig').x).toBeGreaterThan(base.left);
});

test('a guest leaves its own branch behind', () => {
  expect(listParts(sketchScene('parrot/horse'))).not.toContain('branches');
});

test('a guest that does not fit keeps the twists that its place would have hidden', () => {
  expect(reportScene('4cat+mermaidTail+in,hotAirBalloon').figures[0]).toMatchObject({
    accessories: ['mermaidTail'],
    relation: undefined,
  });
});

test('a guest whose eyes the host would hide is not put inside it', () => {
  const cat = { ...loadSubject('cat'), sizeFactor: 1, keepsPose: false };
  expect(joinInside({ ...cat, ...hut }, [cat], [...cat.shapes, ...hut.shapes])).toBeUndefined();
});

test('four passengers share a window in two rows', () => {
  const sketch = sketchScene('4pig+in,bus');
  expect(measurePart(sketch, 'eyes.4').bottom).toBeLessThan(measurePart(sketch, 'eyes').top);
});

test.each(['basket', 'car', 'tent', 'tree'])('three guests crowd into a %s', host => {
  expect(reportScene(`3monkey+in,${host}`).figures[0].relation).toBe('in');
});

test('a passenger keeps what it holds above the rim', () => {
  expect(reportScene('girl+hold:apple+in,bath')).toEqual(parseScene('girl+hold:apple+in,bath'));
});

test('a passenger loses what would lie by its paws', () => {
  expect(reportScene('cat+hold:apple+in,bath')).toEqual(parseScene('cat+in,bath'));
});

test('someone can read in bed', () => {
  expect(listParts(sketchScene('girl+read+in,bed'))).toContain('pages');
});

test('one who hides has its eyes clear of the host', () => {
  const sketch = sketchScene('pig+behind,house');
  expect(measurePart(sketch, 'eyes').right).toBeLessThan(measurePart(sketch, 'walls.2').left);
});

test('what is wholly hidden behind a host is not taught', () => {
  expect(listParts(sketchScene('pig+behind,house'))).not.toContain('tail');
});

test('one in front stands lower on the page than its host', () => {
  const sketch = sketchScene('girl+inFrontOf,barn');
  const [girl, barn] = ['girl', 'barn'].map(id => measureSubject(sketch, id));
  expect(getBottom(girl)).toBeGreaterThan(getBottom(barn));
});

test.each(['climb', 'hangFrom'])('to %s a tree, a monkey leaves the ground', relation => {
  const sketch = sketchScene(`monkey+${relation},tree`);
  const [monkey, tree] = ['monkey', 'tree'].map(id => measureSubject(sketch, id));
  expect(getBottom(monkey)).toBeLessThan(getBottom(tree) - 60);
});

test('an animal on all fours climbs head first', () => {
  const sketch = sketchScene('tiger+climb,lighthouse');
  expect(measurePart(sketch, 'head').bottom).toBeLessThan(measurePart(sketch, 'tail').top);
});

test('one who comes out of a cave has its head outside the opening', () => {
  const sketch = sketchScene('bear+outOf,cave');
  expect(measurePart(sketch, 'nose').right).toBeLessThan(measurePart(sketch, 'opening.2').left);
});

test('two guests go round a host on opposite sides of it', () => {
  const sketch = sketchScene('2bee+around,tree');
  const { x } = getCentre(measureSubject(sketch, 'tree'));
  expect(measurePart(sketch, 'eyes').left).toBeGreaterThan(x);
  expect(measurePart(sketch, 'eyes.2').right).toBeLessThan(x);
});

test("a guest on a shoulder is beside its host's face", () => {
  const sketch = sketchScene('owl+onShoulder,man');
  const [owl, eyes] = [measureSubject(sketch, 'owl'), measurePart(sketch, 'eyes.2')];
  expect(owl.x).toBeGreaterThan(eyes.right);
  expect(getBottom(owl)).toBeGreaterThan(eyes.bottom);
});

test("a guest on a nose is ahead of its host's eye", () => {
  const sketch = sketchScene('apple+onNose,crocodile');
  expect(getRight(measureSubject(sketch, 'apple'))).toBeLessThan(
    measurePart(sketch, 'eyes.2').right,
  );
});

test('a nose seen from the front has no room, so the guest is only on its host', () => {
  expect(reportScene('bee+onNose,girl')).toEqual(parseScene('bee/girl'));
});

test("a toddler's host hides a guest, though its outlines have no fill", () => {
  expect(reportScene('lion+behind,tent', 'toddler').figures[0].relation).toBe('behind');
});

test('a flier with no seat is ridden on its back', () => {
  const sketch = sketchScene('frog/bee');
  expect(getCentre(measureSubject(sketch, 'frog')).x).toBeGreaterThan(
    measurePart(sketch, 'head.2').right,
  );
});

test('nobody stands on a fire', () => {
  expect(reportScene('girl/campfire').figures[0].relation).toBeUndefined();
});

test('the star on a roller coaster is not taken for its wall', () => {
  expect(reportScene('2girl+in,rollerCoaster').figures[0].relation).toBe('in');
});

test('one who hides behind a tree is partly covered by its trunk', () => {
  const sketch = sketchScene('girl+behind,tree');
  expect(measurePart(sketch, 'dress').right).toBeGreaterThan(
    measurePart(sketch, 'treeTrunk.2').left,
  );
});

test('nobody runs round a fire', () => {
  expect(reportScene('2girl+around,campfire').figures[0].relation).toBeUndefined();
});

test('the driver of a monster truck is in its cab', () => {
  const sketch = sketchScene('pig+in,monsterTruck');
  expect(measurePart(sketch, 'eyes').right).toBeLessThan(measurePart(sketch, 'window.2').right);
});
