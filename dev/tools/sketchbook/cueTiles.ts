import { clamp, getCentre, getDirection, measureBounds } from '../../../common/geometry';
import { CANVAS, type Stroke } from '../../../common/guide';
import type { Level } from '../../../common/levels';
import { parsePath } from '../../../common/path';
import type { Tile } from './contactSheet';
import { getTitle, teachFile, type SketchFile } from './files';

// Lengths are in canvas units.
const NARROWEST_VIEW = 520;
const VIEW_MARGIN = 240;
const RING_RADIUS = 17;
const ARROWHEAD = 'M-20 -14L8 0L-20 14Z';

/** One tile for each cue: its strokes in red, from a ring to an arrow, above its words. */
export function toCueTiles(file: SketchFile, level?: Level): Tile[] {
  const { stages, steps } = teachFile(file, level);
  const cues = stages.flatMap(stage => stage.cues);
  const texts = steps.flatMap(step => step.cues ?? []).map(cue => cue.text);
  const lineCues = cues.filter(cue => cue.kind === 'line');

  return cues.map((cue, index) => {
    const heading =
      cue.kind === 'line' ? `c${lineCues.indexOf(cue) + 1} ${cue.movement}` : cue.kind;
    const layers = [
      renderStrokes(
        cues.slice(index + 1).flatMap(later => later.strokes),
        '#e6e6e6',
      ),
      renderStrokes(
        cues.slice(0, index).flatMap(earlier => earlier.strokes),
        '#666',
      ),
      renderStrokes(cue.strokes, '#e03a12'),
      renderEnds(cue.strokes[0]),
    ];
    const title = `<text x="15" y="65" font-size="64" font-family="sans-serif" fill="#0057d9">${getTitle(file)}</text>`;
    return {
      caption: `[${heading}]\n${texts[index]}`,
      markup: `<svg width="${CANVAS}" height="${CANVAS}" viewBox="${frameStrokes(cue.strokes)}">${layers.join('')}</svg>${title}`,
    };
  });
}

function frameStrokes(strokes: Stroke[]) {
  const box = measureBounds(strokes.flatMap(stroke => parsePath(stroke.d)));
  const side = clamp(Math.max(box.width, box.height) + VIEW_MARGIN, NARROWEST_VIEW, CANVAS);
  const { x, y } = getCentre(box);
  const [left, top] = [x, y].map(middle => clamp(middle - side / 2, 0, CANVAS - side));
  return `${left} ${top} ${side} ${side}`;
}

const renderStrokes = (strokes: Stroke[], colour: string) =>
  strokes
    .map(
      ({ d, width }) => `<path d="${d}" fill="none" stroke="${colour}" stroke-width="${width}"/>`,
    )
    .join('');

function renderEnds({ d }: Stroke) {
  const points = parsePath(d);
  const [beforeEnd, end] = points.slice(-2);
  const degrees = (getDirection(beforeEnd, end) * 180) / Math.PI;
  return `<circle cx="${points[0].x}" cy="${points[0].y}" r="${RING_RADIUS}" fill="none" stroke="#0a5" stroke-width="7"/>
    <path d="${ARROWHEAD}" fill="#0057d9" transform="translate(${end.x} ${end.y}) rotate(${degrees})"/>`;
}
