import { getCentre, distance } from '../../../../common/geometry';
import { CANVAS } from '../../../../common/guide';
import { capitalise } from '../../../../common/languages';
import type { Learner } from '../../../../common/levels';
import type { TextKey } from '../text/TextKey';
import { translate, lookUp } from '../text/texts';
import { countOf, placeOf, sideOf, sizeOf, startOf } from './measure';
import { largest, piecesOf, type Part } from './parts';
import { getPartTexts } from './readQuestion';
import { shapeOf } from './shapeOf';

export const MEASURES = ['size', 'place', 'shape', 'count', 'start'] as const;
export type Measure = (typeof MEASURES)[number];

const PAGE = { x: 0, y: 0, width: CANVAS, height: CANVAS };
const MIDDLE_OF_PAGE = 120;

/** One measured fact about a part, as a sentence. */
export function describePart(
  measure: Measure,
  part: Part,
  parts: Part[],
  { level, language }: Learner,
) {
  const names = getPartTexts(language);
  const others = parts.filter(other => other !== part && Object.hasOwn(names, other.name));
  const word = (key: string, other?: Part) =>
    capitalise(
      translate(
        language,
        `coach:${key}` as TextKey,
        other && { other: lookUp(names, other.name).name },
      ),
      language,
    );
  // Toddlers do not know left from right yet.
  const plain = (side: string) =>
    level === 'toddler' && ['left', 'right'].includes(side) ? 'side' : side;

  switch (measure) {
    case 'size': {
      const size = sizeOf(part, others);
      return size ? word(`size.${size.side}.${size.ratio}`, size.yardstick) : word('size.whole');
    }
    case 'place': {
      const found = placeOf(part, others);
      if (found) return word(`place.${plain(found.place)}`, found.landmark);
      const centre = getCentre(part.box);
      const isCentral = distance(centre, getCentre(PAGE)) < MIDDLE_OF_PAGE;
      return word(`page.${isCentral ? 'middle' : plain(sideOf(centre, PAGE))}`);
    }
    case 'shape':
      return word(`shape.${shapeOf(largest(piecesOf(part))?.line ?? part.lines[0])}`);
    case 'count': {
      const number = countOf(part);
      if (!number) return word('count.unclear');
      return number === 1
        ? word('count.single')
        : translate(language, 'coach:count.several', { number });
    }
    case 'start':
      return word(`start.${plain(startOf(part))}`);
  }
}
