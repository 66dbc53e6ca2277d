import { useState } from 'react';
import { homographyBetween } from '../../common/paper/homography';
import { mapQuad, rectangle, type Quad } from '../../common/paper/quad';
import type { Overlay, Pose } from '../../services/storage/overlays';
import type { OverlayStore } from './OverlayStore';
import { canBeSheet, getFittedCorners, layOnPaper, movePose } from './pose';

/** An upright sheet in the middle of the frame, in frame widths. */
const CENTRED_SHEET = mapQuad(rectangle(0.7, 0.94), ({ x, y }) => ({ x: x + 0.15, y: y + 0.2 }));

/** `pose` is where the guide would lie. It keeps its last value while the handles are crossed. */
type Marking = { before: Overlay; handles: Quad; pose: Pose };

const getFirstHandles = (pose: Pose) => getFittedCorners(pose) ?? pose.paper ?? CENTRED_SHEET;

/** A guide that is on the paper goes with its corners, so that it can be matched to pencil lines. */
function followHandles(before: Overlay, handles: Quad): Pose {
  const { paper, locked, lens } = before;
  if (!paper && !locked) return layOnPaper(before, handles, lens);
  const moved = movePose(before, homographyBetween(getFirstHandles(before), handles));
  return locked ? { ...moved, paper: handles } : layOnPaper(moved, handles, lens);
}

/** Marking the paper's corners by hand. Nothing is changed until it is accepted. */
export function useCornerMarking(store: OverlayStore) {
  const [marking, setMarking] = useState<Marking>();
  return {
    handles: marking?.handles,
    pose: marking?.pose,
    start() {
      const before = store.getState().overlay;
      const handles = getFirstHandles(before);
      setMarking({ before, handles, pose: followHandles(before, handles) });
    },
    moveHandles(handles: Quad) {
      if (!marking) return;
      const pose = canBeSheet(handles) ? followHandles(marking.before, handles) : marking.pose;
      setMarking({ ...marking, handles, pose });
    },
    cancel: () => setMarking(undefined),
    accept() {
      if (marking) store.place(marking.pose);
      setMarking(undefined);
    },
  };
}
