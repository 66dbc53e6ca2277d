import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { meanAlong } from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import { fillPolygons } from '../lines/contours';
import { createLine, type Traits } from '../shapes';
import { VIEW } from '../view';
import { drawAlong, pickLandmarks, type Face } from './face';
import { BARE_SKIN, BEARD, CHIN_AREA, LIPS } from './landmarks';

/** A bearded chin is this much rougher and darker than bare skin. The texture is in levels of 255. */
const BEARDED_CHIN = { minTexture: 5, minTextureRatio: 2, maxLightnessRatio: 0.85 };

const BEARD_LINE: Traits = { part: 'beard', step: 'noseAndMouth' };

export function hasBeard({ lab: { lightness }, texture }: CloseUp, face: Face) {
  const chin = pickLandmarks(face, CHIN_AREA);
  const skin = pickLandmarks(face, BARE_SKIN);
  const minTexture = Math.max(
    BEARDED_CHIN.minTexture,
    BEARDED_CHIN.minTextureRatio * meanAlong(texture, skin),
  );
  const isRough = meanAlong(texture, chin) >= minTexture;
  const isDark =
    meanAlong(lightness, chin) <= BEARDED_CHIN.maxLightnessRatio * meanAlong(lightness, skin);
  return isRough && isDark;
}

/** A row of short hairs. A child also draws the beard's edge, which Teen and Adult show by hatching. */
export function drawBeard(face: Face, level: Level): Shape[] {
  const hairs = BEARD.hairs.map(ends =>
    createLine(pickLandmarks(face, ends), { ...BEARD_LINE, label: 'all' }),
  );
  return isChildLevel(level)
    ? [createLine(drawAlong(face, BEARD.upperEdge), BEARD_LINE), ...hairs]
    : hairs;
}

/** The area that a beard covers, with a hole for the lips. */
export function maskBeard(face: Face) {
  const beard = [...drawAlong(face, BEARD.upperEdge), ...drawAlong(face, BEARD.lowerEdge)];
  const lips = pickLandmarks(face, [...LIPS.upperOuter, ...LIPS.lowerOuter.toReversed()]);
  return fillPolygons([beard, lips], VIEW);
}
