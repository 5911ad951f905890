import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Provider as StoreProvider, useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useAutoSave } from '@/hooks/useAutoSave';
import { RootNavigator } from '@/navigation/RootNavigator';
import { StartupErrorScreen } from '@/screens/StartupErrorScreen';
import type { AppStore } from '@/store/services';
import { startAppAtom, startupStateAtom } from '@/store/startup';
import { fontAssets, ThemeProvider } from '@/theme';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  /** From `launchAppStore`. */
  store: AppStore;
  /** The screens that are open at launch. The default is the Boards list. */
  initialNavigationState?: InitialState;
}

export function App({ store, initialNavigationState }: AppProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StoreProvider store={store}>
            <ThemeProvider>
              <StatusBar style="auto" />
              <AppContent initialNavigationState={initialNavigationState} />
            </ThemeProvider>
          </StoreProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ initialNavigationState }: Pick<AppProps, 'initialNavigationState'>) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const startupState = useAtomValue(startupStateAtom);
  const startApp = useSetAtom(startAppAtom);
  // After a font error the app starts with the system font.
  const isReady = (areFontsLoaded || fontError !== null) && startupState.status !== 'loading';

  useAutoSave();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  if (startupState.status === 'failed') {
    return <StartupErrorScreen message={startupState.message} onRetry={startApp} />;
  }
  return <RootNavigator initialState={initialNavigationState} />;
}
