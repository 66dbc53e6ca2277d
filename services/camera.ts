import type { ComponentType, Ref } from 'react';
import type { Pixels } from '../common/paper/pixels';
import type { Photo } from './photo';

/** The camera's whole upright frame, in units of its width. */
export const CAMERA_FRAME = { width: 1, height: 4 / 3 };

export type LensName = 'main' | 'ultraWide';
export type Lens = { name: LensName; hasTorch: boolean };

/** Usable once the view has called `onReady`. */
export type CameraControls = {
  takePhoto(): Promise<Photo>;
  /** A silent still, for finding the sheet of paper. */
  takePixels(): Promise<Pixels>;
  /** Focuses on the middle of the frame, then holds focus and exposure. */
  holdFocus(): Promise<void>;
  releaseFocus(): Promise<void>;
};

export type CameraViewProps = {
  ref: Ref<CameraControls>;
  lens: LensName;
  torch: boolean;
  onReady(): void;
  onError(): void;
};

export type Camera = {
  /** Runs while it is mounted. It fills its parent, which has the shape of `CAMERA_FRAME`. */
  View: ComponentType<CameraViewProps>;
  /** Nothing until the phone has listed its lenses; empty when it has none. */
  useLenses(): Lens[] | undefined;
};
