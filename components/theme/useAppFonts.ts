import { SpaceGrotesk_500Medium } from '@expo-google-fonts/space-grotesk/500Medium';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { FONT } from '@/constants/tokens';
import { logFailure } from '@/device/log';

const FONTS = { [FONT.medium]: SpaceGrotesk_500Medium, [FONT.bold]: SpaceGrotesk_700Bold, ...Ionicons.font };

/** Loads the fonts, and tells whether text can be drawn. A browser redraws it when a font arrives. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(FONTS);
  useEffect(() => {
    if (error) logFailure('load the fonts', error);
  }, [error]);
  return Platform.OS === 'web' || loaded || error !== null;
}
