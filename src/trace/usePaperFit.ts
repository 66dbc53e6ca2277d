import { useState } from 'react';
import { measureBounds } from '../../common/geometry';
import { getAllStrokes, type Guide } from '../../common/guide';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import { parsePath } from '../../common/path';
import { useTimedValue } from '../../hooks/useTimedValue';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import type { CameraControls } from '../../services/camera';
import { canBeSheet, fitToSheet, createSheet, sheetMovedTo } from './sheet';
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
  const [foundOutline, showOutline] = useTimedValue<Quad>(OUTLINE_MS);
  const [handles, setHandles] = useState<Quad>();
  const [hasMissed, setHasMissed] = useState(false);

  function layOn(outline: Quad) {
    if (overlay.sheet) {
      overlay.change({ sheet: sheetMovedTo(outline, overlay.sheet) });
    } else {
      const sheet = createSheet(outline, phone.region);
      const picture = measureBounds(getAllStrokes(guide).flatMap(stroke => parsePath(stroke.d)));
      overlay.change({ sheet, placement: fitToSheet(sheet, picture) });
    }
    showOutline(outline);
  }

  const [find, isFinding] = useAsyncAction(async () => {
    showHint(undefined);
    const outline = await controls?.findSheetInStill();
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
