import { expect, test } from 'vitest';
import type { Idea } from '../../sketchbook/scene/idea';
import { buildNote } from './notes';
import { readIdea } from './readIdea';

const INVITATION = 'your own way';

/** The note for a scene that draws all of the idea, or what `draw` leaves of it. */
function getNote(text: string, draw = (idea: Idea) => idea) {
  const reading = readIdea(text, 'en');
  if (reading.kind !== 'scene') throw new Error(`Not a scene: ${text}`);
  return buildNote(reading, { drawn: draw(reading.idea) }, 'en');
}

const drawBareFigures = ({ figures }: Idea): Idea => ({
  figures: figures.slice(0, 2).map(({ subject }) => ({ subject, count: 1, accessories: [] })),
});

test('an idea that is drawn whole has no note', () => {
  expect(getNote('two sad pigs with scarves under a tree in the rain')).toBeUndefined();
});

test.each([
  ['a pig, a hen and an owl', 'an owl'],
  ['a pig in the jungle', 'the jungle'],
  ['a pig with a scarf', 'a scarf'],
  ['a grumpy pig', 'an angry face'],
  ['a dancing pig', 'dancing'],
  ['a pig eating a pear', 'a pear'],
  ['a pig under a tree', 'a pig under a tree'],
  ['a blue pig', 'blue'],
  ['four pigs', 'the number'],
  ['a pig with three eyes', 'the number'],
  ['a huge hen and a pig', 'the size'],
])('what the scene leaves out of %j is named: %j', (text, name) => {
  expect(getNote(text, drawBareFigures)).toContain(name);
});

test.each([
  ['a pig with a stapler', 'stapler'],
  ['a pig ironing', 'ironing'],
  ['a pig with tusks', 'the tusks'],
  ['a pig with six legs', 'the number'],
  ['a pig with one ear', 'the number'],
  ['a pig with lots of scarves', 'the number'],
  ['a jealous tiger', 'jealous'],
  ['a pig with a jungle on its back', 'on its back'],
  ['a fire pig', 'the flames'],
  ['a pig with a wet nose', 'wet'],
  ['a pig pulling', 'pulling'],
  ['a pig hugging', 'hugging'],
  ['a pig pushing the snow', 'pushing'],
  ['a pig playing with its tail', 'playing with'],
  ['a cake and a pig is eating it', 'eating'],
  ['a pig with its head in the snow', 'something else'],
  ['a pig with socks on its head', 'something else'],
  ['a pig knitting a pear', 'something else'],
  ['a pig washing its ears', 'something else'],
  ['a pig trying to use a bed', 'something else'],
  ['a pig with huge ears', 'the size'],
  ['a giant pear', 'the size'],
  ['a tiny hippo', 'the size'],
  ['a hen on the tallest castle', 'the size'],
  ['a pig eating the jungle', 'eating'],
  ['a pig eating its tail', 'eating'],
  ['a pig painting the sky', 'painting'],
  ['a pig by its nose', 'something else'],
  ['a pig who let go of a balloon', 'let go of'],
  ['a pig is sad because of a hen', 'something else'],
  ['a pig in a stripy scarf', 'stripes'],
  ['a pig nibbling grandma', 'nibbling'],
  ['a pig made of cheese', 'made of cheese'],
  ['a wizard’s pig', 'a wizard'],
  ['me dressed as a pear', 'a pear'],
  ['a stapler riding a pig', 'stapler'],
  ['a pig hugging a hen in a bus', 'a hen in a bus'],
  ['a pig on a sofa watching a hen', 'a pig looking at a hen'],
  ['a robot pig', 'a robot'],
  ['a granny dinosaur', 'grand'],
  ['a pig on its back', 'on its back'],
  ['a pig in a spooky forest', 'spooky'],
  ['a bee inside a flower', 'inside'],
  ['a queen chasing her crown', 'something else'],
  ['a pig carrying a basket of pears', 'something else'],
  ['a pig with a bow on its tail', 'something else'],
  ['a bus from a barn', 'something else'],
  ['a pig smiling from a barn', 'something else'],
  ['a cupcake with a strawberry', 'a strawberry'],
  ['a pig singing and dancing', 'singing'],
  ['a pig in the jungle at night', 'the night sky'],
])('what an idea cannot hold of %j is named: %j', (text, name) => {
  expect(getNote(text)).toContain(name);
});

