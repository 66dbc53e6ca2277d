import { difference } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, type Language } from '../../../../common/languages';
import { PART_SHAPES } from '../../sketchbook/format/facts';
import { COLOURS } from '../../sketchbook/format/palette';
import { loadTrained } from '../classifier/trainedFiles';
import { screenModelText } from '../safety/screenModelText';
import { loadTexts } from '../text/texts';
import { countWords, splitList } from '../words/words';
import { ACTIONS, readWholeCommand } from './commands';
import { listNamed, splitIntoPhrases } from './names';
import { SIMILAR_INTENTS } from './pickIntent';
import { readRemark } from './readRemark';

const MOST_WORDS_IN_A_CHILDS_SENTENCE = 12;

const splitSentences = (text: string, language: string) =>
  [...new Intl.Segmenter(language, { granularity: 'sentence' }).segment(text)].map(({ segment }) =>
    segment.trim(),
  );

/** All that a table says, leaving out its lists of what people say. */
const listReplies = (table: object): string[] =>
  Object.entries(table).flatMap(([key, value]) => {
    if (key === 'words') return [];
    return typeof value === 'string' ? value : listReplies(value);
  });

const listIntents = (language: Language) => loadTrained(language).remarks.labels.toSorted();

test('the coach has words for every shape and colour that a drawing can state', () => {
  const { shapes, colours } = loadTexts('en', 'coach');
  expect([Object.keys(shapes), Object.keys(colours)]).toEqual([PART_SHAPES, COLOURS]);
});

test('every reply and every group of similar intents has examples', () => {
  const { commands, talk } = loadTexts('en', 'remarks');
  const intents = [...Object.keys({ ...commands, ...talk }), ...SIMILAR_INTENTS.flat()];
  expect(difference(intents, listIntents('en'))).toEqual([]);
});

test('a child hears short sentences', () => {
  const tooLong = Object.values(loadTexts('en', 'remarks').talk)
    .flatMap(({ child }) => child.flatMap(reply => splitSentences(reply, 'en')))
    .filter(sentence => countWords(sentence, 'en') > MOST_WORDS_IN_A_CHILDS_SENTENCE);
  expect(tooLong).toEqual([]);
});

describe.each(LANGUAGES)('in [%s]', language => {
  test('every intent has examples', () => {
    expect(listIntents(language)).toEqual(listIntents('en'));
  });

  test('the ready-made questions are understood', () => {
    const app = JSON.parse(readFileSync(`i18n/${language}/app.json`, 'utf8'));
    const questions: Record<string, string> = app.session.readyQuestions;
    const intents = Object.values(questions).map(text => readRemark(text, language).intent);
    expect(intents).toEqual(Object.keys(questions));
  });

  test('every part is understood by its name', () => {
    const unknown = Object.entries(loadTexts(language, 'parts')).filter(
      ([id, { name }]) => !listNamed('part', splitIntoPhrases(name, language)).includes(id),
    );
    expect(unknown.map(([id]) => id)).toEqual([]);
  });

  test('every listed command is read as its own action', () => {
    const { commands } = loadTexts(language, 'remarks');
    const misread = ACTIONS.flatMap(action =>
      splitList(commands[action].words).filter(
        words => readWholeCommand(words, language) !== action,
      ),
    );
    expect(misread).toEqual([]);
  });

  test('every command that a reply quotes is obeyed', () => {
    const quoted = listReplies([loadTexts(language, 'coach'), loadTexts(language, 'remarks')])
      .flatMap(reply => [...reply.matchAll(/[“„«「”]([^“”»」]+)[”“»」]/g)])
      .map(([, command]) => command);
    expect(quoted.filter(command => !readWholeCommand(command, language))).toEqual([]);
  });

  test('no reply speaks of buying, or is otherwise unfit for a child', () => {
    const unfit = listReplies([loadTexts(language, 'coach'), loadTexts(language, 'remarks')])
      .flatMap(reply => reply.split(/[,.:!?、。،।]/))
      .filter(clause => clause.trim() && !screenModelText(clause, { level: 'kid', language }));
    expect(unfit).toEqual([]);
  });
});
