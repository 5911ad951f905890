import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/OverlayHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { CrashScreen } from '@/screens/CrashScreen';

/**
 * Wraps every screen. An iOS modal is outside the root view and has different insets, so each
 * screen has its own gesture root, safe area, overlays and toasts.
 */
export function ScreenLayout({ children }: PropsWithChildren) {
  const isFocused = useIsFocused();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ErrorBoundary FallbackComponent={CrashScreen}>
          <OverlayHost>{children}</OverlayHost>
        </ErrorBoundary>
        {isFocused && <ToastHost />}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
