import { range } from 'es-toolkit';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { subjects } from '../../../library/subjects';
import { getBottomCentre, ORIGIN } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { poseSitting, poseStanding } from './posture';

// Each function here gives the guests in their places, in the host's own canvas.

const SCALE_ON_SHOULDER = { child: 0.55, pet: 0.36 };
/** A guest slides out along a shoulder until it is clear of the face, and then this much further. */
const ALONG_SHOULDER = { slides: range(0, 200, 10), margin: 25 };
/** To leave the eyes clear, a guest on a nose tries these scales, and these distances from its tip. */
const ON_NOSE = { scales: [0.36, 0.29, 0.22], insets: range(30, -80, -10), settlesBy: 8 };
/** The parts that may serve as a nose, best first. */
const NOSES = ['nose', 'snout', 'beak', 'trunk', 'mouth'];

/** One guest on a shoulder, or one on each. */
export function seatOnShoulders(guests: SceneFigure[], host: SceneFigure) {
  if (!host.anchors.back || guests.length > 2) return undefined;
  const [left, right] = host.anchors.back;
  const face = traceSilhouette(findPartShapes(host, [...PART_GROUPS.features, 'patches']));
  const seated = guests.flatMap((guest, index) => {
    const [shoulder, outwards] = index === 0 ? [right, 1] : [left, -1];
    const isChild = subjects.getGroup(guest.id) === 'people';
    const { figure, restsOn } = isChild ? poseSitting(guest) : poseStanding(guest);
    const scale = isChild ? SCALE_ON_SHOULDER.child : SCALE_ON_SHOULDER.pet;
    const resting = placeSketch(figure, restsOn, shoulder, scale);
    const body = traceSilhouette(resting.shapes);
    const slide = ALONG_SHOULDER.slides.find(
      out => !isTouching(body, face, { x: out * outwards, y: 0 }),
    );
    if (slide === undefined) return [];
    return placeSketch(resting, ORIGIN, { x: (slide + ALONG_SHOULDER.margin) * outwards, y: 0 });
  });
  return seated.length === guests.length ? seated : undefined;
}

/** Only a face seen from the side has a nose with room on it. */
export function findNose(host: Sketch) {
  const shapes = NOSES.map(part => findPartShapes(host, [part])).find(found => found.length > 0);
  const [nose, eyes] = [shapes ?? [], findPartShapes(host, PART_GROUPS.eyes)].map(some =>
    measureExtent({ shapes: some }),
  );
  return shapes && nose.x < eyes.x ? nose : undefined;
}

/** One guest on the tip of the host's nose. Nothing if it would hide an eye. */
export function balanceOnNose(guests: SceneFigure[], host: SceneFigure) {
  const nose = findNose(host);
  if (!nose || guests.length > 1) return undefined;
  const eyes = traceSilhouette(findPartShapes(host, PART_GROUPS.eyes));
  const shifts = ON_NOSE.insets.map(inset => ({
    x: nose.x + inset,
    y: nose.y + ON_NOSE.settlesBy,
  }));
  for (const scale of ON_NOSE.scales) {
    const sized = placeSketch(guests[0], getBottomCentre(measureExtent(guests[0])), ORIGIN, scale);
    const silhouette = traceSilhouette(sized.shapes);
    const shift = shifts.find(one => !isTouching(silhouette, eyes, one));
    if (shift) return [placeSketch(sized, ORIGIN, shift)];
  }
  return undefined;
}
