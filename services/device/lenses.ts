import type { CameraDevice } from 'react-native-vision-camera';
import type { Lens } from '../camera';
import { createEmitter } from '../createEmitter';

type DeviceFacts = Pick<CameraDevice, 'position' | 'type' | 'hasTorch'>;
type DeviceFactory<Device> = {
  cameraDevices: Device[];
  getDefaultCamera(position: 'back'): Device | undefined;
};
type DeviceLens<Device> = Lens & { device: Device };

function chooseLenses<Device extends DeviceFacts>(factory: DeviceFactory<Device>) {
  // The main lens is not looked up by type: Android also calls some macro lenses wide-angle.
  const main = factory.getDefaultCamera('back');
  const wide = factory.cameraDevices.find(
    ({ position, type }) => position === 'back' && type === 'ultra-wide-angle',
  );
  const lenses: DeviceLens<Device>[] = [];
  if (main) lenses.push({ name: 'main', device: main, hasTorch: main.hasTorch });
  if (wide) lenses.push({ name: 'ultraWide', device: wide, hasTorch: wide.hasTorch });
  return lenses;
}

/** The phone's back lenses. A listing that fails leaves them unknown, and can be tried again. */
export function createLensList<Device extends DeviceFacts>(library: {
  createDeviceFactory(): Promise<DeviceFactory<Device>>;
}) {
  const changes = createEmitter();
  let lenses: DeviceLens<Device>[] | undefined;
  return {
    subscribe: changes.subscribe,
    get: () => lenses,
    async load() {
      // Each listing makes new device objects, and a new object restarts a running camera.
      if (lenses) return;
      const factory = await library.createDeviceFactory();
      lenses ??= chooseLenses(factory);
      changes.notify();
    },
  };
}
