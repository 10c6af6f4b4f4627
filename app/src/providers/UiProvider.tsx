import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Overlays } from '@/components/common/Overlays';
import { COLUMN_WIDTH, THEMES } from '@/constants/tokens';
import { ThemeContext } from '@/hooks/useColors';
import { GestureRoot } from './GestureRoot';
import { useAppFonts } from './useAppFonts';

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
