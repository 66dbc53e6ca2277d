import { maxBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import type { CoachRequest } from '../../../../common/api';
import { measureLength, type Point } from '../../../../common/geometry';
import { getNewStrokes, type Guide, type PartFacts, type Step } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import type { Learner } from '../../../../common/levels';
import { parsePartKey } from '../../../../common/parts';
import { parsePath } from '../../../../common/path';
import { findPartText } from '../teaching/partText';
import { loadTexts } from '../text/texts';

/** Enough to measure any part. These two bound the work that one question can cause. */
const MOST_LINES_IN_A_PART = 40;
const MOST_POINTS_IN_A_LINE = 60;
/** What the tracer calls a photo's lines when it does not know what they show. */
const TRACED_PARTS = ['outline', 'innerLines', 'pattern', 'spots'];

/** Something that can be asked about: one part, such as the ears, or a whole figure. */
export type Part = Omit<PartFacts, 'key'> & {
  /** A whole figure has none. */
  name?: string;
  /** As it is spoken: "the ears", "a castle". */
  label?: string;
  figure: number;
  /** The keys of the strokes that show it. */
  keys: string[];
  /** None when another part's outline holds it. */
  lines: Point[][];
  /** The step that starts it. */
  step: number;
  /** What the coach says as its first line is drawn. */
  cue: string;
};

/** The guide as the coach knows it, and where the learner is in it. */
export type Picture = Learner & {
  guide: Guide;
  step: number;
  /** The words for the line at hand. */
  cue: string;
  /** The keys of the parts that this line draws. */
  currentKeys: string[];
  /** In the order that they are drawn. */
  parts: Part[];
  /** Only the sketchbook's guides say what their figures are. */
  figures: Part[];
};

export function readPicture(request: CoachRequest): Picture | undefined {
  const { guide, level, language } = request;
  if (!guide) return undefined;

  const step = Math.min(request.step ?? 0, guide.steps.length - 1);
  const { cues = [], instruction } = guide.steps[step];
  const cue = request.cue === undefined ? undefined : cues.at(request.cue);
  const current = listOutlines(guide.steps[step], step).filter(
    outline => !cue || outline.cueIndex === request.cue,
  );
  const parts = listParts(guide, language);
  return {
    level,
    language,
    guide,
    step,
    cue: cue?.text ?? instruction,
    currentKeys: uniq(current.map(outline => outline.key)),
    parts,
    figures: listFigures(parts, language),
  };
}

/** A step of construction lines or shading has none. */
export const findCurrentPart = ({ parts, currentKeys }: Picture) =>
  maxBy(
    parts.filter(part => currentKeys.includes(part.keys[0])),
    part => sumBy(part.lines, measureLength),
  );

/** A guide comes from the client, so its ids may be in no table. */
export const findEntry = <Entry>(table: Record<string, Entry>, id = '') =>
  Object.hasOwn(table, id) ? table[id] : undefined;

export const isSameFigure = (a: Part, b: Part) => a.figure === b.figure && a.subject === b.subject;

function listOutlines(step: Step, stepIndex: number) {
  const strokes = getNewStrokes(step);
  const cues = step.cues ?? [{ text: step.instruction, strokeCount: strokes.length }];
  const cueOfStroke = cues.flatMap((cue, at) => new Array<number>(cue.strokeCount).fill(at));
  return strokes
    .map(({ d, part = 'outline', role = 'line' }, at) => {
      const cueIndex = cueOfStroke[at];
      return { d, key: part, role, step: stepIndex, cueIndex, cue: cues[cueIndex].text };
    })
    .filter(({ role }) => role === 'line');
}

function listParts({ steps, parts: facts = [] }: Guide, language: Language): Part[] {
  const outlines = steps.flatMap(listOutlines);
  const isTraced =
    !facts.some(fact => fact.subject) && outlines.every(({ key }) => TRACED_PARTS.includes(key));

  return uniq([...outlines, ...facts].map(({ key }) => key)).flatMap(key => {
    const stated = facts.find(fact => fact.key === key);
    const own = outlines.filter(outline => outline.key === key).slice(0, MOST_LINES_IN_A_PART);
    const first = own.at(0) ?? outlines.find(outline => outline.key === stated?.within);
    if (!first) return [];

    const { name, figure } = parsePartKey(key);
    return {
      ...stated,
      name,
      label: isTraced
        ? undefined
        : findPartText({ part: key, subject: stated?.subject }, language)?.name,
      figure,
      keys: uniq([key, first.key]),
      lines: own.map(outline => thinLine(parsePath(outline.d))),
      step: first.step,
      cue: first.cue,
    };
  });
}

function thinLine(line: Point[]) {
  const stride = Math.ceil(line.length / MOST_POINTS_IN_A_LINE);
  return line.filter((_, at) => at % stride === 0 || at === line.length - 1);
}

function listFigures(parts: Part[], language: Language): Part[] {
  const firstParts = uniqBy(
    parts.filter(part => part.subject),
    part => part.figure,
  );
  return firstParts.map(first => {
    const own = parts.filter(part => isSameFigure(part, first));
    return {
      subject: first.subject,
      label: findEntry(loadTexts(language, 'subjects'), first.subject)?.titles[0],
      figure: first.figure,
      keys: uniq(own.flatMap(part => part.keys)),
      lines: own.flatMap(part => part.lines),
      step: first.step,
      cue: first.cue,
    };
  });
}
