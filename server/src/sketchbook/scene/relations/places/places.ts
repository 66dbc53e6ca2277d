import type { Level } from '../../../../../../common/levels';
import { ANCHORS, type AnchorName } from '../../../format/sketch';
import type { Subject } from '../../../library/subjects';
import { findEdge, getMidpoint } from '../../geometry/measure';
import { removeCastShadow } from '../../geometry/transform';
import type { Figure } from '../../idea';
import type { SceneFigure } from '../../sceneFigure';
import { livesInAir, readTraits } from '../../traits';
import { getRelationRecipe, type Place } from '../relationTable';
import { balanceOnNose, findNose, seatOnShoulders } from './balance';
import { climbSide } from './climb';
import { hideBehind, standInFront } from './depth';
import { findDoorway, putInDoorway } from './doorway';
import { joinInFront } from './guests';
import { hangUnder } from './hang';
import { putInOrbit } from './orbit';
import { hasLevelBack, seatRiders } from './ride';
import { putBehindRim } from './rim';
import { hoverAbove, standBelow, standInBox, standOnTop, standUnder } from './stack';
import { swimUnder } from './underwater';
import { putInWindow } from './window';

const PLACES_ON_HEAD: Place[] = ['hat', 'top'];

/** The first of its relation's places that the host has. */
export function choosePlace({ relation, isOnHead }: Figure, host: Subject) {
  if (!relation) return undefined;
  const places = isOnHead ? PLACES_ON_HEAD : getRelationRecipe(relation).places;
  return places.find(place => hasPlace(host, place));
}

function hasPlace(host: Subject, place: Place) {
  if (place === 'beneath') return livesInAir(host);
  if (place === 'underwater') return host.lives === 'surface';
  if (place === 'back') return hasLevelBack(host);
  if (place === 'top' || place === 'side' || place === 'orbit')
    return readTraits(host.id).riders !== 'none';
  if (place === 'doorway') return findDoorway(host) !== undefined;
  if (place === 'nose') return findNose(host) !== undefined;
  if (place === 'shoulder') return 'back' in host.anchors && !('seat' in host.anchors);
  return ANCHORS.some(name => name === place) ? place in host.anchors : true;
}

/** The host and its guests as one figure. Nothing if they do not fit the place. */
export function addGuests(host: SceneFigure, guests: SceneFigure[], place: Place, level: Level) {
  const lifted = guests.map(removeCastShadow);
  switch (place) {
    case 'overhead':
      return joinInFront(host, hoverAbove(lifted, host));
    case 'top':
      return joinInFront(host, standOnTop(lifted, findEdge(host, { x: 0, y: -1 })));
    case 'beneath':
      return joinInFront({ ...host, lives: guests[0].lives }, standBelow(guests, host));
    case 'shoulder':
      return joinInFront(host, seatOnShoulders(lifted, host));
    case 'nose':
      return joinInFront(host, balanceOnNose(lifted, host));
    case 'behind':
      return hideBehind(lifted, host);
    case 'front':
      return joinInFront(host, standInFront(guests, host));
    case 'side':
      return joinInFront(host, climbSide(lifted, host));
    case 'underwater':
      return swimUnder(lifted, host);
    case 'hanging':
      return joinInFront(host, hangUnder(lifted, host, level));
    case 'doorway':
      return putInDoorway(lifted, host);
    case 'orbit':
      return putInOrbit(lifted, host, level);
    default:
      return putAtAnchor(lifted, host, place);
  }
}

function putAtAnchor(guests: SceneFigure[], host: SceneFigure, place: Place & AnchorName) {
  const anchor = host.anchors[place];
  if (!anchor) return undefined;
  switch (place) {
    case 'window':
      return putInWindow(guests, host, anchor);
    case 'rim':
      return putBehindRim(guests, host, anchor);
    case 'perch':
      return joinInFront(host, standInBox(guests, host, anchor));
    case 'seat':
    case 'back':
      return joinInFront(host, seatRiders(guests, host, anchor));
    case 'hat':
      return joinInFront(host, standOnTop(guests, getMidpoint(anchor)));
    case 'under': {
      // A rainbow with someone under it no longer hangs in the air.
      const lives = host.lives === 'air' ? guests[0].lives : host.lives;
      return joinInFront({ ...host, lives }, standUnder(guests, host, anchor));
    }
  }
}
