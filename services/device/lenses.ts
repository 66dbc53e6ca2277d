import { useSyncExternalStore } from 'react';
import { VisionCamera, type CameraDevice } from 'react-native-vision-camera';
import type { Lens, LensName } from '../camera';
import { createEmitter } from '../createEmitter';

type DeviceLens = Lens & { device: CameraDevice };

const lensIfThere = (name: LensName, device?: CameraDevice): DeviceLens[] =>
  device ? [{ name, device, hasTorch: device.hasTorch }] : [];

async function listLenses() {
  const factory = await VisionCamera.createDeviceFactory();
  const ultraWide = factory.cameraDevices.find(
    ({ position, type }) => position === 'back' && type === 'ultra-wide-angle',
  );
  // The main lens is not looked up by type: Android also calls some macro lenses wide-angle.
  return [
    ...lensIfThere('main', factory.getDefaultCamera('back')),
    ...lensIfThere('ultraWide', ultraWide),
  ];
}

const changes = createEmitter();
let lenses: DeviceLens[] | undefined;

// Listed once: each listing makes new device objects, and a new object restarts a running camera.
void listLenses()
  .catch(() => [])
  .then(listed => {
    lenses = listed;
    changes.notify();
  });

export const useLenses = () => useSyncExternalStore(changes.subscribe, () => lenses);
