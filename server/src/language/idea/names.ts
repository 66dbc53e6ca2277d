import type { Language } from '../../../../common/languages';
import type { ColourName } from '../../sketchbook/format/palette';
import type { Figure } from '../../sketchbook/scene/idea';
import { getRelationRecipe, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { fillSlots, loadTexts, lookUp, translate } from '../text/texts';
import { getGrammar } from '../words/grammar';
import { applyContractions } from './contractions';
import { getId, is, type IdeaMention } from './mentions';
import { getSubjectTexts } from './vocabulary';

// Every name comes from our own tables. Nothing that a user typed is ever said back.

type NamedTable = 'settings' | 'accessories' | 'moods' | 'actions';

export const nameEntry = (table: NamedTable, id: string, language: Language) =>
  lookUp<{ name: string }>(loadTexts(language, 'scenes')[table], id).name;

export const nameSubject = (id: string, language: Language) =>
  lookUp(getSubjectTexts(language), id).titles[0];

export const nameColour = (name: ColourName, language: Language) =>
  translate(language, 'guide:quoted', { words: loadTexts(language, 'review').colours[name] });

/** "A duck", "four ducks" or "me". */
export function nameFigure(
  { subject, count, isMe }: Omit<Figure, 'accessories'>,
  language: Language,
) {
  if (isMe) return translate(language, 'guide:me');
  const { titles } = lookUp(getSubjectTexts(language), subject);
  if (count <= titles.length) return titles[count - 1];

  // Titles stop at three. Where the noun keeps that form, only its number needs to change.
  const numbers: Record<string, string> = getGrammar(language).titleNumbers;
  const [titleOfOne, , titleOfThree] = titles;
  if (numbers[count] && titleOfThree.includes(numbers[3]))
    return titleOfThree.replace(numbers[3], numbers[count]);
  return translate(language, 'guide:counted', { subject: titleOfOne, count });
}

/** A note invites a child to add what it names, so it names a kiss as a hug. */
export function nameRelation(guest: Figure, relation: Relation, host: Figure, language: Language) {
  const named = getRelationRecipe(relation).withChild ?? relation;
  const title = fillSlots(loadTexts(language, 'scenes').relations[named].title, {
    first: nameFigure(guest, language),
    second: nameFigure(host, language),
  });
  return applyContractions(title, language);
}

/** The phrase as our list spells it. A stem is no word, so it cannot be quoted. */
export const quoteEntry = ({ entry }: IdeaMention, language: Language) =>
  entry && !entry.includes('*')
    ? translate(language, 'guide:quoted', { words: entry })
    : translate(language, 'guide:unnamed');

/** A famous character is just "something else". */
export function nameMention(mention: IdeaMention, language: Language): string {
  if (is('undrawable', 'undrawnDetail', 'mood', 'action')(mention))
    return quoteEntry(mention, language);
  const subject = getId(mention, 'subject', 'omitted', 'near');
  if (subject) return nameSubject(subject, language);
  const accessory = getId(mention, 'accessory');
  if (accessory) return nameEntry('accessories', accessory, language);
  const part = getId(mention, 'part', 'pattern', 'unwantedPart');
  if (part) return lookUp(loadTexts(language, 'parts'), part).name;
  return translate(language, 'guide:unnamed');
}
