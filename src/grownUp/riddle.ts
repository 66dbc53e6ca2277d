import { withPlainDigits } from '../../common/digits';

export type Riddle = { a: number; b: number };

const FACTORS = [6, 7, 8, 9, 10, 11, 12];
const RIDDLES = FACTORS.flatMap(a => FACTORS.map(b => ({ a, b })));

const answerTo = ({ a, b }: Riddle) => a * b;

/** A multiplication whose answer differs from the last one's. */
export function newRiddle(last?: Riddle): Riddle {
  const fresh = RIDDLES.filter(riddle => !last || answerTo(riddle) !== answerTo(last));
  return fresh[Math.floor(Math.random() * fresh.length)];
}

export const solves = (riddle: Riddle, typed: string) =>
  Number(withPlainDigits(typed).replace(/\s|\p{Cf}/gu, '')) === answerTo(riddle);
