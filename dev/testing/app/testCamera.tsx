import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { Quad } from '../../../common/paper/quad';
import type { SheetTracker } from '../../../common/paper/trackSheet';
import type { Camera, CameraControls, CameraViewProps, Lens } from '../../../services/camera';

export const PHOTO = { base64: 'cGhvdG8=', width: 768, height: 1024 };

type CameraState = {
  lenses: Lens[];
  cameraStarts: boolean;
  cameraRuns: number;
  focusHolds: number;
  /** Where the camera sees a sheet of paper. */
  sheetCorners?: Quad;
  framesFail: boolean;
  stillsStall: boolean;
};

export const createCameraState = (): CameraState => ({
  lenses: [{ name: 'main', hasTorch: true }],
  cameraStarts: true,
  cameraRuns: 0,
  focusHolds: 0,
  framesFail: false,
  stillsStall: false,
});

/** Stands in for the real tracker, which has tests of its own, and is sure of a sheet at once. */
function seeSheet(tracker: SheetTracker, corners: Quad | undefined): SheetTracker {
  if (!corners) return { ...tracker, candidate: null, unsureLooks: tracker.unsureLooks + 1 };
  return { ...tracker, corners, candidate: { corners, edges: [] }, unsureLooks: 0 };
}

export function createTestCamera(state: CameraState): Camera {
  const createControls = (): CameraControls => ({
    takePhoto: async () => PHOTO,
    async trackSheet(tracker) {
      if (state.framesFail) throw new Error('No frames');
      return seeSheet(tracker, state.sheetCorners);
    },
    findSheetInStill: async () => (state.stillsStall ? new Promise(() => {}) : state.sheetCorners),
    holdFocus: async () => void state.focusHolds++,
    releaseFocus: async () => {},
  });

  function startCamera({ onReady, onError }: Pick<CameraViewProps, 'onReady' | 'onError'>) {
    state.cameraRuns++;
    if (state.cameraStarts) onReady();
    else onError(new Error('The camera is busy'));
  }

  function CameraView({ ref, onReady, onError, ...options }: CameraViewProps) {
    useImperativeHandle(ref, createControls);
    const start = useEffectEvent(() => startCamera({ onReady, onError }));
    useEffect(() => start(), []);
    return <View testID="camera" {...options} />;
  }
  return { View: CameraView, useLenses: () => state.lenses };
}
