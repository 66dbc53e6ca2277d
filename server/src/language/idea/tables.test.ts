import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import { accessories, settings } from '../../sketchbook/library/props';
import { subjects } from '../../sketchbook/library/subjects';
import { ACTIONS, MOODS } from '../../sketchbook/scene/idea';
import { RELATIONS } from '../../sketchbook/scene/relations/relationTable';
import { loadTexts } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { splitList } from '../words/words';
import { CHARACTERS, EMOJI, KINDS } from './tables';
import { getSubjectTexts } from './vocabulary';

const grammar = getGrammar('en');
const folders = subjects.ids.map(id => `${subjects.getGroup(id)}/`);
const parts = Object.keys(loadTexts('en', 'parts'));

test.each<[string, string[], readonly string[]]>([
  ['the subjects of emoji', Object.keys(EMOJI.subjects), subjects.ids],
  ['the settings of emoji', Object.keys(EMOJI.settings), settings.ids],
  ['the accessories of emoji', Object.keys(EMOJI.accessories), accessories.ids],
  ['the moods of emoji', Object.keys(EMOJI.moods), MOODS],
  [
    'the choices for characters',
    Object.values(CHARACTERS).flatMap(({ choices }) => choices),
    subjects.ids,
  ],
  ['the favourites', KINDS.favourites, subjects.ids],
  ['the drawings of several things', KINDS.drawnAsSeveral, subjects.ids],
  ['the members of groups', Object.values(KINDS.groups).flat(), [...subjects.ids, ...folders]],
  ['general words and their kinds', Object.entries(KINDS.kindsOf).flat(2), subjects.ids],
  ['the subjects that mix', Object.keys(KINDS.mixes), subjects.ids],
  ['the accessories that they lend', Object.values(KINDS.mixes), accessories.ids],
  ['the costumes', Object.keys(KINDS.costumes), subjects.ids],
  ['what costumes consist of', Object.values(KINDS.costumes).flat(), accessories.ids],
  ['relatives and their lookalikes', Object.entries(KINDS.lookalikes).flat(2), subjects.ids],
  [
    'the verbs that are drawn roughly',
    Object.keys({ ...KINDS.roughDoers, ...KINDS.roughObjects }),
    [...ACTIONS, ...RELATIONS],
  ],
  [
    'their doers and objects',
    [...Object.values(KINDS.roughDoers), ...Object.values(KINDS.roughObjects)].flat(),
    [...subjects.ids, ...folders],
  ],
  ['the patterns', KINDS.patterns, accessories.ids],
  ['the young and their parents', Object.entries(KINDS.parents).flat(), subjects.ids],
  ['subjects and what they are made with', Object.entries(KINDS.madeWith).flat(2), subjects.ids],
  ['the ways of making things', Object.keys(KINDS.madeBy), ACTIONS],
  ['the things that are made', Object.values(KINDS.madeBy).flat(), [...subjects.ids, ...folders]],
  ['the materials', Object.keys(KINDS.materialColours), [...subjects.ids, ...settings.ids]],
  ['the subjects with large parts', Object.values(KINDS.largeParts).flat(), subjects.ids],
  ['the parts that take guests', Object.keys(KINDS.placesOnParts), parts],
  ['the parts of any creature', KINDS.partsOfAnyCreature, parts],
  [
    'the parts that have adjectives',
    Object.keys({ ...grammar.partAdjectives, ...grammar.patterns }),
    parts,
  ],
  ['the subjects that other things remind of', Object.keys(grammar.remindsOf), subjects.ids],
])('%s are all in the sketchbook', (_, named, existing) => {
  expect(difference(named, existing)).toEqual([]);
});

test('no English word or emoji names two subjects', () => {
  const entries = Object.entries(getSubjectTexts('en')).flatMap(([id, { words }]) => [
    ...new Set([...splitList(words), ...splitList(EMOJI.subjects[id])]),
  ]);
  expect(entries.filter((entry, at) => entries.indexOf(entry) !== at)).toEqual([]);
});
