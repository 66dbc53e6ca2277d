import { project } from '../../common/paper/homography';
import type { Placement } from '../../services/storage/overlays';
import { applyGesture, withinLimits, type Surface } from './placement';

export type Adjustment = (placement: Placement, surface: Surface) => Placement;

/** About a millimetre and a half on an A4 sheet that fills the frame. */
const NUDGE = 0.006;
const GROWTH = 1.03;
const TURN = Math.PI / 120;

/** Moves as a finger would, so that "up" is up on the screen however the sheet lies. */
const nudge =
  (across: number, down: number): Adjustment =>
  (placement, surface) => {
    const from = project(surface.toFrame, placement);
    return applyGesture(
      placement,
      [from],
      [{ x: from.x + across * NUDGE, y: from.y + down * NUDGE }],
      surface,
    );
  };

const resize =
  (factor: number): Adjustment =>
  (placement, surface) =>
    withinLimits({ ...placement, scale: placement.scale * factor }, surface);

const turn =
  (angle: number): Adjustment =>
  placement => ({ ...placement, rotation: placement.rotation + angle });

/** Fine control, which also serves those who cannot pinch. */
export const ADJUSTMENTS = {
  left: nudge(-1, 0),
  up: nudge(0, -1),
  down: nudge(0, 1),
  right: nudge(1, 0),
  smaller: resize(1 / GROWTH),
  bigger: resize(GROWTH),
  turnLeft: turn(-TURN),
  turnRight: turn(TURN),
  mirror: placement => ({ ...placement, mirrored: !placement.mirrored }),
} satisfies Record<string, Adjustment>;
