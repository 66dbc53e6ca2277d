import { isChildLevel, type Level } from '../../../../../common/levels';
import type { Shape } from '../../../sketchbook/format/sketch';
import { meanAlong } from '../../raster/plane';
import type { CloseUp } from '../closeUp';
import { fillPolygons } from '../lines/contours';
import { createLine, type Traits } from '../shapes';
import { VIEW } from '../view';
import { drawAlong, pickLandmarks, type Face } from './face';
import { BARE_SKIN, BEARD, CHIN_AREA, LIPS } from './landmarks';

/**
 * A bearded chin is much rougher than the bare skin and a little darker, or, since black hair
 * shows little texture, a little rough and much darker. The texture is in levels of 255.
 */
const BEARDED_CHINS = [
  { minTexture: 5, minTextureRatio: 2, maxLightnessRatio: 0.85 },
  { minTexture: 3.5, minTextureRatio: 0.9, maxLightnessRatio: 0.5 },
];

const BEARD_LINE: Traits = { part: 'beard', step: 'noseAndMouth' };

export function hasBeard(
  { lab: { lightness }, texture }: Pick<CloseUp, 'lab' | 'texture'>,
  face: Face,
) {
  const [chin, skin] = [CHIN_AREA, BARE_SKIN].map(area => {
    const points = pickLandmarks(face, area);
    return { texture: meanAlong(texture, points), lightness: meanAlong(lightness, points) };
  });
  return BEARDED_CHINS.some(
    ({ minTexture, minTextureRatio, maxLightnessRatio }) =>
      chin.texture >= Math.max(minTexture, minTextureRatio * skin.texture) &&
      chin.lightness <= maxLightnessRatio * skin.lightness,
  );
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
