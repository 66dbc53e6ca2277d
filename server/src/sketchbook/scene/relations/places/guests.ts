import { clamp } from '../../../../../../common/geometry';
import type { Shape } from '../../../format/sketch';
import { createFilledRegion, listShapes } from '../../geometry/measure';
import { findPartShapes, PART_GROUPS } from '../../parts';
import type { SceneFigure } from '../../sceneFigure';

/** A guest's scale beside its host: that of an equal, and the limits that keep both drawable. */
const GUEST_SCALE = { ofEqualSize: 0.88, least: 0.45, most: 1.1 };

/** However it has to shrink to fit, a guest at a smaller scale is too small to draw. */
export const LEAST_SCALE = 0.2;

export function chooseGuestScale(guest: SceneFigure, host: SceneFigure) {
  const { ofEqualSize, least, most } = GUEST_SCALE;
  // The roots soften differences in size, since the guest is what the picture is about.
  const bySize = clamp(ofEqualSize * Math.sqrt(guest.size / host.size), least, most);
  return bySize * Math.sqrt(guest.sizeFactor / host.sizeFactor);
}

/** The guests hide part of their host, so they are taught first. */
export function joinInFront(host: SceneFigure, guests?: SceneFigure[]): SceneFigure | undefined {
  if (!guests) return undefined;
  return {
    ...host,
    shapes: listShapes([host, ...guests]),
    steps: [...guests, host].flatMap(figure => figure.steps),
  };
}

/** The host hides part of its guests, so it is taught first. Nothing if it hides one's eyes. */
export function joinInside(
  host: SceneFigure,
  guests: SceneFigure[],
  shapes: Shape[],
): SceneFigure | undefined {
  const hasHiddenEyes = (guest: SceneFigure) => {
    const depth = shapes.findLastIndex(shape => guest.shapes.includes(shape));
    const isHidden = createFilledRegion(shapes.slice(depth + 1));
    const eyes = findPartShapes(guest, PART_GROUPS.eyes);
    return eyes.length > 0 && eyes.every(eye => isHidden(eye.points[0]));
  };
  if (guests.some(guest => guest.steps.length === 0 || hasHiddenEyes(guest))) return undefined;
  return { ...host, shapes, steps: [host, ...guests].flatMap(figure => figure.steps) };
}
