import { expect, test } from 'vitest';
import { readIdea } from './readIdea';
import { buildTitle } from './titles';

test.each([
  ['three kinds are a list', 'pig and hen and owl', 'A pig, a hen and an owl'],
  ['guests share their host', 'pig and hen inside the bus', 'A pig and a hen in a bus'],
  [
    'a guest elsewhere is not said to be with the first',
    'a pig on a bus and a hen under it',
    'A pig on a bus and a hen',
  ],
  ['one of a pair may have a rider', 'boy riding cow chasing hen', 'A boy on a cow chasing a hen'],
  [
    'a relation’s verb hides the action',
    'pig flying after hen in space',
    'A pig chasing a hen in space',
  ],
  ['an action names its object', 'pig digs up pear', 'A pig digging for a pear'],
  ['an item is counted', 'pig carrying 3 pears', 'A pig holding three pears'],
  ['a count above three takes its own word', '5 pigs', 'Five pigs'],
  ['figures that differ only in size are counted together', 'a piglet with its dad', 'Two pigs'],
  [
    'a long title keeps only who is where',
    'a sad pig with a scarf eating a pear and an angry hen with sunglasses dancing in the jungle',
    'A pig and a hen in the jungle',
  ],
])('%s: %j', (_, text, title) => {
  const reading = readIdea(text, 'en');
  expect(reading.kind === 'scene' && buildTitle(reading.idea, 'en')).toBe(title);
});

test('a rider is named first where the host has its own wording', () => {
  const reading = readIdea('a princess on a horse', 'en');
  expect(reading.kind === 'scene' && buildTitle(reading.idea, 'de')).toBe(
    'Eine Prinzessin auf einem Pferd',
  );
});

test('an item with no count is named as one', () => {
  const item = { subject: 'cake', use: 'hold', count: undefined } as const;
  const figures = [{ subject: 'queen', count: 1, accessories: [], item }];
  expect(buildTitle({ figures }, 'en')).toBe('A queen holding a cake');
});
