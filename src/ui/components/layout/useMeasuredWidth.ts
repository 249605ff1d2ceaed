import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** The width of the view that receives `onLayout`. It is 0 until the first layout. */
export function useMeasuredWidth(): { width: number; onLayout: (event: LayoutChangeEvent) => void } {
  const [width, setWidth] = useState(0);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A view on a hidden screen can measure 0. Keeping its width avoids a flash when the screen returns.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  };
  return { width, onLayout };
}
