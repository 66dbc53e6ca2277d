import { difference, isEqual, omit, partition } from 'es-toolkit';
import { capitalise, type Language } from '../../../../common/languages';
import type { Figure, Idea } from '../../sketchbook/scene/idea';
import { isPairRelation, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { fillSlots, loadTexts, lookUp, translate } from '../text/texts';
import { applyContractions } from './contractions';
import { nameFigure } from './names';
import { KINDS } from './tables';

/** In characters. A longer title leaves out what its figures wear and do. */
const LONGEST_TITLE = 90;

type Describe = (figure: Figure, language: Language) => string;

/** Names what is drawn, in the learner's language. */
export function buildTitle(idea: Idea, language: Language): string {
  const full = describeIdea(idea, describeFigure, language);
  const title = full.length <= LONGEST_TITLE ? full : describeIdea(idea, nameFigure, language);
  return capitalise(applyContractions(title, language), language);
}

function describeIdea({ figures, setting }: Idea, describe: Describe, language: Language) {
  const described: string[] = [];
  let guests: Figure[] = [];
  for (const figure of mergeAlike(figures)) {
    if (figure.relation) {
      guests.push(figure);
    } else {
      described.push(...describePair(figure, guests, describe, language));
      guests = [];
    }
  }
  const subject = joinNames(described, language);
  if (!setting) return subject;
  return fillSlots(lookUp(loadTexts(language, 'scenes').settings, setting).title, { subject });
}

/** Each of a pair may have guests of its own: "a knight on a horse" chasing "a witch in a car". */
function describePair(host: Figure, guests: Figure[], describe: Describe, language: Language) {
  const doers = guests.filter(guest => isPairRelation(guest.relation));
  const doer = doers.at(-1);
  if (!doer?.relation) return describeHost(host, guests, describe, language);

  const at = guests.indexOf(doer);
  const riders = difference(guests.slice(0, at), doers);
  const first = doers.flatMap(figure =>
    describeHost(figure, figure === doer ? riders : [], describe, language),
  );
  const second = describeHost(host, guests.slice(at + 1), describe, language);
  const { title } = loadTexts(language, 'scenes').relations[doer.relation];
  return [
    fillSlots(title, { first: joinNames(first, language), second: joinNames(second, language) }),
  ];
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
  const doing: { title: string; itemTitle?: string } | undefined = action && actions[action];
  const itemName = item ? nameFigure({ ...item, count: item.count ?? 1 }, language) : '';
  if (item && doing?.itemTitle) return fillSlots(doing.itemTitle, { subject, item: itemName });
  if (doing && !hasVerbalRelation(figure)) subject = fillSlots(doing.title, { subject });
  return item ? fillSlots(uses[item.use].title, { subject, item: itemName }) : subject;
}

/** Such a relation is the title's verb, and an action would make a second one: "running chasing". */
const hasVerbalRelation = ({ relation }: Figure) =>
  relation !== undefined && !KINDS.relations.prepositions.includes(relation);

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
