import { chunk, range, zip } from 'es-toolkit';
import { distance, getDirection, type Point } from '../../../../../../common/geometry';
import type { Level } from '../../../../../../common/levels';
import type { Paint } from '../../../format/palette';
import type { Shape } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { createRegion, type Region } from '../../../strokes/regions';
import { findShapesAround, getMidpoint } from '../../geometry/measure';
import { createRotation, toRadians } from '../../geometry/transform';
import { hasPart, isPartOf, PART_GROUPS } from '../../parts';
import { loadPiece, pieces, placePiece } from '../pieces';
import { getFaceCentre, type Eye, type Face } from './findFace';

/** The radius at which each kind of eye is drawn in its files. */
const PIECE_RADIUS = { eye: 20, bigEye: 50 };
/** Any smaller, and a brow or a tear would be lost in the width of its line. */
const SMALLEST_RADIUS = { eye: 15, bigEye: 26 };
/** As a share of the distance between two eyes, so that their brows do not meet. */
const LARGEST_RADIUS_SHARE = { eye: 0.24, bigEye: 0.46 };

/** An eye that loses its white, such as a shut one, is drawn for this share of its radius. */
const SHARE_WITHOUT_WHITE = 0.7;

/** A thin ink line is hard to see on these. */
const DARK_PAINTS: Paint[] = ['black', 'darkGrey'];

const COUNTED = { most: 10, largestRadius: 96, smallestRadius: 18, radiusStep: 4 };
/** From the centre of one counted eye to the next, in radii. */
const COUNTED_SPACING = 2.25;
/** How much of the head stays free all round a counted eye, in radii from its centre. */
const COUNTED_MARGIN = 1.25;
const MOST_IN_ONE_ROW = 3;
const ALL_ROUND_IN_DEGREES = range(0, 360, 45);

/** Eyes from `pieces/faces`, with their brows and tears. Like marks follow each other. */
export function drawEyes(
  figure: Subject,
  face: Face,
  names: [first: string, second: string],
  level: Level,
): Shape[] {
  const { eyes: eyeLine } = figure.anchors;
  const nose = eyeLine ? getMidpoint(eyeLine) : getFaceCentre(face);
  const apart = face.eyes[1] ? distance(face.eyes[0].centre, face.eyes[1].centre) : Infinity;

  const drawnEyes = face.eyes.map((eye, index) => {
    const name = names[index];
    // A beak cannot smile, so even an eye with a white is squeezed shut.
    const smilesWithEyes = name === 'happy' && hasPart(figure, ['beak']);
    const keepsWhite = eye.eyeball && pieces.has(`${name}.bigEye`) && !smilesWithEyes;
    const kind = keepsWhite ? 'bigEye' : 'eye';
    const wanted = eye.eyeball && !keepsWhite ? eye.radius * SHARE_WITHOUT_WHITE : eye.radius;
    const largest = apart * LARGEST_RADIUS_SHARE[kind];
    const scale = Math.min(Math.max(wanted, SMALLEST_RADIUS[kind]), largest) / PIECE_RADIUS[kind];
    // The files show an eye with the nose to its left, as in a side view.
    const scaleX = Math.cos(getDirection(nose, eye.centre) - face.tilt) < 0 ? -scale : scale;
    const placement = { at: eye.centre, scaleX, scaleY: scale, radians: face.tilt };
    const shapes = placePiece(loadPiece(`${name}.${kind}`, level), placement);
    return keepsWhite ? shapes : [...drawLid(eye, figure), ...shapes];
  });
  return joinEyes(drawnEyes);
}

