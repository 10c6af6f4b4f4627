import Ionicons from '@expo/vector-icons/Ionicons';
import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { FontDisplay, useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Overlays } from '@/components/common/Overlays';
import { COLUMN_WIDTH, FONTS, THEMES } from '@/constants/tokens';
import { ThemeContext } from '@/hooks/useColors';
import { GestureRoot } from './GestureRoot';

const swapped = (uri: number) => ({ uri, display: FontDisplay.SWAP });

const SOURCES = {
  [FONTS.regular]: swapped(Nunito_500Medium),
  [FONTS.bold]: swapped(Nunito_700Bold),
  [FONTS.heavy]: swapped(Nunito_800ExtraBold),
  ...Ionicons.font,
};

/** Whether text can be drawn. A browser draws at once, and swaps the font in when it arrives. */
function useAppFonts(): boolean {
  const [loaded, error] = useFonts(SOURCES);
  return loaded || error !== null || Platform.OS === 'web';
}

void SplashScreen.preventAutoHideAsync();

interface UiProviderProps {
  /** False keeps the splash screen up, such as while the session is being read. */
  ready?: boolean;
  children: ReactNode;
}

/** What both apps' screens stand on: fonts, safe areas, the centred column and the overlays. */
export function UiProvider({ ready = true, children }: UiProviderProps) {
  const shown = useAppFonts() && ready;
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  useEffect(() => {
    if (shown) SplashScreen.hide();
  }, [shown]);

  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <View className="flex-1 items-center bg-well">
          <View
            className="w-full flex-1 bg-page"
            style={{ maxWidth: COLUMN_WIDTH, boxShadow: `0 0 0 1px ${theme.line}` }}
          >
            {shown && (
              <ThemeContext value={theme}>
                <ErrorBoundary title="Sorry">{children}</ErrorBoundary>
                <Overlays />
              </ThemeContext>
            )}
          </View>
        </View>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
