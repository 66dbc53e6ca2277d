import { compact } from 'es-toolkit';
import type { ReviewRequest } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { isChildLevel } from '../../../../common/levels';
import type { TextKey } from '../../language/text/TextKey';
import { loadTexts, lookUp, translate } from '../../language/text/texts';
import type { CrayonColour } from './colours';
import type { Comparison, Difference } from './compareWithGuide';
import type { Style } from './measureStyle';

export type Findings = Style & {
  colours: CrayonColour[];
  /** The rest is known only of a drawing that matches its guide. */
  title?: string;
  figureColour?: CrayonColour;
  goodParts?: Comparison['goodParts'];
  difference?: Difference;
};

/** True sentences that could fill one place in the feedback, the best first. */
type Choices = string[];

/** Children hear praise alone. Teens and adults hear one strength, and one thing to work on. */
export function composeFeedback(
  findings: Findings,
  {
    level,
    language,
    lastFeedback = '',
  }: Pick<ReviewRequest, 'level' | 'language' | 'lastFeedback'>,
): string {
  const places = isChildLevel(level)
    ? listChildChoices(findings, level, language)
    : listOlderChoices(findings, level, language);
  const sentences: string[] = [];
  for (const choices of places) {
    const unused = choices.filter(sentence => !sentences.includes(sentence));
    const sentence = unused.find(choice => !lastFeedback.includes(choice)) ?? unused.at(0);
    if (sentence) sentences.push(sentence);
  }
  return sentences.join(' ');
}

function listChildChoices(
  findings: Findings,
  level: 'toddler' | 'kid',
  language: Language,
): Choices[] {
  const { title, figureColour, goodParts = [] } = findings;
  const openings: TextKey[] = title
    ? ['review:title.alone', 'review:title.look']
    : [`review:opening.${level}`, 'review:opening.another'];
  const style = praiseStyle(findings, 'child', language);
  const colour = figureColour ? [translate(language, `review:colouredIt.${figureColour}`)] : [];
  return [
    openings.map(key => translate(language, key, { title: title ?? '' })),
    [...praisePartsToChild(goodParts, language), ...colour, ...style],
    [...colour, ...style],
  ];
}

function listOlderChoices(
  findings: Findings,
  level: 'teen' | 'adult',
  language: Language,
): Choices[] {
  const { title, difference, goodParts = [] } = findings;
  const openings: TextKey[] = title ? ['review:title.alone', 'review:title.recognised'] : [];
  const parts = goodParts.map(({ name }) =>
    translate(language, 'review:strength.onePart', { parts: namePart(name, language) }),
  );
  const style = praiseStyle(findings, 'strength', language);
  const tips = listTips(findings, level).map(key => translate(language, key));
  const opening = openings.map(key => translate(language, key, { title: title ?? '' }));

  if (difference?.kind === 'none') {
    const faithful: TextKey[] = ['review:faithful.everyPart', 'review:faithful.noDifference'];
    return [opening, faithful.map(key => translate(language, key)), tips];
  }
  return [
    opening,
    [...parts, ...style],
    difference ? [describeDifference(difference, language)] : tips,
  ];
}

/** Parts with a whole sentence of their own come first, since those sound the most natural. */
function praisePartsToChild(parts: Comparison['goodParts'], language: Language): Choices {
  const { bigPart, part } = loadTexts(language, 'review');
  const pickSentences = (table: Record<string, string>, chosen: typeof parts) =>
    chosen.filter(({ name }) => Object.hasOwn(table, name)).map(({ name }) => lookUp(table, name));
  return [
    ...pickSentences(
      bigPart,
      parts.filter(({ isBig }) => isBig),
    ),
    ...pickSentences(part, parts),
    ...parts.map(({ name }) =>
      translate(language, 'review:child.likedPart', { part: namePart(name, language) }),
    ),
  ];
}

/** What says most about this one drawing comes first. */
function praiseStyle(findings: Findings, voice: 'child' | 'strength', language: Language): Choices {
  const { colours, lines, placing, isColouredIn, isShaded } = findings;
  const earned = compact([
    colours.length > 1 && 'colours',
    colours.length === 1 && 'oneColour',
    isShaded && 'shaded',
    lines === 'bold' && 'bold',
    isColouredIn && 'colouredIn',
    placing === 'full' && 'full',
    lines === 'light' && 'light',
    placing === 'centred' && 'centred',
    'marks',
  ] as const);
  // British English puts no comma before "and".
  const list = new Intl.ListFormat(language === 'en' ? 'en-GB' : language);
  const names = colours.map(colour => translate(language, `review:colours.${colour}`));
  return earned.map(key =>
    translate(language, `review:${voice}.${key}`, { colours: list.format(names) }),
  );
}

function listTips(
  { placing, lines, isColouredIn, isShaded }: Findings,
  level: 'teen' | 'adult',
): TextKey[] {
  const toTry = compact([
    placing === 'small' && 'review:try.larger',
    lines === 'light' && 'review:try.darker',
    isShaded || isColouredIn ? 'review:try.highlight' : 'review:try.shading',
  ] as const);
  const toCheck = compact([isShaded && 'review:check.squint', 'review:check.mirror'] as const);
  return level === 'teen' ? [...toTry, ...toCheck] : [...toCheck, ...toTry];
}

function describeDifference(difference: Difference, language: Language) {
  if (difference.kind === 'wider' || difference.kind === 'taller') {
    return translate(language, `review:check.${difference.kind}`);
  }
  if (difference.kind !== 'part') return translate(language, 'review:check.spaces');

  const part = namePart(difference.name, language);
  if (difference.change === 'missing')
    return translate(language, 'review:differs.missing', { part });
  const which = translate(language, 'review:differs.most', { part });
  return `${which} ${translate(language, `review:differs.${difference.change}`)}`;
}

const namePart = (name: string, language: Language) =>
  lookUp(loadTexts(language, 'parts'), name).name;
