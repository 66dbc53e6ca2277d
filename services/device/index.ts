import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, Platform } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import { logToConsole } from '../logError';
import type { Services } from '../Services';
import { microphone, speaker } from './audio';
import { bundled } from './bundled';
import { camera } from './camera';
import { files } from './files';
import { createNetwork } from './network';
import { createPermissions } from './permissions';
import { phone } from './phone';
import { photos } from './photos';
import { openSqlite } from './sqlite';

export const deviceServices: Omit<Services, 'backend' | 'billing'> = {
  bundled,
  camera,
  files,
  logError: logToConsole,
  microphone,
  network: createNetwork(NetInfo),
  openSqlite,
  permissions: createPermissions({ AppState, Linking, Platform, VisionCamera }, logToConsole),
  phone,
  photos,
  speaker,
};
