import { compact, range, sumBy, uniq } from 'es-toolkit';
import type { Level } from '../../../../common/levels';
import type { Setting } from '../library/props';
import { loadSubject } from '../library/subjects';
import { buildFigure } from './figure/buildFigure';
import { chooseColouring, recolourPerson } from './figure/people';
import { chooseVariant } from './figure/variants';
import type { Figure, Idea } from './idea';
import { numberFigure } from './parts';
import {
  addGuests,
  choosePlace,
  keepVisibleTwists,
  RELATION_SHOWN,
  type Place,
} from './relations/places';
import type { SceneFigure } from './sceneFigure';

type SceneOptions = { level: Level; attempt: number; setting?: Setting };

/** All the copies of one of the idea's figures, and where they would like to go. */
type Kind = { copies: SceneFigure[]; drawn: Figure; hostIndex: number; place?: Place };

/**
 * Draws the idea's figures, ready to be laid out. A host and the guests in, on, under or above it
 * come back as one. Guests that do not fit stand by themselves, and `drawn` says so.
 */
export function buildFigures(idea: Idea, options: SceneOptions) {
  const kinds = idea.figures.map((_, index) => buildKind(idea, index, options));
  const joined = kinds.map((kind, index) =>
    joinGuests(
      kind,
      kinds.filter(guest => guest.hostIndex === index),
    ),
  );
  const placed = joined.flatMap(({ guests }) => guests);

  const figures = joined.flatMap(({ copies }, index) =>
    placed.includes(kinds[index]) ? [] : copies,
  );
  const drawnFigures = kinds.map(kind => ({
    ...kind.drawn,
    relation: kind.place && placed.includes(kind) ? RELATION_SHOWN[kind.place] : undefined,
  }));
  const drawn: Idea = { ...idea, figures: drawnFigures };
  return { figures, drawn };
}

function buildKind(idea: Idea, index: number, { level, attempt, setting }: SceneOptions): Kind {
  const { figures } = idea;
  const pickVariant = (at: number) => {
    const guests = figures.filter((_, guestIndex) => findHost(figures, guestIndex) === at);
    return chooseVariant(figures[at], guests, level, attempt);
  };

  const hostIndex = findHost(figures, index);
  const host =
    figures[hostIndex] && loadSubject(figures[hostIndex].subject, level, pickVariant(hostIndex));
  const place = host && choosePlace(figures[index], host);
  const asked = keepVisibleTwists(figures[index], place);

  const countFigures = (some: Figure[]) => sumBy(some, figure => figure.count);
  const earlier = figures.slice(0, index);
  const itemNumber = countFigures(figures) + earlier.filter(figure => figure.item).length + 1;
  const isCropped = place === 'window' || place === 'rim';
  const variant = isCropped ? undefined : pickVariant(index);
  const options = { level, setting, variant, itemNumber };

  // Copies share one item, which the first of them has.
  const first = buildFigure(asked, options);
  const rest =
    asked.item && asked.count > 1 ? buildFigure({ ...asked, item: undefined }, options) : first;
  const copies = range(asked.count).map(copy => {
    const number = countFigures(earlier) + copy + 1;
    const { figure } = copy === 0 ? first : rest;
    return recolourPerson(numberFigure(figure, number), chooseColouring(idea, number, attempt));
  });
  return { copies, drawn: first.drawn, hostIndex, place };
}

/** The index of the next figure that has no relation of its own, or -1. */
function findHost(figures: Figure[], guestIndex: number) {
  if (!figures[guestIndex].relation) return -1;
  return figures.findIndex((figure, index) => index > guestIndex && !figure.relation);
}

/** The host's copies with every guest that fits, and which of the guests those are. */
function joinGuests(host: Kind, wanting: Kind[]) {
  let { copies } = host;
  const guests: Kind[] = [];
  for (const place of uniq(compact(wanting.map(kind => kind.place)))) {
    const kinds = wanting.filter(kind => kind.place === place);
    const figures = kinds.flatMap(kind => kind.copies);
    // Guests are dealt out in turn, so two girls on two horses have one each.
    const filled = copies.map((copy, index) => {
      const share = figures.filter((_, turn) => turn % host.copies.length === index);
      return share.length > 0 ? addGuests(copy, share, place) : copy;
    });
    if (filled.includes(undefined)) continue;
    copies = compact(filled);
    guests.push(...kinds);
  }
  return { copies, guests };
}
