import { describe } from 'vitest';
import { testReadings } from '../../../../dev/testing/testReadings';

describe('who someone is', () => {
  testReadings('en', [
    ['a relative wears a role that looks unlike them', 'a wizard granny', 'grandma +wizardHat'],
    ['“is a” gives a role too', 'my granny is a chef', 'grandma +chefHat'],
    ['a role that looks like the relative serves', 'a fairy girl', 'fairy'],
    ['“I am” before a verb is me', 'I am riding a goat', 'me on, goat'],
    ['“I am” before anything else is chatter', 'I am ready and I want a goat', 'goat'],
  ]);
});

describe('nobody is left out', () => {
  testReadings('en', [
    ['several doers have an item each', 'three goats holding pears', '3 goat hold:3pear'],
    [
      'a plural item is for the whole list',
      'a pig and a cow holding pears',
      'pig hold:2pear, cow hold:2pear',
    ],
    ['things of a kind share an action', 'a pear and a lemon dancing', 'pear dance, lemon dance'],
    ['things of two kinds do not', 'a barn and a lemon dancing', 'barn, lemon dance'],
    ['company comes aboard', 'a pig in a bus with a hen', 'pig in, hen in, bus'],
    [
      'those who share a large thing are in it',
      'a pig and a hen sharing a bath',
      'pig in, hen in, bath',
    ],
    ['an adult never joins a child in a bath', 'a boy in a bath with a chef', 'boy in, bath, chef'],
    ['a last preposition points back', 'a bus with a hen inside', 'hen in, bus'],
  ]);
});

describe('what is said of a setting', () => {
  testReadings('en', [
    ['a place’s verb becomes an action', 'a pig floating in the river', 'pig float @river'],
    ['a mountain that is climbed is a host', 'a boy climbing a mountain', 'boy climb, mountain'],
    ['its mood is not the figure’s', 'a pig in a spooky forest', 'pig @forest'],
    ['a birthday brings a party hat', 'a pig on her birthday', 'pig +partyHat @party'],
  ]);
});
