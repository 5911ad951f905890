import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, radius, spacing } from '@/theme';

import { Overlay } from './Overlay';
import { Text } from './Text';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  title: string;
  /** Called for the system's back action. A tap outside is ignored, so typed text is not lost. */
  onClose: () => void;
}

/** A centred panel that stays above the keyboard. End its content with `DialogActions`. */
export function Dialog({ isVisible, title, onClose, children }: DialogProps) {
  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      {(progress) => (
        <DialogPanel title={title} progress={progress}>
          {children}
        </DialogPanel>
      )}
    </Overlay>
  );
}

interface DialogPanelProps extends PropsWithChildren {
  title: string;
  progress: SharedValue<number>;
}

function DialogPanel({ title, progress, children }: DialogPanelProps) {
  const styles = useStyles();
  useAnnouncement(title);
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  // Negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();

  const containerStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.get()),
    opacity: progress.get(),
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.95, 1]) }],
  }));

  return (
    <Animated.View style={[styles.container, { paddingTop: topInset }, containerStyle]}>
      <View role="dialog" aria-modal aria-label={title} style={styles.panel}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    marginVertical: spacing.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.lg, padding: spacing.xxl },
}));
