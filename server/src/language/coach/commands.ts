import { memoize } from 'es-toolkit';
import { coachReply } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher } from '../words/phraseMatcher';

export const ACTIONS = coachReply.shape.action.unwrap().options;
export type Action = (typeof ACTIONS)[number];

type Meaning = Action | 'polite' | 'negation';

const QUESTION_MARK = /[?？؟]/;

export const turnsPage = (action: Action) => action === 'next' || action === 'back';

const getCommandMatcher = memoize((language: Language) => {
  const { commands } = loadTexts(language, 'remarks');
  const { polite, negations } = loadTexts(language, 'coach').words;
  return createPhraseMatcher<Meaning>(language, [
    ...ACTIONS.map((action): [string, Meaning] => [commands[action].words, action]),
    [polite, 'polite'],
    [negations, 'negation'],
  ]);
});

const getRequestMatcher = memoize((language: Language) =>
  createPhraseMatcher(language, [[loadTexts(language, 'coach').words.requests, 'request']]),
);

/** The action, if the remark is one command and nothing else but politeness. */
export function readWholeCommand(text: string, language: Language): Action | undefined {
  const mentions = dropPoliteness(text, language);
  if (mentions.length === 0) return undefined;

  const action = ACTIONS.find(one => mentions.every(({ meanings }) => meanings.includes(one)));
  return action && turnsPage(action) && isRealQuestion(text, language) ? undefined : action;
}

/** How a longer remark holds a command. "I can't keep up" is listed whole, so it is not negated. */
export function findCommand(action: Action, text: string, language: Language) {
  const mentions = dropPoliteness(text, language);
  const at = mentions.findIndex(({ meanings }) => meanings.includes(action));
  if (at === -1) return 'absent';

  const isNegation = (index: number) => mentions[index]?.meanings.includes('negation');
  // Spanish "no, más despacio" asks for what "no más despacio" refuses.
  const followsComma = (index: number) => mentions[index].words[0].afterPunctuation;
  const isNegated =
    (isNegation(at - 1) && !followsComma(at)) || (isNegation(at + 1) && !followsComma(at + 1));
  return isNegated ? 'negated' : 'present';
}

const dropPoliteness = (text: string, language: Language) =>
  getCommandMatcher(language)(text).filter(({ meanings }) => meanings[0] !== 'polite');

/** "Finished?" wants an answer, while "Can we move on?" is a request. */
function isRealQuestion(text: string, language: Language) {
  const isRequest = getRequestMatcher(language)(text).some(({ meanings }) => meanings.length > 0);
  return QUESTION_MARK.test(text) && !isRequest;
}
