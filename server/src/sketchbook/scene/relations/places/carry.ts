import { range } from 'es-toolkit';
import { measureExtent } from '../../../format/sketch';
import { getBottomCentre, listShapes, ORIGIN, type Side } from '../../geometry/measure';
import { isTouching, traceSilhouette } from '../../geometry/silhouette';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, isPartOf, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { joinInside } from './guests';
import { getPosture, poseSitting, poseStanding } from './posture';

const SCALE_ON_SHOULDER = { child: 0.58, pet: 0.38 };
/** A guest slides out along a shoulder by these distances, until it is clear of the head. */
const SLIDES = range(0, 200, 10);
/** A guest on a nose tries these scales, and these distances towards the tip, to leave the eyes clear. */
const ON_NOSE = { scales: [0.36, 0.29, 0.22], slides: range(0, 130, 10), settlesBy: 8 };

/** The host with a guest sitting on one shoulder, or on each. */
export function seatOnShoulders(guests: SceneFigure[], host: SceneFigure) {
  const { back } = host.anchors;
  if (!back || guests.length > 2) return undefined;
  const face = traceSilhouette(findPartShapes(host, PART_GROUPS.features));
  const seated = guests.flatMap((guest, index) => {
    const side: Side = index === 0 ? 1 : -1;
    const shoulder = back[1 - index];
    const isChild = getPosture(guest) === 'upright';
    const { figure, restsOn } = isChild ? poseSitting(guest) : poseStanding(guest);
    const sized = placeSketch(figure, restsOn, ORIGIN, SCALE_ON_SHOULDER[isChild ? 'child' : 'pet']);
    const body = traceSilhouette(sized.shapes.filter(shape => !isPartOf(shape, [])));
    const spots = SLIDES.map(out => ({ x: shoulder.x + out * side, y: shoulder.y }));
    const spot = spots.find(one => !isTouching(body, face, one));
    return spot ? placeSketch(sized, ORIGIN, spot) : [];
  });
  if (seated.length < guests.length) return undefined;
  return joinInside(host, seated, listShapes([host, ...seated]));
}

/** One guest on the tip of the host's nose. Nothing if it would hide an eye. */
export function balanceOnNose(guests: SceneFigure[], host: SceneFigure) {
  const nose = ['nose', 'snout', 'beak', 'trunk', 'mouth']
    .map(part => findPartShapes(host, [part]))
    .find(shapes => shapes.length > 0);
  if (!nose || guests.length > 1) return undefined;
  const tip = measureExtent({ shapes: nose });
  const eyes = traceSilhouette(findPartShapes(host, PART_GROUPS.eyes));
  const spots = ON_NOSE.slides.map(out => ({ x: tip.x + Math.min(tip.width / 2, 30) - out, y: tip.y + ON_NOSE.settlesBy }));
  for (const scale of ON_NOSE.scales) {
    const sized = placeSketch(guests[0], getBottomCentre(measureExtent(guests[0])), ORIGIN, scale);
    const silhouette = traceSilhouette(sized.shapes);
    const spot = spots.find(one => !isTouching(silhouette, eyes, one));
    if (spot) return [placeSketch(sized, ORIGIN, spot)];
  }
  return undefined;
}
