import { useWindowDimensions } from 'react-native';
import { SPACE, WIDEST_COLUMN } from '../constants/theme';

const NARROW_SCREEN = 370;
const SHORT_SCREEN = 700;

/** The room that a screen's content has between its gutters. */
export function useContentSize() {
  const { width, height } = useWindowDimensions();
  return {
    width: Math.min(width, WIDEST_COLUMN) - 2 * SPACE.l,
    screenHeight: height,
    isNarrow: width < NARROW_SCREEN,
    isShort: height < SHORT_SCREEN,
  };
}
