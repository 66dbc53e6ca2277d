import { getCentre } from '../../../../../common/geometry';
import { measureExtent, type Sketch } from '../../format/sketch';
import { subjects, type Subject } from '../../library/subjects';
import { getBottomCentre, getMidpoint } from '../geometry/measure';
import { placeSketch } from '../geometry/transform';
import { findPartShapes } from '../parts';
import { findEdge, holdOrSetDown, setDownAhead } from './holding';
import { addBehind, addInFront } from './pieces';

/** A load overlaps what carries it by this much, so that no gap shows. */
const LOAD_OVERLAP = 25;

export const isVehicle = ({ id }: Subject) => subjects.getGroup(id) === 'vehicles';

/** A truck or a basket carries things without hands. */
export const takesLoad = (figure: Subject) => isVehicle(figure) || 'rim' in figure.anchors;

/** Gives the figure a thing to carry. One that has no way to gets it on the ground, close ahead. */
export function carry(figure: Subject, thing: Sketch): Subject {
  if (figure.anchors.hand) return holdOrSetDown(figure, thing);
  return takesLoad(figure) ? loadOnto(figure, thing) : setDownAhead(figure, thing);
}

/** Hangs a load from a crane's hook, or stands it on the back of any other carrier. */
export function loadOnto(carrier: Subject, load: Sketch): Subject {
  const hook = findPartShapes(carrier, ['hook']);
  if (hook.length > 0) {
    const { x, y } = getBottomCentre(measureExtent({ shapes: hook }));
    const top = findEdge(load, { x: 0, y: -1 });
    return addInFront(carrier, placeSketch(load, top, { x, y: y - LOAD_OVERLAP }));
  }
  const rest = carrier.anchors.rim ?? carrier.anchors.seat;
  const { x, y } = rest ? getMidpoint(rest) : getCentre(measureExtent(carrier));
  const base = getBottomCentre(measureExtent(load));
  const add = carrier.anchors.rim ? addInFront : addBehind;
  return add(carrier, placeSketch(load, base, { x, y: y + LOAD_OVERLAP }));
}
