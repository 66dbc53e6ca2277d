import { isChildLevel, type Learner } from '../../../../common/levels';
import { countWords } from '../words/words';
import { findConcerns } from './concerns';

const MOST_WORDS_FOR_A_CHILD = 18;
const MOST_SENTENCES = { child: 3, older: 5 };
const PRICE_OR_LINK = /\p{Sc}|https?:|www\./iu;

/**
 * What may be said of a language model's words: nothing if any of it is unsafe, never a request
 * for personal details, and to a child only short sentences that do not speak of buying.
 */
export function screenModelText(text: string, { level, language }: Learner): string | undefined {
  const { unsafe, atRisk } = findConcerns(text, language);
  if (unsafe || atRisk) return undefined;

  const isChild = isChildLevel(level);
  const suits = (sentence: string) => {
    const { buying, personal } = findConcerns(sentence, language);
    const suitsChild =
      !buying &&
      !PRICE_OR_LINK.test(sentence) &&
      countWords(sentence, language) <= MOST_WORDS_FOR_A_CHILD;
    return !personal && (suitsChild || !isChild);
  };
  const sentences = [...new Intl.Segmenter(language, { granularity: 'sentence' }).segment(text)]
    .map(({ segment }) => segment)
    .filter(suits)
    .slice(0, isChild ? MOST_SENTENCES.child : MOST_SENTENCES.older);
  return sentences.join('').trim() || undefined;
}
