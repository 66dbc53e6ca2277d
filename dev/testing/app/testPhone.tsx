import initSqlJs from 'sql.js';
import { bundled } from '../../../services/device/bundled';
import { createEmitter } from '../../../services/createEmitter';
import type { PermissionName, PermissionStatus, Services } from '../../../services/Services';
import { waitForAbort } from '../../../services/waitForAbort';
import { FakeBilling } from '../../FakeBilling';
import { Disk } from '../../standIns/Disk';
import { createSqlite } from '../../standIns/sqlJs';
import { createCameraState, createTestCamera, PHOTO } from './testCamera';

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
    ...createCameraState(),
    speechMs: 10,
    played: [] as Uint8Array[],
    playing: 0,
    sharedPaths: [] as string[],
    openedLinks: [] as string[],
    loggedErrors: [] as { action: string; error: unknown }[],
  };

  const services: Omit<Services, 'backend'> = {
    billing,
    bundled,
    files: disk.files,
    logError: (action, error) => state.loggedErrors.push({ action, error }),
    openSqlite: createSqlite(disk, await initSqlJs()),
    camera: createTestCamera(state),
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
      share: async path => void state.sharedPaths.push(path),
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
