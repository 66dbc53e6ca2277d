import type { Subject } from '../library/subjects';

/** The drawing of one figure on its way into a scene. A host and its guests also make one. */
export type SceneFigure = Subject & {
  /** How many times its usual size it is, when it was asked for as big, little or a baby. */
  sizeFactor: number;
  /** It lies, leaps or dances, so a seat must not bend it into sitting. */
  keepsPose: boolean;
  /** It has no action and no item, so its hands are free to hold on. */
  isIdle?: boolean;
  variant?: string;
};
