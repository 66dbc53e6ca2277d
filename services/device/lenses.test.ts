import type { CameraDevice } from 'react-native-vision-camera';
import { createLensList } from './lenses';

type Device = Pick<CameraDevice, 'position' | 'type' | 'hasTorch'>;

const MAIN: Device = { position: 'back', type: 'wide-angle', hasTorch: true };
const MACRO: Device = { position: 'back', type: 'wide-angle', hasTorch: false };
const WIDE: Device = { position: 'back', type: 'ultra-wide-angle', hasTorch: false };
const SELFIE: Device = { position: 'front', type: 'ultra-wide-angle', hasTorch: false };

function setUp(cameraDevices: Device[], usual?: Device) {
  const createDeviceFactory = jest.fn(async () => ({
    cameraDevices,
    getDefaultCamera: () => usual,
  }));
  return { createDeviceFactory, lenses: createLensList({ createDeviceFactory }) };
}

test('the main lens is the phone’s default, though a macro lens is listed first', async () => {
  const { lenses } = setUp([MACRO, MAIN], MAIN);
  await lenses.load();
  expect(lenses.get()).toEqual([{ name: 'main', device: MAIN, hasTorch: true }]);
});

test('the ultra-wide lens is the one on the back', async () => {
  const { lenses } = setUp([SELFIE, MAIN, WIDE], MAIN);
  await lenses.load();
  expect(lenses.get()?.[1]).toEqual({ name: 'ultraWide', device: WIDE, hasTorch: false });
});

test('a phone with no back camera has no lenses', async () => {
  const { lenses } = setUp([SELFIE]);
  await lenses.load();
  expect(lenses.get()).toEqual([]);
});

test('a failed listing gives its cause, and does not read as having no camera', async () => {
  const { lenses, createDeviceFactory } = setUp([MAIN], MAIN);
  createDeviceFactory.mockRejectedValueOnce(new Error('The camera service is busy'));
  await expect(lenses.load()).rejects.toThrow('busy');
  expect(lenses.get()).toBeUndefined();
});

test('the lenses are listed only once', async () => {
  const { lenses, createDeviceFactory } = setUp([MAIN], MAIN);
  await lenses.load();
  await lenses.load();
  expect(createDeviceFactory).toHaveBeenCalledTimes(1);
});
