import type { Size } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import type { LensName } from '../../common/paper/sheetAspect';
import type { Database } from './Database';

/** A sheet of paper: its size with the short side as 1, and its corners in the camera frame. */
export type Sheet = Size & { corners: Quad };

/**
 * Where the guide lies on the sheet, or in the camera frame when there is no sheet, in that one's
 * units. `x` and `y` are its centre, `scale` is its side, and `rotation` is in radians.
 */
export type Placement = {
  x: number;
  y: number;
  scale: number;
  rotation: number;
  mirrored: boolean;
};

export type Overlay = {
  placement: Placement;
  sheet: Sheet | null;
  opacity: number;
  locked: boolean;
  lineColour: 'blue' | 'pink' | 'green';
  lens: LensName;
};

type OverlayRow = Placement & Omit<Overlay, 'placement' | 'sheet'> & { sheet: string | null };

export function readOverlay(db: Database, sessionId: string): Overlay | undefined {
  const row = db.first<OverlayRow>('SELECT * FROM arOverlays WHERE sessionId = ?', sessionId);
  if (!row) return undefined;
  const { x, y, scale, rotation, opacity, lineColour, lens } = row;
  return {
    placement: { x, y, scale, rotation, mirrored: Boolean(row.mirrored) },
    sheet: row.sheet ? JSON.parse(row.sheet) : null,
    opacity,
    locked: Boolean(row.locked),
    lineColour,
    lens,
  };
}

export function saveOverlay(
  db: Database,
  sessionId: string,
  { placement, sheet, ...rest }: Overlay,
) {
  db.put('arOverlays', { sessionId, ...placement, ...rest, sheet: sheet && JSON.stringify(sheet) });
}
