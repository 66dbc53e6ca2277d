import { describe, expect, test } from 'vitest';
import { measureBounds, getCentre } from '../../../../common/geometry';
import { measureExtent, type Sketch } from '../format/sketch';
import { composeScene } from './composeScene';
import type { Figure, Idea } from './idea';
import { getBottom } from './measure';

const one = (subject: string, ...accessories: string[]): Figure => ({
  subject,
  count: 1,
  accessories,
});
const beside = (subject: string) => ({ ...one(subject), carries: false });
const on = (subject: string) => ({ ...one(subject), carries: true });

const forKid = (idea: Idea, attempt = 0) => composeScene(idea, 'kid', attempt);
const listParts = ({ shapes }: Sketch) => shapes.map(shape => shape.part);
const measurePart = (part: string, { shapes }: Sketch) =>
  measureExtent({ shapes: shapes.filter(shape => shape.part === part) });

describe('what is drawn', () => {
  test('the first attempt is just what was asked', () => {
    const idea = { main: one('fox'), setting: 'snow' };
    expect(forKid(idea).drawn).toEqual(idea);
  });

  test('a toddler gets one subject with one accessory', () => {
    const idea: Idea = { main: { ...one('cat', 'hat', 'scarf'), count: 3 }, other: beside('dog') };
    expect(composeScene(idea, 'toddler', 0).drawn).toEqual({ main: one('cat', 'hat') });
  });

  test('an accessory with nowhere to go is left out', () => {
    expect(forKid({ main: one('bus', 'glasses') }).drawn.main.accessories).toEqual([]);
  });

  test('of two hats, only the first is worn', () => {
    expect(forKid({ main: one('cat', 'crown', 'hat') }).drawn.main.accessories).toEqual(['crown']);
  });

  test('a king who is asked to wear a crown keeps his own', () => {
    const crowned = forKid({ main: one('king', 'crown') });
    expect(crowned.sketch).toEqual(forKid({ main: one('king') }).sketch);
  });

  test('a landscape takes no setting and no company', () => {
    const idea = { main: one('sunset'), other: beside('cat'), setting: 'snow' };
    expect(forKid(idea).drawn).toEqual({ main: one('sunset') });
  });

  test('a rider stands beside what has no seat', () => {
    expect(forKid({ main: one('cat'), other: on('girl') }).drawn.other).toEqual(beside('girl'));
  });

  test('a second attempt adds a setting that suits', () => {
    expect(forKid({ main: one('rocket') }, 1).drawn.setting).toBe('space');
  });
});

describe('the layout', () => {
  test('two subjects face each other', () => {
    const { sketch } = forKid({ main: one('horse'), other: beside('cow') });
    const places = ['tail', 'head', 'head.2', 'tail.2'].map(part => measurePart(part, sketch).x);
    expect(places.every(Number.isFinite)).toBe(true);
    expect(places).toEqual(places.toSorted((a, b) => a - b));
  });

  test("a rider's feet hang below the back of the horse", () => {
    const { sketch } = forKid({ main: one('boy'), other: on('horse') });
    expect(getBottom(measurePart('shoes', sketch))).toBeGreaterThan(
      measurePart('tail.2', sketch).y + 50,
    );
  });

  test('in the sea, a cat gets an island and a boat does not', () => {
    const stepsOf = (subject: string) =>
      forKid({ main: one(subject), setting: 'sea' }).sketch.steps;
    expect(stepsOf('cat')).toContain('littleIsland');
    expect(stepsOf('sailingBoat')).not.toContain('littleIsland');
  });

  test('a fish in the sea is under water', () => {
    expect(listParts(forKid({ main: one('fish'), setting: 'sea' }).sketch)).toContain('seaweed');
  });

  test('a picture of the sun gets no second sun', () => {
    expect(forKid({ main: one('sun'), setting: 'beach' }).sketch.steps).not.toContain('sunInSky');
  });

  test('a boat has water under it in a dry setting', () => {
    expect(forKid({ main: one('sailingBoat'), setting: 'night' }).sketch.steps).toContain('waves');
  });

  test.each([0, 1])('the shadow falls to the right of the legs on attempt %i', attempt => {
    const { sketch } = composeScene({ main: one('cow') }, 'adult', attempt);
    const shadow = sketch.shapes
      .filter(shape => shape.shade === 'cast')
      .flatMap(shape => shape.points);
    expect(getCentre(measureBounds(shadow)).x).toBeGreaterThan(
      getCentre(measurePart('legs', sketch)).x,
    );
  });
});

describe('parts and steps', () => {
  const threeCats: Idea = { main: { ...one('cat'), count: 3 } };

  test("each figure's parts have names of their own", () => {
    expect(listParts(forKid(threeCats).sketch)).toEqual(
      expect.arrayContaining(['tail', 'tail.2', 'tail.3']),
    );
  });

  test('scenery does not take the name of a part of the subject', () => {
    expect(listParts(forKid({ main: one('cat', 'balloon'), setting: 'party' }).sketch)).toEqual(
      expect.arrayContaining(['balloon', 'balloon.2']),
    );
  });

  test('copies of a subject share its steps', () => {
    expect(forKid(threeCats).sketch.steps).toEqual(forKid({ main: one('cat') }).sketch.steps);
  });

  test('a second kind of subject is taught in two general steps', () => {
    const { steps } = forKid({ main: one('cat'), other: beside('dog') }).sketch;
    const catSteps = forKid({ main: one('cat') }).sketch.steps;
    expect(steps).toEqual([...catSteps, 'nextFigure', 'nextFigureDetails']);
  });
});
