import { createRequiredContext } from './createRequiredContext';

/** Lasts until the function that it gives is called. */
type Hold = () => () => void;

type FloatingLayer = {
  /** Darkens the status bar, dialogs and crayon box, to match a live camera. */
  darken: Hold;
  /** Hides the screens from screen readers while a dialog covers them. */
  cover: Hold;
};

export const [FloatingLayerContext, useFloatingLayer] =
  createRequiredContext<FloatingLayer>('floating layer');
