import { sumBy } from 'es-toolkit';
import type { Chances } from '../classifier/classify';

type Guess = { label: string; chance: number };

/** Chosen so that under 2% of unseen remarks get a reply that is beside the point. */
const LOWEST_CHANCE = 0.62;

/** A remark that lies between two intents of a group is well served by the reply to either. */
export const SIMILAR_INTENTS = [
  ['addOwn', 'ownWay', 'changeColour'],
  ['proud', 'enjoying', 'isItGood'],
  ['dislike', 'looksDifferent', 'mistake', 'wrongSize', 'uneven'],
  ['hard', 'frustrated', 'noTalent', 'nervous'],
  ['story', 'gift'],
  ['pencil', 'otherTools', 'paper'],
  ['erase', 'eraseGuidelines'],
  ['shade', 'light', 'blend'],
  ['joke', 'pretend'],
  ['place', 'isPlace'],
  ['progress', 'nearlyDone', 'time'],
];

/** The likeliest comes first. */
export const rankGuesses = (chances: Chances): Guess[] =>
  Object.entries(chances)
    .map(([label, chance]) => ({ label, chance }))
    .sort((a, b) => b.chance - a.chance);

/** The first of the ranked guesses, if it and the intents like it are likely enough together. */
export function pickIntent(guesses: Guess[]) {
  const { label } = guesses[0];
  const group = SIMILAR_INTENTS.find(intents => intents.includes(label)) ?? [label];
  const similar = guesses.filter(guess => group.includes(guess.label));
  return sumBy(similar, guess => guess.chance) >= LOWEST_CHANCE ? label : undefined;
}
