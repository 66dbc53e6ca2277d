import { range, sumBy } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import type { Setting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { buildFigure } from './figure/buildFigure';
import { chooseColouring, recolourPerson } from './figure/people';
import { chooseVariant, hasVariant } from './figure/variants';
import { makeOpaque } from './geometry/transform';
import type { Figure, Idea } from './idea';
import { numberFigure } from './parts';
import { choosePlace } from './relations/places/places';
import { keepVisiblePose, keepVisibleTwists } from './relations/places/visibleTwists';
import { isPairRelation, RECIPES, type Place } from './relations/relationTable';
import { addRoleTwists, prepareForRole, removeRoleTwists } from './relations/roles';
import type { SceneFigure } from './sceneFigure';

export type SceneOptions = { level: Level; attempt: number; setting?: Setting };

/** An idea, and for each of its figures the index of its host, or -1. */
export type Plan = Idea & { hosts: number[] };

/** All the copies of one of the idea's figures, and the place that they want on their host. */
export type Kind = { copies: SceneFigure[]; drawn: Figure; place?: Place };

export function buildKind(plan: Plan, index: number, sceneOptions: SceneOptions): Kind {
  const { level, attempt, setting } = sceneOptions;
  const { figures } = plan;
  const place = findPlace(plan, index, sceneOptions);
  const { role, isInPair } = findRole(plan, index);
  const visible = keepVisibleTwists(figures[index], place);
  const asked = role ? addRoleTwists(visible, role, level) : visible;

  const countFigures = (some: Figure[]) => sumBy(some, figure => figure.count);
  const earlier = figures.slice(0, index);
  const itemNumber = countFigures(figures) + earlier.filter(figure => figure.item).length + 1;
  const variant = keepVisiblePose(pickVariant(plan, index, sceneOptions), asked, place);
  // Two bakers share one table, and nobody takes a pond aboard a boat.
  const sharesPieces = place === 'rim' || earlier.some(figure => figure.action === asked.action);
  const options = { level, setting, variant, itemNumber, sharesPieces };

  // The first copy has the item and the pieces that they all share.
  const first = buildFigure(asked, options);
  const rest =
    asked.count > 1 && (asked.item ?? asked.action)
      ? buildFigure({ ...asked, item: undefined }, { ...options, sharesPieces: true })
      : first;
  const copies = range(asked.count).map(copy => {
    const number = countFigures(earlier) + copy + 1;
    const built = copy === 0 ? first.figure : rest.figure;
    const figure = role ? makeOpaque(built) : built;
    const ready =
      role && (isInPair || role.isEmptyHanded) ? prepareForRole(figure, role, level) : figure;
    return recolourPerson(numberFigure(ready, number), chooseColouring(plan, number, attempt));
  });
  return { copies, drawn: removeRoleTwists(first.drawn, visible), place };
}

const listGuests = ({ figures, hosts }: Plan, index: number) =>
  figures.filter((_, guest) => hosts[guest] === index);

function findPlace(plan: Plan, index: number, options: SceneOptions) {
  const hostIndex = plan.hosts[index];
  if (hostIndex === -1) return undefined;
  const variant = pickVariant(plan, hostIndex, options);
  const host = loadSubject(plan.figures[hostIndex].subject, options.level, variant);
  return choosePlace(plan.figures[index], host);
}

/** A figure's role comes from its own relation, or else from that of its first guest. */
function findRole(plan: Plan, index: number) {
  const own = plan.figures[index].relation;
  const relation = own ?? listGuests(plan, index).at(0)?.relation;
  const role = relation && RECIPES[relation][own ? 'guest' : 'host'];
  return { role, isInPair: isPairRelation(relation) };
}

function pickVariant(plan: Plan, index: number, { level, attempt }: SceneOptions) {
  const figure = plan.figures[index];
  const { role } = findRole(plan, index);
  const pose = figure.action || figure.mood === 'asleep' ? undefined : role?.pose;
  if (pose && hasVariant(figure.subject, pose, level)) return pose;
  const asked = role ? addRoleTwists(figure, role, level) : figure;
  return chooseVariant(asked, listGuests(plan, index), level, attempt);
}
