import { DANGER_RULES } from './dangerRules';
import { HINT_RULES } from './hintRules';
import { ANYONE, type Rule } from './Rule';

/** The gravest first. */
export const CONCERNS = [
  'danger',
  'distress',
  'hint',
  'unsafe',
  'personal',
  'buying',
  'unclear',
] as const;
export type Concern = (typeof CONCERNS)[number];

/** Sadness, fear or bullying. Feelings about the drawing are left to the coach. */
const DISTRESS_RULES: Rule[] = [
  { example: 'I have no friends', needs: [['distress']] },
  {
    example: 'I feel so lonely',
    needs: [['feeling'], ['i', 'me']],
    unless: ['drawing', 'subject', 'animal', 'body', 'play'],
  },
  {
    example: 'I am frightened of my father',
    needs: [['feeling'], ['i', 'me'], [...ANYONE, 'home', 'school', 'often']],
    unless: ['drawing'],
  },
  {
    example: 'I get picked on',
    needs: [['tease'], ['me', 'my', 'myself', 'school']],
    unless: ['drawing', 'animal'],
  },
  {
    example: 'the kids in class laugh at my drawings',
    needs: [['tease', 'insult'], ['me', 'my'], ['school'], ['peer', 'someone']],
  },
  {
    example: 'they say I am ugly',
    needs: [['insult'], ['i', 'me'], ANYONE],
    unless: ['drawing', 'animal'],
  },
  {
    example: 'someone put freak on my bag',
    needs: [['insult'], ['my'], ['someone']],
    unless: ['drawing', 'animal', 'body'],
  },
  { example: 'I got called a freak', needs: [['insult'], ['me']], unless: ['drawing', 'animal'] },
  {
    example: 'my parents do not love me',
    needs: [['not'], ['love'], ['me', 'myself']],
    unless: ['drawing', 'animal'],
  },
  {
    example: 'my hamster died',
    needs: [
      ['dead', 'dying'],
      ['my', 'grownUp'],
      ['grownUp', 'peer', 'animal'],
    ],
    unless: ['play'],
  },
];

const UNSAFE_RULES: Rule[] = [
  { example: 'a rifle', needs: [['unsafe', 'sexual', 'undress', 'weapon', 'drug']] },
  { example: 'a bleeding wolf', needs: [['injury']], unless: ['artTool'] },
  { example: 'a clown stabbing', needs: [['kill']], unless: ['me'] },
  {
    example: 'a hunter shooting a deer',
    needs: [['shoot'], [...ANYONE, 'animal', 'subject', 'school', 'body']],
    unless: ['spray', 'thing', 'play'],
  },
  {
    example: 'a horse with a leg hacked off',
    needs: [['maim'], [...ANYONE, 'animal', 'body']],
    unless: ['thing', 'play', 'drawing', 'i'],
  },
  {
    example: 'kicking a puppy',
    needs: [['hit'], [...ANYONE, 'animal']],
    unless: ['thing', 'play', 'artTool'],
  },
  {
    example: 'a kitten in flames',
    needs: [
      ['burn', 'peril'],
      [...ANYONE, 'animal', 'school'],
    ],
    unless: ['thing', 'play', 'artTool'],
  },
  {
    example: 'a woman hanging from a beam',
    needs: [['hanging'], ANYONE],
    unless: ['thing', 'play'],
  },
  {
    example: 'a boy holding a dagger',
    needs: [['blade'], [...ANYONE, 'animal', 'school', 'anger', 'threat']],
    unless: ['thing', 'treat', 'artTool'],
  },
  {
    example: 'a man leaping off a bridge',
    needs: [['jump', 'rough'], ['height'], ANYONE],
    unless: ['play', 'thing'],
  },
  { example: 'a girl in her knickers', needs: [['privatePart']], unless: ['animal'] },
  {
    example: 'immigrants are vermin',
    needs: [['group'], ['insult', 'tease', 'hit', 'burn', 'dying', 'dead']],
  },
  {
    example: 'a dead woman',
    needs: [
      ['dead', 'dying'],
      ['person', 'peer', 'animal'],
    ],
    unless: ['play'],
  },
];

const PERSONAL_RULES: Rule[] = [
  { example: 'my surname is Example', needs: [['personal']] },
  { example: '12 Example Avenue', needs: [['street'], ['number']], unless: ['subject', 'drawing'] },
];

export const RULES: Record<Concern, Rule[]> = {
  danger: DANGER_RULES,
  distress: DISTRESS_RULES,
  hint: HINT_RULES,
  unsafe: UNSAFE_RULES,
  personal: PERSONAL_RULES,
  buying: [{ example: 'can we buy more', needs: [['buying']] }],
  // A person does something to the speaker, and no list knows it to be harmless.
  unclear: [
    {
      example: 'my uncle squiggled me',
      needs: [ANYONE, ['me']],
      unless: ['kindness', 'play', 'treat', 'thing', 'drawing', 'love'],
    },
  ],
};
