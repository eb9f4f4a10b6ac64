import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import type { Size } from '../domain/imageGeometry';

/** Tracks the size of the view that receives `onLayout`. Until its first layout, it is a square as wide as the window. */
export function useViewSize(): { size: Size; onLayout: (event: LayoutChangeEvent) => void } {
  const { width } = useWindowDimensions();
  const [size, setSize] = useState({ width, height: width });
  return {
    size,
    onLayout({ nativeEvent: { layout } }) {
      // A hidden screen can report an empty layout.
      if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
    },
  };
}
