import type { VisionCamera } from 'react-native-vision-camera';
import { createEmitter } from '../createEmitter';
import type { LogError } from '../logError';
import type { PermissionName, Permissions } from '../Services';

type Libraries = {
  AppState: { addEventListener(event: 'change', listener: () => void): unknown };
  Linking: { openSettings(): Promise<void> };
  Platform: { OS: string };
  VisionCamera: Pick<
    typeof VisionCamera,
    | 'cameraPermissionStatus'
    | 'microphonePermissionStatus'
    | 'requestCameraPermission'
    | 'requestMicrophonePermission'
  >;
};

/**
 * On Android, vision-camera's `denied` proves nothing. It is also the status while a prompt shows,
 * and ever after one was dismissed with Back. So there only a request can show a refusal.
 */
export function createPermissions(
  { AppState, Linking, Platform, VisionCamera }: Libraries,
  logError: LogError,
): Permissions {
  const isAndroid = Platform.OS === 'android';
  const changes = createEmitter();
  const refusedSinceLaunch = new Set<PermissionName>();

  // The user may have been to the system settings.
  AppState.addEventListener('change', () => changes.notify());

  const readStatus = (name: PermissionName) =>
    name === 'camera'
      ? VisionCamera.cameraPermissionStatus
      : VisionCamera.microphonePermissionStatus;

  async function ask(name: PermissionName) {
    const before = readStatus(name);
    const isGranted = await (name === 'camera'
      ? VisionCamera.requestCameraPermission()
      : VisionCamera.requestMicrophonePermission());
    // A second "Don't allow" looks just like Back. The next request is then refused at once.
    const mayBeDismissed =
      isAndroid && before === 'not-determined' && readStatus(name) === 'denied';
    if (!isGranted && !mayBeDismissed) refusedSinceLaunch.add(name);
  }

  return {
    getStatus(name) {
      const status = readStatus(name);
      if (status === 'authorized') return 'granted';
      if (refusedSinceLaunch.has(name)) return 'denied';
      return isAndroid || status === 'not-determined' ? 'unasked' : 'denied';
    },
    async request(name) {
      await ask(name).catch(error => logError('asking for a permission', error));
      changes.notify();
    },
    subscribe: changes.subscribe,
    openSystemSettings() {
      Linking.openSettings().catch(error => logError('opening the system settings', error));
    },
  };
}
