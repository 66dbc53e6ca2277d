import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import { useProfile } from '../../hooks/useProfile';
import type { Drawing } from '../session/useDrawing';
import { useHints } from './useHints';
import { useOverlay } from './useOverlay';
import { usePaperFit } from './usePaperFit';
import { useTraceCamera } from './useTraceCamera';

export type Trace = ReturnType<typeof useTrace>;

/** All that the parts of the AR screen share. */
export function useTrace(drawing: Drawing) {
  const [hint, showHint] = useHints();
  const overlay = useOverlay(drawing.session.id);
  const camera = useTraceCamera(overlay, showHint);
  const paper = usePaperFit(drawing.guide, overlay, camera.controls, showHint);
  const [isHidden, setIsHidden] = useState(false);
  const [openSheet, setOpenSheet] = useState<'tools' | 'help' | undefined>(
    useProfile().hasSeenTraceHelp ? undefined : 'help',
  );

  // On Android a hand that brushes the screen's edge means "back".
  const holdsBack = useIsFocused() && (overlay.locked || paper.handles !== undefined);
  useBackButton(
    holdsBack
      ? () => (paper.handles ? paper.setHandles(undefined) : showHint('holdToUnlock'))
      : undefined,
  );

  return {
    drawing,
    overlay,
    camera,
    paper,
    hint,
    showHint,
    isHidden,
    setIsHidden,
    openSheet,
    setOpenSheet,
  };
}
