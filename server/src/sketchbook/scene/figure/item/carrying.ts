import { getCentre, type Point } from '../../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../../format/sketch';
import { isCreature, isInGroup } from '../../../library/subjectGroups';
import { subjects, type Subject } from '../../../library/subjects';
import { findEdge, getBottomCentre, getMidpoint } from '../../geometry/measure';
import { placeSketch } from '../../geometry/transform';
import { findPartShapes, hasPart } from '../../parts';
import { livesInAir } from '../../traits';
import { addBehind, addInFront } from '../pieces';
import { findRaisedHand, holdOrSetDown, setDownAhead } from './holding';

/** A load overlaps what carries it by this much, so that no gap shows. */
const LOAD_OVERLAP = 25;

const TOP = { x: 0, y: -1 };

/** A truck or a basket carries things without hands. An apple's rim is only for its worm. */
export const takesLoad = (figure: Subject) =>
  isInGroup('vehicles', figure.id) ||
  ('rim' in figure.anchors && subjects.getGroup(figure.id) !== 'food');

/** An ant has no hand free, and a snail in a turtle's mouth would seem to be eaten. */
export function carriesOnBack(carrier: Subject, load: Subject) {
  if (!isInGroup('animals', carrier.id) || !carrier.anchors.seat || hasPart(carrier, ['arms']))
    return false;
  return !findRaisedHand(carrier) || (isCreature(load.id) && load.lives === 'land');
}

/** Gives the figure a thing to carry. One that has no way to gets it on the ground, close ahead. */
export function carry(figure: Subject, thing: Sketch): Subject {
  if (figure.anchors.hand) return holdOrSetDown(figure, thing);
  return takesLoad(figure) ? loadOnto(figure, thing) : setDownAhead(figure, thing);
}

/** A load hangs from a hook or under an aircraft. Otherwise it rides in a scoop or on the back. */
export function loadOnto(carrier: Subject, load: Sketch): Subject {
  const hook = findPartShapes(carrier, ['hook']);
  if (hook.length > 0)
    return addInFront(carrier, hangFrom(getBottomCentre(measureExtent({ shapes: hook })), load));
  if (livesInAir(carrier))
    return addBehind(carrier, hangFrom(getBottomCentre(measureExtent(carrier)), load));

  const scoop = findPartShapes(carrier, ['frontScoop']);
  const { rim, seat } = carrier.anchors;
  if (rim) return addInFront(carrier, standOn(getMidpoint(rim), load));
  if (scoop.length > 0)
    return addInFront(carrier, standOn(getCentre(measureExtent({ shapes: scoop })), load));
  return addBehind(carrier, standOn(seat ? getMidpoint(seat) : findEdge(carrier, TOP), load));
}

const hangFrom = ({ x, y }: Point, load: Sketch) =>
  placeSketch(load, findEdge(load, TOP), { x, y: y - LOAD_OVERLAP });

const standOn = ({ x, y }: Point, load: Sketch) =>
  placeSketch(load, getBottomCentre(measureExtent(load)), { x, y: y + LOAD_OVERLAP });
