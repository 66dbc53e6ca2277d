import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type { Pixels } from '../../../common/paper/pixels';
import type { Camera, CameraViewProps, Lens } from '../../../services/camera';

export const PHOTO = { base64: 'cGhvdG8=', width: 768, height: 1024 };
const BARE_DESK: Pixels = {
  data: new Uint8Array(480 * 640 * 3).fill(120),
  width: 480,
  height: 640,
  channels: 3,
};

export const createCameraState = () => ({
  lenses: [{ name: 'main', hasTorch: true }] as Lens[],
  cameraStarts: true,
  cameraRuns: 0,
  focusHolds: 0,
});

export function createTestCamera(state: ReturnType<typeof createCameraState>): Camera {
  function CameraView({ ref, onReady, onError, ...settings }: CameraViewProps) {
    useImperativeHandle(ref, () => ({
      takePhoto: async () => PHOTO,
      takePixels: async () => BARE_DESK,
      holdFocus: async () => void state.focusHolds++,
      releaseFocus: async () => {},
    }));
    const start = useEffectEvent(() => (state.cameraStarts ? onReady() : onError()));
    useEffect(() => {
      state.cameraRuns++;
      start();
    }, []);
    return <View testID="camera" {...settings} />;
  }
  return { View: CameraView, useLenses: () => state.lenses };
}
