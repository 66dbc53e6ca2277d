import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useProfile } from '../../hooks/useProfile';
import { useServices } from '../../hooks/useServices';
import type { Drawing } from '../session/useDrawing';
import { useCornerMarking } from './useCornerMarking';
import { useGestureLesson } from './useGestureLesson';
import { useHints } from './useHints';
import { useLivePose } from './useLivePose';
import { useMagnifier } from './useMagnifier';
import { useOverlayStore } from './useOverlayStore';
import { usePaperFit } from './usePaperFit';
import { usePictureBox } from './usePictureBox';
import { useSheetWatcher } from './useSheetWatcher';
import { useTraceCamera } from './useTraceCamera';

export type Trace = ReturnType<typeof useTrace>;
type DialogName = 'tools' | 'help' | 'cues';

/** All that the parts of the AR screen share. */
export function useTrace(drawing: Drawing) {
  const { phone } = useServices();
  const { hasSeenTraceHelp } = useProfile();
  const [dialog, setDialog] = useState<DialogName | undefined>(
    hasSeenTraceHelp ? undefined : 'help',
  );
  const [isHidden, setIsHidden] = useState(false);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const [hint, showHint] = useHints();

  const picture = usePictureBox(drawing);
  const { store, overlay, history, movedBy } = useOverlayStore(drawing.session.id);
  const camera = useTraceCamera(overlay, showHint);
  const { watcher, followStatus } = useSheetWatcher(store, overlay, camera.controls);
  const paper = usePaperFit(store, watcher, picture, showHint);
  const corners = useCornerMarking(store);

  // A guide that is hidden, or under a dialog, must not be moved by mistake.
  const canPlace = !overlay.locked && !isHidden && !dialog && !corners.handles;
  const live = useLivePose(corners.pose ?? overlay, {
    canPlace,
    glides: movedBy === 'paper' && !corners.pose,
    onPlace: placement => store.place({ placement }),
  });
  const magnifier = useMagnifier(overlay.locked && !corners.handles, overlay, drawing.playback.cue);
  const lesson = useGestureLesson(canPlace && !isAdjusting && !hint && !paper.hasMissed);

  function lock() {
    // A finger may still be down, with its placement not yet handed in.
    store.place({ placement: live.placement.get() });
    store.lock();
    if (followStatus === 'off') void watcher.tie();
    phone.hapticTick();
    camera.holdFocus();
    paper.forgetMiss();
    lesson.finish();
    showHint(undefined);
  }

  function unlock() {
    store.unlock();
    phone.hapticTick();
    camera.releaseFocus();
    magnifier.reset();
    showHint(undefined);
  }

  /** What the back arrow and Android's back gesture do instead of leaving, if anything. */
  function chooseBackAction() {
    if (corners.handles) return corners.cancel;
    if (isAdjusting) return () => setIsAdjusting(false);
    if (overlay.locked) return () => showHint('unlockFirst');
    return undefined;
  }
  const onBack = chooseBackAction();
  useBackButton(useIsFocused() && !dialog ? onBack : undefined);

  return {
    drawing,
    store,
    overlay,
    live,
    camera,
    paper,
    corners,
    magnifier,
    lesson,
    followStatus,
    canPlace,
    /** False for a photo that is traced as it is. */
    hasSteps: drawing.guide.steps.length > 0,
    canUndo: history.length > 0,
    lock,
    unlock,
    onBack,
    hint,
    showHint,
    isHidden,
    setIsHidden,
    isAdjusting,
    setIsAdjusting,
    dialog,
    setDialog,
  };
}
