import type { GuideLine } from '../../components/strokes/lines';

/** Only one hatching line in this many is drawn, to give the direction. A wash gives the area. */
const HATCHING_KEPT_ONE_IN = 3;

export const keepHatching = (lines: GuideLine[]) => lines.filter(line => line.role === 'shade');

/** Hatching that is not being drawn would only be a haze over the pencil's own. */
export const dropHatching = (lines: GuideLine[]) => lines.filter(line => line.role !== 'shade');

export const thinHatching = (lines: GuideLine[]) =>
  lines.filter((line, i) => line.role !== 'shade' || i % HATCHING_KEPT_ONE_IN === 0);

export const pickDirectionLines = (lines: GuideLine[]) => keepHatching(thinHatching(lines));
