import { logToConsole } from '../logError';
import type { Services } from '../Services';
import { microphone, speaker } from './audio';
import { bundled } from './bundled';
import { camera } from './camera';
import { files } from './files';
import { network } from './network';
import { permissions } from './permissions';
import { phone } from './phone';
import { photos } from './photos';
import { openSqlite } from './sqlite';

export const deviceServices: Omit<Services, 'backend' | 'billing'> = {
  bundled,
  camera,
  files,
  logError: logToConsole,
  microphone,
  network,
  openSqlite,
  permissions,
  phone,
  photos,
  speaker,
};
