import { measureLength } from '../../../../../common/geometry';
import type { Shape } from '../../../sketchbook/format/sketch';
import { clipToRegion, type Region } from '../../../sketchbook/strokes/regions';
import type { Polyline } from '../../raster/lines';
import type { Plane } from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import type { Detail } from '../detail';
import { findContours } from '../lines/contours';
import { extendToMeet } from '../lines/joining';
import { OccupancyGrid } from '../lines/OccupancyGrid';
import { smoothBetweenCorners } from '../lines/smoothing';
import { clipRing } from '../lines/traceOutline';
import { createLine, STROKE_WIDTH, type Traits } from '../shapes';
import { drawAlong, locateOnHead, type Face } from './face';
import { JAW } from './landmarks';
import type { HeadMasks } from './segmentHead';

/** Where two areas meet, their edges lie this near each other, and only the first is drawn. */
const SHARED_EDGE_PX = 8;
const MIN_PIECE_PX = 24;
const MAX_EXTENSION_PX = 20;
/** In face heights below the middle of the forehead. */
const EARS_Y = { top: 0.15, bottom: 0.75 };

const HEAD: Traits = { part: 'head', step: 'head', label: 'all' };
const SCALP: Traits = { part: 'head', step: 'hair', label: 'all' };
const HAIR: Traits = { part: 'hair', step: 'hair' };
const EAR: Traits = { part: 'ears', step: 'hair', level: 'kid' };
const NECK: Traits = { part: 'neck', step: 'neckAndShoulders' };
const SHOULDER: Traits = { part: 'shoulders', step: 'neckAndShoulders' };

/** The jaw from the face mesh, then the edges of the hair, of the skin and of the whole person. */
export function drawHeadOutlines(
  closeUp: CloseUp,
  face: Face,
  { hair, skin }: HeadMasks,
  { tolerancePx }: Detail,
): Shape[] {
  const shapes: Shape[] = [];
  const taken = new OccupancyGrid();
  const isFree: Region = point => closeUp.isInPhoto(point) && !taken.covers(point);

  function addLine(line: Polyline, traits: Traits) {
    shapes.push(createLine(line, { ...traits, width: STROKE_WIDTH.outline }));
    taken.add(line, SHARED_EDGE_PX);
  }
  function traceUndrawnEdges(mask: Plane) {
    const drawn = shapes.map(shape => shape.points);
    return findContours(mask)
      .flatMap(contour => clipRing(contour.points, isFree))
      .filter(piece => measureLength(piece) >= MIN_PIECE_PX)
      .map(piece => extendToMeet(piece, drawn, MAX_EXTENSION_PX))
      .map(line => smoothBetweenCorners(line, tolerancePx));
  }

  for (const line of clipToRegion(drawAlong(face, JAW), closeUp.isInPhoto)) addLine(line, HEAD);
  for (const line of traceUndrawnEdges(hair)) addLine(line, HAIR);
  for (const line of traceUndrawnEdges(skin)) addLine(line, nameLineOnHead(line, face) ?? NECK);
  for (const line of traceUndrawnEdges(closeUp.mask))
    addLine(line, nameLineOnHead(line, face) ?? SHOULDER);
  return shapes;
}

/** Goes by the height of the line's middle. It gives nothing below the ears. */
function nameLineOnHead(line: Polyline, face: Face) {
  const { y } = locateOnHead(line[Math.floor(line.length / 2)], face);
  if (y < EARS_Y.top) return SCALP;
  return y < EARS_Y.bottom ? EAR : undefined;
}
