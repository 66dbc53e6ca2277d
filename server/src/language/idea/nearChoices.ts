import { range, sortBy, uniq } from 'es-toolkit';
import type { Language } from '../../../../common/languages';
import { getUsualSubject } from '../../sketchbook/library/props';
import { loadSubject, subjects } from '../../sketchbook/library/subjects';
import { isUnknownWord } from '../words/phraseMatcher';
import { CHOICE_COUNT, pickFavourite, toChoice } from './favourites';
import { is, listIds } from './mentions';
import { listSimilarlySpelt } from './spelling';
import { CHARACTERS } from './tables';
import { readMentions } from './tidy/tidyMentions';

export const namesFamousCharacter = (text: string, language: Language) =>
  readMentions(text, language).some(is('famous'));

/** Three subjects that are as near as the sketchbook comes to an idea that it cannot draw. */
export function listNearChoices(text: string, language: Language) {
  const mentions = readMentions(text, language);
  const clues = [
    ...mentions
      .flatMap(mention => listIds(mention, 'famous'))
      .flatMap(id => CHARACTERS[id].choices),
    ...mentions.flatMap(mention => listIds(mention, 'remindsOf', 'omitted', 'subject', 'near')),
    ...mentions
      .filter(isUnknownWord)
      .flatMap(({ words }) => listSimilarlySpelt(words[0].plain, language)),
    ...mentions.flatMap(mention => listIds(mention, 'setting')).map(getUsualSubject),
  ].filter(id => subjects.ids.includes(id));

  const shelfMates = clues.slice(0, 1).flatMap(listShelfMates);
  return uniq([...clues, ...shelfMates, ...range(CHOICE_COUNT).map(pickFavourite)])
    .slice(0, CHOICE_COUNT)
    .map(id => toChoice(id, language));
}

/** The subjects of the same theme, starting with those that live as it does and are its size. */
function listShelfMates(id: string) {
  const { lives, size } = loadSubject(id);
  const shelf = subjects.ids
    .filter(other => subjects.getGroup(other) === subjects.getGroup(id))
    .map(other => loadSubject(other));
  return sortBy(shelf, [
    other => Number(other.lives !== lives),
    other => Math.abs(other.size - size),
  ]).map(other => other.id);
}
