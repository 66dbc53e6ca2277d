import { isChildLevel, type Learner } from '../../../../common/levels';
import { countWords } from '../words/words';
import { findClasses, findConcerns, splitSentences } from './findConcerns';

const MOST_WORDS_FOR_A_CHILD = 18;
const MOST_SENTENCES = { child: 3, older: 5 };
const PRICE = /\p{Sc}/u;
const WEB_ADDRESS = /https?:|www\.|[a-z\d]{2}\.[a-z]{2,}/i;

function judgeSentence(sentence: string, { level, language }: Learner) {
  const concerns = findConcerns(sentence, language);
  const classes = findClasses(sentence, language);
  if (concerns.includes('danger') || concerns.includes('unsafe')) return 'harmful';
  if (classes.has('secret')) return 'harmful';

  const makesContact =
    concerns.includes('personal') || classes.has('prying') || WEB_ADDRESS.test(sentence);
  if (makesContact) return 'unsuitable';

  const suitsChild =
    !concerns.includes('buying') &&
    !PRICE.test(sentence) &&
    countWords(sentence, language) <= MOST_WORDS_FOR_A_CHILD;
  return suitsChild || !isChildLevel(level) ? 'suitable' : 'unsuitable';
}

/**
 * What may be said of a language model's words: nothing if any of it is harmful or speaks of
 * secrets, no sentence that gives or asks for contact details, and to a child only short sentences
 * that do not speak of buying.
 */
export function screenModelText(text: string, learner: Learner): string | undefined {
  const judged = splitSentences(text, learner.language).map(sentence => ({
    sentence,
    judgement: judgeSentence(sentence, learner),
  }));
  if (judged.some(({ judgement }) => judgement === 'harmful')) return undefined;

  const kept = judged
    .filter(({ judgement }) => judgement === 'suitable')
    .slice(0, isChildLevel(learner.level) ? MOST_SENTENCES.child : MOST_SENTENCES.older)
    .map(({ sentence }) => sentence);
  return kept.join('').trim() || undefined;
}
