import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '../../hooks/useServices';
import type { CameraControls } from '../../services/camera';
import type { Overlay } from '../../services/storage/overlays';
import type { ShowHint } from './useHints';

/** The running camera's controls, its torch, its lenses and its focus. */
export function useTraceCamera({ locked, lens }: Overlay, showHint: ShowHint) {
  const { camera, logError } = useServices();
  const lenses = camera.useLenses() ?? [];
  const [controls, setControls] = useState<CameraControls>();
  const [torch, setTorch] = useState(false);

  const holdFocus = (running: CameraControls | undefined) =>
    running?.holdFocus().catch(error => {
      logError('holding the focus', error);
      showHint('focusFailed');
    });

  const onControls = useLatestCallback((started: CameraControls | undefined) => {
    setControls(started);
    // A camera that has started afresh has forgotten its focus.
    if (locked) void holdFocus(started);
  });

  return {
    controls,
    onControls,
    torch,
    toggleTorch: () => setTorch(!torch),
    holdFocus: () => void holdFocus(controls),
    releaseFocus: () =>
      void controls?.releaseFocus().catch(error => logError('releasing the focus', error)),
    hasTorch: lenses.some(({ name, hasTorch }) => name === lens && hasTorch),
    hasUltraWide: lenses.some(({ name }) => name === 'ultraWide'),
  };
}
