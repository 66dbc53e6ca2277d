import { compact } from 'es-toolkit';
import { isInGroup } from '../library/subjectGroups';
import { loadSubject } from '../library/subjects';
import {
  buildCopies,
  listGuests,
  type FigureCopies,
  type HostedIdea,
  type SceneOptions,
} from './buildCopies';
import { createGroup, type Group } from './group';
import type { Figure, Idea } from './idea';
import { findHost } from './relations/findHost';
import { formPair } from './relations/pair/formPair';
import { addGuests } from './relations/places/places';
import { getRelationRecipe, type Place, type Relation } from './relations/relationTable';
import type { SceneFigure } from './sceneFigure';
import { readTraits } from './traits';

type Built = { groups: Group[]; drawn: Idea };

/** The figures, by index, that share a host and the same place on it or the same pair with it. */
type Party = { guests: number[]; host: number; relation: Relation; place?: Place };

/**
 * Draws the idea's figures, ready to be laid out. Those that a relation joins come back as one
 * group. Where a relation cannot be shown they stand by themselves, and `drawn` says so.
 */
export function buildFigures(idea: Idea, options: SceneOptions): Built {
  const hosts = idea.figures.map((_, index) => findHost(idea.figures, index));
  const withoutHost = [...hosts.keys()].filter(index => hosts[index] === -1);
  const hosted = removeRelations({ ...idea, hosts }, withoutHost);
  return buildAndJoin(suitToSwimmers(suitToChildren(hosted)), options);
}

/** The bowl that a fish is in is a fishbowl. */
function suitToSwimmers(idea: HostedIdea): HostedIdea {
  const swimsInHost = ({ subject, relation }: Figure) =>
    relation === 'in' && loadSubject(subject).lives === 'water';
  const figures = idea.figures.map((figure, index) => {
    const { forSwimmers } = readTraits(figure.subject);
    return forSwimmers && listGuests(idea, index).some(swimsInHost)
      ? { ...figure, subject: forSwimmers }
      : figure;
  });
  return { ...idea, figures };
}

/** A child who kisses or is kissed is drawn hugging. */
function suitToChildren(idea: HostedIdea): HostedIdea {
  const figures = idea.figures.map((figure, index) => {
    const withChild = figure.relation && getRelationRecipe(figure.relation).withChild;
    if (!withChild) return figure;
    const host = idea.hosts[index];
    const involved = [idea.figures[host], ...listGuests(idea, host)];
    return involved.some(isChild) ? { ...figure, relation: withChild } : figure;
  });
  return { ...idea, figures };
}

const isChild = ({ subject, size }: Figure) =>
  isInGroup('children', subject) ||
  (isInGroup('people', subject) && (size === 'baby' || size === 'little'));

function buildAndJoin(idea: HostedIdea, options: SceneOptions): Built {
  const built = idea.figures.map((_, index) => buildCopies(idea, index, options));
  // A pose that was chosen for an action must not stay when the action is left out.
  const shown = idea.figures.map((figure, index) => ({
    ...figure,
    action: built[index].drawn.action,
  }));
  if (shown.some(({ action }, index) => action !== idea.figures[index].action))
    return buildAndJoin({ ...idea, figures: shown }, options);

  const unjoined = built.map(({ copies }) => copies);
  const pairs = new Map<number, Group>();

  for (const { guests, host, relation, place } of listParties(idea, built)) {
    const figures = guests.flatMap(index => unjoined[index]);
    const filled = place && dealGuests(unjoined[host], figures, place, options);
    const pair = formPair(figures, unjoined[host], getRelationRecipe(relation), options);
    // They were drawn to suit the relation, so they are drawn again without it.
    if (!filled && !pair) return buildAndJoin(removeRelations(idea, guests), options);
    for (const index of guests) unjoined[index] = [];
    unjoined[host] = filled ?? [];
    if (pair) pairs.set(host, pair);
  }

  const groups = unjoined.flatMap(
    (copies, index) => pairs.get(index) ?? copies.map(copy => createGroup([copy])),
  );
  return { groups, drawn: { figures: built.map(reportFigure), setting: idea.setting } };
}

const removeRelations = (idea: HostedIdea, guests: number[]): HostedIdea => ({
  ...idea,
  figures: idea.figures.map((figure, index) =>
    guests.includes(index) ? { ...figure, relation: undefined } : figure,
  ),
  hosts: idea.hosts.map((host, index) => (guests.includes(index) ? -1 : host)),
});

/** Places come before pairs, so that a knight is on his horse before it chases anyone. */
function listParties({ figures, hosts }: HostedIdea, built: FigureCopies[]): Party[] {
  const parties: Party[] = [];
  for (const [index, { relation }] of figures.entries()) {
    if (!relation) continue;
    const [host, { place }] = [hosts[index], built[index]];
    const party = parties.find(
      one => one.host === host && (place ? one.place === place : one.relation === relation),
    );
    if (party) party.guests.push(index);
    else parties.push({ guests: [index], host, relation, place });
  }
  return [...parties.filter(party => party.place), ...parties.filter(party => !party.place)];
}

/** Guests are dealt out in turn, so two girls on two horses have one each. */
function dealGuests(
  hosts: SceneFigure[],
  guests: SceneFigure[],
  place: Place,
  { level }: SceneOptions,
) {
  const filled = hosts.map((host, index) => {
    const share = guests.filter((_, turn) => turn % hosts.length === index);
    return share.length > 0 ? addGuests(host, share, place, level) : host;
  });
  return filled.includes(undefined) ? undefined : compact(filled);
}

function reportFigure({ drawn, place }: FigureCopies) {
  const reportedAs = drawn.relation && place && getRelationRecipe(drawn.relation).reportedAs[place];
  return { ...drawn, relation: reportedAs ?? drawn.relation };
}
