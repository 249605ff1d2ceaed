import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { useFonts } from 'expo-font';

import { fontFamilies } from './typography';

/** Loads the bundled fonts. Returns true after a load error too, so that the app starts with the system font. */
export function useThemeFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.regular]: IBMPlexSans_400Regular,
    [fontFamilies.medium]: IBMPlexSans_500Medium,
    [fontFamilies.semiBold]: IBMPlexSans_600SemiBold,
  });
  return isLoaded || error !== null;
}
