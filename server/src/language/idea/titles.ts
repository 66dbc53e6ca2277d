import { isEqual, omit } from 'es-toolkit';
import { capitalise, type Language } from '../../../../common/languages';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { fillSlots, loadTexts, lookUp, translate } from '../text/texts';
import { nameFigure, nameSubject } from './names';

/** In characters. A longer title leaves out what its figures wear and do. */
const LONGEST_TITLE = 90;

type Describe = (figure: Figure, language: Language) => string;

/** Names what is drawn, in the learner's language. */
export function buildTitle(idea: Idea, language: Language): string {
  const full = describeIdea(idea, describeFigure, language);
  const title = full.length <= LONGEST_TITLE ? full : describeIdea(idea, nameFigure, language);
  return capitalise(title, language);
}

function describeIdea({ figures, setting }: Idea, describe: Describe, language: Language) {
  const { relations, settings } = loadTexts(language, 'scenes');
  const described: string[] = [];
  let guests: Figure[] = [];
  for (const figure of mergeAlike(figures)) {
    if (figure.relation) {
      guests.push(figure);
      continue;
    }
    const relation = guests.at(0)?.relation;
    const first = joinNames(
      guests.map(guest => describe(guest, language)),
      language,
    );
    const second = describe(figure, language);
    described.push(relation ? fillSlots(relations[relation].title, { first, second }) : second);
    guests = [];
  }
  const subject = joinNames(described, language);
  return setting ? fillSlots(lookUp(settings, setting).title, { subject }) : subject;
}

function describeFigure(figure: Figure, language: Language) {
  const { accessories, moods, actions, uses } = loadTexts(language, 'scenes');
  const { mood, action, item } = figure;
  const accessory = figure.accessories.at(0);
  let subject = nameFigure(figure, language);
  if (accessory) subject = fillSlots(lookUp(accessories, accessory).title, { subject });
  if (mood) subject = fillSlots(moods[mood].title, { subject });
  if (action) subject = fillSlots(actions[action].title, { subject });
  if (!item) return subject;
  return fillSlots(uses[item.use].title, { subject, item: nameSubject(item.subject, language) });
}

/** A big elephant and a baby one are "two elephants". */
function mergeAlike(figures: Figure[]) {
  const getLook = (figure: Figure) => omit(figure, ['count', 'size']);
  const merged: Figure[] = [];
  for (const figure of figures) {
    const last = merged.at(-1);
    if (last && isEqual(getLook(last), getLook(figure))) last.count += figure.count;
    else merged.push({ ...figure });
  }
  return merged;
}

function joinNames([first = '', ...others]: string[], language: Language): string {
  if (others.length === 0) return first;
  const second = joinNames(others, language);
  return translate(language, others.length > 1 ? 'guide:listed' : 'guide:beside', {
    first,
    second,
  });
}
