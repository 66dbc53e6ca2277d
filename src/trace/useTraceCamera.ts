import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraControls } from '../../services/camera';
import type { ShowHint } from './useHints';
import type { LiveOverlay } from './useOverlay';

/** The torch, the lenses, and a focus that is held for as long as the overlay is locked. */
export function useTraceCamera({ locked, lens }: LiveOverlay, showHint: ShowHint) {
  const lenses = useServices().camera.useLenses() ?? [];
  const [controls, setControls] = useState<CameraControls>();
  const [torch, setTorch] = useState(false);

  const refocus = () =>
    void (locked ? controls?.holdFocus() : controls?.releaseFocus())?.catch(
      () => locked && showHint('focusFailed'),
    );

  // New controls mean a camera that has started afresh, and has forgotten its focus.
  const applyFocus = useEffectEvent(refocus);
  useEffect(() => applyFocus(), [controls, locked]);

  return {
    controls,
    setControls,
    torch,
    toggleTorch: () => setTorch(!torch),
    refocus,
    hasTorch: lenses.some(({ name, hasTorch }) => name === lens && hasTorch),
    hasUltraWide: lenses.some(({ name }) => name === 'ultraWide'),
  };
}
