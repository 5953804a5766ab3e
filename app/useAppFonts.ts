import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Barlow_400Regular } from '@expo-google-fonts/barlow/400Regular';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { useFonts } from 'expo-font';

import { fontFamilies } from '@/constants/theme';

/** Returns true once the bundled fonts have loaded, or have failed and the system font applies. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, error] = useFonts({
    [fontFamilies.regular]: Barlow_400Regular,
    [fontFamilies.medium]: Barlow_500Medium,
    [fontFamilies.semibold]: Barlow_600SemiBold,
    [fontFamilies.bold]: Barlow_700Bold,
    ...MaterialCommunityIcons.font,
  });
  return areFontsLoaded || error !== null;
}
