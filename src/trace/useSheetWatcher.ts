import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CameraControls } from '../../services/camera';
import type { Overlay } from '../../services/storage/overlays';
import type { OverlayStore } from './OverlayStore';
import { SheetWatcher } from './SheetWatcher';

export type FollowStatus = 'starting' | 'following' | 'lost' | 'off';

/** Follows the paper once the guide is locked or fitted, for as long as the camera runs. */
export function useSheetWatcher(store: OverlayStore, overlay: Overlay, controls?: CameraControls) {
  const { logError } = useServices();
  const watcher = useMemo(
    () => new SheetWatcher(controls, store, logError),
    [controls, store, logError],
  );
  const status = useSyncExternalStore(watcher.subscribe, watcher.getStatus);

  const shouldFollow = overlay.followsPaper && (overlay.locked || overlay.paper !== null);
  useEffect(() => {
    if (!shouldFollow) return;
    const following = new AbortController();
    void watcher.follow(following.signal);
    return () => following.abort();
  }, [shouldFollow, watcher]);

  const followStatus: FollowStatus =
    !overlay.followsPaper || status === 'noFrames' ? 'off' : status;
  return { watcher, followStatus };
}
