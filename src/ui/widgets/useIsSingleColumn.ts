import { useScaledWindowWidth } from '../components';

/** In a narrower window, a half-width tile would break its words. */
const MIN_TWO_COLUMN_WIDTH = 295;

/** Whether the text size leaves room for only one widget per row. */
export function useIsSingleColumn(): boolean {
  return useScaledWindowWidth() < MIN_TWO_COLUMN_WIDTH;
}
