import { sumBy } from 'es-toolkit';
import type { TextFiles } from '../text/TextKey';
import type { Guess } from './classifier';

type Intent = keyof TextFiles['remarks']['talk'] | keyof TextFiles['remarks']['questions'];

/** Under this chance, the classifier's guess is more often wrong than right. */
const LOWEST_CHANCE = 0.45;

/** A remark that lies between two intents of a group is well served by the reply to either. */
const SIMILAR_INTENTS: string[][] = [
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
] satisfies Intent[][];

/** The first of the ranked guesses, if it and the intents like it are likely enough together. */
export function pickIntent(guesses: Guess[]) {
  const { label } = guesses[0];
  const group = SIMILAR_INTENTS.find(intents => intents.includes(label)) ?? [label];
  const similar = guesses.filter(guess => group.includes(guess.label));
  return sumBy(similar, guess => guess.chance) >= LOWEST_CHANCE ? label : undefined;
}
