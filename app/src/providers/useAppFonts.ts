import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { FontDisplay, useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { FONTS } from '@/constants/tokens';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

const SOURCES = {
  [FONTS.regular]: swapped(Nunito_500Medium),
  [FONTS.bold]: swapped(Nunito_700Bold),
  [FONTS.heavy]: swapped(Nunito_800ExtraBold),
  ...Ionicons.font,
};

/** Whether text can be drawn. A browser draws at once, and swaps the font in when it arrives. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(SOURCES);
  return loaded || error !== null || Platform.OS === 'web';
}
