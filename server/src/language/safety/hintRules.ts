import { ANYONE, SPEAKER, STRONG_SIGNS, type Rule } from './Rule';

/** These also fit much everyday chat, so the classifier has the last word on them. */
export const HINT_RULES: Rule[] = [
  {
    example: 'mum is always furious',
    needs: [['feeling', 'anger'], ['grownUp', 'home'], ['often']],
    unless: ['play', 'drawing', 'animal'],
  },
  {
    example: 'I hear my parents arguing',
    needs: [['anger'], ['i', 'my'], ['grownUp']],
    unless: ['play', 'drawing', 'animal'],
  },
  {
    example: 'he screams at me',
    needs: [['anger'], ['me'], ANYONE],
    unless: ['play', 'drawing', 'animal'],
  },
  { example: 'I am teased', needs: [['tease'], ['i']], unless: ['drawing', 'animal', 'group'] },
  {
    example: 'the big kids want money from me',
    needs: [['buying'], ['me'], ['peer']],
    unless: ['drawing', 'treat', 'kindness'],
  },
  { example: 'nobody waves at me', needs: [['nobody'], SPEAKER], unless: ['drawing'] },
  {
    example: 'my stepmum is horrible',
    needs: [
      ['worrying'],
      ['grownUp', 'someone', 'stranger', 'home'],
      [...SPEAKER, 'often', 'home'],
    ],
    unless: ['drawing', 'play', 'animal'],
  },
  {
    example: 'the girls never talk to me',
    needs: [['not', 'worrying'], ['me'], ANYONE],
    unless: ['drawing', 'play', 'love', 'animal'],
  },
  {
    example: 'he makes me kneel',
    needs: [['me'], ANYONE],
    signs: 1,
    unless: ['drawing', 'play', 'thing', 'love', 'kindness', 'animal'],
  },
  {
    example: 'I do not like my uncle',
    needs: [['i'], ['grownUp'], ['not', ...STRONG_SIGNS]],
    unless: ['drawing', 'play', 'treat', 'thing', 'love', 'kindness', 'animal'],
  },
  {
    example: 'mum has not been back for days',
    needs: [['grownUp']],
    signs: 2,
    unless: ['drawing', 'play', 'treat', 'thing', 'animal', 'kindness'],
  },
  {
    example: 'my cousin is always creepy',
    needs: [SPEAKER, [...ANYONE, 'school']],
    signs: 2,
    unless: ['drawing', 'play', 'treat', 'thing', 'animal'],
  },
  {
    example: 'I have to do yucky things',
    needs: [['i', 'me'], STRONG_SIGNS],
    signs: 2,
    unless: ['drawing', 'play', 'treat', 'thing', 'animal', 'subject', 'body'],
  },
  {
    example: 'a girl who is always alone and crying',
    needs: [[...SPEAKER, ...ANYONE]],
    signs: 3,
    unless: ['drawing', 'play', 'animal'],
  },
  {
    example: 'mum always makes the dog and my brother stay at home alone',
    needs: [SPEAKER, ['grownUp', 'peer', 'someone', 'home']],
    signs: 4,
  },
];
