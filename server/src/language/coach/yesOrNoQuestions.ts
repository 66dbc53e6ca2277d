import { intersection } from 'es-toolkit';
import type { CoachReply } from '../../../../common/api';
import { getCentre } from '../../../../common/geometry';
import { loadTexts, translate } from '../text/texts';
import { splitList } from '../words/words';
import { listColours } from './describeFacts';
import { describePlace, PAGE, pickLandmark } from './describeMeasures';
import { liesInside, liesTowards, measureBox, measureSize, SIDES, type Dimension } from './measure';
import { canName, listNamed, namesThing, type NameKind } from './names';
import { OPEN_ANSWERS, type PartAnswers, type PartQuestion } from './partQuestions';
import { createAnswer, describeLineAtHand, sayWithLabel, sayYesOrNo } from './replies';

/** Up to these ratios, two parts look the same size. */
const SAME_SIZE_RATIO: Record<Dimension, number> = {
  area: 1.2,
  height: 1.1,
  width: 1.1,
  length: 1.1,
};

type Comparison = 'more' | 'less' | 'same';

/** The questions that check something about a part, by their intents. */
export const CHECKING_ANSWERS = {
  compare: question => compareParts(question, 'area'),
  isBigger: question => compareParts(question, 'area', 'more'),
  isSmaller: question => compareParts(question, 'area', 'less'),
  isSameSize: question => compareParts(question, 'area', 'same'),
  isTaller: question => compareParts(question, 'height', 'more'),
  isWider: question => compareParts(question, 'width', 'more'),
  isLonger: question => compareParts(question, 'length', 'more'),
  isShape: checkShape,
  isColour: checkColour,
  isPlace: checkPlace,
  isThat: checkLineAtHand,
  has: checkPresence,
} satisfies PartAnswers;

function compareParts(question: PartQuestion, dimension: Dimension, asked?: Comparison) {
  const { picture, part: first, other: second } = question;
  if (!second) return OPEN_ANSWERS.size(question);
  const [part, other] = namesYardstickFirst(question) ? [second, first] : [first, second];
  if (!other.label || part.lines.length === 0 || other.lines.length === 0)
    return OPEN_ANSWERS.size({ ...question, part });

  const ratio = measureSize(part)[dimension] / measureSize(other)[dimension];
  const found = classifyRatio(ratio, SAME_SIZE_RATIO[dimension]);
  const fact = translate(picture.language, `coach:compare.${dimension}.${found}`, {
    other: other.label,
  });
  const reply = asked
    ? sayYesOrNo(found === asked, fact, picture)
    : sayWithLabel(part, fact, picture);
  return createAnswer(reply, part, other);
}

function classifyRatio(ratio: number, sameUpTo: number): Comparison {
  if (ratio > sameUpTo) return 'more';
  return ratio < 1 / sameUpTo ? 'less' : 'same';
}

/** Where "than" follows its noun, the yardstick may come first: 頭よりしっぽは大きい? */
function namesYardstickFirst({ phrases, picture }: PartQuestion) {
  const [first, second] = phrases.flatMap((phrase, at) => (namesThing(phrase) ? at : []));
  if (second === undefined) return false;
  const words = phrases.slice(first, second).flatMap(phrase => phrase.words);
  const between = words.map(word => word.exact).join('');
  const { thanAfterName } = loadTexts(picture.language, 'coach').words;
  return splitList(thanAfterName).some(than => between.endsWith(than));
}

function checkShape(question: PartQuestion) {
  const { shape } = question.part;
  return checkFact(question, 'shape', shape ? [shape] : [], OPEN_ANSWERS.shape(question));
}

function checkColour(question: PartQuestion) {
  const colours = listColours(question.part, question.picture);
  return checkFact(question, 'colour', colours, OPEN_ANSWERS.colour(question));
}

function checkCount(question: PartQuestion) {
  const { count } = question.part;
  return checkFact(question, 'number', count ? [`${count}`] : [], OPEN_ANSWERS.count(question));
}

/** Puts a yes or a no before the answer, unless the truth is unknown or a choice was offered. */
function checkFact(
  { phrases, picture }: PartQuestion,
  kind: NameKind,
  truths: string[],
  answer: CoachReply,
): CoachReply {
  const guesses = phrases.filter(phrase => canName(kind, phrase));
  if (truths.length === 0 || guesses.length !== 1) return answer;
  const isYes = intersection(listNamed(kind, guesses), truths).length > 0;
  return { ...answer, reply: sayYesOrNo(isYes, answer.reply, picture) };
}

function checkPlace(question: PartQuestion) {
  const { part, other, phrases, picture } = question;
  const asked = listNamed('side', phrases);
  if (asked.length !== 1 || part.lines.length === 0 || other?.lines.length === 0)
    return OPEN_ANSWERS.place(question);

  const landmark = other ?? pickLandmark(part, picture);
  const side = SIDES.find(known => known === asked[0]);
  const isYes = side
    ? liesTowards(side, getCentre(measureBox(part)), landmark ? measureBox(landmark) : PAGE)
    : landmark !== undefined && liesInside(part, landmark);
  return createAnswer(sayYesOrNo(isYes, describePlace(part, picture, landmark), picture), part);
}

function checkLineAtHand({ part, picture }: PartQuestion) {
  const line = describeLineAtHand(picture);
  const isYes = intersection(part.keys, picture.currentKeys).length > 0;
  return { ...line, reply: sayYesOrNo(isYes, line.reply, picture) };
}

/** "Has it got six legs?" asks about the six, not about the legs. */
function checkPresence(question: PartQuestion) {
  const { part, phrases, picture } = question;
  const names = (kind: NameKind) => phrases.some(phrase => canName(kind, phrase));
  if (names('number')) return checkCount(question);
  if (names('shape')) return checkShape(question);
  if (names('colour')) return checkColour(question);
  return createAnswer(sayYesOrNo(true, translate(picture.language, 'coach:litUp'), picture), part);
}
