import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../../common/languages';
import { getPartTexts, readQuestion } from '../coach/readQuestion';
import { buildTitle } from '../idea/titles';
import { readIdea } from '../idea/readIdea';
import { findConcerns } from '../safety/concerns';
import { screenModelText } from '../safety/screenModelText';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { accessories, settings } from '../../sketchbook/library/props';
import { subjects } from '../../sketchbook/library/subjects';
import { loadTexts } from './texts';

const figure = (subject: string, more: Partial<Figure> = {}): Figure => ({
  subject,
  count: 1,
  accessories: [],
  ...more,
});
const sentencesIn = (texts: object): string[] =>
  Object.values(texts).flatMap(text => (typeof text === 'string' ? text : sentencesIn(text)));

describe.each(LANGUAGES)('in [%s]', language => {
  const app = () => JSON.parse(readFileSync(`i18n/${language}/app.json`, 'utf8'));

  function ideaIn(text: string) {
    const reading = readIdea(text, language);
    return typeof reading === 'object' && !reading.isPartial && !reading.hasStandIn
      ? reading.idea
      : reading;
  }

  function expectTitlesToReadBack(ideas: Idea[], asTyped = (title: string) => title) {
    for (const idea of ideas) {
      const title = asTyped(buildTitle(idea, language));
      expect.soft(ideaIn(title), title).toEqual(idea);
    }
  }

  const eachSubject = (count: Figure['count']) =>
    subjects.ids.map(id => ({ main: figure(id, { count }) }));

  test.each([1, 2, 3] as const)('every subject is understood by its title for %i', count => {
    expectTitlesToReadBack(eachSubject(count));
  });

  test('letter case makes no difference', () => {
    expectTitlesToReadBack(eachSubject(1), title => title.toLocaleUpperCase(language));
  });

  test('every subject is understood, and not refused, without its accents', () => {
    for (const idea of eachSubject(1)) {
      const typed = buildTitle(idea, language)
        .normalize('NFD')
        .replace(/(?<=\p{sc=Latin})\p{M}+/gu, '');
      expect
        .soft(readIdea(typed, language), typed)
        .toMatchObject({ idea: { main: { subject: idea.main.subject } } });
      expect.soft(findConcerns(typed, language).unsafe, typed).toBe(false);
    }
  });

  test('every setting is understood by its title', () => {
    expectTitlesToReadBack(settings.ids.map(setting => ({ main: figure('fox'), setting })));
  });

  test('every accessory is understood by its title', () => {
    expectTitlesToReadBack(
      accessories.ids.map(id => ({ main: figure('cat', { accessories: [id] }) })),
    );
  });

  test('two subjects are understood, side by side or riding', () => {
    expectTitlesToReadBack(
      [false, true].map(carries => ({
        main: figure('cat'),
        other: { ...figure('horse'), carries },
      })),
    );
  });

  test('the example on Home is understood', () => {
    expect(ideaIn(app().home.example)).toEqual({ main: figure('fox'), setting: 'snow' });
  });

  test('the ready-made questions are understood', () => {
    const questions: Record<string, string> = app().session.readyQuestions;
    expect(Object.values(questions).map(text => readQuestion(text, language).topic)).toEqual(
      Object.keys(questions),
    );
  });

  test('every part is understood by its name', () => {
    const unknown = Object.entries(getPartTexts(language)).filter(
      ([id, { name }]) => !readQuestion(name, language).parts.flat().includes(id),
    );
    expect(unknown).toEqual([]);
  });

  test('no subject or part is taken for something unsafe', () => {
    const names = [
      ...eachSubject(1).map(idea => buildTitle(idea, language)),
      ...Object.values(getPartTexts(language)).map(part => part.name),
    ];
    expect(names.filter(name => findConcerns(name, language).unsafe)).toEqual([]);
  });

  test('every instruction passes the child filter whole', () => {
    const instructions = sentencesIn(loadTexts(language, 'steps'));
    expect(
      instructions.filter(text => screenModelText(text, { level: 'kid', language }) !== text),
    ).toEqual([]);
  });

  test('the coach never speaks of buying or asks for personal details', () => {
    const said = ['coach', 'errors', 'guide', 'lessons', 'photo', 'review', 'safety'].flatMap(
      file => sentencesIn({ ...loadTexts(language, file), words: {} }),
    );
    expect(
      said.filter(
        text => findConcerns(text, language).buying || findConcerns(text, language).personal,
      ),
    ).toEqual([]);
  });
});
