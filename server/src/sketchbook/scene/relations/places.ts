import type { AnchorName } from '../../format/sketch';
import { loadAccessory } from '../../library/props';
import type { Subject } from '../../library/subjects';
import { isHeldLow } from '../figure/accessories';
import { findEdge } from '../figure/holding';
import { getMidpoint } from '../geometry/measure';
import { removeCastShadow } from '../geometry/transform';
import type { Figure } from '../idea';
import type { SceneFigure } from '../sceneFigure';
import { joinInFront } from './guests';
import type { Relation } from './relationTable';
import { seatRiders } from './ride';
import { putBehindRim } from './rim';
import { hoverAbove, standBelow, standInBox, standOnTop } from './stack';
import { putInWindow } from './window';

/** Where a guest goes: at one of its host's anchors, on its top, or in the air over or under it. */
export type Place =
  'window' | 'rim' | 'perch' | 'seat' | 'hat' | 'under' | 'top' | 'overhead' | 'beneath';

/** Best first. People say "on a bus" and "in a bed", so each of those falls back on the other. */
const PLACES: Partial<Record<Relation, Place[]>> = {
  in: ['rim', 'window', 'perch', 'seat'],
  on: ['seat', 'rim', 'perch', 'hat', 'window', 'top'],
  under: ['under', 'beneath'],
  above: ['overhead'],
};
const PLACES_ON_HEAD: Place[] = ['hat', 'top'];

export const RELATION_SHOWN: Record<Place, Relation> = {
  window: 'in',
  rim: 'in',
  perch: 'in',
  seat: 'on',
  hat: 'on',
  top: 'on',
  under: 'under',
  beneath: 'under',
  overhead: 'above',
};

const WORN_ON_HEAD: AnchorName[] = ['hat', 'eyes', 'face'];

export function choosePlace({ relation, isOnHead }: Figure, host: Subject) {
  if (!relation) return undefined;
  return (isOnHead ? PLACES_ON_HEAD : PLACES[relation])?.find(place => hasPlace(host, place));
}

function hasPlace({ anchors, lives }: Subject, place: Place) {
  if (place === 'overhead' || place === 'top') return true;
  if (place === 'beneath') return lives === 'air' || lives === 'space';
  return place in anchors;
}

/** The guest without the twists that its place would hide. */
export function keepVisibleTwists(guest: Figure, place?: Place): Figure {
  const getAnchorName = (id: string) => loadAccessory(id).wornOn;
  if (place === 'window') {
    const accessories = guest.accessories.filter(id => WORN_ON_HEAD.includes(getAnchorName(id)));
    return { ...guest, accessories, action: undefined, item: undefined };
  }
  if (place === 'rim') {
    const accessories = guest.accessories.filter(
      id => getAnchorName(id) !== 'waist' && !isHeldLow(id),
    );
    const action = guest.action === 'sing' ? guest.action : undefined;
    return { ...guest, accessories, action, item: undefined };
  }
  return guest;
}

/** The host and its guests as one figure. Nothing if they do not fit the place. */
export function addGuests(host: SceneFigure, guests: SceneFigure[], place: Place) {
  const lifted = guests.map(removeCastShadow);
  if (place === 'overhead') return joinInFront(host, hoverAbove(lifted, host));
  if (place === 'top')
    return joinInFront(host, standOnTop(lifted, findEdge(host, { x: 0, y: -1 })));
  if (place === 'beneath') {
    return joinInFront({ ...host, lives: guests[0].lives }, standBelow(guests, host));
  }

  const anchor = host.anchors[place];
  if (!anchor) return undefined;
  switch (place) {
    case 'window':
      return putInWindow(lifted, host, anchor);
    case 'rim':
      return putBehindRim(lifted, host, anchor);
    case 'perch':
      return joinInFront(host, standInBox(lifted, host, anchor));
    case 'seat':
      return joinInFront(host, seatRiders(lifted, host, anchor));
    case 'hat':
      return joinInFront(host, standOnTop(lifted, getMidpoint(anchor)));
    case 'under': {
      // A rainbow with someone under it no longer hangs in the air.
      const lives = host.lives === 'air' ? guests[0].lives : host.lives;
      return joinInFront({ ...host, lives }, standInBox(lifted, host, anchor));
    }
  }
}
