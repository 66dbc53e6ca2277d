import { compact } from 'es-toolkit';
import { buildKind, type Kind, type Plan, type SceneOptions } from './buildKind';
import { createGroup, type Group } from './group';
import type { Idea } from './idea';
import { findHost } from './relations/findHost';
import { formPair } from './relations/pair/formPair';
import { addGuests } from './relations/places/places';
import { RECIPES, type Place, type Relation } from './relations/relationTable';
import type { SceneFigure } from './sceneFigure';

type Built = { groups: Group[]; drawn: Idea };

/** The kinds, by index, that share a host and the same place on it or the same pair with it. */
type Party = { guests: number[]; host: number; relation: Relation; place?: Place };

/**
 * Draws the idea's figures, ready to be laid out. Those that a relation joins come back as one
 * group. Where a relation cannot be shown they stand by themselves, and `drawn` says so.
 */
export function buildFigures(idea: Idea, options: SceneOptions): Built {
  const hosts = idea.figures.map((_, index) => findHost(idea.figures, index));
  const withoutHost = [...hosts.keys()].filter(index => hosts[index] === -1);
  return buildPlan(removeRelations({ ...idea, hosts }, withoutHost), options);
}

function buildPlan(plan: Plan, options: SceneOptions): Built {
  const kinds = plan.figures.map((_, index) => buildKind(plan, index, options));
  const unjoined = kinds.map(kind => kind.copies);
  const pairs = new Map<number, Group>();

  for (const { guests, host, relation, place } of listParties(plan, kinds)) {
    const figures = guests.flatMap(index => unjoined[index]);
    const filled = place && dealGuests(unjoined[host], figures, place, options);
    const pair = formPair(figures, unjoined[host], RECIPES[relation], options);
    // They were drawn for their roles, so they are drawn again without them.
    if (!filled && !pair) return buildPlan(removeRelations(plan, guests), options);
    for (const index of guests) unjoined[index] = [];
    unjoined[host] = filled ?? [];
    if (pair) pairs.set(host, pair);
  }

  const groups = unjoined.flatMap(
    (copies, index) => pairs.get(index) ?? copies.map(copy => createGroup([copy])),
  );
  return { groups, drawn: { figures: kinds.map(reportKind), setting: plan.setting } };
}

const removeRelations = (plan: Plan, guests: number[]): Plan => ({
  ...plan,
  figures: plan.figures.map((figure, index) =>
    guests.includes(index) ? { ...figure, relation: undefined } : figure,
  ),
  hosts: plan.hosts.map((host, index) => (guests.includes(index) ? -1 : host)),
});

/** Places come before pairs, so that a knight is on his horse before it chases anyone. */
function listParties({ figures, hosts }: Plan, kinds: Kind[]): Party[] {
  const parties: Party[] = [];
  for (const [index, { relation }] of figures.entries()) {
    if (!relation) continue;
    const [host, { place }] = [hosts[index], kinds[index]];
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

function reportKind({ drawn, place }: Kind) {
  const reportedAs = drawn.relation && place && RECIPES[drawn.relation].reportedAs[place];
  return { ...drawn, relation: reportedAs ?? drawn.relation };
}
