import { useCallback, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { useSave } from '../../hooks/useSave';
import { useStorage } from '../../hooks/useDbQuery';
import type { Database } from '../../services/storage/Database';
import { readOverlay, saveOverlay, type Overlay } from '../../services/storage/overlays';
import { FIRST_PLACEMENT, createSurface } from './placement';

export const OPACITY = { min: 0.1, max: 0.9 };

const FIRST_OVERLAY: Overlay = {
  placement: FIRST_PLACEMENT,
  sheet: null,
  opacity: 0.7,
  locked: false,
  lineColour: 'blue',
  lens: 'main',
};

const overlayOf = (db: Database, sessionId: string) => readOverlay(db, sessionId) ?? FIRST_OVERLAY;

export type LiveOverlay = ReturnType<typeof useOverlay>;

/** A session's overlay. What fingers change lives on the UI thread, so that they render nothing. */
export function useOverlay(sessionId: string) {
  const { db } = useStorage();
  const save = useSave();
  const [overlay, setOverlay] = useState(() => overlayOf(db, sessionId));
  const pose = useSharedValue({
    placement: overlay.placement,
    surface: createSurface(overlay.sheet),
  });
  const liveOpacity = useSharedValue(overlay.opacity);

  const remember = useCallback(
    (changes: Partial<Overlay>) =>
      void save(() => saveOverlay(db, sessionId, { ...overlayOf(db, sessionId), ...changes })),
    [db, save, sessionId],
  );

  function change(changes: Partial<Overlay>) {
    const { placement, surface } = pose.get();
    pose.set({
      placement: changes.placement ?? placement,
      surface: changes.sheet === undefined ? surface : createSurface(changes.sheet),
    });
    setOverlay(current => ({ ...current, ...changes }));
    // A finger may still be down, with the placement not yet saved.
    remember({ placement, ...changes });
  }

  const { sheet, opacity, locked, lineColour, lens } = overlay;
  return { pose, liveOpacity, sheet, opacity, locked, lineColour, lens, change, remember };
}
