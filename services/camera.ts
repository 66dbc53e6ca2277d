import type { ComponentType, Ref } from 'react';
import type { Quad } from '../common/paper/quad';
import type { LensName } from '../common/paper/sheetAspect';
import type { SheetTracker } from '../common/paper/trackSheet';
import type { Photo } from './photo';

/** The camera's whole upright frame, in units of its width. */
export const CAMERA_FRAME = { width: 1, height: 4 / 3 };

export type Lens = { name: LensName; hasTorch: boolean };

/** Usable once the view has called `onReady`. A stalled camera settles none of these promises. */
export type CameraControls = {
  takePhoto(): Promise<Photo>;
  /** Shows the tracker the next frame, on the camera's own thread. The view needs `hasFrames`. */
  trackSheet(tracker: SheetTracker): Promise<SheetTracker>;
  /** For a phone whose frames fail. It may make the shutter's sound. */
  findSheetInStill(): Promise<Quad | undefined>;
  /** Focuses on the middle of the frame, then holds focus and exposure. */
  holdFocus(): Promise<void>;
  releaseFocus(): Promise<void>;
};

export type CameraViewProps = {
  ref: Ref<CameraControls>;
  lens: LensName;
  torch: boolean;
  hasFrames: boolean;
  onReady(): void;
  onError(error: unknown): void;
};

export type Camera = {
  /** Runs while it is mounted. It fills its parent, which has the shape of `CAMERA_FRAME`. */
  View: ComponentType<CameraViewProps>;
  /** Nothing until the phone has listed its lenses; empty when it has none. */
  useLenses(): Lens[] | undefined;
};
