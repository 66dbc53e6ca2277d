import { pickMultiplication, isRightAnswer } from './multiplication';

test.each(['56', ' 56 ', '٥٦', '۵۶', '५६', '５６', '\u200f56'])('takes %j for 7 × 8', typed => {
  expect(isRightAnswer({ a: 7, b: 8 }, typed)).toBe(true);
});

test.each(['', '65', 'fifty-six'])('refuses %j for 7 × 8', typed => {
  expect(isRightAnswer({ a: 7, b: 8 }, typed)).toBe(false);
});

test.each([0, 0.5, 0.999])(
  'a new riddle has factors from 6 to 12 and a new answer (chance %d)',
  chance => {
    jest.spyOn(Math, 'random').mockReturnValueOnce(chance).mockReturnValueOnce(chance);
    const last = pickMultiplication();
    const { a, b } = pickMultiplication(last);
    expect([a, b].every(factor => factor >= 6 && factor <= 12)).toBe(true);
    expect(a * b).not.toBe(last.a * last.b);
  },
);
