import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { Figtree_900Black } from '@expo-google-fonts/figtree/900Black';
import { useFonts } from 'expo-font';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useSessionState } from '@/src/store/accountStore';
import { usePalette, useScheme } from '@/src/theme';

/** Holds the splash until the first screen can be drawn, and adds what lies over every screen. */
export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  const [hasFonts, fontError] = useFonts({ Figtree_500Medium, Figtree_700Bold, Figtree_900Black });
  const isReady = useSessionState().restored && (hasFonts || fontError !== null);
  const { background } = usePalette();
  const dark = useScheme() === 'dark';

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider
        value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background } }}
      >
        {children}
        <ToastHost />
        <DialogHost />
        <StatusBar />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
