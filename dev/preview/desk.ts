import { scalePoint, type Point } from '../../common/geometry';
import { CANVAS, type Stroke } from '../../common/guide';
import { mapQuad, rectangle } from '../../common/paper/quad';
import { parsePath, toPath } from '../../common/path';
import { CAMERA_FRAME } from '../../services/camera';

/** Lengths are in widths of an A4 sheet, and angles in degrees. */
const POSES = {
  flat: { tilt: 0, turn: -3, away: 1.3, x: 0, y: -0.02 },
  pencilled: { tilt: 6, turn: 2, away: 1.36, x: 0, y: -0.02 },
  tilted: { tilt: 20, turn: -10, away: 1.47, x: -0.05, y: -0.1 },
  bumped: { tilt: 20, turn: 10, away: 1.47, x: 0.06, y: -0.15 },
};
const SHEET = { width: 1, height: 297 / 210 };
const FOCAL_LENGTH = 1.05;
const DRAWN_WIDTH = 0.9;

type SheetScene = keyof typeof POSES;
export type DeskScene = SheetScene | 'object';

const radians = (degrees: number) => (degrees * Math.PI) / 180;

/** Where a point on the sheet, measured from its centre, shows in the camera frame. */
function seen(scene: SheetScene, point: Point): Point {
  const pose = POSES[scene];
  const [turn, tilt] = [radians(pose.turn), radians(pose.tilt)];
  const x = pose.x + point.x * Math.cos(turn) - point.y * Math.sin(turn);
  const y = pose.y + point.x * Math.sin(turn) + point.y * Math.cos(turn);
  const nearness = FOCAL_LENGTH / (pose.away - y * Math.sin(tilt));
  return {
    x: CAMERA_FRAME.width / 2 + x * nearness,
    y: CAMERA_FRAME.height / 2 + y * Math.cos(tilt) * nearness,
  };
}

export const getSheetCorners = (scene: SheetScene) =>
  mapQuad(rectangle(SHEET.width, SHEET.height), ({ x, y }) =>
    seen(scene, { x: x - SHEET.width / 2, y: y - SHEET.height / 2 }),
  );

export function drawDesk(context: CanvasRenderingContext2D, scene: DeskScene, pencilled: Stroke[]) {
  const { width, height } = context.canvas;
  context.reset();
  context.fillStyle = '#94693f';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#865d36';
  for (let x = 40; x < width; x += 150) context.fillRect(x, 0, 6, height);
  Object.assign(context, { lineCap: 'round', lineJoin: 'round' });
  if (scene === 'object') return drawTeapot(context);

  const toCanvasPath = (points: Point[]) =>
    new Path2D(toPath(points.map(point => scalePoint(point, width))));
  context.fillStyle = '#efece3';
  context.fill(toCanvasPath(getSheetCorners(scene)));
  if (scene !== 'pencilled') return;

  context.strokeStyle = '#4a4a50';
  for (const stroke of pencilled) {
    const onSheet = parsePath(stroke.d).map(({ x, y }) =>
      scalePoint({ x: x - CANVAS / 2, y: y - CANVAS / 2 }, DRAWN_WIDTH / CANVAS),
    );
    context.lineWidth = stroke.width * 0.4;
    context.stroke(toCanvasPath(onSheet.map(point => seen(scene, point))));
  }
}

function drawTeapot(context: CanvasRenderingContext2D) {
  const fill = (colour: string, path: string) => {
    context.fillStyle = colour;
    context.fill(new Path2D(path));
  };
  fill('#e9e4da', 'M0 0 H768 V1024 H0Z');
  fill('#17509e', 'M540 440 C720 380 740 660 545 650 L550 610 C680 610 670 440 555 485Z');
  fill('#17509e', 'M230 640 C120 620 140 500 60 420 L120 410 C170 450 160 520 230 520Z');
  fill('#2f7fe0', 'M290 390 C160 470 170 680 290 730 H490 C610 680 620 470 490 390Z');
  fill(
    '#ffc94a',
    'M285 392 C300 340 350 330 372 326 A30 30 0 1 1 408 326 C430 330 480 340 495 392Z',
  );
  fill('#ffffff', 'M390 650 C240 560 340 460 390 530 C440 460 540 560 390 650Z');
}
