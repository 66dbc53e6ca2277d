import { centreOf, distance } from '../../../common/geometry';
import { CANVAS } from '../../../common/guide';
import { capitalised } from '../../../common/languages';
import type { Learner } from '../llm/coachManner';
import { say } from '../text/texts';
import { countOf, placeOf, sideOf, sizeOf, startOf } from './measure';
import { largest, piecesOf, type Part } from './parts';
import { partTextsOf } from './readQuestion';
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
  const names = partTextsOf(language);
  const others = parts.filter(other => other !== part && Object.hasOwn(names, other.name));
  const word = (key: string, other?: Part) =>
    capitalised(
      say(language, `coach:${key}`, other && { other: names[other.name].name }),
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
      const centre = centreOf(part.box);
      const isCentral = distance(centre, centreOf(PAGE)) < MIDDLE_OF_PAGE;
      return word(`page.${isCentral ? 'middle' : plain(sideOf(centre, PAGE))}`);
    }
    case 'shape':
      return word(`shape.${shapeOf(largest(piecesOf(part))?.line ?? part.lines[0])}`);
    case 'count': {
      const number = countOf(part);
      if (!number) return word('count.unclear');
      return number === 1 ? word('count.single') : say(language, 'coach:count.several', { number });
    }
    case 'start':
      return word(`start.${plain(startOf(part))}`);
  }
}
