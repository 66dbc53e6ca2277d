import type { CoachReply } from '../../../../common/api';
import { translate } from '../text/texts';
import { findCurrentPart, type Picture } from './picture';
import { createAnswer, describeLineAtHand, sayYesOrNo } from './replies';

/** The questions about the guide as a whole, by their intents. */
export const GUIDE_ANSWERS: Record<string, (picture: Picture) => CoachReply> = {
  drawingNow: answerDrawingNow,
  comingUp: answerComingUp,
  title: ({ guide, language }) =>
    createAnswer(translate(language, 'coach:title', { title: guide.title })),
  progress: picture => createAnswer(describeProgress(picture)),
  time: picture =>
    createAnswer(translate(picture.language, 'coach:ownPace', { fact: describeProgress(picture) })),
  nearlyDone: picture => checkStepsLeft(picture, 1),
  isLastStep: picture => checkStepsLeft(picture, 0),
};

function answerDrawingNow(picture: Picture) {
  const part = findCurrentPart(picture);
  if (!part?.label) return describeLineAtHand(picture);
  const slots = { part: part.label, cue: picture.cue };
  return createAnswer(translate(picture.language, 'coach:drawingNow', slots), part);
}

function answerComingUp(picture: Picture) {
  const instruction = picture.guide.steps.at(picture.step + 1)?.instruction;
  if (!instruction) return createAnswer(describeProgress(picture));
  return createAnswer(translate(picture.language, 'coach:comingUp', { instruction }));
}

const countStepsLeft = ({ guide, step }: Picture) => guide.steps.length - 1 - step;

const checkStepsLeft = (picture: Picture, atMost: number) =>
  createAnswer(sayYesOrNo(countStepsLeft(picture) <= atMost, describeProgress(picture), picture));

function describeProgress(picture: Picture) {
  const { guide, step, language } = picture;
  const left = countStepsLeft(picture);
  if (left === 0) return translate(language, 'coach:stepsLeft.none');
  if (left === 1) return translate(language, 'coach:stepsLeft.one');
  return translate(language, 'coach:stepsLeft.more', { step: step + 1, steps: guide.steps.length });
}
