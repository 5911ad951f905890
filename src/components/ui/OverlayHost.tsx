import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  use,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

const SetOverlayCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/**
 * Draws a screen's dialogs and sheets above `children`. They are ordinary views, not native modals,
 * because iOS drops a modal that is presented while another one is being dismissed.
 */
export function OverlayHost({ children }: PropsWithChildren) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </SetOverlayCountContext>
  );
}

/** Hides the host's content from screen readers while `isVisible`. */
export function useRegisterOverlay(isVisible: boolean): void {
  const setOverlayCount = use(SetOverlayCountContext);
  if (!setOverlayCount) throw new Error('Dialog and Sheet must be rendered inside an OverlayHost');

  useEffect(() => {
    if (!isVisible) return;

    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, [isVisible, setOverlayCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
