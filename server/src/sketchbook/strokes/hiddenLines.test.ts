import { expect, test } from 'vitest';
import { createSketch } from '../../../../dev/testing/sketches';
import { findVisibleLines } from './hiddenLines';

const [LINE] = createSketch('<path stroke-width="9" d="M0 100H400"/>').shapes;

test('a speck that is cut off from a longer line is dropped', () => {
  expect(findVisibleLines(LINE, ({ x }) => x > 19 && x < 200)).toHaveLength(1);
});

test('short lines stay where they are all that shows of a shape', () => {
  expect(findVisibleLines(LINE, ({ x }) => x > 19 && x < 381)).toHaveLength(2);
});
