import sharp from 'sharp';
import { CANVAS, type Step, type Stroke } from '../../../common/guide';

export type Tile = { strokes: Stroke[]; caption: string; newStrokeFrom?: number };

const CAPTION_HEIGHT = 230;
const OPACITY = { construction: 0.35, line: 1, shade: 0.8 };

export const toStepTiles = (steps: Step[]): Tile[] =>
  steps.map(step => ({ ...step, caption: step.instruction }));

export const inRowsOf = <T>(length: number, items: T[]) =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, row) =>
    items.slice(row * length, (row + 1) * length),
  );

/** Writes rows of pictures to an image file, with each step's new strokes in red. */
export async function writeContactSheet(file: string, rows: Tile[][], pixelWidth = 1600) {
  const rowHeight = CANVAS + CAPTION_HEIGHT;
  const width = Math.max(3, ...rows.map(row => row.length)) * CANVAS;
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

function renderTile({ strokes, caption, newStrokeFrom = Infinity }: Tile) {
  const paths = strokes.map(
    ({ d, width, role = 'line' }, index) =>
      `<path d="${d}" fill="none" stroke="${index >= newStrokeFrom ? '#e03a12' : '#222'}"
        stroke-width="${width}" stroke-opacity="${OPACITY[role]}"/>`,
  );
  const lines = (caption.match(/\S.{0,35}(?=\s|$)/g) ?? []).map(
    (line, row) =>
      `<text x="500" y="${CANVAS + 45 + row * 56}" font-size="52" font-family="sans-serif"
        text-anchor="middle">${line.replace(/[<&]/g, mark => `&#${mark.charCodeAt(0)};`)}</text>`,
  );
  return [
    `<rect width="${CANVAS}" height="${CANVAS}" fill="none" stroke="#ddd" stroke-width="3"/>`,
    ...paths,
    ...lines,
  ].join('');
}
