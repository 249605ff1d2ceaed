import { useWindowDimensions } from 'react-native';

/** The width of a window that holds as much text at the regular size as this one does at the user's size. */
export function useScaledWindowWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
