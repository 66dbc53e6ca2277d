import type { CoachReply, CoachRequest } from '../../../../common/api';
import { capitalise } from '../../../../common/languages';
import { isChildLevel } from '../../../../common/levels';
import { loadTexts, translate } from '../text/texts';
import { answerQuestion } from './answerQuestion';
import { ACTIONS, findCommand, readWholeCommand, turnsPage, type Action } from './commands';
import { listNamed } from './names';
import { findEntry, readPicture } from './picture';
import { readRemark } from './readRemark';
import { createAnswer, createUnsureReply, pickWording } from './replies';

/** A wrong action is worse than a wrong reply, so the classifier must be surer of it. */
const LOWEST_CHANCE_TO_ACT = 0.5;

/** The coach's reply, from its tables and the guide alone. The remark has been screened for safety. */
export function answerRemark(request: CoachRequest): CoachReply {
  const { text, language, level, turns } = request;
  const { talk, terms } = loadTexts(language, 'remarks');
  const age = isChildLevel(level) ? 'child' : 'older';

  const command = readWholeCommand(text, language);
  if (command) return obey(command, request);

  const remark = readRemark(text, language);
  const action = ACTIONS.find(known => known === remark.intent);
  if (action) return answerLooseCommand(action, remark.chance, request);

  const wordings = findEntry(talk, remark.intent)?.[age];
  if (wordings) return createAnswer(pickWording(wordings, request));

  const term = findEntry(terms, listNamed('term', remark.phrases).at(0));
  if (term && remark.intent === 'term') return createAnswer(term.meaning);

  const picture = readPicture(request);
  const answer = picture && answerQuestion(remark, picture, turns);
  if (answer) return { ...answer, reply: capitalise(answer.reply, language) };

  if (term && remark.intent) return createAnswer(term.meaning);
  return createUnsureReply(pickWording(loadTexts(language, 'coach').unsure[age], request), picture);
}

/** A remark that is more than a command may change the pace, but it never turns the page. */
function answerLooseCommand(action: Action, chance: number, request: CoachRequest): CoachReply {
  const { text, language } = request;
  const found = findCommand(action, text, language);
  if (found === 'negated') return createAnswer(translate(language, 'coach:noChange'));
  if (found === 'present' && chance >= LOWEST_CHANCE_TO_ACT && !turnsPage(action))
    return obey(action, request);
  return { reply: translate(language, 'coach:notACommand'), kind: 'unsure' };
}

function obey(action: Action, request: CoachRequest): CoachReply {
  const { language, step } = request;
  if (action === 'back' && step === 0) return createAnswer(translate(language, 'coach:firstStep'));

  const { replies } = loadTexts(language, 'remarks').commands[action];
  return { reply: pickWording(replies, request), kind: 'answer', action };
}
