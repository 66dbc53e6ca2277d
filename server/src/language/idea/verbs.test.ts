import { describe } from 'vitest';
import { testReadings } from '../../../../dev/testing/testReadings';

describe('who does it to whom', () => {
  testReadings('en', [
    [
      'the doer has the relation, and the scene poses it',
      'a goat chasing a duck',
      'goat chase, duck',
    ],
    ['an asked action stays', 'a goat flying after a duck', 'goat fly chase, duck'],
    ['a passive is turned round', 'a bus pulled by two goats', '2 goat pull, bus'],
    ['a passive may make an item', 'a pear being eaten by a goat', 'goat eat:pear'],
    ['with no object, the listed two do it', 'a goat and a duck hugging', 'duck hug, goat'],
    ['two of a kind pair up', 'two goats holding hands', 'goat holdHands, goat'],
    ['a pair that crash need no crash each', 'two buses crashing', 'bus crashInto, bus'],
    ['the only figures are the doers', 'hugging goats', 'goat hug, goat'],
    ['a pronoun points back', 'a barn with a goat behind it', 'goat behind, barn'],
    ['a creature is a playmate', 'a boy playing with a goat', 'boy playWith, goat'],
    ['a thing is a toy', 'a boy playing with a kite', 'boy play:kite'],
    ['a gift may follow its taker', 'a boy giving a goat a pear', 'boy hold:pear give, goat'],
    [
      'of two creatures the smaller is the gift',
      'a boy feeding a worm to a goat',
      'boy hold:worm feed, goat',
    ],
    ['a hug that is given is a hug', 'a boy giving a goat a cuddle', 'boy hug, goat'],
    ['a thing may be shared', 'two goats sharing a pear', 'goat hold:pear give, goat'],
    ['the owner of a bitten part is no food', 'a goat biting a cow’s tail', 'goat, cow'],
    ['a driver’s speed is the vehicle’s', 'a goat driving a bus really fast', 'goat in, bus run'],
    ['an undrawn verb’s doer stays outside', 'a boy shearing a goat in a bus', 'boy, goat in, bus'],
    ['several may be fed', 'a boy feeding the goats', 'boy feed, 2 goat'],
    ['a rider’s mount does the chasing', 'a boy on a cow chasing a hen', 'boy on, cow chase, hen'],
    [
      'a place after a pair is the second one’s',
      'a fox watching a hen in a bus',
      'fox lookAt, hen in, bus',
    ],
    [
      '“and” goes back to the first one',
      'a fox following a hen and singing',
      'fox sing follow, hen',
    ],
    [
      'the puller comes before the passenger',
      'a bus with a pear in it and a cow pulling it',
      'cow pull, pear in, bus',
    ],
    ['a held hand is someone’s', 'a bear holding my hand', 'bear holdHands, me'],
    [
      'a part may have a relation of its own',
      'a bear carrying a hen on his shoulders',
      'hen onShoulder, bear',
    ],
  ]);
});

describe('actions with an object', () => {
  testReadings('en', [
    ['the object is the doer’s item', 'a bear juggling pears', 'bear juggle hold:2pear'],
    ['a creature may be the object', 'a bear and he is lifting a cow', 'bear lift hold:cow'],
    ['a verb before its doer has no object', 'a bear and a juggling cow', 'bear, cow juggle'],
    [
      'a later figure does not take the action',
      'a bear throwing a pear to a cow',
      'bear throw hold:pear, cow',
    ],
    ['the one it is for is drawn', 'a bear picking a pear for grandma', 'bear hold:pear, grandma'],
    ['what is made decides how', 'a bear making a nest', 'bear build hold:nest'],
    ['some actions happen to the object', 'a dragon melting an igloo', 'dragon, igloo melt'],
    ['eating a thing is no meal as well', 'a bear eating a pear', 'bear eat:pear'],
    ['what is beside an eater is not eaten', 'a bear eating next to a barn', 'bear eatMeal, barn'],
    ['a thing that cannot be drawn takes its verb along', 'a stapler lifting a cow', 'cow'],
    ['several balloons are a counted item', 'a bear with three balloons', 'bear hold:3balloon'],
    ['several small things are held', 'a bear with lots of pears', 'bear hold:5pear'],
    ['clothes that are washed are not worn', 'a bear washing his socks', 'bear wash hold:socks'],
    ['a hat that is held is not worn', 'a bear holding a hat', 'bear hold:hat'],
  ]);
});

describe('what figures share', () => {
  testReadings('en', [
    ['a mood', 'a pig and a cow, both grumpy', 'pig angry, cow angry'],
    ['what they wear', 'a pig and a cow wearing scarves', 'pig +scarf, cow +scarf'],
    [
      'not with one who has its own',
      'a pig with a cape and a cow wearing a scarf',
      'pig +cape, cow +scarf',
    ],
    ['an action done with another', 'a pig dancing with a cow', 'pig dance, cow dance'],
  ]);
});

describe('verbs that bring a prop', () => {
  testReadings('en', [
    ['the prop may be a host', 'a goat surfing', 'goat on, surfboard'],
    ['the prop may be an item', 'a goat drumming', 'goat play:drum'],
    ['a named object takes its place', 'a goat surfing on a whale', 'goat on, whale'],
    [
      'a host that was named first takes its place',
      'a barn with a hen on the roof',
      'hen on, barn',
    ],
    ['a vehicle needs none', 'a tractor driving', 'tractor'],
  ]);
});

describe("a verb's object", () => {
  testReadings('en', [['is no vehicle if it is a person', 'a man driving a boy', 'man, boy']]);
  testReadings('tr', [
    ['may also name a part', 'top atan kedi', 'cat throw hold:football'],
    ['makes no compound with its doer', 'kedi süt içiyor', 'cat drink hold:milk'],
  ]);
  testReadings('ar', [['may have an ending', 'ولد يغسل كلبا', 'boy wash hold:dog']]);
});

describe('a gift with no articles', () => {
  testReadings('pl', [
    ['makes no compound with its taker', 'kot daje psu rybę', 'cat hold:fish give, dog'],
  ]);
  testReadings('en', [
    ['is not read into a compound', 'a girl feeding robot dogs', 'girl feed, 2 dog'],
  ]);
});

describe('a closing phrase', () => {
  testReadings('nl', [
    ['may say that a thing is worn', 'een kat met een hoed op', 'cat +hat'],
    ['is a place if a noun follows', 'een kat met een hoed op een fiets', 'cat +hat on, bicycle'],
  ]);
  testReadings('ru', [
    ['may say that a thing is held', 'девочка с яблоком в руках', 'girl hold:apple'],
  ]);
});

describe('a race', () => {
  testReadings('en', [['is not run in a race car', 'a pig in a race car', 'pig in, racingCar']]);
});

describe('“going to”', () => {
  testReadings('en', [
    ['leads to a noun right after it', 'a rocket going to Mars', 'rocket goTo, mars'],
    ['leads nowhere before a verb', 'a pig is going to see a barn', 'pig, barn'],
  ]);
});
