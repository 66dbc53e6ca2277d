import { isEqual, omit, partition } from 'es-toolkit';
import { capitalise, type Language } from '../../../../common/languages';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import type { Relation } from '../../sketchbook/scene/relations/relationTable';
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
  const described: string[] = [];
  let guests: Figure[] = [];
  for (const figure of mergeAlike(figures)) {
    if (figure.relation) {
      guests.push(figure);
    } else {
      described.push(...describeHost(figure, guests, describe, language));
      guests = [];
    }
  }
  const subject = joinNames(described, language);
  if (!setting) return subject;
  return fillSlots(lookUp(loadTexts(language, 'scenes').settings, setting).title, { subject });
}

/** A title has room for one relation to a host. Guests that are elsewhere on it are only listed. */
function describeHost(host: Figure, guests: Figure[], describe: Describe, language: Language) {
  const describeEach = (figures: Figure[]) => figures.map(figure => describe(figure, language));
  const relation = guests.at(0)?.relation;
  if (!relation) return describeEach([host]);

  const [together, elsewhere] = partition(guests, guest => guest.relation === relation);
  const second = describe(host, language);
  const withGuests = fillSlots(chooseRelationTitle(relation, host, second, language), {
    first: joinNames(describeEach(together), language),
    second,
  });
  return [withGuests, ...describeEach(elsewhere)];
}

/** Where nouns have cases, a host that is named plainly may have its own wording for a rider. */
function chooseRelationTitle(
  relation: Relation,
  host: Figure,
  hostName: string,
  language: Language,
) {
  const { titles, asHost } = lookUp<{ titles: string[]; asHost?: string }>(
    loadTexts(language, 'subjects'),
    host.subject,
  );
  const hasOwnWording = relation === 'on' && asHost && hostName === titles[0];
  return hasOwnWording ? asHost : loadTexts(language, 'scenes').relations[relation].title;
}

function describeFigure(figure: Figure, language: Language) {
  const { accessories, moods, actions, uses } = loadTexts(language, 'scenes');
  const { mood, action, item } = figure;
  const accessory = figure.accessories.at(0);
  let subject = nameFigure(figure, language);
  if (mood) subject = fillSlots(moods[mood].title, { subject });
  if (accessory) subject = fillSlots(lookUp(accessories, accessory).title, { subject });
  if (action) subject = fillSlots(actions[action].title, { subject });
  if (!item) return subject;
  return fillSlots(uses[item.use].title, { subject, item: nameSubject(item.subject, language) });
}

/** A big elephant and a baby one are "two elephants". */
function mergeAlike(figures: Figure[]) {
  const getLook = (figure: Figure) => omit(figure, ['count', 'size', 'colours']);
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
