import { describe, expect, test } from 'vitest';
import { getCentre, isInBox } from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { loadSubject } from '../../../library/subjects';
import { drawMarks } from '../../../strokes/drawMarks';
import { createFilledRegion, getBottom, getMidpoint, getRight } from '../../geometry/measure';
import { isCastShadow, scaleSketch } from '../../geometry/transform';
import { findPartShapes, hasPart } from '../../parts';
import { keepLevel } from '../pieces';
import { dressFigure, isWornLow, isWornOnHead } from './accessories';
import { findFeet } from './findFeet';
import { isBodyShape } from './layers';

const load = (subject: string) => keepLevel(loadSubject(subject), 'kid');
const dress = (subject: string, ...ids: string[]) => dressFigure(load(subject), ids, 'kid').figure;
const listWorn = (subject: string, ...ids: string[]) => dressFigure(load(subject), ids, 'kid').worn;

const findSolids = (figure: Sketch, part: string) =>
  findPartShapes(figure, [part]).filter(isBodyShape);
const measurePart = (figure: Sketch, part: string) =>
  measureExtent({ shapes: findPartShapes(figure, [part]) });
const findDepth = ({ shapes }: Sketch, part: string) =>
  shapes.findIndex(shape => shape.part === part);
const listVisiblePoints = (figure: Sketch, part: string) =>
  drawMarks(figure, 'kid')
    .marks.filter(mark => mark.shape.part === part)
    .flatMap(mark => mark.lines.flat());

describe('what is worn', () => {
  test('a figure is not given what it has already', () => {
    expect(dressFigure(load('dog'), ['collar'], 'kid')).toEqual({
      figure: load('dog'),
      worn: ['collar'],
    });
  });

  test('one place takes one accessory', () => {
    expect(listWorn('pig', 'boots', 'slippers', 'tutu')).toEqual(['boots', 'tutu']);
  });

  test('an accessory is left off a subject that its file rules out', () => {
    expect(listWorn('sloth', 'boots')).toEqual([]);
  });

  test('a thing gets the face that a moustache needs', () => {
    expect(hasPart(dress('carrot', 'moustache'), ['eyes'])).toBe(true);
  });

  test('an accessory that is only for creatures is left off a thing', () => {
    expect(listWorn('carrot', 'backpack')).toEqual([]);
  });

  test('a cape grows to show round a wide wearer', () => {
    expect(listWorn('football', 'cape')).toEqual(['cape']);
  });

  test('an accessory that its wearer would hide is left off', () => {
    const hugeBall = scaleSketch(load('football'), 3);
    expect(dressFigure(hugeBall, ['cape'], 'kid').worn).toEqual([]);
  });

  test("a coat takes its spare colour on a wearer of the coat's own", () => {
    const getCoatColour = (subject: string) => findSolids(dress(subject, 'coat'), 'coat')[0].colour;
    expect([getCoatColour('pig'), getCoatColour('duck')]).toEqual(['yellow', 'red']);
  });

  test('eyes show through a mask', () => {
    expect(listVisiblePoints(dress('cat', 'mask'), 'eyes')).not.toEqual([]);
  });

  test('long hair takes the place of the hair that a person had', () => {
    const colours = findSolids(dress('girl', 'longHair'), 'hair').map(shape => shape.colour);
    expect(new Set(colours)).toEqual(new Set(['hairBlond']));
  });

  test("a space helmet goes over a rabbit's ears", () => {
    const rabbit = dress('rabbit', 'spaceHelmet');
    expect(measurePart(rabbit, 'helmet').y).toBeLessThan(measurePart(rabbit, 'ears').y);
  });

  test('a window shows what is on the head', () => {
    expect(['beard', 'helmet', 'jumper'].filter(isWornOnHead)).toEqual(['beard', 'helmet']);
  });

  test('a rim hides what is below the waist', () => {
    expect(['boots', 'tutu', 'jumper'].filter(isWornLow)).toEqual(['boots', 'tutu']);
  });
});

