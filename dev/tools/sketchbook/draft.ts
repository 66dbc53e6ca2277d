import { compact, maxBy, uniq } from 'es-toolkit';
import { measureLength } from '../../../common/geometry';
import { findPartText } from '../../../server/src/language/teaching/partText';
import { parseFacts, type PartShape } from '../../../server/src/sketchbook/format/facts';
import { getFamily, type Movement } from '../../../server/src/sketchbook/format/movements';
import { groupRepeats } from '../../../server/src/sketchbook/steps/groupRepeats';
import { drawsOneEach, listOpeningLines } from '../../../server/src/sketchbook/steps/lineCues';
import type { PencilLine } from '../../../server/src/sketchbook/steps/planLines';
import { classifyLine } from '../../../server/src/sketchbook/strokes/classifyLine';
import { sampleOutline } from '../../../server/src/sketchbook/strokes/hiddenLines';
import { isClosed } from '../../../server/src/sketchbook/strokes/lineTraits';
import { planEveryLine, type SketchFile } from './files';
import { openForEditing } from './svgFile';

/** Nobody wants to hear that there are 23 spots. */
const MOST_COUNTED = 12;
/** A line's own start is named by a point a little way in, since other lines may start there too. */
const POINTS_IN = 2;

const BETTER_FOR_PART: Record<string, Partial<Record<Movement, Movement>> | undefined> = {
  mouth: { curveUnder: 'smile', cup: 'smile' },
  legs: { loopDown: 'foot' },
  paws: { loopDown: 'paw' },
  arms: { loop: 'hand', loopUp: 'hand', loopDown: 'hand' },
  rays: { straight: 'ray' },
  whiskers: { straight: 'ray' },
};

const SHAPE_DRAWN_BY: Partial<Record<Movement, PartShape>> = {
  dot: 'dot',
  circle: 'circle',
  oval: 'oval',
  nearlyRound: 'oval',
  bean: 'bean',
  sausage: 'sausage',
  loop: 'sausage',
  dome: 'halfCircle',
  bowl: 'halfCircle',
  arc: 'halfCircle',
  drop: 'teardrop',
  leaf: 'leaf',
  crescent: 'crescent',
  heart: 'heart',
  triangle: 'triangle',
  point: 'triangle',
  square: 'square',
  fourSides: 'rectangle',
  box: 'rectangle',
  diamond: 'diamond',
  star: 'star',
  cloud: 'cloud',
  straight: 'line',
  curve: 'curve',
  swerve: 'curve',
  twoDips: 'curve',
  wave: 'wave',
  zigzag: 'zigzag',
  spiral: 'spiral',
};

/** Writes the movements and facts that a file lacks, guessed from its geometry, to be corrected. */
export function draftFile({ path, folder }: SketchFile) {
  const { root, sketch, getNode, save } = openForEditing(path);
  const lines = groupRepeats(planEveryLine(sketch)).flat().map(suitPart);

  for (const node of uniq(lines.map(line => getNode(line.shape)))) {
    const own = lines.filter(line => getNode(line.shape) === node);
    if (own[0].shape.fill !== 'black') node.attributes['data-move'] = formatMoves(own);
  }

  const given = root.attributes['data-facts'];
  const stated = parseFacts(given).map(part => part.name);
  const unstated = uniq(compact(lines.map(line => line.part))).filter(
    part => !stated.includes(part),
  );
  const drafts = unstated.map(part => {
    const own = lines.filter(line => line.part === part);
    // A scene leaves out whatever of its setting has no room.
    const count = folder === 'settings' ? undefined : guessCount(part, own);
    return compact([part, count, guessShape(own)]).join(' ');
  });
  root.attributes['data-facts'] = compact([given, ...drafts]).join('; ');
  save();
}

function suitPart(line: PencilLine): PencilLine {
  const { stated, part = '', movement, continues, shape } = line;
  if (stated) return line;
  const hangsFromBody = part === 'body' && continues && ['loopDown', 'boxDown'].includes(movement);
  if (hangsFromBody && /legs/i.test(shape.step)) return { ...line, part: 'legs', movement: 'foot' };
  return { ...line, movement: BETTER_FOR_PART[part]?.[movement] ?? movement };
}

/** The `data-move` that gives these lines of one element. */
export function formatMoves(lines: PencilLine[]) {
  const [{ movement }] = lines;
  const isPlain = (line: PencilLine) => line.movement === movement && line.part === line.shape.part;
  if (lines.every(line => isPlain(line) && !followsAnother(line, lines))) return movement;

  const entries = lines.map(line => {
    const points = followOutline(line);
    const { x, y } = followsAnother(line, lines) ? points[0] : (points[POINTS_IN] ?? points[0]);
    const otherPart = line.part !== line.shape.part && line.part;
    return compact([`${Math.round(x)},${Math.round(y)}`, otherPart, line.movement]).join(' ');
  });
  return entries.join('; ');
}

/** A line's points in the direction of the file's path, which may not be the pencil's. */
function followOutline({ points }: PencilLine) {
  const advances = points
    .slice(1)
    .filter((point, previous) => point.share > points[previous].share);
  return advances.length * 2 >= points.length ? points : points.toReversed();
}

function followsAnother(line: PencilLine, lines: PencilLine[]) {
  const [start] = followOutline(line);
  const others = lines.filter(other => other !== line && other.shape === line.shape);
  return others.some(other => isClosed([start, ...followOutline(other)]));
}

function guessCount(part: string, lines: PencilLine[]) {
  const openers = listOpeningLines(lines);
  if (!findPartText({ part }, 'en')?.one)
    return openers.length === 1 && !part.endsWith('s') ? 1 : undefined;
  const variesByLevel = uniq(openers.map(line => line.shape.level)).length > 1;
  const isCountable = drawsOneEach(openers) && !variesByLevel && openers.length <= MOST_COUNTED;
  return isCountable ? openers.length : undefined;
}

function guessShape(lines: PencilLine[]) {
  const main = maxBy(listOpeningLines(lines), line => measureLength(line.shape.points));
  if (!main) return undefined;
  const { points, fill } = main.shape;
  const movement = fill === 'black' ? 'dot' : classifyLine(sampleOutline(points));
  return SHAPE_DRAWN_BY[movement] ?? SHAPE_DRAWN_BY[getFamily(movement)];
}
