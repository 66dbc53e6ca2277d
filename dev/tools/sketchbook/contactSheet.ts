import { escape } from 'es-toolkit';
import sharp from 'sharp';
import { CANVAS, type Fill, type Step, type Stroke } from '../../../common/guide';
import { renderFills } from '../../../server/src/sketchbook/library/thumbnail';

type Picture = { strokes: Stroke[]; fills?: Fill[]; newStrokeFrom?: number };

/** A captioned picture, given as strokes or as SVG markup on the canvas. */
export type Tile = { caption: string } & (Picture | { markup: string });

// Lengths are in canvas units.
const FONT_SIZE = 68;
const LINE_HEIGHT = 76;
/** Up to 26 characters, ending with a word. */
const CAPTION_LINE = /\S.{0,25}(?=\s|$)/g;
const FEWEST_COLUMNS = 3;
const OPACITY = { construction: 0.35, line: 1, shade: 0.8 };

export const toStepTiles = (steps: Step[]): Tile[] =>
  steps.map(step => ({ ...step, caption: step.instruction }));

/** Writes rows of pictures to an image file, with each step's new strokes in red. */
export async function writeContactSheet(file: string, rows: Tile[][], pixelWidth = 1600) {
  const captionLines = Math.max(...rows.flat().map(tile => wrapCaption(tile).length));
  const rowHeight = CANVAS + (captionLines + 0.5) * LINE_HEIGHT;
  const width = Math.max(FEWEST_COLUMNS, ...rows.map(row => row.length)) * CANVAS;
  const height = rows.length * rowHeight;
  const tiles = rows.flatMap((row, y) =>
    row.map(
      (tile, x) =>
        `<g transform="translate(${x * CANVAS} ${y * rowHeight})">${renderTile(tile)}</g>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}"
    width="${pixelWidth}" height="${Math.round((pixelWidth * height) / width)}"
    stroke-linecap="round" stroke-linejoin="round">${tiles.join('')}</svg>`;
  await sharp(Buffer.from(svg), { unlimited: true }).flatten({ background: 'white' }).toFile(file);
}

const wrapCaption = ({ caption }: Tile) => caption.match(CAPTION_LINE) ?? [];

function renderTile(tile: Tile) {
  const lines = wrapCaption(tile).map(
    (line, row) =>
      `<text x="${CANVAS / 2}" y="${CANVAS + (row + 1) * LINE_HEIGHT}" font-size="${FONT_SIZE}"
        font-family="sans-serif" text-anchor="middle">${escape(line)}</text>`,
  );
  return [
    'markup' in tile ? tile.markup : renderPicture(tile),
    `<rect width="${CANVAS}" height="${CANVAS}" fill="none" stroke="#ddd" stroke-width="3"/>`,
    ...lines,
  ].join('');
}

function renderPicture({ strokes, fills, newStrokeFrom = Infinity }: Picture) {
  const paths = strokes.map(
    ({ d, width, role = 'line' }, index) =>
      `<path d="${d}" fill="none" stroke="${index >= newStrokeFrom ? '#e03a12' : '#222'}"
        stroke-width="${width}" stroke-opacity="${OPACITY[role]}"/>`,
  );
  return renderFills(fills) + paths.join('');
}
