import { getCentre } from '../../../../../../common/geometry';
import { measureExtent } from '../../../format/sketch';
import { addInFront, claimShapes } from '../../figure/pieces';
import { removeParts } from '../../geometry/crop';
import { getBottomCentre, growBox, measureGroup } from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { createWater } from '../../page/generatedShapes';
import { getFigureNumber, numberFigure } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';
import { joinInFront } from './guests';
import { standInRow } from './stack';

/** The water reaches this far past the swimmers, and they keep this far under the waves. */
const WATER = { margin: 110, aboveSwimmers: 50 };

/** A boat on a stretch of water, with its guests swimming in it. Nothing if they cannot swim. */
export function swimUnder(guests: SceneFigure[], boat: SceneFigure): SceneFigure | undefined {
  if (guests.some(guest => guest.lives !== 'water')) return undefined;
  const hull = removeParts(boat, ['waves', 'water']);
  const keel = getBottomCentre(measureExtent(hull));
  const row = standInRow(guests, hull, 1);
  const extent = measureGroup(row);
  const top = { x: getCentre(extent).x, y: extent.y - WATER.aboveSwimmers };
  const swimmers = row.map(guest => placeSketch(guest, top, keel));

  const { x, width } = growBox(measureGroup([hull, ...swimmers]), WATER.margin);
  const depth = WATER.aboveSwimmers + extent.height + WATER.margin;
  const water = createWater({ ...measureExtent(hull), x, width }, depth);
  const afloat = addInFront(hull, numberFigure(water, getFigureNumber(hull)));
  return joinInFront({ ...hull, ...claimShapes(afloat), lives: 'water' }, swimmers);
}
