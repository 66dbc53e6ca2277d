import type { Size } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import type { LensName } from '../../common/paper/sheetAspect';
import { parseJsonColumn, type Database } from './Database';

/** A rectangle in the plane that the guide lies in: its size there, and its corners in the frame. */
export type Plane = Size & {
  corners: Quad;
  /** Set when the rectangle is not a sheet but what the frame showed as the guide was placed. */
  isFrame?: boolean;
};

/**
 * Where the guide lies in its plane, in that plane's units. `x` and `y` are its centre, `scale` is
 * its side, and `rotation` is in radians.
 */
export type Placement = {
  x: number;
  y: number;
  scale: number;
  rotation: number;
  mirrored: boolean;
};

/** All that decides where the guide shows. */
export type Pose = {
  placement: Placement;
  /** Null for the camera frame itself. */
  plane: Plane | null;
  /** Where the paper's corners were last seen or marked, in the frame. */
  paper: Quad | null;
};

export type OverlayOptions = {
  opacity: number;
  lineColour: 'blue' | 'pink' | 'green';
  followsPaper: boolean;
  showsDrawnLines: boolean;
  layers: 'lines' | 'photo' | 'both';
};

export type Overlay = Pose &
  OverlayOptions & {
    locked: boolean;
    lens: LensName;
    /** Whether the guide is known to be right for `paper`, and so must move when that does. */
    isTied: boolean;
  };

type OverlayRow = Placement & Omit<Overlay, keyof Pose> & Record<'plane' | 'paper', string | null>;

export function readOverlay(db: Database, sessionId: string): Overlay | undefined {
  const row = db.first<OverlayRow>('SELECT * FROM arOverlays WHERE sessionId = ?', sessionId);
  if (!row) return undefined;
  const { x, y, scale, rotation, opacity, lineColour, lens, layers } = row;
  return {
    placement: { x, y, scale, rotation, mirrored: Boolean(row.mirrored) },
    plane: parseJsonColumn(row.plane) ?? null,
    paper: parseJsonColumn(row.paper) ?? null,
    locked: Boolean(row.locked),
    isTied: Boolean(row.isTied),
    followsPaper: Boolean(row.followsPaper),
    showsDrawnLines: Boolean(row.showsDrawnLines),
    opacity,
    lineColour,
    lens,
    layers,
  };
}

export function saveOverlay(db: Database, sessionId: string, { placement, ...rest }: Overlay) {
  db.put('arOverlays', { sessionId, ...placement, ...rest });
}
