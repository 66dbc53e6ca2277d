import { compact, difference, uniq, memoize } from 'es-toolkit';
import type { Cue, Step } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import type { Learner } from '../../../../common/levels';
import { parsePartKey } from '../../../../common/parts';
import { getFigureKey, type CuePlan } from '../../sketchbook/steps/cuePlan';
import { MOST_SENTENCES, type Stage } from '../../sketchbook/steps/stages';
import { loadTexts, lookUp, translate } from '../text/texts';
import { findPartText } from './partText';
import { joinSentences, wordCue } from './wordCue';

const MOST_PARTS_LISTED = 5;

export type Wording = Learner & { getSentence: (step: string) => string };

export function wordStages(stages: Stage[], wording: Wording): Step[] {
  const { language } = wording;
  const allCues = stages.flatMap(stage => stage.cues);
  const figureNames = nameFigures(listFigures(allCues), language);

  function wordWithFigure(cue: CuePlan): Cue {
    const previous = allCues[allCues.indexOf(cue) - 1];
    const isSameFigure = previous && getFigureKey(previous) === getFigureKey(cue);
    const title = isSameFigure ? undefined : figureNames.get(getFigureKey(cue));
    const naming = title && translate(language, 'cues:figures.named', { title });
    return {
      text: joinSentences(language, [naming, wordCue(cue, wording)]),
      strokeCount: cue.strokes.length,
    };
  }

  return stages.map((stage, index) => {
    const earlier = stages.slice(0, index).flatMap(({ cues }) => cues);
    const earlierStrokes = earlier.flatMap(cue => cue.strokes);
    const newFigures = difference(listFigures(stage.cues), listFigures(earlier));
    const list = formatList(compact(newFigures.map(figure => figureNames.get(figure))), language);
    const announcement = list ? translate(language, 'cues:steps.figures', { list }) : undefined;
    return {
      instruction: joinSentences(language, [announcement, ...listSentences(stage, wording)]),
      strokes: [...earlierStrokes, ...stage.cues.flatMap(cue => cue.strokes)],
      newStrokeFrom: earlierStrokes.length,
      cues: stage.cues.map(wordWithFigure),
    };
  });
}

const getListFormat = memoize((language: Language) => new Intl.ListFormat(language));

const formatList = (items: string[], language: Language) => getListFormat(language).format(items);

const listFigures = (cues: CuePlan[]) =>
  uniq(compact(cues.filter(cue => cue.kind === 'line').map(getFigureKey)));

/** "A horse", or "a cat, number 2". A figure that is alone needs no name. */
function nameFigures(figures: string[], language: Language): Map<string | undefined, string> {
  if (figures.length < 2) return new Map();
  return new Map(
    figures.map(figure => {
      const subject = parsePartKey(figure).name;
      const [title] = lookUp<{ titles: string[] }>(loadTexts(language, 'subjects'), subject).titles;
      const copies = figures.filter(other => parsePartKey(other).name === subject);
      const numbered = translate(language, 'cues:figures.copy', {
        title,
        number: copies.indexOf(figure) + 1,
      });
      return [figure, copies.length > 1 ? numbered : title];
    }),
  );
}

/** A stage's own sentences. Where it has too many or none, a list of its parts stands in. */
function listSentences({ keys, cues }: Stage, { language, getSentence }: Wording) {
  const steps = uniq(keys.map(key => parsePartKey(key).name));
  const isOfStep = (cue: CuePlan, step: string) => parsePartKey(cue.step).name === step;
  const wordStep = (step: string) => {
    const sentence = getSentence(step);
    if (sentence !== translate(language, 'steps:details')) return sentence;
    const list = listParts(
      cues.filter(cue => isOfStep(cue, step)),
      language,
    );
    return translate(language, 'cues:steps.details', { list });
  };
  if (steps.length > 0 && steps.length <= MOST_SENTENCES) return uniq(steps.map(wordStep));

  const list = listParts(
    cues.filter(cue => !isOfStep(cue, steps[0])),
    language,
  );
  return [...steps.slice(0, 1).map(wordStep), translate(language, 'cues:steps.then', { list })];
}

function listParts(cues: CuePlan[], language: Language) {
  const names = cues.map(
    cue => findPartText(cue, language)?.name ?? translate(language, 'cues:unnamed.outline'),
  );
  return formatList(uniq(names).slice(0, MOST_PARTS_LISTED), language);
}
