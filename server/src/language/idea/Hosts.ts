import { omit, sortBy, uniq } from 'es-toolkit';
import { isInGroup } from '../../sketchbook/library/subjectGroups';
import { subjects } from '../../sketchbook/library/subjects';
import type { Figure } from '../../sketchbook/scene/idea';
import { PART_GROUPS } from '../../sketchbook/scene/parts';
import { isPairRelation, type Relation } from '../../sketchbook/scene/relations/relationTable';
import { KINDS } from './tables';

/** Which figure each guest's relation is to: the bed of "a cat on a bed", the cat of "chasing a cat". */
export class Hosts {
  /** An adult and a child are never put in one bed or bath: one of them stands beside it. */
  hasKeptApart = false;
  private readonly hostsByGuest = new Map<Figure, Figure>();

  /** Says whether the scene had room for the relation. */
  place(guest: Figure, relation: Relation, host: Figure, hostPart?: string): boolean {
    // It is the horse that runs in "a knight on a horse chasing a dragon".
    const mount = this.findMount(guest);
    if (mount && isPairRelation(relation)) return this.place(mount, relation, host);
    if (!this.hasRoom(guest, relation, host)) return false;

    guest.relation = relation;
    if (relation === 'on' && hostPart && PART_GROUPS.head.includes(hostPart)) guest.isOnHead = true;
    this.hostsByGuest.set(guest, host);
    return true;
  }

  /** Relates the copies of one figure to each other: "two otters holding hands". */
  pairCopies(figure: Figure, relation: Relation) {
    const canPair = figure.count > 1 && !figure.relation && !this.isHost(figure);
    if (canPair) figure.relation = relation;
    return canPair;
  }

  /** Puts a figure that has no place of its own where another one is. */
  placeWith(companion: Figure, guest: Figure) {
    const host = this.hostsByGuest.get(guest);
    if (!host || !guest.relation || this.isHost(companion)) return;
    if (isInGroup('privatePlaces', host.subject) && areAdultAndChild(companion, guest))
      this.hasKeptApart = true;
    else this.place(companion, guest.relation, host);
  }

  isHost(figure: Figure) {
    return this.listGuests(figure).length > 0;
  }

  /** It is the dragon that flies in "flying on a dragon", and the car that is "driven fast". */
  passActionsToHosts() {
    for (const [guest, host] of this.hostsByGuest) {
      const { action } = guest;
      if (!action || !isRiding(guest) || (host.action ?? action) !== action) continue;
      const isOfMount = KINDS.actionsOfMounts.includes(action) && this.findMount(guest);
      if (action !== 'fly' && !isOfMount) continue;
      delete guest.action;
      host.action = action;
    }
  }

  /** Keeps the figures in their order, but puts each host straight after its guests. */
  order(figures: Figure[]) {
    const listWithGuests = (host: Figure): Figure[] => {
      const guests = figures.filter(guest => this.hostsByGuest.get(guest) === host);
      // One of a pair would be taken for the host of any guest before it.
      const pairsFirst = sortBy(guests, [guest => Number(!isPairRelation(guest.relation))]);
      const isOwnHost = host.relation && !this.hostsByGuest.has(host);
      return [...pairsFirst.flatMap(listWithGuests), ...(isOwnHost ? splitOffHost(host) : [host])];
    };
    return uniq(figures.map(figure => this.findLastHost(figure))).flatMap(listWithGuests);
  }

  private findLastHost(figure: Figure): Figure {
    const host = this.hostsByGuest.get(figure);
    return host ? this.findLastHost(host) : figure;
  }

  private findMount(rider: Figure) {
    const host = isRiding(rider) ? this.hostsByGuest.get(rider) : undefined;
    const canMove = isInGroup('animals', host?.subject) || isInGroup('vehicles', host?.subject);
    return canMove ? host : undefined;
  }

  private listGuests(host: Figure) {
    return [...this.hostsByGuest.keys()].filter(guest => this.hostsByGuest.get(guest) === host);
  }

  private hasRoom(guest: Figure, relation: Relation, host: Figure) {
    if (guest === host || guest.relation) return false;
    const earlier = this.listGuests(guest).flatMap(figure => figure.relation ?? []);
    if (host.relation) return earlier.length === 0 && canChain(relation, host.relation);
    return earlier.every(first => canChain(first, relation));
  }
}

function areAdultAndChild(first: Figure, second: Figure) {
  const arePeople = [first, second].every(
    ({ subject }) => subjects.getGroup(subject) === 'people' || isInGroup('roles', subject),
  );
  return (
    arePeople && isInGroup('children', first.subject) !== isInGroup('children', second.subject)
  );
}

const splitOffHost = (copies: Figure): Figure[] => [
  { ...copies, count: copies.count - 1 },
  { ...omit(copies, ['relation', 'item']), count: 1 },
];

export const isRiding = ({ relation }: Figure) => relation === 'in' || relation === 'on';

/**
 * Whether the host of one relation can be the guest of the next. A bird may be in a nest, but not
 * the nest in a tree as well. A cat can watch a fish in a bowl, but not hug it there.
 */
function canChain(first: Relation, second: Relation) {
  const { mutual, ofMounts } = KINDS.relations;
  if (!isPairRelation(first)) return ofMounts.includes(second);
  return !isPairRelation(second) && !mutual.includes(first);
}
