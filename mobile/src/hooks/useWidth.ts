import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and the `onLayout` that measures it. It is 0 at first, and keeps its value while the view is hidden. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)];
}
