import { clamp } from '../../../../common/geometry';
import { reachesLevel, type Level } from '../../../../common/levels';
import { loadSubject, type Subject } from '../library/subjects';
import { addAccessories, listWearable } from './accessories';
import type { Figure, Idea } from './idea';
import { ORIGIN } from './measure';
import { joinRiders, seatRiders } from './ride';
import { mirrorSketch, placeSketch } from './transform';

/** Beside a house, a mouse must still be big enough to draw. */
const SMALLEST_BESIDE = 0.42;
/** A study of this `data-size` or more is a whole view, such as a sunset. */
const LANDSCAPE_SIZE = 4;

/**
 * The figures of a picture, dressed and in proportion but not yet laid out. A carrier and its
 * riders are one figure.
 */
export type SceneFigures = { main: Subject[]; others: Subject[]; drawn: Idea };

/** The idea without what cannot be drawn well at this level. */
export function trimIdea({ main, other, setting }: Idea, level: Level): Idea {
  const loadFigure = (figure: Figure) => loadSubject(figure.subject, level);
  const listWorn = (figure: Figure) => listWearable(loadFigure(figure), figure.accessories);
  const isLandscape = ({ lives, size }: Subject) => lives === 'alone' && size >= LANDSCAPE_SIZE;
  const place = setting && loadFigure(main).lives !== 'alone' ? { setting } : {};

  if (level === 'toddler') {
    return { main: { ...main, count: 1, accessories: listWorn(main).slice(0, 1) }, ...place };
  }
  const hasCompany = other && ![main, other].map(loadFigure).some(isLandscape);
  return {
    main: { ...main, accessories: listWorn(main) },
    ...(hasCompany && { other: { ...other, accessories: listWorn(other) } }),
    ...place,
  };
}

export function buildFigures(idea: Idea, level: Level): SceneFigures {
  const { main, other } = idea;
  const first = buildFigure(main, level);
  if (!other) return { main: makeCopies(first, main.count, 0), others: [], drawn: idea };

  const companion = buildFigure(other, level);
  const second = other.subject === main.subject ? companion : shortenSteps(companion);
  const ride = other.carries && buildRide(first, main.count, second, other.count);
  if (ride) {
    const drawn = {
      ...idea,
      main: { ...main, count: ride.riderCount },
      other: { ...other, count: ride.carrierCount },
    };
    return { main: ride.figures, others: [], drawn };
  }

  // Side views face left, so the figures on the left turn round to face the others.
  return {
    main: makeCopies(mirrorSketch(scaleBeside(second, first)), main.count, 0),
    others: makeCopies(scaleBeside(first, second), other.count, main.count),
    drawn: { ...idea, other: { ...other, carries: false } },
  };
}

function buildFigure({ subject: id, accessories }: Figure, level: Level) {
  const subject = loadSubject(id, level);
  const shapes = subject.shapes.filter(shape => reachesLevel(level, shape.level ?? 'toddler'));
  return addAccessories({ ...subject, shapes }, accessories, level);
}

/** A carrier each where the counts match. Otherwise one carrier, with as many riders as fit. */
function buildRide(rider: Subject, asked: Figure['count'], carrier: Subject, carriers: number) {
  const carrierCount = asked === carriers ? asked : 1;
  for (const each of [3, 2, 1] as const) {
    const riders = each * carrierCount <= asked ? seatRiders(rider, each, carrier) : [];
    if (riders.length === 0) continue;
    const riderCount = carrierCount === 1 ? each : carrierCount;
    const figures = Array.from({ length: carrierCount }, (_, index) =>
      joinRiders(
        numberParts(carrier, riderCount + index),
        riders.map((one, place) => numberParts(one, index + place)),
      ),
    );
    return { figures, riderCount, carrierCount };
  }
  return undefined;
}

/** Two general steps. Its own five or six would be merged until most went unsaid. */
function shortenSteps(subject: Subject): Subject {
  const renameStep = (step: string) => {
    const turn = subject.steps.indexOf(step);
    if (turn < 0) return step;
    return turn < subject.steps.length / 2 ? 'nextFigure' : 'nextFigureDetails';
  };
  return {
    ...subject,
    steps: subject.steps.map(renameStep),
    shapes: subject.shapes.map(shape => ({ ...shape, step: renameStep(shape.step) })),
  };
}

const scaleBeside = (neighbour: Subject, subject: Subject) =>
  placeSketch(subject, ORIGIN, ORIGIN, clamp(subject.size / neighbour.size, SMALLEST_BESIDE, 1));

const makeCopies = (subject: Subject, count: number, figuresBefore: number) =>
  Array.from({ length: count }, (_, index) => numberParts(subject, figuresBefore + index));

/** The second figure's tail is `tail.2`, so that the coach measures one tail at a time. */
function numberParts(subject: Subject, figuresBefore: number): Subject {
  if (figuresBefore === 0) return subject;
  const shapes = subject.shapes.map(shape => ({
    ...shape,
    part: shape.part && `${shape.part}.${figuresBefore + 1}`,
  }));
  return { ...subject, shapes };
}