/** A shut eye keeps its outline on dark fur, and where it stands out from the head like a frog's. */
function drawLid({ eyeball, centre }: Eye, figure: Subject): Shape[] {
  if (!eyeball) return [];
  const around = figure.shapes.findLast(
    shape =>
      shape.colour && !isPartOf(shape, PART_GROUPS.eyes) && createRegion(shape.points)(centre),
  );
  if (DARK_PAINTS.some(paint => paint === around?.colour))
    return [{ ...eyeball, colour: 'lightGrey' }];

  const isOnHead = createHeadRegion(figure, centre);
  const skin = figure.shapes.find(shape => isPartOf(shape, ['head', 'body']));
  return eyeball.points.every(isOnHead) ? [] : [{ ...eyeball, colour: skin?.colour }];
}

/** `count` round eyes, as large as the head has room for. None if it has no room. */
export function drawCountedEyes(
  figure: Subject,
  face: Face,
  { count, name = 'open' }: { count: number; name?: string },
  level: Level,
): Shape[] {
  if (count > COUNTED.most) return [];
  const isOnHead = createHeadRegion(figure, getFaceCentre(face));
  const radii = range(COUNTED.largestRadius, COUNTED.smallestRadius, -COUNTED.radiusStep);
  const radius = radii.find(size =>
    layOutEyes(face, count, size).every(centre => isDiscInside(centre, size, isOnHead)),
  );
  if (!radius) return [];

  const kind = pieces.has(`${name}.bigEye`) ? 'bigEye' : 'eye';
  const piece = loadPiece(`${name}.${kind}`, level);
  // Among many eyes there is no room for brows or tears.
  const shapes = piece.shapes.filter(shape => count === 1 || isPartOf(shape, PART_GROUPS.eyes));
  const scale = (kind === 'eye' ? radius * SHARE_WITHOUT_WHITE : radius) / PIECE_RADIUS[kind];
  const drawnEyes = layOutEyes(face, count, radius).map(at => {
    const scaleX = at.x < getFaceCentre(face).x ? -scale : scale;
    return placePiece({ ...piece, shapes }, { at, scaleX, scaleY: scale, radians: face.tilt });
  });
  return joinEyes(drawnEyes);
}

/** One or two rows that rise from the bottom of the face's own eyes, so the nose stays free. */
function layOutEyes(face: Face, count: number, radius: number): Point[] {
  const middle = getFaceCentre(face);
  const tilt = createRotation(middle, face.tilt);
  const spacing = radius * COUNTED_SPACING;
  const rows = chunk(range(count), count <= MOST_IN_ONE_ROW ? count : Math.ceil(count / 2));
  return rows.flatMap((row, rowsBelow) =>
    row.map((_, index) => {
      const across = (index - (row.length - 1) / 2) * spacing;
      const down = face.eyes[0].radius - radius - rowsBelow * spacing;
      return tilt({ x: middle.x + across, y: middle.y + down });
    }),
  );
}

const isDiscInside = ({ x, y }: Point, radius: number, region: Region) =>
  ALL_ROUND_IN_DEGREES.map(toRadians).every(radians =>
    region({
      x: x + Math.cos(radians) * radius * COUNTED_MARGIN,
      y: y + Math.sin(radians) * radius * COUNTED_MARGIN,
    }),
  );

/** The inside of the head, or of the body where that is what the face is drawn on. */
function createHeadRegion(figure: Subject, onFace: Point): Region {
  const others = figure.shapes.filter(shape => !isPartOf(shape, PART_GROUPS.features));
  const around = findShapesAround(onFace, others);
  const head = around.findLast(shape => isPartOf(shape, ['head', 'face', 'body'])) ?? around.at(-1);
  return head ? createRegion(head.points) : () => false;
}

/** Orders the shapes so that each mark is taught for all eyes at once, and counts them. */
function joinEyes(drawnEyes: Shape[][]): Shape[] {
  const count = drawnEyes.length;
  const shapes = zip(...drawnEyes).flat();
  return shapes.filter(Boolean).map(shape => ({
    ...shape,
    part: shape.part === 'eyes' && count === 1 ? 'eye' : shape.part,
    facts: { ...shape.facts, count },
  }));
}
