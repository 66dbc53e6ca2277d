import { getDirection, getCentre, type Box } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import { homographyBetween, project } from '../../common/paper/homography';
import {
  measureQuadArea,
  orderFromTopLeft,
  isClockwiseConvex,
  mapQuad,
  rectangle,
  type Quad,
} from '../../common/paper/quad';
import { measureSheetAspect } from '../../common/paper/sheetAspect';
import { CAMERA_FRAME } from '../../services/camera';
import type { Placement, Sheet } from '../../services/storage/overlays';
import { SCALE } from './placement';

const LETTER_REGIONS = [
  'US',
  'CA',
  'MX',
  'PH',
  'CL',
  'CO',
  'CR',
  'DO',
  'GT',
  'NI',
  'PA',
  'PR',
  'SV',
  'VE',
  'BZ',
];
const LONG_SIDE = { a4: 297 / 210, letter: 11 / 8.5 };
/** As a share of the sheet's short side. */
const MARGIN = 0.08;
const LEAST_AREA = 0.02;

const liesSideways = (corners: Quad) => measureSheetAspect(corners, CAMERA_FRAME) > 1;

/** The region's usual paper, whichever way up fits the outline. */
export function createSheet(outline: Quad, region: string): Sheet {
  const corners = orderFromTopLeft(outline);
  const long = LETTER_REGIONS.includes(region) ? LONG_SIDE.letter : LONG_SIDE.a4;
  return liesSideways(corners)
    ? { corners, width: long, height: 1 }
    : { corners, width: 1, height: long };
}

/** The same sheet at a new outline, turned as little as it can be from where it last lay. */
export function sheetMovedTo(outline: Quad, last: Sheet): Sheet {
  const slantOf = ([from, to]: Quad) => getDirection(from, to);
  const likenessOf = (corners: Quad) =>
    Math.cos(slantOf(corners) - slantOf(last.corners)) +
    // A long side cannot have become a short one, however far the sheet has turned.
    (liesSideways(corners) === last.width > last.height ? 2 : 0);

  const [a, b, c, d] = outline;
  const readings: Quad[] = [
    [a, b, c, d],
    [b, c, d, a],
    [c, d, a, b],
    [d, a, b, c],
  ];
  const [corners] = readings.sort((one, other) => likenessOf(other) - likenessOf(one));
  return { ...last, corners };
}

/** Upright and centred, as large as the margin allows. `picture` is in canvas units. */
export function fitToSheet(sheet: Sheet, picture: Box): Placement {
  const perUnit = Math.min(
    (sheet.width - 2 * MARGIN) / picture.width,
    (sheet.height - 2 * MARGIN) / picture.height,
    SCALE.max / CANVAS,
  );
  const centre = getCentre(picture);
  return {
    x: sheet.width / 2 + (CANVAS / 2 - centre.x) * perUnit,
    y: sheet.height / 2 + (CANVAS / 2 - centre.y) * perUnit,
    scale: CANVAS * perUnit,
    rotation: 0,
    mirrored: false,
  };
}

/** Refuses crossed corners, a speck, and a slant so steep that the desk's horizon would be in view. */
export function canBeSheet(corners: Quad) {
  if (!isClockwiseConvex(corners) || measureQuadArea(corners) < LEAST_AREA) return false;
  const toSheet = homographyBetween(corners, rectangle(1, 1));
  const frame = rectangle(CAMERA_FRAME.width, CAMERA_FRAME.height);
  return isClockwiseConvex(mapQuad(frame, corner => project(toSheet, corner)));
}
