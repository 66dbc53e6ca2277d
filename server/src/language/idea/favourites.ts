import { range } from 'es-toolkit';
import type { SubjectChoice } from '../../../../common/api';
import { capitalise, type Language } from '../../../../common/languages';
import { nameSubject } from './names';
import { KINDS } from './tables';

export const CHOICE_COUNT = 3;
const DAY_MS = 86_400_000;

/** A well-loved subject. The list moves on each day, so "you pick" is not always the same. */
export function pickFavourite(turn: number) {
  const today = Math.floor(Date.now() / DAY_MS);
  return KINDS.favourites[(today + turn) % KINDS.favourites.length];
}

export const toChoice = (id: string, language: Language): SubjectChoice => ({
  id,
  title: capitalise(nameSubject(id, language), language),
});

/** Today's favourites, which have nothing to do with what was asked for. */
export const listSuggestions = (language: Language) =>
  range(CHOICE_COUNT).map(turn => toChoice(pickFavourite(turn), language));
