import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { Box } from '../../common/geometry';
import type { Quad } from '../../common/paper/quad';
import { matchSheet } from '../../common/paper/sameSheet';
import type { LensName } from '../../common/paper/sheetAspect';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useTimedValue } from '../../hooks/useTimedValue';
import { CAMERA_FRAME } from '../../services/camera';
import type { OverlayStore } from './OverlayStore';
import { FIRST_PLACEMENT } from './placement';
import { canBeSheet, fillPage, getFittedCorners, layOnPaper } from './pose';
import type { SheetWatcher } from './SheetWatcher';
import type { ShowHint } from './useHints';

const OUTLINE_MS = 1500;

/** What the user can ask to be done with the paper. `picture` is the guide's box on its canvas. */
export function usePaperFit(
  store: OverlayStore,
  watcher: SheetWatcher,
  picture: Box,
  showHint: ShowHint,
) {
  const { logError } = useServices();
  const [foundOutline, showOutline] = useTimedValue<Quad>(OUTLINE_MS);
  const [hasMissed, setHasMissed] = useState(false);
  const readOverlay = () => store.getState().overlay;

  const [findPaper, isFinding] = useAsyncAction(async (onFound: (outline: Quad) => void) => {
    showHint(undefined);
    setHasMissed(false);
    try {
      const outline = await watcher.findSheet();
      if (!outline || !canBeSheet(outline)) return setHasMissed(true);
      showOutline(outline);
      onFound(outline);
    } catch (error) {
      logError('looking for the paper', error);
      showHint('stillFailed');
    }
  });

  /** A tied guide moves with its sheet. Any other stays where it is, and becomes tied to this one. */
  function lineUp(outline: Quad) {
    const { paper, isTied, lens } = readOverlay();
    const corners =
      paper && isTied ? matchSheet(outline, paper, { frame: CAMERA_FRAME, lens }) : outline;
    if (corners) store.seePaper(corners);
  }

  function fill(outline: Quad) {
    const overlay = readOverlay();
    // It may have been locked while the camera looked.
    if (!overlay.locked) store.place(fillPage(overlay, outline, overlay.lens, picture));
  }

  function fit(outline: Quad) {
    const { placement, paper, locked, lens } = readOverlay();
    const isUntouched = !paper && isEqual(placement, FIRST_PLACEMENT);
    // A guide that was on the paper first catches up with it, in case the paper has moved.
    lineUp(outline);
    if (locked) return;
    if (isUntouched) fill(outline);
    else store.place(layOnPaper(readOverlay(), outline, lens));
    // Placing loosens the guide from the paper, so this joins them again.
    lineUp(outline);
  }

  async function changeLens(lens: LensName) {
    await watcher.tie();
    store.changeLens(lens);
  }

  return {
    isFinding,
    foundOutline,
    hasMissed,
    changeLens,
    forgetMiss: () => setHasMissed(false),
    fit: () => findPaper(fit),
    lineUp: () => findPaper(lineUp),
    fill() {
      // Corners that were marked by hand must not give way to the finder's.
      const corners = getFittedCorners(readOverlay());
      return corners ? fill(corners) : findPaper(fill);
    },
  };
}
