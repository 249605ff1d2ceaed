import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives `onLayout`. It is 0 until the first layout. */
export function useMeasuredWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  return { width, onLayout: (event) => setWidth(event.nativeEvent.layout.width) };
}
