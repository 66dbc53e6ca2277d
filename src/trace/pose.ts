import { distance, getCentre, getDirection, type Box } from '../../common/geometry';
import { CANVAS } from '../../common/guide';
import {
  homographyBetween,
  invert,
  multiply,
  project,
  type Homography,
} from '../../common/paper/homography';
import {
  isClockwiseConvex,
  mapQuad,
  measureQuadArea,
  orderFromTopLeft,
  rectangle,
  type Quad,
} from '../../common/paper/quad';
import { measureSheetAspect, type LensName } from '../../common/paper/sheetAspect';
import { CAMERA_FRAME } from '../../services/camera';
import type { Plane, Pose } from '../../services/storage/overlays';
import { FIRST_PLACEMENT, FRAME_PLANE, mapPlaneToFrame, SCALE } from './placement';

export const FIRST_POSE: Pose = { placement: FIRST_PLACEMENT, plane: null, paper: null };

/** As a share of the sheet's short side. */
const PAGE_MARGIN = 0.08;
/** In square frame widths. */
const MIN_SHEET_AREA = 0.02;
/** A step in a plane that is short enough for perspective not to matter, in that plane's units. */
const SHORT_STEP = 0.01;

export const getPlane = (pose: Pose) => pose.plane ?? FRAME_PLANE;

/** The corners of the sheet that the guide was fitted to, if it was. */
export const getFittedCorners = ({ plane }: Pose) => (plane?.isFrame ? undefined : plane?.corners);

/** The sheet's own plane, in its true shape, with the short side as 1. */
function createSheetPlane(paper: Quad, lens: LensName): Plane {
  const corners = orderFromTopLeft(paper);
  const aspect = measureSheetAspect(corners, CAMERA_FRAME, lens);
  return { corners, width: Math.max(1, aspect), height: Math.max(1, 1 / aspect) };
}

/** The guide and its paper after everything in the frame has moved by `motion`. */
export function movePose(pose: Pose, motion: Homography): Pose {
  const move = (quad: Quad) => mapQuad(quad, corner => project(motion, corner));
  const plane = getPlane(pose);
  return {
    placement: pose.placement,
    plane: { ...plane, corners: move(plane.corners) },
    paper: pose.paper && move(pose.paper),
  };
}

/** Gives the guide the paper's perspective, and keeps its centre, size, turn and mirror. */
export function layOnPaper(pose: Pose, paper: Quad, lens: LensName): Pose {
  const { x, y, scale, rotation, mirrored } = pose.placement;
  const plane = createSheetPlane(paper, lens);
  const toSheet = multiply(invert(mapPlaneToFrame(plane)), mapPlaneToFrame(getPlane(pose)));
  const centre = project(toSheet, { x, y });
  const rightOfCentre = project(toSheet, {
    x: x + SHORT_STEP * Math.cos(rotation),
    y: y + SHORT_STEP * Math.sin(rotation),
  });
  const placement = {
    ...centre,
    scale: (scale * distance(centre, rightOfCentre)) / SHORT_STEP,
    rotation: getDirection(centre, rightOfCentre),
    mirrored,
  };
  return { placement, plane, paper };
}

/** Upright and centred, as large as the margin allows. `picture` is in canvas units. */
export function fillPage(pose: Pose, paper: Quad, lens: LensName, picture: Box): Pose {
  const plane = createSheetPlane(paper, lens);
  const perUnit = Math.min(
    (plane.width - 2 * PAGE_MARGIN) / picture.width,
    (plane.height - 2 * PAGE_MARGIN) / picture.height,
    SCALE.max / CANVAS,
  );
  const centre = getCentre(picture);
  const placement = {
    x: plane.width / 2 + (CANVAS / 2 - centre.x) * perUnit,
    y: plane.height / 2 + (CANVAS / 2 - centre.y) * perUnit,
    scale: CANVAS * perUnit,
    rotation: 0,
    mirrored: pose.placement.mirrored,
  };
  return { placement, plane, paper };
}

/** Refuses crossed corners, a speck, and a slant so steep that the desk's horizon would be in view. */
export function canBeSheet(corners: Quad) {
  if (!isClockwiseConvex(corners) || measureQuadArea(corners) < MIN_SHEET_AREA) return false;
  const toSheet = homographyBetween(corners, rectangle(1, 1));
  return isClockwiseConvex(mapQuad(FRAME_PLANE.corners, corner => project(toSheet, corner)));
}
