import type { CoachReply } from '../../../../common/api';
import { translate } from '../text/texts';
import { describeColours, describeCount, describeShape, listPartsBySize } from './describeFacts';
import { describePlace, describeSize, describeStart } from './describeMeasures';
import type { Phrase } from './names';
import type { Part, Picture } from './picture';
import { createAnswer, sayWithLabel } from './replies';

export type PartQuestion = {
  part: Part;
  /** The second part named, as in "bigger than the head". */
  other?: Part;
  phrases: Phrase[];
  picture: Picture;
};
export type PartAnswers = Record<string, (question: PartQuestion) => CoachReply>;

/** The open questions about a part, by their intents. */
export const OPEN_ANSWERS = {
  size: question => answerByMeasuring(question, describeSize),
  place: question => answerByMeasuring(question, describePlace),
  start: question => answerByMeasuring(question, describeStart),
  colour: ({ part, picture }) => createAnswer(describeColours(part, picture), part),
  shape: answerShape,
  count: answerCount,
  how: answerHow,
  when: answerWhen,
} satisfies PartAnswers;

/** A part with no line of its own cannot be measured. */
function answerByMeasuring(
  question: PartQuestion,
  describe: (part: Part, picture: Picture) => string,
) {
  const { part, picture } = question;
  return part.lines.length > 0 ? createAnswer(describe(part, picture), part) : answerHow(question);
}

/** A whole figure has many shapes, so the coach gives its largest. */
function answerShape(question: PartQuestion) {
  const { part, picture } = question;
  const shaped = part.name ? part : listPartsBySize(part, picture).at(0);
  const shape = shaped && describeShape(shaped, picture);
  if (!shape) return answerHow(question);
  return createAnswer(shaped === part ? shape : sayWithLabel(shaped, shape, picture), shaped);
}

function answerCount({ part, picture }: PartQuestion): CoachReply {
  const { language, guide } = picture;
  // The title says how many figures there are: "three cats".
  if (!part.name)
    return createAnswer(translate(language, 'coach:title', { title: guide.title }), part);

  const count = describeCount(part, picture);
  if (count) return createAnswer(count, part);
  return { reply: translate(language, 'coach:counts.unknown'), kind: 'unsure', parts: part.keys };
}

function answerHow({ part, picture }: PartQuestion) {
  const holder = picture.parts.find(other => other.keys[0] === part.within);
  const movement = holder?.label
    ? translate(picture.language, 'coach:heldBy', { other: holder.label })
    : part.cue;
  const shape = describeShape(part, picture);
  return createAnswer(shape ? `${shape} ${movement}` : movement, part);
}

function answerWhen({ part, picture: { step, language } }: PartQuestion) {
  if (part.step === step) return createAnswer(translate(language, 'coach:when.now'), part);
  const key = part.step < step ? 'coach:when.earlier' : 'coach:when.later';
  return createAnswer(translate(language, key, { step: part.step + 1 }), part);
}
