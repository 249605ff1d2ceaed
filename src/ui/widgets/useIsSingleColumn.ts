import { useWindowDimensions } from 'react-native';

/** At the regular text size. In a narrower window, a half-width tile would break its words. */
const MIN_TWO_COLUMN_WIDTH = 295;

/** Whether the text size leaves room for only one widget per row. */
export function useIsSingleColumn(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < MIN_TWO_COLUMN_WIDTH * fontScale;
}
