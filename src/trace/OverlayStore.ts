import { isEqual } from 'es-toolkit';
import { homographyBetween, type Homography } from '../../common/paper/homography';
import type { Quad } from '../../common/paper/quad';
import { FOCAL_LENGTHS, type LensName } from '../../common/paper/sheetAspect';
import { createEmitter } from '../../services/createEmitter';
import type { Overlay, OverlayOptions, Pose } from '../../services/storage/overlays';
import { mapFrameToView } from './magnifier';
import { FRAME_CENTRE } from './placement';
import { FIRST_POSE, movePose } from './pose';

export const FIRST_OVERLAY: Overlay = {
  ...FIRST_POSE,
  locked: false,
  isTied: false,
  lens: 'main',
  opacity: 0.7,
  lineColour: 'blue',
  followsPaper: true,
  showsDrawnLines: true,
  layers: 'lines',
};

const MAX_UNDO_STEPS = 50;

export type OverlayState = {
  overlay: Overlay;
  /** The poses that Undo goes back to, oldest first. */
  history: Pose[];
  /** The guide glides after the paper, and obeys the user at once. */
  movedBy: 'user' | 'paper';
};

/** The one owner of a session's overlay. Every change goes through it, and is saved. */
export class OverlayStore {
  private readonly changes = createEmitter();
  private state: OverlayState;
  readonly subscribe = this.changes.subscribe;
  readonly getState = () => this.state;

  constructor(
    overlay: Overlay,
    private readonly save: (overlay: Overlay) => void,
  ) {
    this.state = { overlay, history: [], movedBy: 'user' };
  }

  /** The user has placed the guide by eye, so it is right for wherever the paper is seen next. */
  place = (changes: Partial<Pose>) => {
    const { placement, plane, paper } = this.state.overlay;
    const pose = { placement, plane, paper };
    if (isEqual(pose, { ...pose, ...changes })) return;
    const history = [...this.state.history, pose].slice(-MAX_UNDO_STEPS);
    this.update({ ...changes, isTied: false }, { history, movedBy: 'user' });
  };

  /** More of the last `place`, such as a held button gives. One Undo takes it all back. */
  continuePlacing = (changes: Partial<Pose>) => this.update(changes, { movedBy: 'user' });

  undo = () => {
    const { history } = this.state;
    if (history.length === 0) return;
    const pose = history[history.length - 1];
    this.update({ ...pose, isTied: false }, { history: history.slice(0, -1), movedBy: 'user' });
  };

  lock = () => this.update({ locked: true, isTied: false }, { history: [] });
  unlock = () => this.update({ locked: false });
  setOptions = (options: Partial<OverlayOptions>) => this.update(options);

  /** A tied guide moves with the paper. Any other stays where it is, and is now tied. */
  seePaper = (corners: Quad) => {
    const { paper, isTied } = this.state.overlay;
    if (!paper || !isTied) this.update({ paper: corners, isTied: true });
    else if (!isEqual(paper, corners))
      this.moveAll(homographyBetween(paper, corners), { paper: corners });
  };

  /** Scales the guide as the usual lenses would. The next sight of the paper makes it exact. */
  changeLens = (lens: LensName) => {
    const factor = FOCAL_LENGTHS[lens] / FOCAL_LENGTHS[this.state.overlay.lens];
    this.moveAll(mapFrameToView({ ...FRAME_CENTRE, factor }, 1), { lens });
  };

  private moveAll(motion: Homography, changes: Partial<Overlay>) {
    const { overlay, history } = this.state;
    this.update(
      { ...movePose(overlay, motion), ...changes },
      { history: history.map(pose => movePose(pose, motion)), movedBy: 'paper' },
    );
  }

  private update(changes: Partial<Overlay>, more?: Partial<OverlayState>) {
    this.state = { ...this.state, ...more, overlay: { ...this.state.overlay, ...changes } };
    this.save(this.state.overlay);
    this.changes.notify();
  }
}
