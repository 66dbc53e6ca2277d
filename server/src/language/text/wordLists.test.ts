import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../../common/languages';
import { buildTitle } from '../idea/titles';
import { readIdea } from '../idea/readIdea';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { accessories, settings } from '../../sketchbook/library/props';
import { subjects } from '../../sketchbook/library/subjects';

const figure = (subject: string, more: Partial<Figure> = {}): Figure => ({
  subject,
  count: 1,
  accessories: [],
  ...more,
});

describe.each(LANGUAGES)('in [%s]', language => {
  const app = () => JSON.parse(readFileSync(`i18n/${language}/app.json`, 'utf8'));

  function ideaIn(text: string) {
    const reading = readIdea(text, language);
    return reading.kind === 'scene' && !reading.isPartial && !reading.hasStandIn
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

  test('every subject is understood without its accents', () => {
    for (const idea of eachSubject(1)) {
      const typed = buildTitle(idea, language)
        .normalize('NFD')
        .replace(/(?<=\p{sc=Latin})\p{M}+/gu, '');
      expect
        .soft(readIdea(typed, language), typed)
        .toMatchObject({ idea: { main: { subject: idea.main.subject } } });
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
});
