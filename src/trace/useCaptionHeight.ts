import { useWindowDimensions } from 'react-native';
import { clamp } from '../../common/geometry';
import { useContentSize } from '../../hooks/useContentSize';
import type { Drawing } from '../session/useDrawing';

// Lengths are in points, for a caption's small type.
/** An average letter, with its share of the room that wrapping wastes. */
const LETTER_WIDTH = 7.4;
const LINE_HEIGHT = 19;
/** The bird, the pause button and the gaps beside them. */
const BESIDE_WORDS = 120;
const MIN_HEIGHT = 64;
/** The camera needs the rest. Words that are longer still, such as an answer, scroll. */
const MAX_SHARE_OF_SCREEN = 0.22;

/** Room for the longest thing that this guide says. */
export function useCaptionHeight({ guide, playback }: Drawing) {
  const { width, screenHeight } = useContentSize();
  const { fontScale } = useWindowDimensions();
  const cues = guide.steps.flatMap(step => step.cues ?? []);
  const texts = [
    playback.closingText,
    ...guide.steps.map(step => step.instruction),
    ...cues.map(cue => cue.text),
  ];
  const letters = Math.max(...texts.map(text => text.length));
  const lines = Math.ceil((letters * LETTER_WIDTH * fontScale) / (width - BESIDE_WORDS));
  return clamp(lines * LINE_HEIGHT * fontScale, MIN_HEIGHT, screenHeight * MAX_SHARE_OF_SCREEN);
}
