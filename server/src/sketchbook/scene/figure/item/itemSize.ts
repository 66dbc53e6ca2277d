import { clamp } from '../../../../../../common/geometry';
import type { Subject } from '../../../library/subjects';
import { scaleSketch } from '../../geometry/transform';

/** An item's scale beside a figure. It must stay big enough to draw, and leave the figure room. */
const SCALE = {
  held: { ofEqualSize: 0.75, least: 0.3, most: 0.37 },
  standing: { ofEqualSize: 0.55, least: 0.45, most: 0.95 },
};
/** A thing with a `grip` is long and thin, so it is drawn this many times larger. */
const GROWTH_WITH_GRIP = 1.4;

function chooseItemScale(item: Subject, figure: Subject, how: keyof typeof SCALE) {
  const { ofEqualSize, least, most } = SCALE[how];
  return clamp((ofEqualSize * item.size) / figure.size, least, most);
}

export function scaleToHold(item: Subject, holder: Subject) {
  const growth = item.anchors.grip ? GROWTH_WITH_GRIP : 1;
  return scaleSketch(item, chooseItemScale(item, holder, 'held') * growth);
}

export const scaleToStandBeside = (item: Subject, figure: Subject) =>
  scaleSketch(item, chooseItemScale(item, figure, 'standing'));
