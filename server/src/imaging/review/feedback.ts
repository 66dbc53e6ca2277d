import type { Language } from '../../../../common/languages';
import { isChildLevel, type Level } from '../../../../common/levels';
import { parsePartKey } from '../../../../common/parts';
import type review from '../../../text/en/review.json';
import type { TextKey } from '../../language/text/TextKey';
import { translate, loadTexts, lookUp } from '../../language/text/texts';
import type { Match } from './matchGuide';
import type { Observations } from './observe';

const MOST_PARTS: Record<Level, number> = { toddler: 2, kid: 3, teen: 4, adult: 4 };
const MOST_PRAISE = 2;
/** A slanting photo stretches a drawing a little, so less may not be the learner's doing. */
const CLEAR_STRETCH = 1.15;

type Texts = typeof review;
type Praise = keyof Texts['strength'];
export type Findings = Observations & Partial<Match>;

/** Two or three sentences. Children hear praise alone; teens a thing to try, and adults a check. */
export function feedbackOn(findings: Findings, level: Level, language: Language): string {
  const parts = partNames(findings.parts ?? [], language).slice(0, MOST_PARTS[level]);
  const colours = findings.colours.map(colour => translate(language, `review:colours.${colour}`));
  const list = new Intl.ListFormat(language === 'en' ? 'en-GB' : language);
  const slots = { parts: list.format(parts), colours: list.format(colours) };
  return sentencesFor({ ...findings, parts }, level)
    .map(key => translate(language, key, slots))
    .join(' ');
}

/** A second figure's tail is `tail.2`, and a guide may have parts that we have no name for. */
function partNames(keys: string[], language: Language) {
  const named = loadTexts(language, 'parts');
  const names = keys
    .map(key => parsePartKey(key).name)
    .filter(key => Object.hasOwn(named, key))
    .map(key => lookUp(named, key).name);
  return [...new Set(names)];
}

function sentencesFor(findings: Findings, level: Level): TextKey[] {
  const praise = praiseFor(findings);
  if (isChildLevel(level))
    return [
      `review:opening.${level}` as const,
      ...praise.map(key => `review:child.${key}` as const),
    ];
  const advice =
    level === 'teen'
      ? (`review:try.${thingToTry(findings)}` as const)
      : (`review:check.${thingToCheck(findings)}` as const);
  return [...praise.map(key => `review:strength.${key}` as const), advice];
}

/** What says most about this one drawing comes first. */
function praiseFor({
  parts = [],
  colours,
  lines,
  placing,
  isColouredIn,
  isShaded,
}: Findings): Praise[] {
  const candidates: (Praise | false)[] = [
    parts.length > 1 && 'parts',
    parts.length === 1 && 'onePart',
    colours.length > 1 && 'colours',
    colours.length === 1 && 'oneColour',
    isShaded && 'shaded',
    lines === 'bold' && 'bold',
    isColouredIn && 'colouredIn',
    placing === 'full' && 'full',
    lines === 'light' && 'light',
    placing === 'centred' && 'centred',
  ];
  const earned = candidates.filter(praise => praise !== false);
  return earned.length > 0 ? earned.slice(0, MOST_PRAISE) : ['marks'];
}

function thingToTry({ placing, lines, isColouredIn, isShaded }: Findings): keyof Texts['try'] {
  if (placing === 'small') return 'larger';
  if (lines === 'light') return 'darker';
  return isShaded || isColouredIn ? 'highlight' : 'shading';
}

function thingToCheck({ stretch, isShaded }: Findings): keyof Texts['check'] {
  if (stretch === undefined) return isShaded ? 'squint' : 'mirror';
  if (stretch >= CLEAR_STRETCH) return 'wider';
  return stretch <= 1 / CLEAR_STRETCH ? 'taller' : 'spaces';
}
