import { useRoute } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
  useSyncExternalStore,
} from 'react';
import { SEARCH_EDGE_PX } from '../../common/paper/findSheet';
import type { Pixels } from '../../common/paper/pixels';
import { findSheetInFrame, trackSheet } from '../../common/paper/trackSheet';
import { useStorage } from '../../hooks/useDbQuery';
import type { Camera, CameraViewProps } from '../../services/camera';
import type { Database } from '../../services/storage/Database';
import { readGuide } from '../../services/storage/guides';
import { listUnfinishedSessions } from '../../services/storage/sessions';
import { controls, onControlsChange } from './controls';
import { drawDesk, drawHand, drawTeapot, type DeskScene } from './desk';
import { getContext, encodePhoto, shrink } from './photos';

const FRAME = { width: 768, height: 1024 };
const SUITED_TO: Partial<Record<string, DeskScene>> = {
  Review: 'pencilled',
  PhotoSource: 'object',
};

const waitForever = () => new Promise<never>(() => {});

function readPixels(canvas: HTMLCanvasElement): Pixels {
  const small = shrink(canvas, SEARCH_EDGE_PX);
  const { width, height } = small.canvas;
  return { data: small.getImageData(0, 0, width, height).data, width, height, channels: 4 };
}

function CameraView({ ref, torch, onReady, onError }: CameraViewProps) {
  const { db } = useStorage();
  const screen = useRoute().name;
  const chosen = useSyncExternalStore(onControlsChange, () => controls().scene);
  const scene = chosen === 'auto' ? (SUITED_TO[screen] ?? 'flat') : chosen;
  const [canvas] = useState(() =>
    Object.assign(document.createElement('canvas'), FRAME, { style: 'width: 100%' }),
  );

  const start = useEffectEvent(() => {
    if (scene === 'webcam') return showWebcam(canvas, onReady, onError);
    const strokes = readOpenGuideStrokes(db);
    const draw = () => {
      const context = getContext(canvas);
      if (scene === 'object') drawTeapot(context);
      else drawDesk(context, { ...controls(), scene }, strokes);
      drawHand(context, controls().handPercent / 100);
    };
    draw();
    onReady();
    return onControlsChange(draw);
  });
  useEffect(() => start(), [scene]);

  useImperativeHandle(ref, () => ({
    takePhoto: async () => encodePhoto(canvas),
    async trackSheet(tracker) {
      if (controls().cameraFault !== 'none') return waitForever();
      return trackSheet(tracker, readPixels(canvas));
    },
    async findSheetInStill() {
      if (controls().cameraFault === 'noFramesOrStills') return waitForever();
      return findSheetInFrame(readPixels(canvas));
    },
    holdFocus: async () => {},
    releaseFocus: async () => {},
  }));

  return (
    <div
      ref={box => box?.append(canvas)}
      style={{ position: 'absolute', inset: 0, filter: `brightness(${torch ? 1.12 : 1})` }}
    />
  );
}

function readOpenGuideStrokes(db: Database) {
  const session = listUnfinishedSessions(db).at(0);
  const lastStep = session && readGuide(db, session.guideId).steps.at(-1);
  return lastStep?.strokes ?? [];
}

/** A webcam is wide, so its middle stands in for a phone's upright frame. */
function showWebcam(
  canvas: HTMLCanvasElement,
  onReady: () => void,
  onError: (error: unknown) => void,
) {
  const video = document.createElement('video');
  const opening = navigator.mediaDevices.getUserMedia({ video: true });
  opening
    .then(srcObject => Object.assign(video, { srcObject, muted: true }).play())
    .then(onReady, onError);

  const timer = setInterval(() => {
    const width = (FRAME.height * video.videoWidth) / video.videoHeight;
    getContext(canvas).drawImage(video, (FRAME.width - width) / 2, 0, width, FRAME.height);
  }, 1000 / 30);
  return () => {
    clearInterval(timer);
    opening.then(stream => stream.getTracks().forEach(track => track.stop()), onError);
  };
}

export const camera: Camera = {
  View: CameraView,
  useLenses: () => [{ name: 'main', hasTorch: true }],
};
