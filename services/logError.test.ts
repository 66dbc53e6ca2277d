import { describeError } from './logError';

test('an error is described with its cause', () => {
  const error = new Error('unreachable', { cause: new TypeError('Network request failed') });
  expect(describeError(error)).toBe(
    'Error: unreachable, caused by TypeError: Network request failed',
  );
});

test("a parser's message is left out, since it quotes its input", () => {
  expect(describeError(new SyntaxError('"my name is Sam" is not valid JSON'))).toBe('SyntaxError');
});

test('a thrown value that is no error is never quoted', () => {
  expect(describeError('my name is Sam')).toBe('a thrown string');
});
