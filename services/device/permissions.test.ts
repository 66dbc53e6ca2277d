import type { PermissionStatus } from 'react-native-vision-camera';
import { createPermissions } from './permissions';

/** The library's camera status is `before` until a request has been answered, and then `after`. */
function setUp(OS: 'android' | 'ios', before: PermissionStatus, after = before) {
  const VisionCamera = {
    cameraPermissionStatus: before,
    microphonePermissionStatus: before,
    async requestCameraPermission() {
      this.cameraPermissionStatus = after;
      return after === 'authorized';
    },
    requestMicrophonePermission: () => Promise.reject(new Error('No Activity!')),
  };
  const AppState = { addEventListener: jest.fn() };
  const Linking = { openSettings: jest.fn() };
  const logError = jest.fn();
  const permissions = createPermissions(
    { AppState, Linking, Platform: { OS }, VisionCamera },
    logError,
  );
  return { permissions, AppState, VisionCamera, logError };
}

test('on Android, a prompt dismissed with Back can be asked again', async () => {
  const { permissions } = setUp('android', 'not-determined', 'denied');
  await permissions.request('camera');
  expect(permissions.getStatus('camera')).toBe('unasked');
});

test('on Android, a prompt dismissed before the last launch can be asked again', () => {
  expect(setUp('android', 'denied').permissions.getStatus('camera')).toBe('unasked');
});

test('on Android, a first "Don\'t allow" is a refusal', async () => {
  const { permissions } = setUp('android', 'not-determined');
  await permissions.request('camera');
  expect(permissions.getStatus('camera')).toBe('denied');
});

test('on Android, a request that the phone refuses without a prompt is a refusal', async () => {
  const { permissions } = setUp('android', 'denied');
  await permissions.request('camera');
  expect(permissions.getStatus('camera')).toBe('denied');
});

test.each(['denied', 'restricted'] as const)('on iOS, %s is a refusal', status => {
  expect(setUp('ios', status).permissions.getStatus('camera')).toBe('denied');
});

test('a permission given in the system settings is reported on return', async () => {
  const { permissions, AppState, VisionCamera } = setUp('android', 'denied');
  await permissions.request('camera');
  const heard: string[] = [];
  permissions.subscribe(() => heard.push(permissions.getStatus('camera')));

  VisionCamera.cameraPermissionStatus = 'authorized';
  const [, onAppStateChange] = AppState.addEventListener.mock.calls[0];
  onAppStateChange();

  expect(heard).toEqual(['granted']);
});

test('a request that fails is logged with its cause', async () => {
  const { permissions, logError } = setUp('android', 'not-determined');
  await permissions.request('microphone');
  expect(logError).toHaveBeenCalledWith('asking for a permission', new Error('No Activity!'));
});
