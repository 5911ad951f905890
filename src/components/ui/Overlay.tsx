import { Portal } from '@gorhom/portal';
import { useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createThemedStyles, motion } from '@/theme';

import { DoubleTapGuard } from './DoubleTapGuard';
import { useRegisterOverlay } from './OverlayHost';

/** `progress` runs from 0 (closed) to 1 (open). */
type RenderContent = (progress: SharedValue<number>) => ReactNode;

interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  children: RenderContent;
}

/** The base of `Dialog` and `Sheet`. Its content is mounted on opening and unmounted once closed. */
export function Overlay({ isVisible, onClose, children }: OverlayProps) {
  // The last visible content stays during the exit transition, when its data may already be gone.
  const [renderContent, setRenderContent] = useState<RenderContent | null>(null);
  if (isVisible && renderContent !== children) setRenderContent(() => children);

  // Reopening during that transition must not reuse the old content's state.
  const [openCount, setOpenCount] = useState(0);
  const [wasVisible, setWasVisible] = useState(isVisible);
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) setOpenCount(openCount + 1);
  }

  if (!renderContent) return null;

  return (
    <OverlayLayer
      key={openCount}
      isVisible={isVisible}
      onClose={onClose}
      onExit={() => setRenderContent(null)}
    >
      {renderContent}
    </OverlayLayer>
  );
}

interface OverlayLayerProps extends OverlayProps {
  /** Called when the exit transition has ended. */
  onExit: () => void;
}

function OverlayLayer({ isVisible, onClose, onExit, children }: OverlayLayerProps) {
  const styles = useStyles();
  // The portal host does not key its children, so closing one layer would remount the next.
  const layerKey = useId();
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const handleExit = useEffectEvent(onExit);

  useRegisterOverlay(isVisible);
  useAndroidBack(isVisible, onClose);

  useEffect(() => {
    // The focused input is being covered or removed.
    Keyboard.dismiss();

    if (isVisible) {
      progress.set(
        withTiming(1, { duration: motion.standardMs, easing: Easing.out(Easing.cubic) }),
      );
      return;
    }
    progress.set(withTiming(0, { duration: motion.fastMs }));
    const timeoutId = setTimeout(() => handleExit(), motion.fastMs);
    return () => clearTimeout(timeoutId);
  }, [isVisible, progress]);

  return (
    <Portal>
      <View
        key={layerKey}
        aria-hidden={!isVisible}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[styles.layer, !isVisible && styles.exitingLayer]}
      >
        <Animated.View style={[styles.scrim, scrimStyle]} />
        {children(progress)}
        <DoubleTapGuard />
      </View>
    </Portal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  layer: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  // Takes the second tap of a double tap, which would otherwise reach the screen below.
  exitingLayer: { pointerEvents: 'box-only' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
}));
