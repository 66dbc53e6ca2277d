import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import initSqlJs from 'sql.js';
import type { Pixels } from '../../../common/paper/pixels';
import type { CameraViewProps, Lens } from '../../../services/camera';
import { bundled } from '../../../services/device/bundled';
import { createEmitter } from '../../../services/createEmitter';
import type { PermissionName, PermissionStatus, Services } from '../../../services/Services';
import { waitForAbort } from '../../../services/waitForAbort';
import { FakeBilling } from '../../FakeBilling';
import { Disk } from '../../standIns/Disk';
import { createSqlite } from '../../standIns/sqlJs';

export const PHOTO = { base64: 'cGhvdG8=', width: 768, height: 1024 };
const BARE_DESK: Pixels = {
  data: new Uint8Array(480 * 640 * 3).fill(120),
  width: 480,
  height: 640,
  channels: 3,
};

/** An in-memory phone. Tests read and set `state`, and call `changes.notify()` where the app listens. */
export async function testPhone() {
  const disk = new Disk();
  const billing = new FakeBilling();
  const changes = createEmitter();
  const state = {
    isOnline: true,
    isAwake: false,
    permissions: { camera: 'granted', microphone: 'granted' } as Record<
      PermissionName,
      PermissionStatus
    >,
    answerToPrompts: 'granted' as PermissionStatus,
    lenses: [{ name: 'main', hasTorch: true }] as Lens[],
    cameraStarts: true,
    cameraRuns: 0,
    focusHolds: 0,
    speechMs: 10,
    played: [] as Uint8Array[],
    playing: 0,
    openedLinks: [] as string[],
  };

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

  const services: Omit<Services, 'backend'> = {
    billing,
    bundled,
    files: disk.files,
    openSqlite: createSqlite(disk, await initSqlJs()),
    camera: { View: CameraView, useLenses: () => state.lenses },
    microphone: { record: until => waitForAbort(until).then(() => new Uint8Array([1])) },
    speaker: {
      async play(wav, signal) {
        state.played.push(wav);
        state.playing++;
        await Promise.race([
          waitForAbort(AbortSignal.timeout(state.speechMs)),
          waitForAbort(signal),
        ]);
        state.playing--;
      },
    },
    network: { isOnline: () => state.isOnline, subscribe: changes.subscribe },
    permissions: {
      getStatus: name => state.permissions[name],
      async request(name) {
        state.permissions[name] = state.answerToPrompts;
        changes.notify();
      },
      subscribe: changes.subscribe,
      openSystemSettings: () => state.openedLinks.push('system settings'),
    },
    photos: {
      pickFromLibrary: async () => PHOTO,
      fromJpeg: async base64 => ({ ...PHOTO, base64 }),
      turnClockwise: async photo => ({ ...photo, width: photo.height, height: photo.width }),
    },
    phone: {
      languageTags: ['en-GB'],
      region: 'GB',
      keepAwake() {
        state.isAwake = true;
        return () => void (state.isAwake = false);
      },
      openLink: async url => void state.openedLinks.push(url),
      hideSplash: () => {},
      hapticTick: () => {},
      onBackButton: () => () => {},
    },
  };
  return { services, state, changes, disk, billing };
}
