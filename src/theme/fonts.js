import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';

const FONT_SOURCES = {
  'Manrope-Light': require('../../assets/fonts/Manrope-Light.ttf'),
  'Manrope-Medium': require('../../assets/fonts/Manrope-Medium.ttf'),
  'Manrope-SemiBold': require('../../assets/fonts/Manrope-SemiBold.ttf'),
  'Manrope-Bold': require('../../assets/fonts/Manrope-Bold.ttf'),
  ...Feather.font,
};

/** Load the fonts. Return true once loading has settled; a failure falls back to system fonts. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  return isLoaded || Boolean(error);
}
