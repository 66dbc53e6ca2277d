import { project } from '../../common/paper/homography';
import type { Placement, Plane } from '../../services/storage/overlays';
import { applyGesture, keepInReach, mapPlaneToFrame, resizeWithinLimits } from './placement';

export type Adjustment = (placement: Placement, plane: Plane) => Placement;

/** In frame widths: about a millimetre and a half on an A4 sheet that fills the frame. */
const NUDGE = 0.006;
const GROWTH_FACTOR = 1.03;
const TURN_RADIANS = Math.PI / 120;

/** Moves as a finger would, so that "up" is up on the screen however the sheet lies. */
const createNudge =
  (across: number, down: number): Adjustment =>
  (placement, plane) => {
    const from = project(mapPlaneToFrame(plane), placement);
    return applyGesture(
      placement,
      [from],
      [{ x: from.x + across * NUDGE, y: from.y + down * NUDGE }],
      plane,
    );
  };

const createResize =
  (factor: number): Adjustment =>
  (placement, plane) =>
    keepInReach({ ...placement, scale: resizeWithinLimits(placement.scale, factor) }, plane);

const createTurn =
  (angle: number): Adjustment =>
  placement => ({ ...placement, rotation: placement.rotation + angle });

/** Fine control, which also serves those who cannot pinch. */
export const ADJUSTMENTS = {
  left: createNudge(-1, 0),
  up: createNudge(0, -1),
  down: createNudge(0, 1),
  right: createNudge(1, 0),
  smaller: createResize(1 / GROWTH_FACTOR),
  bigger: createResize(GROWTH_FACTOR),
  turnLeft: createTurn(-TURN_RADIANS),
  turnRight: createTurn(TURN_RADIANS),
  mirror: placement => ({ ...placement, mirrored: !placement.mirrored }),
} satisfies Record<string, Adjustment>;
