import { normaliseDigits } from '../../common/digits';

export type Multiplication = { a: number; b: number };

const FACTORS = [6, 7, 8, 9, 10, 11, 12];
const MULTIPLICATIONS = FACTORS.flatMap(a => FACTORS.map(b => ({ a, b })));

const getProduct = ({ a, b }: Multiplication) => a * b;

/** A multiplication whose answer differs from the last one's. */
export function pickMultiplication(last?: Multiplication): Multiplication {
  const fresh = MULTIPLICATIONS.filter(
    multiplication => !last || getProduct(multiplication) !== getProduct(last),
  );
  return fresh[Math.floor(Math.random() * fresh.length)];
}

export const isRightAnswer = (multiplication: Multiplication, typed: string) =>
  Number(normaliseDigits(typed).replace(/\s|\p{Cf}/gu, '')) === getProduct(multiplication);
