import { getCentre, type Point } from '../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../format/sketch';
import { subjects, type Subject } from '../../library/subjects';
import { getBottomCentre, getMidpoint } from '../geometry/measure';
import { placeSketch } from '../geometry/transform';
import { findPartShapes } from '../parts';
import { findEdge, holdOrSetDown, setDownAhead } from './holding';
import { addBehind, addInFront } from './pieces';

/** A load overlaps what carries it by this much, so that no gap shows. */
const LOAD_OVERLAP = 25;

const TOP = { x: 0, y: -1 };
const BOTTOM = { x: 0, y: 1 };

export const isVehicle = ({ id }: Subject) => subjects.getGroup(id) === 'vehicles';

/** A truck or a basket carries things without hands. */
export const takesLoad = (figure: Subject) => isVehicle(figure) || 'rim' in figure.anchors;

/** Gives the figure a thing to carry. One that has no way to gets it on the ground, close ahead. */
export function carry(figure: Subject, thing: Sketch): Subject {
  if (figure.anchors.hand) return holdOrSetDown(figure, thing);
  return takesLoad(figure) ? loadOnto(figure, thing) : setDownAhead(figure, thing);
}

/** A load hangs from a hook or under an aircraft. Otherwise it rides in a scoop or on the back. */
export function loadOnto(carrier: Subject, load: Sketch): Subject {
  const hook = findPartShapes(carrier, ['hook']);
  if (hook.length > 0) return addInFront(carrier, hangUnder({ ...carrier, shapes: hook }, load));
  if (carrier.lives === 'air') return addBehind(carrier, hangUnder(carrier, load));

  const scoop = findPartShapes(carrier, ['frontScoop']);
  const { rim, seat } = carrier.anchors;
  if (rim) return addInFront(carrier, standOn(getMidpoint(rim), load));
  if (scoop.length > 0)
    return addInFront(carrier, standOn(getCentre(measureExtent({ shapes: scoop })), load));
  return addBehind(carrier, standOn(seat ? getMidpoint(seat) : findEdge(carrier, TOP), load));
}

function hangUnder(support: Sketch, load: Sketch) {
  const { x, y } = findEdge(support, BOTTOM);
  return placeSketch(load, findEdge(load, TOP), { x, y: y - LOAD_OVERLAP });
}

const standOn = ({ x, y }: Point, load: Sketch) =>
  placeSketch(load, getBottomCentre(measureExtent(load)), { x, y: y + LOAD_OVERLAP });
