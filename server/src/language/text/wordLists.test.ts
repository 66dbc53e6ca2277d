import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '../../../../common/languages';
import { formatIdea } from '../../../../dev/testing/formatIdea';
import { accessories, settings } from '../../sketchbook/library/props';
import { subjects } from '../../sketchbook/library/subjects';
import { getActionRecipe } from '../../sketchbook/scene/figure/recipes';
import {
  ACTIONS,
  ITEM_USES,
  ME,
  MOODS,
  type Figure,
  type Idea,
  type Item,
} from '../../sketchbook/scene/idea';
import { isPairRelation, RELATIONS } from '../../sketchbook/scene/relations/relationTable';
import { buildNote } from '../idea/notes';
import { readIdea } from '../idea/readIdea';
import { buildTitle } from '../idea/titles';

const createFigure = (subject: string, more: Partial<Figure> = {}): Figure => ({
  subject,
  count: 1,
  accessories: [],
  ...more,
});
const createIdea = (subject: string, more: Partial<Figure> = {}): Idea => ({
  figures: [createFigure(subject, more)],
});

describe.each(LANGUAGES)('in [%s]', language => {
  /** The idea that a text gives, followed by the note if there would be one. */
  function read(text: string, { ignoresSetting = false } = {}) {
    const reading = readIdea(text, language);
    if (reading.kind !== 'scene') return reading.kind;
    const { idea } = reading;
    const note = buildNote(reading, { drawn: idea }, language) ?? '';
    return formatIdea(ignoresSetting ? { figures: idea.figures } : idea) + note;
  }

  function expectTitlesToReadBack(ideas: Idea[], readTitle: (title: string) => string = read) {
    for (const idea of ideas) {
      const title = buildTitle(idea, language);
      expect.soft(readTitle(title), title).toBe(formatIdea(idea));
    }
  }

  const listSubjectIdeas = (count: number) => subjects.ids.map(id => createIdea(id, { count }));

  test.each([1, 2, 3])('every subject is understood by its title for %i', count => {
    expectTitlesToReadBack(listSubjectIdeas(count));
  });

  test('letter case makes no difference', () => {
    expectTitlesToReadBack(listSubjectIdeas(1), title => read(title.toLocaleUpperCase(language)));
  });

  test('every subject is understood without its accents', () => {
    for (const subject of subjects.ids) {
      const typed = buildTitle(createIdea(subject), language)
        .normalize('NFD')
        .replace(/(?<=\p{sc=Latin})\p{M}+/gu, '');
      expect
        .soft(readIdea(typed, language), typed)
        .toHaveProperty('idea.figures.0.subject', subject);
    }
  });

  test('every setting is understood by its title', () => {
    expectTitlesToReadBack(settings.ids.map(setting => ({ ...createIdea('fox'), setting })));
  });

  test('every accessory is understood by its title', () => {
    // A cat has a face already.
    const pickWearer = (accessory: string) => (accessory === 'face' ? 'apple' : 'cat');
    expectTitlesToReadBack(
      accessories.ids.map(id => createIdea(pickWearer(id), { accessories: [id] })),
    );
  });

  test('every mood is understood by its title', () => {
    expectTitlesToReadBack(MOODS.map(mood => createIdea('cat', { mood })));
  });

  test('every action is understood by its title', () => {
    // Flying and swimming may bring a setting with them.
    expectTitlesToReadBack(
      ACTIONS.map(action => createIdea('cat', { action })),
      title => read(title, { ignoresSetting: true }),
    );
  });

  test('every action with an object is understood by its title', () => {
    const item: Item = { subject: 'apple', use: 'hold' };
    const actions = ACTIONS.filter(action => getActionRecipe(action).item);
    expectTitlesToReadBack(
      actions.map(action => createIdea('cat', { action, item })),
      title => read(title, { ignoresSetting: true }),
    );
  });

  test('holding, eating and playing are understood by their titles', () => {
    expectTitlesToReadBack(
      ITEM_USES.map(use => createIdea('cat', { item: { subject: 'apple', use } })),
    );
  });

  test('every relation, and standing beside, is understood by its title', () => {
    expectTitlesToReadBack(
      [...RELATIONS, undefined].map(relation => ({
        figures: [
          createFigure('cat', { relation }),
          createFigure(isPairRelation(relation) ? 'dog' : 'bus'),
        ],
      })),
    );
  });

  test('a list that starts with "me" is understood by its title', () => {
    expectTitlesToReadBack([{ figures: [ME, createFigure('dog')] }]);
  });

  test('an emoji is understood', () => {
    expect(read('🦊')).toBe('fox');
  });

  test('the example on Home is understood', () => {
    const app = JSON.parse(readFileSync(`i18n/${language}/app.json`, 'utf8'));
    expect(read(app.home.examples.kid.second)).toBe('fox @snow');
  });
});
