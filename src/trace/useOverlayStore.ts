import { useState, useSyncExternalStore } from 'react';
import { useStorage } from '../../hooks/useDbQuery';
import { useSave } from '../../hooks/useSave';
import { readOverlay, saveOverlay } from '../../services/storage/overlays';
import { FIRST_OVERLAY, OverlayStore } from './OverlayStore';

export function useOverlayStore(sessionId: string) {
  const { db } = useStorage();
  const save = useSave();
  const [store] = useState(() => {
    const stored = readOverlay(db, sessionId) ?? FIRST_OVERLAY;
    return new OverlayStore(stored, overlay => save(() => saveOverlay(db, sessionId, overlay)));
  });
  return { store, ...useSyncExternalStore(store.subscribe, store.getState) };
}
