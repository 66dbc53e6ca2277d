import type { CoachReply, CoachRequest } from '../../../../common/api';
import type { Guide } from '../../../../common/guide';
import { isChildLevel } from '../../../../common/levels';
import { loadSubject } from '../../sketchbook/library/subjects';
import { translate } from '../text/texts';
import { describePart, type Measure } from './describePart';
import { largest, partsOf, type Part } from './parts';
import { readQuestion, type Question } from './readQuestion';

/** A request made in front of a guide. */
type AtStep = CoachRequest & { guide: Guide; step: number };

export function atStep(request: CoachRequest): AtStep | undefined {
  const { guide, step = 0 } = request;
  return guide && { ...request, guide, step: Math.min(step, guide.steps.length - 1) };
}

/** The answer that needs no model: measured from the guide's strokes, or honestly not known. */
export function measuredAnswer(request: CoachRequest): Omit<CoachReply, 'kind'> {
  const { language, level } = request;
  const question = readQuestion(request.text, language);
  const { topic } = question;
  const notSure = translate(language, 'coach:notSure');

  switch (topic) {
    case 'next':
    case 'back':
    case 'repeat':
      // "Are we going swimming next week?" must not turn the page.
      return question.hasUnknownWords
        ? { reply: notSure }
        : { reply: translate(language, `coach:${topic}`), action: topic };
    case 'mistake':
    case 'hard':
    case 'shade':
      return {
        reply: translate(language, `coach:${topic}.${isChildLevel(level) ? 'child' : 'older'}`),
      };
    case 'thanks':
      return { reply: translate(language, 'coach:thanks') };
    default: {
      const drawing = atStep(request);
      return { reply: (drawing && answerFromGuide(question, drawing)) ?? notSure };
    }
  }
}

function answerFromGuide(question: Question, request: AtStep): string | undefined {
  const { language, turns } = request;
  const earlier = turns
    .filter(turn => turn.role === 'user')
    .map(turn => readQuestion(turn.text, language));
  // "And the ears?" asks the last question again.
  const isFollowUp = question.parts.length > 0 && !question.hasUnknownWords;
  const topic = question.topic ?? (isFollowUp ? (earlier.at(-1)?.topic ?? 'how') : undefined);

  switch (topic) {
    case 'progress':
      return progressOf(request);
    case 'colour':
      return coloursFor(question, request);
    case 'size':
    case 'place':
    case 'shape':
    case 'count':
    case 'start':
      return measureAskedPart([topic], question, earlier, request);
    case 'how':
      return measureAskedPart(['shape', 'start'], question, earlier, request);
    default:
      return undefined;
  }
}

function measureAskedPart(
  measures: Measure[],
  question: Question,
  earlier: Question[],
  request: AtStep,
) {
  const { guide, step, language } = request;
  const parts = partsOf(guide);
  const describe = (part?: Part) =>
    part && measures.map(measure => describePart(measure, part, parts, request)).join(' ');

  const named = partNamedIn(question, parts);
  if (named) return describe(named);

  const thisSteps = largest(parts.filter(part => part.steps.includes(step)));
  const isAboutWhole = readQuestion(guide.title, language).subjects.some(id =>
    question.subjects.includes(id),
  );
  if (question.parts.length > 0 || (question.subjects.length > 0 && !isAboutWhole)) {
    // A photo's lines have no names, so there a part may well be present.
    const hasNames = parts.some(part => !UNNAMED_PARTS.includes(part.name));
    return translate(language, hasNames ? 'coach:absent' : 'coach:unnamed');
  }
  if (isAboutWhole && measures.includes('count')) return translate(language, 'coach:count.unclear');
  if (isAboutWhole)
    return measures.includes('size')
      ? translate(language, 'coach:size.whole')
      : describe(parts.at(0));
  if (question.hasUnknownWords && !question.saysIt) return undefined;

  const spokenOf = earlier.map(before => partNamedIn(before, parts)).findLast(Boolean);
  // A step of construction lines or shading has no part of its own.
  return describe(spokenOf ?? thisSteps) ?? translate(language, 'coach:followTheLines');
}

const UNNAMED_PARTS = ['outline', 'pattern', 'spots'];

const partNamedIn = (question: Question, parts: Part[]) =>
  question.parts.map(names => parts.find(part => names.includes(part.name))).find(Boolean);

function progressOf({ guide, step, language }: AtStep) {
  const left = guide.steps.length - 1 - step;
  if (left <= 1)
    return translate(language, left === 0 ? 'coach:progress.last' : 'coach:progress.nearly');
  return translate(language, 'coach:progress.underWay', {
    step: step + 1,
    steps: guide.steps.length,
  });
}

function coloursFor(question: Question, { guide, language }: AtStep) {
  const [subject] = readQuestion(guide.title, language).subjects;
  // Only the whole subject's colours are known.
  const isAboutOther = question.parts.length > 0 || question.subjects.some(id => id !== subject);
  if (!subject || isAboutOther) return translate(language, 'coach:colour.any');
  const names = loadSubject(subject).colours.map(colour =>
    translate(language, `review:colours.${colour}`),
  );
  return translate(language, 'coach:colour.usual', {
    colours: new Intl.ListFormat(language).format(names),
  });
}
