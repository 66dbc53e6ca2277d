import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../common/geometry';

/** A view's size once it has been laid out, and the handler to give its `onLayout`. */
export function useLayoutSize() {
  const [size, setSize] = useState<Size>();
  function onLayout({
    nativeEvent: {
      layout: { width, height },
    },
  }: LayoutChangeEvent) {
    // A screen under another one can measure as nothing.
    if (height > 0) setSize({ width, height });
  }
  return [size, onLayout] as const;
}
