import { describe } from 'vitest';
import { testReadings } from '../../../../dev/testing/testReadings';

describe('moods and actions', () => {
  testReadings('en', [
    ['each figure has its own mood', 'a grumpy owl and a happy frog', 'owl angry, frog happy'],
    ['a mood may follow its figure', 'a panda who is crying', 'panda crying'],
    ['one phrase may be a mood and a place', 'a panda afraid of the dark', 'panda scared @night'],
    ['a mood can be taken back', 'a panda that is not crying', 'panda'],
    ['what a figure cannot do is not drawn', 'a panda who can’t get to sleep', 'panda'],
    ['the later of two actions is drawn', 'a muddy panda dancing', 'panda dance'],
    ['a swimmer in a host needs no sea', 'a duck swimming in a cup', 'duck swim in, cup'],
    ['a mood after a thing is the actor’s', 'a fox under a tree snoring', 'fox asleep under, tree'],
    ['an action before the host is the host’s', 'a boy on a galloping zebra', 'boy on, zebra run'],
    ['an action after a list is shared', 'a pig and a cow singing', 'pig sing, cow sing'],
    ['an action inside a list is not shared', 'a pig and a singing cow', 'pig, cow sing'],
    ['a reader brings its own book', 'an owl reading a book', 'owl read'],
    ['flying happens in the sky', 'a flying cow', 'cow fly @sky'],
    [
      'what stands on the ground keeps a flier out of the sky',
      'a cow flying over a barn',
      'cow fly above, barn',
    ],
    [
      'an action between two nouns is the first one’s',
      'a pig dancing past a barn',
      'pig dance, barn',
    ],
    ['a detail may be drawn as the nearest mood', 'a jealous tiger', 'tiger angry'],
    ['a named place wins over the sky', 'a cow flying in space', 'cow fly @space'],
  ]);
});

describe('items', () => {
  testReadings('en', [
    ['what is eaten is no figure', 'a hippo munching a pear', 'hippo eat:pear'],
    ['what is held is no figure', 'a koala carrying a present', 'koala hold:present'],
    ['an accessory that is eaten is an item', 'a seal licking an ice cream', 'seal eat:iceCream'],
    ['what is in a mouth is held', 'a seal with a fish in its mouth', 'seal hold:fish'],
    ['a person is never food', 'a goat nibbling a girl', 'goat, girl'],
    ['an animal is no toy', 'a boy dribbling a goat', 'boy, goat'],
    ['something small is flown by hand', 'a fox flying a kite', 'fox play:kite'],
    ['something big is flown from inside', 'a fox flying a rocket', 'fox in, rocket'],
  ]);
});

describe('relations', () => {
  testReadings('en', [
    ['a driver is inside', 'a pig driving a tractor', 'pig in, tractor'],
    ['a list shares its host', 'a pig and a hen in a bus', 'pig in, hen in, bus'],
    ['a thing in a list stays outside', 'a barn and a hen in a bus', 'barn, hen in, bus'],
    [
      'each figure may have its own host',
      'a pig on a cow and a hen in a bus',
      'pig on, cow, hen in, bus',
    ],
    ['the host may be named first', 'a submarine with a mouse in it', 'mouse in, submarine'],
    ['the link may open the sentence', 'on a cloud, a sheep', 'sheep on, cloud'],
    ['what is next to a figure is not held', 'a pig next to a flower', 'pig, flower'],
    ['a flying rider’s mount does the flying', 'a boy flying on a pig', 'boy on, pig fly @sky'],
    ['a host’s own place is no “in it”', 'an owl in its nest', 'owl in, nest'],
    ['a place may only describe the host', 'a hen on a snowy bus', 'hen on, bus @snow'],
    ['a container hosts what it is “of”', 'a pig and a basket of pears', 'pig, 2 pear in, basket'],
    ['a head may be the place', 'a hen on a cow’s head', 'hen onHead, cow'],
    ['the head’s owner may come first', 'a cow with a hen on its head', 'hen onHead, cow'],
    ['a hat is worn, not sat in', 'a pig in a hat', 'pig +hat'],
    ['an accessory that is sat on is a host', 'an ant on a flower', 'ant on, flower'],
    ['a host that is a thing wears nothing', 'a pig in a bus with a scarf', 'pig +scarf in, bus'],
  ]);
});

