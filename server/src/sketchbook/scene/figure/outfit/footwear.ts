import {
  clamp,
  distance,
  getCentre,
  isInBox,
  measureBounds,
  type Box,
  type Point,
} from '../../../../../../common/geometry';
import { measureExtent, moveSketch, type Shape } from '../../../format/sketch';
import type { Accessory } from '../../../library/props';
import type { Subject } from '../../../library/subjects';
import { removeShapes } from '../../geometry/crop';
import { getBottom, getRight, growBox, ORIGIN } from '../../geometry/measure';
import { createRotation, rotateSketch } from '../../geometry/transform';
import { isPartOf, PART_GROUPS } from '../../parts';
import { findFrontOfBody, getBodyView } from './body';
import { ANKLE_HEIGHT, findFeet, type Foot } from './findFeet';
import { addCovers } from './layers';
import { lowerShadow } from './limbs';
import { chooseAccessoryScale } from './placing';

/** A boot stands this far off the foot, so that it hides the foot's own line. */
const THICKNESS = 7;
/** A foot points to the side on which it sticks out from its leg by more than this. */
const LEAST_TOE = 8;
/** A leg's width is measured from its points within this distance of a height, and of its foot. */
const LEG_SEARCH = { height: 4, aside: 45 };
/** Where no leg shows, a boot's opening is this share of the foot's length. */
const OPENING_SHARE = 0.62;
/** Toes and claws that stick out from a foot by no more than this go with it. */
const TOE_MARGIN = 75;
/** A boot's opening widens by up to this much on each side, to go round the leg. */
const MOST_FLARE = 20;

type Span = { front: number; back: number };

/** Puts a copy of the file's boot or shoe on each of the wearer's feet. */
export function putOnFeet(wearer: Subject, boot: Accessory): Subject | undefined {
  const feet = findFeet(wearer);
  // One boot means that the other foot was not found, and would be left bare.
  if (feet.length < 2) return undefined;

  const middle = getCentre(measureBounds(feet.flatMap(foot => foot.outline))).x;
  const isTurnedOut = ({ outline }: Foot) =>
    getBodyView(wearer) === 'front' && getCentre(measureBounds(outline)).x > middle;
  const covers = feet.map(foot => ({
    covered: foot.isOwnShape ? findFrontOfBody(wearer) : foot.shape,
    shapes: fitBoot(boot, foot, isTurnedOut(foot)),
  }));

  const boxes = feet.map(measureWithToes);
  const isOldFoot = (shape: Shape) =>
    !boot.steps.includes(shape.step) &&
    isPartOf(shape, [...PART_GROUPS.legs, 'claws']) &&
    boxes.some(box => shape.points.every(point => isInBox(point, box)));
  return lowerShadow(removeShapes(addCovers(wearer, boot, covers), isOldFoot), wearer);
}

function measureWithToes({ outline }: Foot): Box {
  const foot = measureBounds(outline);
  return { ...growBox(foot, TOE_MARGIN), y: foot.y - THICKNESS };
}

/** Turns the foot upright with its toes to the left, as the file is drawn, and the boot back. */
function fitBoot(boot: Accessory, foot: Foot, isTurnedOut: boolean): Shape[] {
  const [outline, leg] = [foot.outline, foot.leg].map(points =>
    points.map(createRotation(ORIGIN, -foot.lean)),
  );
  const facesRight = pointsRight(measureBounds(outline), leg) ?? isTurnedOut;
  const sign = facesRight ? -1 : 1;
  const flip = ({ x, y }: Point) => ({ x: x * sign, y });
  const fitted = stretchBoot(boot, measureBounds(outline.map(flip)), leg.map(flip));
  return rotateSketch(moveSketch(fitted, flip), ORIGIN, foot.lean).shapes;
}

/** Gives nothing for a hoof or a stump, which points neither way. */
function pointsRight(foot: Box, leg: Point[]) {
  const ankle = measureLeg(leg, foot, foot.y);
  const toe = ankle ? getCentre(foot).x - (ankle.front + ankle.back) / 2 : 0;
  return Math.abs(toe) > LEAST_TOE ? toe > 0 : undefined;
}

function measureLeg(leg: Point[], foot: Box, height: number): Span | undefined {
  const crossing = leg
    .filter(({ y }) => Math.abs(y - height) < LEG_SEARCH.height)
    .map(({ x }) => x)
    .filter(x => x > foot.x - LEG_SEARCH.aside && x < getRight(foot) + LEG_SEARCH.aside);
  if (crossing.length === 0) return undefined;
  return { front: Math.min(...crossing), back: Math.max(...crossing) };
}

function widenSpan({ front, back }: Span, least: number): Span {
  const margin = Math.max(THICKNESS, (least - (back - front)) / 2);
  return { front: front - margin, back: back + margin };
}

/** The boot's leg follows the wearer's, and its toe grows until the foot is inside. */
function stretchBoot(boot: Accessory, foot: Box, leg: Point[]): Accessory {
  const [[instep], extent] = [boot.grip, measureExtent(boot)];
  const heel = getRight(foot);
  const bare = measureLeg(leg, foot, foot.y) ?? { front: heel - foot.width * OPENING_SHARE };
  const ankle = widenSpan({ front: bare.front, back: heel }, boot.shortest);
  const scale = chooseAccessoryScale(boot, ankle.back - ankle.front);
  const sole = Math.min(getBottom(foot), foot.y + ANKLE_HEIGHT) + THICKNESS;
  const top = sole - (instep.y - extent.y) * scale;
  const shin = measureLeg(leg, foot, top);
  const opening = shin ? widenSpan(shin, ankle.back - ankle.front) : ankle;
  const frontFlare = clamp(ankle.front - opening.front, 0, MOST_FLARE);
  const backFlare = clamp(opening.back - ankle.back, 0, MOST_FLARE);
  const toeLength = instep.x - extent.x;
  const toe = Math.min(foot.x - 2 * THICKNESS, ankle.front - toeLength * scale);
  const soleScale = (ankle.back - toe) / (boot.grip[1].x - extent.x);

  return moveSketch(boot, point => {
    const drop = point.y - instep.y;
    // What is under the sole keeps its shape, so that wheels stay round.
    if (drop > 0) return { x: toe + (point.x - extent.x) * soleScale, y: sole + drop * soleScale };
    const y = sole + drop * scale;
    const upShin = top < foot.y ? clamp((foot.y - y) / (foot.y - top), 0, 1) : 0;
    const front = ankle.front - frontFlare * upShin;
    const back = ankle.back + backFlare * upShin;
    const along = point.x - instep.x;
    const stretch =
      along < 0 ? (ankle.front - toe) / toeLength : (back - front) / distance(...boot.grip);
    return { x: front + along * stretch, y };
  });
}
