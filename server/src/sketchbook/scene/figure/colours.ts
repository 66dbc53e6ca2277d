import { difference, maxBy, sortBy, uniq, upperFirst } from 'es-toolkit';
import { isChildLevel, type Level } from '../../../../../common/levels';
import {
  HAIR_COLOURS,
  isPaint,
  PALETTE,
  SKIN_TONES,
  type ColourName,
  type Paint,
} from '../../format/palette';
import type { Shape, Sketch } from '../../format/sketch';
import { accessories, loadAccessory } from '../../library/props';
import { measureArea } from '../../strokes/regions';
import type { AskedColour } from '../idea';
import { isPartOf, PART_GROUPS } from '../parts';

/** A paint with its lighter and darker tones. Hair is apart, since scenes swap its paints. */
type Hue = ColourName | 'hair';

const TONES = ['light', 'dark'];
const NEVER_REPAINTED = [...PART_GROUPS.eyes, ...PART_GROUPS.mouth];

const getHue = (paint: Paint): Hue => (HAIR_COLOURS.includes(paint) ? 'hair' : PALETTE[paint].name);

/** Paints the figure, or a detail of it, in the colours that were asked for. */
export function applyColours<S extends Sketch>(figure: S, colours: AskedColour[]): S {
  return uniq(colours.map(colour => colour.detail)).reduce((painted, detail) => {
    const names = colours.filter(colour => colour.detail === detail).map(colour => colour.name);
    return replaceMainHues(painted, listPaintable(painted, detail), names);
  }, figure);
}

/** A pencil drawing leaves every colour to the learner, so none is missing from it. */
export function isColourShown(figure: Sketch, { name, detail }: AskedColour, level: Level) {
  return !isChildLevel(level) || listHues(listPaintable(figure, detail)).includes(name);
}

export const findMainHue = (figure: Sketch) => listHues(listPaintable(figure)).at(0);

export function listShapesOfMainHue(figure: Sketch) {
  const hue = findMainHue(figure);
  return listPaintable(figure).filter(({ colour }) => colour && getHue(colour) === hue);
}

/** The coach's facts change with the paint, so that it names the colour that is on the page. */
export function swapPaints(shape: Shape, swap: (paint: Paint) => Paint): Shape {
  const { colour, facts, holds } = shape;
  return {
    ...shape,
    colour: colour && swap(colour),
    facts: facts && { ...facts, colour: facts.colour && swap(facts.colour) },
    holds: holds?.map(part => ({ ...part, colour: part.colour && swap(part.colour) })),
  };
}

/** Two colours take the two largest hues. One that is there already stays where it is. */
function replaceMainHues<S extends Sketch>(figure: S, paintable: Shape[], names: ColourName[]): S {
  const mainHues = listHues(paintable).slice(0, names.length);
  const oldHues = difference(mainHues, names);
  const newNames = names.filter(name => !mainHues.includes(name));
  const largest = maxBy(
    paintable.filter(shape => shape.colour),
    shape => measureArea(shape.points),
  );
  const swap = (paint: Paint) => {
    const index = oldHues.indexOf(getHue(paint));
    if (index < 0) return paint;
    return paint === largest?.colour ? newNames[index] : matchTone(paint, newNames[index]);
  };
  const chosen = new Set(paintable);
  const shapes = figure.shapes.map(shape => (chosen.has(shape) ? swapPaints(shape, swap) : shape));
  return { ...figure, shapes };
}

/** Dark green becomes dark purple, so that a far leg stays in shadow. */
function matchTone(old: Paint, name: ColourName): Paint {
  const tone = TONES.find(one => old.startsWith(one));
  const toned = tone ? tone + upperFirst(name) : name;
  return isPaint(toned) ? toned : name;
}

/** A "green princess" has a green dress, and keeps her skin and hair. */
function listPaintable({ shapes }: Sketch, detail?: string): Shape[] {
  const keptPaints = detail ? SKIN_TONES : [...SKIN_TONES, ...HAIR_COLOURS];
  return shapes
    .filter(shape => !detail || belongsToDetail(shape, detail))
    .filter(shape => !isPartOf(shape, NEVER_REPAINTED))
    .filter(({ colour }) => !colour || !keptPaints.includes(colour));
}

function belongsToDetail(shape: Shape, detail: string) {
  const worn = accessories.ids.includes(detail) ? loadAccessory(detail).shapes : [];
  return (
    shape.subject === detail || isPartOf(shape, [detail, ...worn.flatMap(one => one.part ?? [])])
  );
}

/** From the one that covers the most to the one that covers the least. */
function listHues(shapes: Shape[]): Hue[] {
  const areas = new Map<Hue, number>();
  for (const shape of shapes) {
    if (!shape.colour) continue;
    const hue = getHue(shape.colour);
    areas.set(hue, (areas.get(hue) ?? 0) + measureArea(shape.points));
  }
  return sortBy([...areas], [([, area]) => -area]).map(([hue]) => hue);
}
