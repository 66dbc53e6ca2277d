import { range } from 'es-toolkit';
import {
  distance,
  getCentre,
  isInBox,
  measureBounds,
  type Box,
  type Point,
} from '../../../../../../common/geometry';
import { measureExtent, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { createRegion, measureArea, type Region } from '../../../strokes/regions';
import { growBox, isOutline, samplePoints } from '../../geometry/measure';
import { shiftShapes } from '../../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../../parts';
import { listShapesOfMainHue } from '../colours';
import { measureFeatures } from './body';
import { cutDesign } from './cloth';
import { isBodyShape, removeReplacedParts, type Cover } from './layers';
import { stretchOverBox } from './placing';

/** Fewer lines or spots than this are no pattern. */
const FEWEST_MARKS = 3;
/** No line of a pattern comes nearer than this to the eyes, nose or mouth. */
const FACE_MARGIN = 12;
/** Places for a spot are tried this far apart, and a spot keeps this far from any line. */
const SPOT_SEARCH = { step: 18, clearance: 9 };
/** Spots are at least this far apart, and further on a large shape, so that it gets about so many. */
const SPOT_SPACING = { least: 105, spotsToAShape: 14 };

/** Spreads a file's design over all that has the subject's main colour. */
export function addPattern(subject: Subject, pattern: Accessory) {
  const plain = removeReplacedParts(subject, pattern);
  const areas = listMainAreas(plain).filter(area => !isPartOf(area, pattern.partsInFront));
  const design = stretchOverBox(pattern, measureBounds(areas.flatMap(area => area.points)));
  const isOnFace = createFaceRegion(plain);
  const covers = areas.map(covered => {
    const isPaintedOver = createPaintedRegion(listShapesInFront(plain, covered));
    const marks = cutDesign(design, covered.points, isPaintedOver);
    return {
      covered,
      shapes: marks.filter(mark => !isOutline(mark) || !mark.points.some(isOnFace)),
    };
  });
  return paintOn(plain, pattern, covers);
}

/** Repeats a file's one spot wherever the subject's main colour has room for it. */
export function scatterSpots(subject: Subject, spot: Accessory) {
  const plain = removeReplacedParts(subject, spot);
  const box = measureExtent(spot);
  const [own, reach] = [getCentre(box), box.width / 2 + SPOT_SEARCH.clearance];
  const covers = listMainAreas(plain).map(covered => ({
    covered,
    shapes: findRoomForSpots(plain, covered, reach).flatMap(({ x, y }) =>
      shiftShapes(spot.shapes, { x: x - own.x, y: y - own.y }),
    ),
  }));
  return paintOn(plain, spot, covers);
}

function findRoomForSpots(subject: Subject, area: Shape, reach: number): Point[] {
  const inFront = listShapesInFront(subject, area);
  const [isInArea, isHidden] = [createRegion(area.points), createPaintedRegion(inFront)];
  const isOnFace = createFaceRegion(subject);
  const lines = [area, ...inFront].filter(shape => shape.role === 'line').flatMap(samplePoints);
  const { least, spotsToAShape } = SPOT_SPACING;
  const spacing = Math.max(least, Math.sqrt(measureArea(area.points) / spotsToAShape));

  const centres: Point[] = [];
  for (const point of listGridPoints(measureBounds(area.points))) {
    const isFree =
      centres.every(centre => distance(centre, point) >= spacing) &&
      isInArea(point) &&
      !isHidden(point) &&
      !isOnFace(point) &&
      lines.every(onLine => distance(onLine, point) >= reach);
    if (isFree) centres.push(point);
  }
  return centres;
}

const listGridPoints = (box: Box) =>
  range(0, box.height, SPOT_SEARCH.step).flatMap(down =>
    range(0, box.width, SPOT_SEARCH.step).map(across => ({ x: box.x + across, y: box.y + down })),
  );

const listMainAreas = (subject: Subject) => listShapesOfMainHue(subject).filter(isBodyShape);

const listShapesInFront = ({ shapes }: Subject, shape: Shape) =>
  shapes.slice(shapes.indexOf(shape) + 1);

/** A pattern goes under a shape's own markings, so that a tummy or a muzzle keeps its colour. */
function paintOn(subject: Subject, pattern: Accessory, covers: Cover[]): Subject | undefined {
  const marks = covers.flatMap(cover => cover.shapes).filter(isOutline);
  if (marks.length < FEWEST_MARKS) return undefined;
  const shapes = subject.shapes.flatMap(shape => [
    shape,
    ...(covers.find(cover => cover.covered === shape)?.shapes ?? []),
  ]);
  return { ...subject, shapes, steps: [...subject.steps, ...pattern.steps] };
}

function createPaintedRegion(shapes: Shape[]): Region {
  const regions = shapes.filter(shape => shape.colour).map(shape => createRegion(shape.points));
  return point => regions.some(contains => contains(point));
}

function createFaceRegion(subject: Subject): Region {
  if (!hasPart(subject, PART_GROUPS.features)) return () => false;
  const face = growBox(measureFeatures(subject), FACE_MARGIN);
  return point => isInBox(point, face);
}
