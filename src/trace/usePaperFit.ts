import { useState } from 'react';
import { boundsOf, scaled } from '../../common/geometry';
import { finishedPictureOf, type Guide } from '../../common/guide';
import { findSheet } from '../../common/paper/findSheet';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import { pointsOf } from '../../common/path';
import { useFleeting } from '../../hooks/useFleeting';
import { useOneAtATime } from '../../hooks/useOneAtATime';
import { useServices } from '../../hooks/useServices';
import type { CameraControls } from '../../services/camera';
import { canBeSheet, placementOn, sheetAt, sheetMovedTo } from './sheet';
import type { ShowHint } from './useHints';
import type { LiveOverlay } from './useOverlay';

export type PaperFit = ReturnType<typeof usePaperFit>;

const OUTLINE_MS = 1500;
const FIRST_CORNERS = mapQuad(rectangle(0.7, 0.94), ({ x, y }) => ({ x: x + 0.15, y: y + 0.2 }));

/** Lays the guide on the sheet of paper, found by the camera or marked with four handles. */
export function usePaperFit(
  guide: Guide,
  overlay: LiveOverlay,
  controls: CameraControls | undefined,
  showHint: ShowHint,
) {
  const { phone } = useServices();
  const [foundOutline, showOutline] = useFleeting<Quad>(OUTLINE_MS);
  const [handles, setHandles] = useState<Quad>();
  const [hasMissed, setHasMissed] = useState(false);

  function layOn(outline: Quad) {
    if (overlay.sheet) {
      overlay.change({ sheet: sheetMovedTo(outline, overlay.sheet) });
    } else {
      const sheet = sheetAt(outline, phone.region);
      const picture = boundsOf(finishedPictureOf(guide).flatMap(stroke => pointsOf(stroke.d)));
      overlay.change({ sheet, placement: placementOn(sheet, picture) });
    }
    showOutline(outline);
  }

  const [find, isFinding] = useOneAtATime(async () => {
    showHint(undefined);
    const still = await controls?.takePixels().catch(() => undefined);
    if (!still) return showHint('stillFailed');
    const found = findSheet(still);
    const outline = found && mapQuad(found, corner => scaled(corner, 1 / still.width));
    const isFound = outline !== undefined && canBeSheet(outline);
    setHasMissed(!isFound);
    if (isFound) layOn(outline);
  });

  return {
    find,
    isFinding,
    foundOutline,
    hasMissed,
    forgetMiss: () => setHasMissed(false),
    handles,
    setHandles,
    showHandles() {
      setHasMissed(false);
      showHint(undefined);
      setHandles(overlay.sheet?.corners ?? FIRST_CORNERS);
    },
    acceptHandles() {
      if (handles) layOn(handles);
      setHandles(undefined);
    },
  };
}
