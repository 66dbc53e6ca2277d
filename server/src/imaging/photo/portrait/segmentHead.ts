import { minBy } from 'es-toolkit';
import type { Point } from '../../../../../common/geometry';
import { createRegion, type Region } from '../../../sketchbook/strokes/regions';
import { morphClose } from '../../raster/filters';
import type { Polyline } from '../../raster/lines';
import { createBlankPlane, meanAlong, sampleBilinear, type Plane } from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import { despeckle, fillPolygons, findContours } from '../lines/contours';
import { maskToRegion, smoothMask, subtractMask, uniteMasks } from '../masks';
import { VIEW, type LabImage } from '../view';
import { locateOnHead, pickLandmarks, placeOnHead, type Face } from './face';
import { grabCut } from './grabCut';
import { BARE_SKIN, FACE_BELOW_BROWS, NOSE_TIP } from './landmarks';

/** `skin` is the face with the forehead, the ears and the neck. A hat counts as hair. */
export type HeadMasks = { skin: Plane; hair: Plane };

type ColourGap = { lightness: number; hue: number };

// Places are as `locateOnHead` gives them, in face heights.

const FOREHEAD = { halfWidth: 0.28, topY: -0.08, bottomY: 0.2 };
const CHEEKS = { halfWidth: 0.36, topY: 0.4, bottomY: 0.62 };
const THROAT = { halfWidth: 0.22, topY: 0.8, bottomY: 1.15 };
/** No skin lies further to the side than this. */
const MAX_SKIN_X = 0.62;
/** Whatever is not skin above the first height is hair. Down to the second, it probably is. */
const HAIR_Y = { sure: 0.3, probable: 0.95 };
/** The crown is this wide, and reaches this share of the way from the top of the head to the forehead. */
const CROWN = { halfWidth: 0.3, depthShare: 0.25 };
/** Baldness is judged at these places across the crown. */
const CROWN_PROBES_X = [-0.1, -0.05, 0, 0.05, 0.1];
/** In levels of 255. A colour this near to that of the cheeks is skin's, and likewise for hair. */
const MAX_GAP_FROM_SKIN: ColourGap = { lightness: 40, hue: 8 };
const MAX_GAP_FROM_HAIR: ColourGap = { lightness: 15, hue: 4 };
/** In levels of 255. A crown of skin's colour that is rougher than this has fair hair. */
const MAX_BALD_TEXTURE = 2.5;
/** Hair's colours are sampled over the forehead and beside the temples. */
const HAIR_SAMPLES = [
  { x: -0.5, y: 0.2 },
  { x: -0.4, y: -0.1 },
  { x: 0, y: -0.25 },
  { x: 0.4, y: -0.1 },
  { x: 0.5, y: 0.2 },
];
/** Closes the gap that the eyebrows leave between the forehead and the rest of the face. */
const BROW_GAP_RADIUS_PX = 7;
const SMOOTHING_SIGMA_PX = 3;
const MIN_HAIR_AREA_PX = 600;

/** The face mesh knows nothing of hair or a neck, so they are found by their colours. */
export function segmentHead(closeUp: CloseUp, face: Face): HeadMasks {
  const skin = findSkin(closeUp, face);
  const hair = findHair(closeUp, face, skin);
  if (reachesForehead(hair, face)) return { skin, hair };

  // A patch on the crown alone is the shade on a shaved head, and would look like a cap.
  const wholeHead = morphClose(uniteMasks(skin, hair), BROW_GAP_RADIUS_PX);
  return { skin: wholeHead, hair: createBlankPlane(VIEW) };
}

const reachesForehead = (hair: Plane, face: Face) =>
  findContours(hair).some(({ points }) =>
    points.some(point => locateOnHead(point, face).y > FOREHEAD.topY),
  );

type Zone = { halfWidth: number; topY: number; bottomY: number };

const isInZone = ({ x, y }: Point, { halfWidth, topY, bottomY }: Zone) =>
  Math.abs(x) < halfWidth && y > topY && y < bottomY;

