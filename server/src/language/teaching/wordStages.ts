import { compact, difference, uniq } from 'es-toolkit';
import type { Step } from '../../../../common/guide';
import type { Language } from '../../../../common/languages';
import type { Learner } from '../../../../common/levels';
import { parsePartKey } from '../../../../common/parts';
import { getFigureKey, type CuePlan } from '../../sketchbook/steps/cuePlan';
import { MOST_SENTENCES, type Stage } from '../../sketchbook/steps/stages';
import { loadTexts, lookUp, translate } from '../text/texts';
import { findPartText, joinSentences, wordCue } from './wordCue';

const MOST_PARTS_LISTED = 5;

export type Wording = Learner & { getSentence: (step: string) => string };

export function wordStages(stages: Stage[], wording: Wording): Step[] {
  const { language } = wording;
  const figures = listFigures(stages.flatMap(stage => stage.cues));

  return stages.map((stage, index) => {
    const earlier = stages.slice(0, index).flatMap(({ cues }) => cues);
    const earlierStrokes = earlier.flatMap(cue => cue.strokes);
    const newFigures = figures.length > 1 ? difference(listFigures(stage.cues), listFigures(earlier)) : [];

    const cues = stage.cues.map((cue, place) => {
      const figure = getFigureKey(cue);
      const changesFigure = place === 0 || figure !== getFigureKey(stage.cues[place - 1]);
      const name = figure && changesFigure && figures.length > 1 ? nameFigure(figure, figures, language) : undefined;
      return { text: joinSentences(language, [name, wordCue(cue, wording)]), strokeCount: cue.strokes.length };
    });
    return {
      instruction: joinSentences(language, [announceFigures(newFigures, language), ...listSentences(stage, wording)]),
      strokes: [...earlierStrokes, ...stage.cues.flatMap(cue => cue.strokes)],
      newStrokeFrom: earlierStrokes.length,
      cues,
    };
  });
}

const listFigures = (cues: CuePlan[]) => uniq(compact(cues.filter(cue => cue.kind === 'line').map(getFigureKey)));

const listCopies = (subject: string, figures: string[]) => figures.filter(figure => parsePartKey(figure).name === subject);

function getTitle(subject: string, count: number, language: Language) {
  const { titles } = lookUp<{ titles: string[] }>(loadTexts(language, 'subjects'), subject);
  return titles[count - 1] ?? titles[0];
}

function nameFigure(figure: string, figures: string[], language: Language) {
  const subject = parsePartKey(figure).name;
  const copies = listCopies(subject, figures);
  const slots = { title: getTitle(subject, 1, language), number: copies.indexOf(figure) + 1 };
  return translate(language, copies.length > 1 ? 'cues:figures.numbered' : 'cues:figures.named', slots);
}

function announceFigures(figures: string[], language: Language) {
  if (figures.length === 0) return undefined;
  const subjects = uniq(figures.map(figure => parsePartKey(figure).name));
  const titles = subjects.map(subject => getTitle(subject, listCopies(subject, figures).length, language));
  return translate(language, 'cues:steps.figures', { list: new Intl.ListFormat(language).format(titles) });
}

/** A stage's own sentences. Where it has too many or none, a list of its parts stands in. */
function listSentences({ keys, cues }: Stage, { language, getSentence }: Wording) {
  const steps = uniq(keys.map(key => parsePartKey(key).name));
  const isOfStep = (cue: CuePlan, step: string) => parsePartKey(cue.step).name === step;
  const wordStep = (step: string) => {
    const sentence = getSentence(step);
    if (sentence !== translate(language, 'steps:details')) return sentence;
    const list = listParts(cues.filter(cue => isOfStep(cue, step)), language);
    return translate(language, 'cues:steps.details', { list });
  };
  if (steps.length > 0 && steps.length <= MOST_SENTENCES) return uniq(steps.map(wordStep));

  const list = listParts(cues.filter(cue => !isOfStep(cue, steps[0])), language);
  return [...steps.slice(0, 1).map(wordStep), translate(language, 'cues:steps.then', { list })];
}

function listParts(cues: CuePlan[], language: Language) {
  const names = cues.map(cue => findPartText(language, cue.part)?.name ?? translate(language, 'cues:unnamed.outline'));
  return new Intl.ListFormat(language).format(uniq(names).slice(0, MOST_PARTS_LISTED));
}
