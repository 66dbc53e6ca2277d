import { takeWhile, uniq } from 'es-toolkit';
import type { CoachReply, CoachRequest } from '../../../../common/api';
import { getNewStrokes } from '../../../../common/guide';
import { translate } from '../text/texts';
import { describeColours } from './describeFacts';
import { findAskedParts } from './findAskedParts';
import { GUIDE_ANSWERS } from './guideQuestions';
import { canName, type Phrase, listNamed, splitIntoPhrases, isOnlyATerm } from './names';
import { OPEN_ANSWERS, type PartAnswers } from './partQuestions';
import { findCurrentPart, findEntry, type Part, type Picture } from './picture';
import { hasStrangeWord, readRemark, type Remark } from './readRemark';
import {
  createAnswer,
  createUnsureReply,
  describeLineAtHand,
  sayWithLabel,
  sayYesOrNo,
} from './replies';
import { CHECKING_ANSWERS } from './yesOrNoQuestions';

type Turns = CoachRequest['turns'];

const PART_ANSWERS: PartAnswers = {
  ...OPEN_ANSWERS,
  ...CHECKING_ANSWERS,
  // "What is a snout?" is answered by showing where it is.
  term: OPEN_ANSWERS.place,
  followUp: OPEN_ANSWERS.how,
};

/** These can set "it" against a named part: "Is it bigger than the head?" */
const TWO_PART_QUESTIONS = [
  'compare',
  'isBigger',
  'isSmaller',
  'isSameSize',
  'isTaller',
  'isWider',
  'isLonger',
  'isPlace',
];

/** With no name found, these are about something that the coach has no word for. */
const QUESTIONS_THAT_NEED_A_NAME = ['has', 'when', 'term', 'followUp'];

/** Nothing if the remark is no question about the picture. */
export function answerQuestion(remark: Remark, picture: Picture, turns: Turns) {
  const answerAboutGuide = findEntry(GUIDE_ANSWERS, remark.intent);
  if (answerAboutGuide) return answerAboutGuide(picture);
  if (!findEntry(PART_ANSWERS, remark.intent)) return undefined;

  const earlier = readEarlierQuestions(turns, picture);
  // "And the ears?" asks the last question again.
  const lastAsked = earlier.find(question => findEntry(OPEN_ANSWERS, question.intent));
  const { intent = '' } = remark.intent === 'followUp' ? (lastAsked ?? remark) : remark;
  return answerAboutPart(intent, remark.phrases, findImpliedPart(earlier, picture), picture);
}

function answerAboutPart(
  intent: string,
  phrases: Phrase[],
  implied: Part | undefined,
  picture: Picture,
): CoachReply | undefined {
  const named = findAskedParts(phrases, picture);
  if (named === 'missing') return answerAboutMissingPart(intent, phrases, picture);
  if (named.length === 0) return answerWithNoName(intent, phrases, implied, picture);

  const setsItAgainstName =
    TWO_PART_QUESTIONS.includes(intent) &&
    named.length === 1 &&
    named[0] !== implied &&
    phrases.some(phrase => canName('it', phrase));
  const [part, other] = setsItAgainstName && implied ? [implied, named[0]] : named;
  return PART_ANSWERS[intent]({ part, other, phrases, picture });
}

function answerWithNoName(
  intent: string,
  phrases: Phrase[],
  implied: Part | undefined,
  picture: Picture,
) {
  const { language, cue, figures } = picture;
  const saysIt = phrases.some(phrase => canName('it', phrase));
  if (QUESTIONS_THAT_NEED_A_NAME.includes(intent)) return undefined;
  if (intent === 'isThat') return GUIDE_ANSWERS.drawingNow(picture);
  if (intent === 'start') return createAnswer(translate(language, 'coach:start.ring', { cue }));
  if (intent === 'colour' && !(saysIt && implied?.colour)) {
    const figure = figures.find(one => one.figure === implied?.figure) ?? figures.at(0);
    return createAnswer(describeColours(figure, picture));
  }
  const asksOfSomethingElse = hasStrangeWord(phrases, language) || phrases.some(isOnlyATerm);
  if (!saysIt && asksOfSomethingElse) return undefined;
  if (!implied) return describeLineAtHand(picture);

  const answer = PART_ANSWERS[intent]({ part: implied, phrases, picture });
  // A yes or a no comes first, but only where it is plain what was asked about.
  if (saysIt && findEntry(CHECKING_ANSWERS, intent)) return answer;
  return { ...answer, reply: sayWithLabel(implied, answer.reply, picture) };
}

/** Only the sketchbook's guides list all that they show, so only there can a part be denied. */
function answerAboutMissingPart(intent: string, phrases: Phrase[], picture: Picture) {
  const { language, figures } = picture;
  if (intent === 'colour') return createAnswer(translate(language, 'coach:colour.any'));
  if (figures.length === 0)
    return createUnsureReply(translate(language, 'coach:unknownPart'), picture);
  if (intent === 'isThat') return GUIDE_ANSWERS.drawingNow(picture);

  const instruction = quoteInstruction(phrases, picture);
  if (instruction) return instruction;

  const denial = translate(language, 'coach:noSuchPart');
  return createAnswer(intent === 'has' ? sayYesOrNo(false, denial, picture) : denial);
}

/** An instruction may speak of a "box" or a "knob" that is no part of its own. That is never denied. */
function quoteInstruction(
  phrases: Phrase[],
  { guide, language, parts }: Picture,
): CoachReply | undefined {
  const isPartOfPicture = (name: string) => parts.some(part => part.name === name);
  const unfound = phrases.filter(phrase => !listNamed('part', [phrase]).some(isPartOfPicture));
  const asked = listNamed('part', unfound);
  const step = guide.steps.find(({ instruction }) =>
    listNamed('part', splitIntoPhrases(instruction, language)).some(name => asked.includes(name)),
  );
  if (!step) return undefined;
  const keys = uniq(getNewStrokes(step).flatMap(stroke => stroke.part ?? []));
  return { reply: step.instruction, kind: 'answer', parts: keys };
}

/** The unbroken run of questions about parts that led up to this one, latest first. */
function readEarlierQuestions(turns: Turns, { language }: Picture) {
  const remarks = turns
    .filter(turn => turn.role === 'user')
    .map(turn => readRemark(turn.text, language));
  return takeWhile(remarks.toReversed(), ({ intent }) => Boolean(findEntry(PART_ANSWERS, intent)));
}

/** "It" is the part just spoken of, or else the one being drawn. */
function findImpliedPart(earlier: Remark[], picture: Picture) {
  const spokenOf = earlier
    .map(question => findAskedParts(question.phrases, picture))
    .flatMap(parts => (parts === 'missing' ? [] : parts));
  return spokenOf.at(0) ?? findCurrentPart(picture);
}