function findSkin(closeUp: CloseUp, face: Face) {
  const crownY = findTopOfHead(closeUp, face) * (1 - CROWN.depthShare);
  const hasSkinColour = createColourTest(
    closeUp.lab,
    pickLandmarks(face, BARE_SKIN),
    MAX_GAP_FROM_SKIN,
  );
  const crown = CROWN_PROBES_X.map(x => placeOnHead({ x, y: crownY }, face));
  const isBald =
    crown.every(hasSkinColour) && meanAlong(closeUp.texture, crown) <= MAX_BALD_TEXTURE;
  const faceMask = fillPolygons([pickLandmarks(face, FACE_BELOW_BROWS)], VIEW);
  const isOnFace = maskToRegion(faceMask);
  const isOnPerson = maskToRegion(closeUp.mask);

  const skinColoured = grabCut(closeUp.lab, point => {
    const place = locateOnHead(point, face);
    if (!isOnPerson(point) || Math.abs(place.x) > MAX_SKIN_X) return 'out';
    if (place.y < crownY) return isBald ? 'in' : 'out';
    if (isInZone(place, CHEEKS) && isOnFace(point)) return 'in';
    // A fringe or a collar may cover these.
    const isUsuallySkin = isInZone(place, FOREHEAD) || isInZone(place, THROAT);
    if (isUsuallySkin && hasSkinColour(point)) return 'in';
    return isOnFace(point) || hasSkinColour(point) ? 'probablyIn' : 'probablyOut';
  });
  const withFace = morphClose(uniteMasks(skinColoured, faceMask), BROW_GAP_RADIUS_PX);
  const holdsNose = (ring: Polyline) => createRegion(ring)(face.landmarks[NOSE_TIP]);
  return keepPatches(smoothMask(withFace, SMOOTHING_SIGMA_PX), holdsNose);
}

function findHair(closeUp: CloseUp, face: Face, skin: Plane) {
  const hairAndClothes = subtractMask(closeUp.mask, skin);
  const isHairOrClothes = maskToRegion(hairAndClothes);
  const samples = HAIR_SAMPLES.map(place => placeOnHead(place, face)).filter(isHairOrClothes);
  const colourTests = samples.map(sample =>
    createColourTest(closeUp.lab, [sample], MAX_GAP_FROM_HAIR),
  );
  const hasHairColour: Region = point => colourTests.some(matches => matches(point));

  const hairColoured = grabCut(closeUp.lab, point => {
    const { x, y } = locateOnHead(point, face);
    if (!isHairOrClothes(point)) return 'out';
    if (y < HAIR_Y.sure) return 'in';
    if (y < HAIR_Y.probable) return hasHairColour(point) ? 'in' : 'probablyIn';
    if (Math.abs(x) < THROAT.halfWidth) return 'out';
    return hasHairColour(point) ? 'probablyIn' : 'probablyOut';
  });
  // A dark jacket has the colour of dark hair, but does not reach the head.
  const reachesHead = (ring: Polyline) =>
    ring.some(point => locateOnHead(point, face).y < HAIR_Y.sure);
  return despeckle(subtractMask(keepPatches(hairColoured, reachesHead), skin), MIN_HAIR_AREA_PX);
}

/** The patches of a mask whose rings pass a test, with their holes filled. */
function keepPatches(mask: Plane, test: (ring: Polyline) => boolean) {
  const kept = findContours(mask).filter(({ isHole, points }) => !isHole && test(points));
  return fillPolygons(
    kept.map(contour => contour.points),
    mask,
  );
}

function findTopOfHead({ rings: [outline] }: CloseUp, face: Face) {
  const overFace = outline
    .map(point => locateOnHead(point, face))
    .filter(({ x }) => Math.abs(x) < CROWN.halfWidth);
  return minBy(overFace, ({ y }) => y)?.y ?? 0;
}

/** Says whether a point's colour is near to the mean colour of the samples. */
function createColourTest(lab: LabImage, samples: Point[], maxGap: ColourGap): Region {
  const lightness = meanAlong(lab.lightness, samples);
  const hues = lab.hues.map(plane => meanAlong(plane, samples));
  return point => {
    if (Math.abs(sampleBilinear(lab.lightness, point) - lightness) > maxGap.lightness) return false;
    const hueGaps = lab.hues.map((plane, i) => sampleBilinear(plane, point) - hues[i]);
    return Math.hypot(...hueGaps) <= maxGap.hue;
  };
}
