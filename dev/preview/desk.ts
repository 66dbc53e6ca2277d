import { scalePoint, type Point } from '../../common/geometry';
import { CANVAS, type Stroke } from '../../common/guide';
import { mapQuad, rectangle } from '../../common/paper/quad';
import { parsePath, toPath } from '../../common/path';
import { CAMERA_FRAME } from '../../services/camera';

// Lengths on the desk are in widths of an A4 sheet, and angles in degrees.
export const SHEET_WIDTH_MM = 210;
const POSES = {
  flat: { tilt: 0, turn: -3, away: 1.55, x: 0, y: -0.02 },
  pencilled: { tilt: 6, turn: 2, away: 1.6, x: 0, y: -0.02 },
  tilted: { tilt: 20, turn: -10, away: 1.7, x: -0.05, y: -0.1 },
};
const PAPERS = {
  white: { height: 297 / 210, colour: '#efece3' },
  square: { height: 1, colour: '#efece3' },
  yellow: { height: 297 / 210, colour: '#f4e266' },
  halfColoured: { height: 297 / 210, colour: '#efece3' },
};
/** In frame widths. */
const FOCAL_LENGTH = 1.05;
const DRAWN_WIDTH = 0.9;

type SheetScene = keyof typeof POSES;
export type DeskScene = SheetScene | 'object';
export type PaperKind = keyof typeof PAPERS;
export type Desk = { scene: SheetScene; paper?: PaperKind; bumpMm?: number; turnDegrees?: number };

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

/** Where a point on the sheet, measured from its centre, shows in the camera frame. */
function projectToFrame({ scene, bumpMm = 0, turnDegrees = 0 }: Desk, point: Point): Point {
  const pose = POSES[scene];
  const turn = toRadians(pose.turn + turnDegrees);
  const tilt = toRadians(pose.tilt);
  const bump = bumpMm / SHEET_WIDTH_MM;
  const x = pose.x + bump + point.x * Math.cos(turn) - point.y * Math.sin(turn);
  const y = pose.y + bump / 2 + point.x * Math.sin(turn) + point.y * Math.cos(turn);
  const nearness = FOCAL_LENGTH / (pose.away - y * Math.sin(tilt));
  return {
    x: CAMERA_FRAME.width / 2 + x * nearness,
    y: CAMERA_FRAME.height / 2 + y * Math.cos(tilt) * nearness,
  };
}

/** The corners of the sheet, or of as much of it from the top as `share` says, in frame widths. */
export function getSheetCorners(desk: Desk, share = 1) {
  const { height } = PAPERS[desk.paper ?? 'white'];
  return mapQuad(rectangle(1, height * share), ({ x, y }) =>
    projectToFrame(desk, { x: x - 1 / 2, y: y - height / 2 }),
  );
}

export function drawDesk(context: CanvasRenderingContext2D, desk: Desk, pencilled: Stroke[]) {
  const { width, height } = context.canvas;
  context.fillStyle = '#94693f';
  context.fillRect(0, 0, width, height);
  context.fillStyle = '#865d36';
  for (let x = 40; x < width; x += 150) context.fillRect(x, 0, 6, height);

  const toCanvasPath = (points: Point[]) =>
    new Path2D(toPath(points.map(point => scalePoint(point, width))));
  context.fillStyle = PAPERS[desk.paper ?? 'white'].colour;
  context.fill(toCanvasPath(getSheetCorners(desk)));
  if (desk.paper === 'halfColoured') {
    context.fillStyle = '#3f9be8';
    context.fill(toCanvasPath(getSheetCorners(desk, 1 / 2)));
  }
  if (desk.scene !== 'pencilled') return;

  Object.assign(context, { lineCap: 'round', lineJoin: 'round', strokeStyle: '#4a4a50' });
  for (const stroke of pencilled) {
    const onSheet = parsePath(stroke.d).map(({ x, y }) =>
      scalePoint({ x: x - CANVAS / 2, y: y - CANVAS / 2 }, DRAWN_WIDTH / CANVAS),
    );
    context.lineWidth = stroke.width * 0.4;
    context.stroke(toCanvasPath(onSheet.map(point => projectToFrame(desk, point))));
  }
}

/** An arm from the bottom of the picture, which crosses it from the left as `share` goes to 1. */
export function drawHand(context: CanvasRenderingContext2D, share: number) {
  const halfWidth = 180;
  const stroke = (lineWidth: number, path: string) => {
    Object.assign(context, { lineWidth, lineCap: 'round', strokeStyle: '#dba583' });
    context.stroke(new Path2D(path));
  };
  context.save();
  context.translate(share * (context.canvas.width + 2 * halfWidth) - halfWidth, 560);
  stroke(150, 'M0 60 L40 600');
  stroke(200, 'M0 0 V40');
  stroke(42, 'M-70 -40 L-95 -190 M-25 -60 L-30 -225 M25 -60 L35 -215 M70 -40 L95 -165');
  stroke(48, 'M-70 50 L-150 -40');
  context.restore();
}

export function drawTeapot(context: CanvasRenderingContext2D) {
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
