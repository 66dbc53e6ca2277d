import { range, sumBy } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import type { Setting } from '../library/props';
import { isCreature } from '../library/subjectGroups';
import { loadSubject } from '../library/subjects';
import { buildFigure, type FigureOptions } from './figure/buildFigure';
import { chooseColouring, recolourPerson } from './figure/people';
import { getActionRecipe } from './figure/recipes';
import { chooseVariant, hasVariant } from './figure/variants';
import { makeOpaque } from './geometry/transform';
import type { Figure, Idea } from './idea';
import { numberFigure } from './parts';
import {
  addBehaviourTwists,
  prepareForRelation,
  removeBehaviourTwists,
} from './relations/behaviour';
import { choosePlace } from './relations/places/places';
import { keepVisiblePose, keepVisibleTwists } from './relations/places/visibleTwists';
import { getRelationRecipe, isPairRelation, type Place } from './relations/relationTable';
import type { SceneFigure } from './sceneFigure';
import { readTraits } from './traits';

export type SceneOptions = { level: Level; attempt: number; setting?: Setting };

/** An idea, and for each of its figures the index of its host, or -1. */
export type HostedIdea = Idea & { hosts: number[] };

/** All the copies of one of the idea's figures, and the place that they want on their host. */
export type FigureCopies = { copies: SceneFigure[]; drawn: Figure; place?: Place };

export function buildCopies(
  idea: HostedIdea,
  index: number,
  sceneOptions: SceneOptions,
): FigureCopies {
  const { level, attempt, setting } = sceneOptions;
  const { figures } = idea;
  const place = findPlace(idea, index, sceneOptions);
  const { behaviour, isInPair } = findBehaviour(idea, index);
  const visible = keepVisibleTwists(figures[index], place);
  const asked = behaviour ? addBehaviourTwists(visible, behaviour, level) : visible;

  const countFigures = (some: Figure[]) => sumBy(some, figure => figure.count);
  const earlier = figures.slice(0, index);
  const itemNumber = countFigures(figures) + sumBy(earlier, countItemHolders) + 1;
  const riderPose = place === 'seat' ? findRiderPose(idea, index, level) : undefined;
  const variant =
    riderPose ?? keepVisiblePose(pickVariant(idea, index, sceneOptions), asked, place);
  // Two bakers share one table, and nobody takes a pond aboard a boat.
  const sharesPieces = place === 'rim' || earlier.some(figure => figure.action === asked.action);
  const restsOn = place === 'seat' || place === 'rim' ? place : undefined;
  const options: FigureOptions = { level, setting, variant, itemNumber, sharesPieces, restsOn };

  const { bodies, drawn } = hasItemEach(asked)
    ? buildWithItemEach(asked, options)
    : buildWithSharedItem(asked, options);
  const copies = bodies.map((built, copy) => {
    const number = countFigures(earlier) + copy + 1;
    const figure = behaviour ? makeOpaque(built) : built;
    const ready =
      behaviour && (isInPair || behaviour.isEmptyHanded)
        ? prepareForRelation(figure, behaviour, level)
        : figure;
    return recolourPerson(numberFigure(ready, number), chooseColouring(idea, number, attempt));
  });
  return { copies, drawn: removeBehaviourTwists(drawn, visible), place };
}

/** Two monkeys with two bananas have one each. What an action is done to stays between them. */
const hasItemEach = ({ count, item, action }: Figure) =>
  count > 1 && item?.count === count && !getActionRecipe(action).item;

function countItemHolders(figure: Figure) {
  if (!figure.item) return 0;
  return hasItemEach(figure) ? figure.count : 1;
}

function buildWithItemEach(asked: Figure, options: FigureOptions) {
  const holder = { ...asked, item: asked.item && { ...asked.item, count: 1 } };
  const built = range(asked.count).map(copy =>
    buildFigure(holder, {
      ...options,
      itemNumber: options.itemNumber + copy,
      sharesPieces: copy > 0 || options.sharesPieces,
    }),
  );
  const { drawn } = built[0];
  return {
    bodies: built.map(({ figure }) => figure),
    drawn: { ...drawn, item: drawn.item && asked.item },
  };
}

/** The first copy has the item and the pieces that they all share. */
function buildWithSharedItem(asked: Figure, options: FigureOptions) {
  const first = buildFigure(asked, options);
  const rest =
    asked.count > 1 && (asked.item ?? asked.action)
      ? buildFigure({ ...asked, item: undefined }, { ...options, sharesPieces: true })
      : first;
  const bodies = range(asked.count).map(copy => (copy === 0 ? first.figure : rest.figure));
  return { bodies, drawn: first.drawn };
}

export const listGuests = ({ figures, hosts }: HostedIdea, index: number) =>
  figures.filter((_, guest) => hosts[guest] === index);

function findPlace(idea: HostedIdea, index: number, options: SceneOptions) {
  const hostIndex = idea.hosts[index];
  if (hostIndex === -1) return undefined;
  const variant = pickVariant(idea, hostIndex, options);
  const host = loadSubject(idea.figures[hostIndex].subject, options.level, variant);
  return choosePlace(idea.figures[index], host);
}

/** A figure's behaviour comes from its own relation, or else from that of its first guest. */
function findBehaviour(idea: HostedIdea, index: number) {
  const own = idea.figures[index].relation;
  const relation = own ?? listGuests(idea, index).at(0)?.relation;
  const behaviour = relation && getRelationRecipe(relation)[own ? 'guest' : 'host'];
  return { behaviour, isInPair: isPairRelation(relation) };
}

/** The pose that its host asks of a rider, who may carry a balloon but do nothing else. */
function findRiderPose({ figures, hosts }: HostedIdea, index: number, level: Level) {
  const { subject, action, item, mood } = figures[index];
  const isBusyWithItem = item && (item.use !== 'hold' || isCreature(item.subject));
  if (action || isBusyWithItem || mood === 'asleep') return undefined;
  const { riderPose } = readTraits(figures[hosts[index]].subject);
  return riderPose && hasVariant(subject, riderPose, level) ? riderPose : undefined;
}

function pickVariant(idea: HostedIdea, index: number, { level, attempt }: SceneOptions) {
  const figure = idea.figures[index];
  const { behaviour } = findBehaviour(idea, index);
  const pose = figure.action || figure.mood === 'asleep' ? undefined : behaviour?.pose;
  if (pose && hasVariant(figure.subject, pose, level)) return pose;
  const asked = behaviour ? addBehaviourTwists(figure, behaviour, level) : figure;
  return chooseVariant(asked, listGuests(idea, index), level, attempt);
}
