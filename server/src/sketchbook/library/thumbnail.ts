import sharp from 'sharp';
import { CANVAS, type Fill } from '../../../../common/guide';
import { isChildLevel, type Level } from '../../../../common/levels';
import type { Sketch } from '../format/sketch';
import { listFills } from '../steps/fills';
import { planCues } from '../steps/planStages';
import { selectShapes } from '../strokes/drawMarks';

const INK = '#222';
/** Outlines of their true width would look frail on a small card. */
const OUTLINE_BOLDNESS = 1.35;
/** Enough for a drawing's paints and their smoothed edges, and it keeps the file small. */
const PNG_COLOURS = { coloured: 128, pencil: 16 };

export const renderFills = (fills: Fill[] = []) =>
  fills.map(({ d, colour }) => `<path d="${d}" fill="${colour}"/>`).join('');

/** The finished picture without its construction lines, as a square PNG with no background. */
export function renderThumbnail(sketch: Sketch, level: Level, pixels: number) {
  const fills = isChildLevel(level) ? listFills(selectShapes(sketch, level)) : undefined;
  const strokes = planCues(sketch, level)
    .flatMap(cue => cue.strokes)
    .filter(stroke => stroke.role !== 'construction')
    .map(
      ({ d, width, role }) =>
        `<path d="${d}" stroke-width="${role === 'shade' ? width : width * OUTLINE_BOLDNESS}"/>`,
    );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}"
    width="${pixels}" height="${pixels}" stroke-linecap="round" stroke-linejoin="round">
    ${renderFills(fills)}<g fill="none" stroke="${INK}">${strokes.join('')}</g></svg>`;
  const colours = fills ? PNG_COLOURS.coloured : PNG_COLOURS.pencil;
  return sharp(Buffer.from(svg)).png({ palette: true, colours, dither: 0 }).toBuffer();
}
