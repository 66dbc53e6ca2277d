import { createEmitter } from '../../services/createEmitter';
import type { FakeBilling } from '../FakeBilling';
import type { DeskScene, PaperKind } from './desk';

// The panel and the app are two pages, which share these through local storage.

export const DEFAULTS = {
  offline: false,
  cameraDenied: false,
  microphoneDenied: false,
  talking: 'auto' as 'auto' | 'words',
  idea: 'a fox in the snow',
  question: 'How big is the tail?',
  scene: 'auto' as DeskScene | 'auto' | 'webcam',
  paper: 'white' as PaperKind,
  bumpMm: 0,
  turnDegrees: 0,
  /** From 0 to 100. At either end the hand is out of view. */
  handPercent: 0,
  cameraFault: 'none' as 'none' | 'noFrames' | 'noFramesOrStills',
  purchase: 'purchased' as FakeBilling['outcome'],
  /** Seconds. The app's next start takes this, and clears it. */
  newBalance: null as number | null,
};

export type Controls = typeof DEFAULTS;

const changes = createEmitter();
addEventListener('storage', () => changes.notify());

export const onControlsChange = changes.subscribe;

export const controls = (): Controls => ({
  ...DEFAULTS,
  ...JSON.parse(localStorage.controls ?? '{}'),
});

export function setControls(some: Partial<Controls>) {
  localStorage.controls = JSON.stringify({ ...controls(), ...some });
}