describe('colours', () => {
  testReadings('en', [
    ['each figure has its own', 'a blue pig and a pink cow', 'pig blue, cow pink'],
    ['two may share a figure', 'a blue and pink cow', 'cow blue pink'],
    ['one may be said apart', 'a cow and it is blue', 'cow blue'],
    ['one may be an accessory’s', 'a cow with a blue scarf', 'cow +scarf blue:scarf'],
    ['one may be a part’s', 'a cow with a blue tail', 'cow blue:tail'],
    ['one can be corrected', 'a blue cow, no wait, a pig', 'pig'],
    ['one can be refused', 'a pig, not pink', 'pig'],
  ]);
});

describe('me and family', () => {
  testReadings('en', [
    ['me alone is drawn', 'please draw me', 'me'],
    ['me as the one who asks is not drawn', 'draw me a goat', 'goat'],
    ['me before an undrawn verb is drawn', 'me ironing a kite', 'me, kite'],
    ['me can ride', 'me riding a tiger', 'me on, tiger'],
    ['me can open a list with a comma', 'me, granny and grandpa', 'me, grandma, grandpa'],
    ['me is not my sister', 'me and my sister', 'me, girl'],
    ['a baby animal’s parent is that animal', 'a piglet and mummy', 'baby pig, pig'],
    ['my own parent is a person', 'a piglet and my mummy', 'baby pig, woman'],
    ['some young have another subject for a parent', 'a chick with its mother', 'chick, hen'],
    ['its baby is that animal', 'a whale with her baby', 'whale, baby whale'],
    ['a word for the young needs no animal', 'a tiger and her cub', 'tiger, baby tiger'],
    ['an animal’s friend is that animal', 'a whale and her friend', 'whale, whale'],
    ['an animal’s babies may be counted', 'a whale and her three babies', 'whale, 3 baby whale'],
    ['a friend may be named', 'a whale and her friend the crab', 'whale, crab'],
    ['a parent may share the baby’s noun', 'mummy and baby whale', 'whale, baby whale'],
    ['my son only asks', 'my son has a kite', 'kite'],
    ['any boy is drawn', 'a boy has a kite', 'boy, kite'],
    ['a place keeps its size to itself', 'a snail down the big beach', 'snail @beach'],
    ['“the” points back to a figure', 'a pig and a hen and the hen is dancing', 'pig, hen dance'],
    ['a size alone repeats the subject', 'a huge snail and a tiny one', 'big snail, little snail'],
    ['a subject said twice is one figure', 'a snail, a snail with a hat', 'snail +hat'],
    ['four kinds of people are a family', 'mum, dad, granny and my brother', 'family'],
  ]);
});

describe('mixing, parts and counts', () => {
  testReadings('en', [
    ['a unicorn lends its horn', 'a unicorn pig', 'pig +horn'],
    ['a mix is the same in either order', 'a pig unicorn', 'pig +horn'],
    ['a costume is a mix', 'a frog dressed as a king', 'frog +crown'],
    ['a child in a costume is still a child', 'me dressed as a butterfly', 'me +wings'],
    ['a costume may have several pieces', 'a pig dressed up as a bee', 'pig +stripes +wings'],
    ['a rainbow colours a thing too', 'a rainbow bus', 'bus +rainbowColours'],
    ['a pattern stays on its own thing', 'a pig in a spotty bus', 'pig in, bus +spots'],
    ['a material gives its colour, and is no place', 'a bus made of snow', 'bus white'],
    ['a thing can be given a face', 'a pear with a face', 'pear +face'],
    ['a creature has a face already', 'a frog with a sad face', 'frog sad'],
    ['eyes are counted', 'an alien with 4 eyes', 'alien eyes:4'],
    ['a plural in a scene is two', 'pigs in a bus', '2 pig in, bus'],
    ['a plural alone is two', 'i like pigs', '2 pig'],
    ['a plural with no "s" is two', 'geese', '2 goose'],
    ['a plural gives way to a singular', 'i love pigs, draw a pig', 'pig'],
    ['what has a place is not held', 'a pig with a flower on its back', 'flower on, pig'],
    ['a thing may wear a hat', 'a mountain with a hat', 'mountain +hat'],
    ['a mood before a noun is no subject', 'a smiley rainbow', 'rainbow happy'],
    ['a family is the creature’s own', 'a pig by a bus with its family', 'pig, bus, 2 pig'],
    ['a plural item is two', 'a pig holding pears', 'pig hold:2pear'],
    ['a plural place is two', 'a bee above buses', 'bee above, 2 bus'],
    ['a plural place with "the" is one of them', 'a pig in the buses', 'pig in, bus'],
    ['a drawing of a pair is one, by any name', 'wellies', 'boots'],
    ['a verb may bring an accessory', 'a pig doing ballet', 'pig +tutu dance'],
    ['a drawing that is plural already is one', 'grapes on a table', 'grapes on, table'],
    ['a counted part does not count its owner', 'a two headed snake', 'snake'],
    ['a count passes over an adjective', 'four winged pigs', '4 pig +wings'],
    ['a part of the drawing is no second thing', 'a rainbow with clouds', 'rainbow'],
    ['a topping is no second thing', 'a cupcake with a strawberry', 'cupcake'],
    ['what a part is like is no second thing', 'a girl with donkey ears', 'girl'],
  ]);
});

