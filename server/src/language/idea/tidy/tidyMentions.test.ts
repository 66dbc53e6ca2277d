import { expect, test } from 'vitest';
import type { Meaning } from '../mentions';
import { preferWhatIsDrawn } from './tidyMentions';

test('a phrase that has gained a drawing is no longer undrawable', () => {
  const drawn: Meaning = { kind: 'subject', id: 'kite' };
  const meanings: Meaning[] = [drawn, { kind: 'undrawable', id: 'kite' }];
  const [mention] = preferWhatIsDrawn([{ words: [], meanings, hasAffix: false }]);
  expect(mention.meanings).toEqual([drawn]);
});