describe('footwear', () => {
  test.each([
    ['dog', 4],
    ['horse', 4],
    ['girl', 2],
    ['boy', 2],
    ['hen', 2],
    ['duck', 2],
    ['penguin', 2],
    ['apple', 2],
  ])('a %s gets %i boots', (subject, count) => {
    expect(findSolids(dress(subject, 'boots'), 'boots')).toHaveLength(count);
  });

  test('the boot on a raised leg leans with it', () => {
    const leans = findFeet(loadSubject('dog', 'kid', 'scoot')).map(foot => foot.lean);
    expect(leans.filter(lean => lean !== 0)).toHaveLength(1);
  });

  test('a figure with no feet in sight gets none', () => {
    expect(listWorn('princess', 'boots')).toEqual([]);
  });

  test('a person takes off their shoes', () => {
    expect(findPartShapes(dress('girl', 'boots'), ['shoes'])).toEqual([]);
  });

  test('boots hide the paws', () => {
    const lowest = Math.max(...listVisiblePoints(dress('dog', 'boots'), 'body').map(({ y }) => y));
    expect(lowest).toBeLessThan(getCentre(measurePart(dress('dog', 'boots'), 'boots')).y);
  });

  test("a sitting cat's near boot is as long as its far one", () => {
    const [far, near] = findSolids(dress('cat', 'boots'), 'boots').map(
      boot => measureExtent({ shapes: [boot] }).width,
    );
    expect(near / far).toBeGreaterThan(0.9);
  });
});

describe('clothes', () => {
  test('a jumper lies under a head that has its own outline', () => {
    const pig = dress('pig', 'jumper');
    expect(findDepth(pig, 'jumper')).toBeLessThan(findDepth(pig, 'head'));
  });

  test('a jumper stops at the neck where the head and the body are one shape', () => {
    const penguin = dress('penguin', 'jumper');
    const isOnJumper = createFilledRegion(findSolids(penguin, 'jumper'));
    expect(isOnJumper(getCentre(measurePart(penguin, 'eyes')))).toBe(false);
  });

  test('a tail sticks out of pyjamas', () => {
    const dinosaur = dress('tyrannosaurus', 'pyjamas');
    const tip = getRight(measureExtent(dinosaur));
    expect(getRight(measurePart(dinosaur, 'pyjamas'))).toBeLessThan(tip - 100);
  });

  test("pyjamas cover the spots on a dog's back", () => {
    const spots = listVisiblePoints(dress('dog', 'pyjamas'), 'spots');
    const chin = getBottom(measurePart(load('dog'), 'head'));
    expect(spots.filter(({ y }) => y > chin)).toEqual([]);
  });

  test('a jumper has longer sleeves than a T-shirt', () => {
    expect(measurePart(dress('girl', 'jumper'), 'jumper').width).toBeGreaterThan(
      measurePart(dress('girl', 'tShirt'), 'shirt').width,
    );
  });

  test('a tutu stands upright round a fish', () => {
    const { width, height } = measurePart(dress('fish', 'tutu'), 'skirt');
    expect(height).toBeGreaterThan(width);
  });

  test("a tutu goes under a thing's mouth", () => {
    const apple = dress('apple', 'tutu');
    expect(measurePart(apple, 'skirt').y).toBeGreaterThan(getBottom(measurePart(apple, 'mouth')));
  });
});

describe('limbs', () => {
  test('both feet of a slanting thing reach the ground', () => {
    const [left, right] = findSolids(dress('carrot', 'legs'), 'shoes').map(shoe =>
      getBottom(measureExtent({ shapes: [shoe] })),
    );
    expect(left).toBeCloseTo(right);
  });

  test('the shadow moves down to the new feet', () => {
    const apple = dress('apple', 'legs');
    const shadow = apple.shapes.filter(isCastShadow).flatMap(shape => shape.points);
    expect(shadow.some(({ y }) => y > getBottom(measureExtent(apple)))).toBe(true);
  });

  test('a thing with arms has a hand to hold things in', () => {
    const { hand } = dress('apple', 'arms').anchors;
    expect(hand && getMidpoint(hand).x).toBeLessThan(measureExtent(load('apple')).x);
  });

  test('an animal on four legs gets no arms', () => {
    expect(listWorn('horse', 'arms')).toEqual([]);
  });
});

describe('patterns', () => {
  test.each(['spots', 'stripes'])('%s stay inside the outline', pattern => {
    const points = listVisiblePoints(dress('pig', pattern), pattern);
    const isOnPig = createFilledRegion(load('pig').shapes);
    expect(points.length > 0 && points.every(isOnPig)).toBe(true);
  });

  test('no line of a pattern crosses the face', () => {
    const ghost = dress('ghost', 'stripes');
    const eyes = measurePart(ghost, 'eyes');
    expect(listVisiblePoints(ghost, 'stripes').filter(point => isInBox(point, eyes))).toEqual([]);
  });

  test('a rainbow paints a subject in six colours', () => {
    const bands = findPartShapes(dress('rabbit', 'rainbowColours'), ['stripes']);
    expect(new Set(bands.flatMap(band => band.colour ?? [])).size).toBe(6);
  });
});