describe('with a main thing that has no drawing', () => {
  testReadings('en', [
    ['the rest is drawn if the note can name the thing', 'a stapler on a pig', 'pig'],
    ['nothing is drawn for an unknown word', 'a zorblat on a pig', 'unknown'],
    ['nothing is drawn if the rest is a stand-in', 'a stapler on a warthog', 'unknown'],
    ['“something” with an undrawn detail is not “you pick”', 'something sticky', 'unknown'],
  ]);
});

describe('recogniser spellings and emoji', () => {
  testReadings('en', [
    ['a word alone is what it sounds like', 'a hoarse', 'horse'],
    ['before a noun it keeps its meaning', 'a plain doughnut', 'doughnut'],
    ['after “an” it is a noun', 'a seal throwing an orange', 'seal throw hold:orange'],
    ['in an aside it keeps its meaning', 'oh dear, a doughnut', 'doughnut'],
    ['a night that rides is a knight', 'a night riding a dragon', 'knight on, dragon'],
    ['any other night is the setting', 'a dragon at night', 'dragon @night'],
    ['a letter alone is drawn', 'K.', 'letterK'],
    ['a number alone is drawn', 'seven', 'digit7'],
    ['emoji side by side are no compound', '🐸🐢', 'frog, seaTurtle'],
    ['an emoji’s skin tone and gender make no difference', '🧜🏽‍♀️', 'mermaid'],
  ]);
});

describe('with the verb last', () => {
  testReadings('de', [
    [
      'the verb belongs to the noun before it',
      'ein Igel, der einen Apfel frisst',
      'hedgehog eat:apple',
    ],
    [
      'a preposition and its verb are one link',
      'ein Igel der auf einem Esel reitet',
      'hedgehog on, donkey',
    ],
    ['a mix may be one word', 'ein Einhornigel', 'hedgehog +horn'],
    ['the one who wishes is not drawn', 'ich möchte einen Igel mit Schal', 'hedgehog +scarf'],
  ]);
});

describe('with links after their nouns', () => {
  testReadings('ja', [
    ['the actor may come last', 'リンゴを食べているパンダ', 'panda eat:apple'],
    ['the actor may come first', 'パンダがリンゴを食べている', 'panda eat:apple'],
    ['a closing mood is the actor’s', 'パンダがゾウの上で眠っている', 'panda asleep on, elephant'],
    ['a count after a part is the part’s', '目が4つのロボット', 'robot eyes:4'],
    ['a list shares its host', 'パンダとコアラがバスに乗っている', 'panda on, koala on, bus'],
  ]);
});

describe('with links glued to their nouns', () => {
  testReadings('ar', [
    ['a glued “and” joins me to a figure', 'أنا وكلب', 'me, dog'],
    ['a glued “with” gives its count to the part', 'وحش بخمس عيون', 'monster eyes:5'],
  ]);
  testReadings('tr', [
    ['a parent may come before its young', 'annesiyle yavru fil', 'elephant, baby elephant'],
  ]);
});
