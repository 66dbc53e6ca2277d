import { compact, uniq } from 'es-toolkit';
import { measureLength, type Point } from '../../../common/geometry';
import { isChildLevel, type Level } from '../../../common/levels';
import { loadTexts } from '../../../server/src/language/text/texts';
import { splitList } from '../../../server/src/language/words/words';
import { parseFacts } from '../../../server/src/sketchbook/format/facts';
import { MOVEMENTS, type Movement } from '../../../server/src/sketchbook/format/movements';
import { groupRepeats } from '../../../server/src/sketchbook/steps/groupRepeats';
import { listPartFacts } from '../../../server/src/sketchbook/steps/partFacts';
import type { PencilLine } from '../../../server/src/sketchbook/steps/planLines';
import { classifyLine } from '../../../server/src/sketchbook/strokes/classifyLine';
import { selectShapes } from '../../../server/src/sketchbook/strokes/drawMarks';
import { measureTraits } from '../../../server/src/sketchbook/strokes/lineTraits';
import { isVague, LONGEST_UNSPLIT } from '../../../server/src/sketchbook/strokes/splitLine';
import { getOwnLevel, getSentences, openFile, planEveryLine, type SketchFile } from './files';

/** A line is too much for one go when it is longer than this, in canvas units, and has more bends. */
const ONE_GO = { length: 700, bends: 5 };
/** These are one small movement done again and again, however long the line. */
const RHYTHMIC: Movement[] = ['cog', 'cloud', 'star', 'spiral', 'dot', 'fingers'];
/** In "at the top" and "a cup shape", these name no part. */
const EVERYDAY_WORDS = [
  ...splitList(loadTexts('en', 'coach').words.everyday),
  'base',
  'ground',
  'sky',
];
const SIMILE = /\b(like|as) [^.,!]*/g;

/** What a file fails to say, or says falsely, of its movements, facts and colours. */
export const findAnnotationFaults = (file: SketchFile): string[] =>
  uniq(compact([...findMoveFaults(file), ...findFactFaults(file), ...findColourFaults(file)]));

const formatPoint = ({ x, y }: Point) => `${Math.round(x)},${Math.round(y)}`;

function findMoveFaults(file: SketchFile) {
  return groupRepeats(planEveryLine(openFile(file))).flatMap((group, index) =>
    group.map(line => {
      const fault = findMoveFault(line);
      return fault && `c${index + 1} (${line.part}) ${fault}`;
    }),
  );
}

function findMoveFault({ points, stated, movement }: PencilLine) {
  if (!stated) return 'has no data-move';
  if (stated !== movement) return `says ${stated}, which its line contradicts`;
  const length = measureLength(points);
  if (isVague(movement) && length > LONGEST_UNSPLIT)
    return `is too long for ${movement}: cut it, or say how it goes`;

  const isRhythmic = RHYTHMIC.includes(movement) || MOVEMENTS[movement].path === 'winding';
  const isIntricate =
    measureTraits(points).bends.length > ONE_GO.bends && isVague(classifyLine(points));
  return (
    !isRhythmic && isIntricate && length > ONE_GO.length && 'is too intricate for one go: cut it'
  );
}

function findFactFaults(file: SketchFile) {
  const sketch = openFile(file);
  const parts = listPartFacts(sketch.shapes);
  const keys = parts.map(part => part.key);
  const taught = compact(planEveryLine(sketch).map(line => line.part));
  const hasShape = (name: string) => parts.some(part => part.key === name && part.shape);
  const level = getOwnLevel(file) ?? 'kid';
  return [
    ...taught.map(name => !hasShape(name) && `data-facts gives ${name} no shape`),
    ...keys.map(key => !(key in loadTexts('en', 'parts')) && `part ${key} has no text`),
    ...parseFacts(sketch.attributes['data-facts']).map(
      ({ name }) =>
        !keys.includes(name) &&
        `data-facts has ${name}, which is neither drawn nor in a drawn part`,
    ),
    ...sketch.steps.flatMap(step =>
      findMissingParts(listNouns(getSentences(file)[step] ?? '', level), keys).map(
        noun => `step ${step} names "${noun}", which the file neither draws nor declares`,
      ),
    ),
  ];
}

/** The words of an instruction that may name a part. Older learners also hear of "your eye" and "a line that bows". */
function listNouns(sentence: string, level: Level): string[] {
  const literal = sentence.toLowerCase().replace(SIMILE, '');
  return literal.match(isChildLevel(level) ? /\w+/g : /(?<=\bthe )\w+/g) ?? [];
}

/** The nouns that are the name of some part, but no word for any of these parts. */
function findMissingParts(nouns: string[], keys: string[]) {
  const texts = Object.entries(loadTexts('en', 'parts'));
  const names = texts.map(([, { name }]) => name.replace('the ', ''));
  const known = texts
    .filter(([key]) => keys.includes(key))
    .flatMap(([, { words }]) => words.split(', '));
  return nouns.filter(
    noun => names.includes(noun) && !known.includes(noun) && !EVERYDAY_WORDS.includes(noun),
  );
}

function findColourFaults(file: SketchFile) {
  const level = getOwnLevel(file) ?? 'kid';
  if (!isChildLevel(level)) return [];
  const shapes = selectShapes(openFile(file), level);
  const unpainted = shapes.filter(
    ({ fill, width, colour }) => fill === 'white' && width > 0 && !colour,
  );
  const isPicture = ['subjects', 'settings', 'lessons'].includes(file.folder);
  if (isPicture && !shapes.some(shape => shape.colour)) return ['has no colour'];
  return unpainted.map(
    ({ part, points }) => `the shape of ${part} from ${formatPoint(points[0])} has no colour`,
  );
}
