import { memoize } from 'es-toolkit';
import { coachReply } from '../../../../common/api';
import type { Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { createPhraseMatcher, type Mention } from '../words/phraseMatcher';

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

/** True of "don't slow down". A listed phrase, such as "I can't keep up", may hold a negation. */
export function isNegated(action: Action, text: string, language: Language) {
  const mentions = dropPoliteness(text, language);
  const isNegation = (mention?: Mention<Meaning>) => mention?.meanings.includes('negation');
  const at = mentions.findIndex(({ meanings }) => meanings.includes(action));
  if (at === -1) return mentions.some(isNegation);

  // Spanish "no, más despacio" asks for what "no más despacio" refuses.
  const followsComma = (index: number) => mentions[index].words[0].afterPunctuation;
  return (
    (isNegation(mentions[at - 1]) && !followsComma(at)) ||
    (isNegation(mentions[at + 1]) && !followsComma(at + 1))
  );
}

const dropPoliteness = (text: string, language: Language) =>
  getCommandMatcher(language)(text).filter(({ meanings }) => meanings[0] !== 'polite');

/** "Finished?" wants an answer, while "Can we move on?" is a request. */
function isRealQuestion(text: string, language: Language) {
  const isRequest = getRequestMatcher(language)(text).some(({ meanings }) => meanings.length > 0);
  return QUESTION_MARK.test(text) && !isRequest;
}
