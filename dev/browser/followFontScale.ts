import { Dimensions } from 'react-native';

/**
 * react-native-web always reports a `fontScale` of 1. The screenshot tests set `data-font-scale` on the root
 * element, and this listener, which runs before those of the components, reports it as a phone would.
 */
export function followFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
