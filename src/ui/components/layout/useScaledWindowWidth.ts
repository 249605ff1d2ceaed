import { useWindowDimensions } from 'react-native';

/** Below the narrowest phone, so only enlarged text reaches it. */
const MIN_REGULAR_WIDTH = 310;

/** The width of a window that holds as much text at the regular size as this one does at the user's size. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}

/** Whether enlarged text leaves too little room for a row's regular layout. */
export function useIsNarrowWindow(): boolean {
  return useScaledWindowWidth() < MIN_REGULAR_WIDTH;
}
