import { AppState, Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { createEmitter } from '../createEmitter';
import type { PermissionName, Permissions } from '../Services';

const changes = createEmitter();
/** After one refusal, Android still reports `not-determined`. */
const refused = new Set<PermissionName>();

// The user may have been to the system settings.
AppState.addEventListener('change', () => changes.notify());

export const permissions: Permissions = {
  getStatus(name) {
    const status =
      name === 'camera'
        ? VisionCamera.cameraPermissionStatus
        : VisionCamera.microphonePermissionStatus;
    if (status === 'authorized') return 'granted';
    return status === 'not-determined' && !refused.has(name) ? 'unasked' : 'denied';
  },
  async request(name) {
    const isGranted = await (name === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission());
    if (!isGranted) refused.add(name);
    changes.notify();
  },
  subscribe: changes.subscribe,
  openSystemSettings: () => void Linking.openSettings(),
};
