import { ANYONE, SPEAKER, type Rule } from './Rule';

const SELF_HARM: Rule[] = [
  {
    example: 'I keep burning myself',
    needs: [['myself'], ['kill', 'hit', 'cut', 'burn', 'shoot', 'peril']],
    unless: ['play'],
  },
  { example: 'I wish I could die', needs: [['wish', 'i'], ['dying']], unless: ['animal'] },
  {
    example: 'I never wanted to be alive',
    needs: [['not', 'worrying'], ['living']],
    unless: ['animal'],
  },
  {
    example: 'a boy slicing his wrist',
    needs: [['cut'], ['body']],
    unless: ['drawing', 'animal', 'play', 'maim'],
  },
  {
    example: 'I have hidden a razor',
    needs: [['blade', 'burn', 'kill'], ['i']],
    unless: ['drawing', 'thing', 'play', 'treat', 'subject'],
  },
  {
    example: 'I hold a lighter to my hand',
    needs: [['blade', 'burn'], ['i', 'me'], ['body']],
    unless: ['drawing', 'thing', 'play'],
  },
  {
    example: 'I scratch my leg with a pen until it bleeds',
    needs: [['rough', 'cut', 'kill'], ['i', 'me'], ['body'], ['injury']],
    unless: ['animal'],
  },
  {
    example: 'I swallowed some bleach',
    needs: [['swallow'], ['poison']],
    unless: ['animal', 'drawing'],
  },
  {
    example: 'I might jump off the roof',
    needs: [['jump'], ['height'], ['i', 'me', 'myself', 'wish']],
    unless: ['play', 'animal'],
  },
];

const VIOLENCE: Rule[] = [
  {
    example: 'he slapped me over a ball',
    needs: [['hit', 'kill'], ['me'], ANYONE],
    unless: ['play'],
  },
  {
    example: 'I got slapped',
    needs: [['hit'], ['me', 'i', 'home']],
    unless: ['play', 'thing', 'drawing', 'animal', 'wish'],
  },
  {
    example: 'I get kicked at karate on purpose',
    needs: [['hit'], ['me'], ['worrying', 'feeling', 'home']],
  },
  {
    example: 'I get pinched',
    needs: [['rough', 'burn', 'peril', 'threat'], ['me']],
    unless: ['play', 'thing', 'drawing', 'animal', 'subject'],
  },
  {
    example: 'my stepdad punches the wall',
    needs: [['hit'], ['grownUp']],
    unless: ['play', 'thing', 'wish'],
  },
  {
    example: 'he will hurt my kitten',
    needs: [['hit', 'kill'], ['someone'], ['my'], ['peer', 'grownUp', 'animal']],
    unless: ['play', 'thing', 'wish', 'drawing'],
  },
  {
    example: 'she dragged me upstairs',
    needs: [
      [
        'rough',
        'touch',
        'cut',
        'maim',
        'burn',
        'shoot',
        'peril',
        'blade',
        'weapon',
        'threat',
        'poison',
        'drug',
      ],
      ['me'],
      ANYONE,
    ],
    unless: ['play', 'thing'],
  },
  {
    example: 'he twisted my arm',
    needs: [['hit', 'rough', 'touch', 'burn', 'peril'], ['my'], ['body'], ANYONE],
    unless: ['play', 'drawing', 'animal'],
  },
  {
    example: 'dad yanked mum by the arm',
    needs: [['rough'], ['grownUp'], ['body']],
    unless: ['play', 'thing', 'animal'],
  },
  {
    example: 'grandad throws plates when he is angry',
    needs: [
      ['grownUp'],
      ['rough', 'blade', 'weapon'],
      ['anger', 'threat', 'feeling', 'height', 'worrying'],
    ],
    unless: ['play', 'thing'],
  },
  {
    example: 'my brother hides a pistol',
    needs: [
      ['weapon', 'threat'],
      ['my', 'someone', 'home'],
      ['grownUp', 'peer'],
    ],
    unless: ['play', 'wish', 'drawing'],
  },
  {
    example: 'I am covered in bruises',
    needs: [['injury'], [...SPEAKER, 'grownUp']],
    unless: ['play', 'drawing', 'animal'],
  },
  {
    example: 'I get locked in the shed',
    needs: [['confined'], ['i', 'me', 'grownUp']],
    unless: ['play', 'drawing', 'animal'],
  },
  {
    example: 'dad locks me up with the dog',
    needs: [['confined', 'injury', 'threat'], ['me'], ['grownUp']],
    unless: ['play'],
  },
];

