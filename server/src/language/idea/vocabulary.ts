import { type Language } from '../../../../common/languages';
import { loadTexts } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { GRAMMAR_KINDS, type Kind, type Meaning } from './mentions';
import { CHARACTERS, EMOJI } from './tables';

type SubjectText = {
  titles: string[];
  words: string;
  near?: string;
  dual?: string;
  soundsLike?: string;
};
type WordList = [list: string | undefined, meaning: Meaning];

export const getSubjectTexts = (language: Language): Record<string, SubjectText> =>
  loadTexts(language, 'subjects');

export const listIdeaWords = (language: Language) => [
  ...listSubjectWords(language),
  ...listSceneWords(language),
  ...listGrammarWords(language),
  ...readColumn('colour', loadTexts(language, 'coach').colours, 'words'),
  ...listWordsOfAllLanguages(),
];

export const listPartWords = (language: Language) => [
  ...readColumn('part', loadTexts(language, 'parts'), 'words'),
  ...readLists('part', getGrammar(language).partAdjectives),
];

function listSubjectWords(language: Language) {
  const subjects = getSubjectTexts(language);
  return [
    ...readColumn('subject', subjects, 'words'),
    ...readColumn('near', subjects, 'near'),
    ...readColumn('soundsLike', subjects, 'soundsLike'),
    // An Arabic dual is the subject and its count in one word.
    ...readColumn('subject', subjects, 'dual'),
    ...readColumn('dual', subjects, 'dual'),
  ];
}

function listSceneWords(language: Language) {
  const scenes = loadTexts(language, 'scenes');
  const settings: Record<string, { words: string; near?: string }> = scenes.settings;
  return [
    ...readColumn('setting', settings, 'words'),
    ...readColumn('setting', settings, 'near'),
    ...readColumn('nearSetting', settings, 'near'),
    ...readColumn('accessory', scenes.accessories, 'words'),
    ...readColumn('mood', scenes.moods, 'words'),
    ...readColumn('action', scenes.actions, 'words'),
    ...readColumn('use', scenes.uses, 'words'),
    ...readColumn('relation', scenes.relations, 'words'),
    ...readColumn('size', scenes.sizes, 'words'),
    ...readColumn('style', scenes.styles, 'words'),
  ];
}

function listGrammarWords(language: Language) {
  const grammar = getGrammar(language);
  return [
    ...GRAMMAR_KINDS.map(kind => readList(kind, grammar[kind])),
    ...readLists('number', grammar.numbers),
    ...readLists('hostFirst', grammar.hostFirst),
    ...readLists('pattern', grammar.patterns),
    ...readLists('remindsOf', grammar.remindsOf),
    ...Object.values(grammar.remindsOf).map(list => readList('undrawable', list)),
    readList('undrawnDetail', grammar.undrawnDetails),
  ];
}

const listWordsOfAllLanguages = () => [
  ...readLists('subject', EMOJI.subjects),
  ...readLists('setting', EMOJI.settings),
  ...readLists('accessory', EMOJI.accessories),
  ...readLists('mood', EMOJI.moods),
  ...readColumn('famous', CHARACTERS, 'names'),
];

const readList = (kind: Kind, list: string): WordList => [list, { kind, id: kind }];

const readLists = (kind: Kind, table: Record<string, string>) =>
  Object.entries(table).map(([id, list]): WordList => [list, { kind, id }]);

const readColumn = <Column extends string>(
  kind: Kind,
  table: Record<string, Partial<Record<NoInfer<Column>, string>>>,
  column: Column,
) => Object.entries(table).map(([id, row]): WordList => [row[column], { kind, id }]);
