import { once } from 'es-toolkit';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as VisionCameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
  type CameraController,
  type CameraRef,
  type Constraint,
  type MeteringMode,
} from 'react-native-vision-camera';
import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import { findSheetInFrame } from '../../common/paper/trackSheet';
import type { Camera, CameraViewProps } from '../camera';
import { logToConsole } from '../logError';
import { encodePhoto, readPixels } from './images';
import { createLensList } from './lenses';
import { useSheetFrames } from './useSheetFrames';

/** Stabilisation crops the preview, which would then show less than a frame or a still does. */
const UNCROPPED: Constraint[] = [{ previewStabilizationMode: 'off' }];

const lensList = createLensList(VisionCamera);
const useLenses = () => useSyncExternalStore(lensList.subscribe, lensList.get);

/** A still is searched on a thread of its own, so that buttons answer meanwhile. */
const getSearchRuntime = once(() => createWorkletRuntime({ name: 'sheet finder' }));

async function applyTorch(controller: CameraController | undefined, isLit: boolean) {
  if (!controller?.device.hasTorch) return;
  // It rejects when a newer request replaces it or the camera pauses, and the camera runs on.
  await controller
    .setTorchMode(isLit ? 'on' : 'off')
    .catch(error => logToConsole('switching the torch', error));
}

async function applyFocusHold(controller: CameraController | undefined) {
  if (!controller) return;
  // White balance is left out: iOS would wait for it to change, which over still paper it may not.
  const modes: MeteringMode[] = [];
  if (controller.device.supportsExposureMetering) modes.push('AE');
  if (controller.device.supportsFocusMetering) modes.push('AF');
  const middle = VisionCamera.createNormalizedMeteringPoint(0.5, 0.5);
  await controller.focusTo(middle, { modes, adaptiveness: 'locked', autoResetAfter: null });
}

function CameraView({ ref, lens, torch, hasFrames, onReady, onError }: CameraViewProps) {
  const lenses = useLenses();
  const device = (lenses?.find(({ name }) => name === lens) ?? lenses?.[0])?.device;
  const view = useRef<CameraRef>(null);
  const focusHold = useRef<Promise<void>>(undefined);
  const frames = useSheetFrames();
  const photoOutput = usePhotoOutput({
    // On iOS this also gives the preview its shape. Android's preview is 3:4 by default.
    targetResolution: CommonResolutions.FHD_4_3,
    containerFormat: 'jpeg',
    // With `quality`, Android would focus again for each still.
    qualityPrioritization: 'balanced',
  });

  const reportError = useEffectEvent(onError);
  useEffect(() => void lensList.load().catch(error => reportError(error)), []);

  // Not through the `torchMode` prop, which hands each rejection to `onError`.
  useEffect(() => void applyTorch(view.current?.controller, torch), [torch]);

  function holdFocus() {
    const hold = applyFocusHold(view.current?.controller);
    focusHold.current = hold;
    return hold.catch(error => {
      // One that was released or replaced meanwhile has not failed.
      if (focusHold.current === hold) throw error;
    });
  }

  /** After an interruption the camera starts again by itself, but may have lost these. */
  async function restoreTorchAndFocus() {
    if (torch) await applyTorch(view.current?.controller, true);
    if (!focusHold.current) return;
    await holdFocus().catch(error => logToConsole('restoring the focus', error));
  }

  async function capture({ enableShutterSound }: { enableShutterSound: boolean }) {
    const photo = await photoOutput.capturePhoto({ flashMode: 'off', enableShutterSound }, {});
    try {
      return await photo.toImageAsync();
    } finally {
      photo.dispose();
    }
  }

  useImperativeHandle(ref, () => ({
    takePhoto: () => capture({ enableShutterSound: true }).then(encodePhoto),
    trackSheet: frames.trackInNextFrame,
    async findSheetInStill() {
      const pixels = await readPixels(await capture({ enableShutterSound: false }));
      return runOnRuntimeAsync(getSearchRuntime(), findSheetInFrame, pixels);
    },
    holdFocus,
    async releaseFocus() {
      if (!focusHold.current) return;
      focusHold.current = undefined;
      await view.current?.resetFocus();
    },
  }));

  if (!device) return null;
  return (
    <VisionCameraView
      ref={view}
      style={StyleSheet.absoluteFill}
      isActive
      device={device}
      outputs={hasFrames ? [photoOutput, frames.output] : [photoOutput]}
      constraints={UNCROPPED}
      resizeMode="contain"
      // A phone that lies flat has no orientation of its own.
      orientationSource="interface"
      // Lets Android draw the overlay on top of the preview, and enlarge the preview.
      implementationMode="compatible"
      onPreviewStarted={() => {
        void restoreTorchAndFocus();
        onReady();
      }}
      onInterruptionEnded={() => void restoreTorchAndFocus()}
      onError={onError}
    />
  );
}

export const camera: Camera = { View: CameraView, useLenses };
