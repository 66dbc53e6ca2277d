import { meanBy } from 'es-toolkit';
import { measureBounds } from '../../../../../common/geometry';
import type { Shape } from '../../../sketchbook/format/sketch';
import { drawEllipse } from '../lines/ellipses';
import { createConstructionLine } from '../shapes';
import { drawSpline, locateOnHead, pickLandmarks, placeOnHead, type Face } from './face';
import { BETWEEN_EYES, CHIN, EYES, FACE_OVAL, FOREHEAD, MOUTH, NOSE_BASE } from './landmarks';

/** The top of the skull, in face heights from the middle of the forehead. Hair hides it. */
const SKULL_TOP_Y = -0.25;
const CHIN_Y = 1;

/** An oval for the skull, its centre line, and a line across for the eyes, the nose and the mouth. */
export function drawPlacementLines(face: Face): Shape[] {
  const locate = (indices: number[]) =>
    pickLandmarks(face, indices).map(point => locateOnHead(point, face));
  const { x: left, width } = measureBounds(locate(FACE_OVAL));
  const skull = drawEllipse({
    centre: placeOnHead({ x: left + width / 2, y: (SKULL_TOP_Y + CHIN_Y) / 2 }, face),
    radii: [(width * face.height) / 2, ((CHIN_Y - SKULL_TOP_Y) * face.height) / 2],
    angle: face.tilt,
  });
  const [forehead] = locate([FOREHEAD]);
  const centreLine = drawSpline([
    placeOnHead({ x: forehead.x, y: SKULL_TOP_Y }, face),
    ...pickLandmarks(face, [BETWEEN_EYES, CHIN]),
  ]);
  function drawAcross(indices: number[]) {
    const y = meanBy(locate(indices), place => place.y);
    return [left, left + width].map(x => placeOnHead({ x, y }, face));
  }

  return [
    createConstructionLine(skull, 'head'),
    createConstructionLine(centreLine, 'middle'),
    createConstructionLine(drawAcross(EYES.map(eye => eye.irisCentre)), 'eyes'),
    createConstructionLine(drawAcross([NOSE_BASE]), 'nose'),
    createConstructionLine(drawAcross([MOUTH.top, MOUTH.bottom]), 'mouth'),
  ];
}
