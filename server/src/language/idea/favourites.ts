import type { Language } from '../../../../common/languages';
import { createPlainReading } from './readIdea';
import { buildTitle } from './titles';

const FAVOURITES = [
  'cat',
  'rocket',
  'unicorn',
  'dinosaur',
  'butterfly',
  'castle',
  'dog',
  'sailingBoat',
  'dragon',
  'owl',
  'digger',
  'dolphin',
];
const DAY_MS = 86_400_000;

/** A well-loved subject. The list moves on each day, so "you pick" is not always the same. */
export const pickFavourite = (turn: number) =>
  FAVOURITES[(Math.floor(Date.now() / DAY_MS) + turn) % FAVOURITES.length];

export const listSuggestions = (language: Language) =>
  [0, 1, 2]
    .map(pickFavourite)
    .map(id => ({ id, title: buildTitle(createPlainReading(id).idea, language) }));