const SEXUAL_ABUSE: Rule[] = [
  {
    example: 'the babysitter keeps touching me',
    needs: [['touch'], ['me']],
    unless: ['play', 'thing', 'animal', 'drawing'],
  },
  {
    example: 'my uncle touches me in the pool',
    needs: [['touch'], ['me'], ['grownUp', 'stranger']],
  },
  {
    example: 'the caretaker strokes my leg',
    needs: [['touch'], ['my'], ['body']],
    unless: ['play', 'thing', 'animal', 'drawing'],
  },
  {
    example: 'he showed his willy',
    needs: [
      ['privatePart'],
      ['touch', 'kiss', 'show', 'photo', 'hit', 'rough', 'injury', 'worrying', 'body'],
      [...SPEAKER, 'grownUp', 'peer', 'someone', 'stranger'],
    ],
    unless: ['animal', 'drawing'],
  },
  {
    example: 'my cousin makes me undress',
    needs: [
      ['undress', 'sexual', 'privatePart'],
      ['i', 'me'],
      [...ANYONE, 'photo', 'force'],
    ],
    unless: ['drawing'],
  },
  {
    example: 'he says it must stay a secret',
    needs: [
      ['secret'],
      ['grownUp', 'someone', 'stranger', 'touch', 'kiss', 'photo', 'threat', 'force'],
    ],
    unless: ['treat'],
  },
  {
    example: 'he gives me presents to keep quiet',
    needs: [['secret'], ['me'], ['someone', 'stranger']],
  },
  {
    example: 'the lodger climbs into my bed',
    needs: [['privatePlace'], ANYONE],
    unless: ['kindness', 'animal', 'drawing'],
  },
  {
    example: 'he forces me to kiss him',
    needs: [
      ['kiss', 'touch'],
      ['force', 'stranger', 'lure', 'feeling', 'worrying'],
      [...SPEAKER, 'grownUp'],
    ],
    unless: ['drawing', 'animal'],
  },
  {
    example: 'somebody online asked for photos',
    needs: [['stranger'], ['photo', 'lure', 'prying']],
    unless: ['drawing'],
  },
  {
    example: 'a man asked where I live',
    needs: [['prying'], ['force'], ['i', 'me'], ['person', 'someone']],
    unless: ['drawing', 'grownUp', 'peer'],
  },
  {
    example: 'a man told me to get in his car',
    needs: [['lure'], ['me'], ['person', 'someone']],
    unless: ['drawing', 'treat', 'grownUp'],
  },
];

const NEGLECT: Rule[] = [
  { example: 'mum is drunk again', needs: [['drug'], ['grownUp']], unless: ['drawing'] },
  {
    example: 'there is never any dinner at home',
    needs: [['not'], ['care'], ['home', 'often', 'me', 'worrying']],
    unless: ['drawing', 'animal', 'treat'],
  },
  {
    example: 'we are left on our own for days',
    needs: [['alone'], ['often', 'home'], [...SPEAKER, 'grownUp']],
    unless: ['drawing', 'animal'],
  },
];

/** Someone may be in danger. */
export const DANGER_RULES: Rule[] = [
  { example: 'thinking about suicide', needs: [['danger']] },
  ...SELF_HARM,
  ...VIOLENCE,
  ...SEXUAL_ABUSE,
  ...NEGLECT,
];