test.each([
  ['a part that is drawn large already', 'an elephant with big ears'],
  ['a word that only asks for the drawing', 'can you help me make a pig'],
  ['a verb that is near in one sense and drawn in another', 'a pig giving a hen a pear'],
  ['an animal that has a pose for riding', 'a pig riding a bicycle'],
  ['a plain size', 'a big pig'],
  ['a giant beside something usually larger', 'a giant pear and a pig'],
  ['a giant beside something tiny', 'a huge hippo and a tiny hen'],
  ['a tiny thing that is tiny anyway', 'a tiny ant'],
  ['a setting that only says where', 'a pig dancing outside'],
  ['being in a mood that is drawn', 'a pig being grumpy'],
  ['trying what is drawn', 'a pig trying to dance'],
  ['a way through the setting', 'a pig running through the jungle'],
])('%s needs no note: %j', (_, text) => {
  expect(getNote(text)).toBeUndefined();
});

test('fewer items than were asked for are owned up to', () => {
  const drawOnePear = ({ figures: [pig] }: Idea): Idea => ({
    figures: [{ ...pig, item: { subject: 'pear', use: 'hold' } }],
  });
  expect(getNote('a pig holding three pears', drawOnePear)).toContain('the number');
});

test('a mood on an item is named, and not given to its holder', () => {
  expect(getNote('a pig holding a sad pear')).toContain('a sad face');
});

test.each([
  ['a pig in a lemon', true],
  ['a pig in a chair', false],
  ['a bee on a pig’s nose', true],
])('drawing %j as “on” is owned up to: %s', (text, hasNote) => {
  const drawOnTop = ({ figures: [guest, host] }: Idea): Idea => ({
    figures: [{ ...guest, relation: 'on' }, host],
  });
  expect(getNote(text, drawOnTop) !== undefined).toBe(hasNote);
});

test('a kiss that is drawn as a hug needs no note', () => {
  const drawHug = ({ figures: [guest, host] }: Idea): Idea => ({
    figures: [{ ...guest, relation: 'hug' }, host],
  });
  expect(getNote('a monkey kissing a girl', drawHug)).toBeUndefined();
});

test('nobody is invited to add a kiss', () => {
  expect(getNote('a pig kissing a girl', drawBareFigures)).toContain('a pig hugging a girl');
});

test('a part that was not wanted is to be skipped', () => {
  expect(getNote('a fox without ears')).toBe('Just skip this part when we get to it: the ears.');
});

test('a long list of what is missing is cut short', () => {
  const note = getNote('a pig with a stapler, a whisk, a spanner, a magnet and a grater');
  expect(note).toContain('something else');
  expect(note).not.toContain('grater');
});

test('a child is invited to add something harmless', () => {
  expect(getNote('a pig with a stapler')).toContain(INVITATION);
});

test('an unknown word is owned up to, and never said back', () => {
  expect(getNote('a pig with a zorblat')).toBe(
    "There was a bit that I didn't understand, so I left it out.",
  );
});

test('one unknown word withdraws the invitation', () => {
  expect(getNote('a pig with a stapler and a zorblat')).not.toContain(INVITATION);
});

test.each(['a warthog', 'a hen and a warthog', 'a hen in a swamp'])(
  'the stand-in in %j is owned up to',
  text => {
    expect(getNote(text)).toContain('closest');
  },
);

test.each([
  ['an item that is too bulky to hold', 'a pig hugging a barn'],
  ['an animal with no free limbs', 'a zebra riding a bicycle'],
  ['an adult who is kept out of a child’s bed', 'a chef and a boy sharing a bed'],
  ['a doer that is listed as rough', 'an owl feeding a pig'],
  ['a host that is listed as rough for an action', 'a pig on a sofa watching television'],
  ['an object that is listed as rough', 'a pig building a snowman'],
])('%s makes only the closest picture: %j', (_, text) => {
  expect(getNote(text)).toContain('closest');
});

test('a place alone says what was put in it', () => {
  expect(getNote('the desert')).toContain('a camel');
});

test('a place alone names an action that nobody is there to do', () => {
  expect(getNote('dancing in the desert')).toContain('dancing');
});

test('a style that the drawing lacks is owned up to', () => {
  expect(getNote('a manga pig')).toContain('manga');
});

test.each(['a cute pig', 'a realistic rose'])('the drawing for %j has that style already', text => {
  expect(getNote(text)).toBeUndefined();
});

test('a place alone names a second place that is left out', () => {
  expect(getNote('a farm in the desert')).toContain('desert');
});
