import { useState, type PropsWithChildren } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createSheetStyle, createThemedStyles, motion, spacing } from '@/theme';

import { Overlay } from './Overlay';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;

interface SheetProps extends PropsWithChildren {
  isVisible: boolean;
  title?: string;
  /** Called for a tap outside, a downward swipe and the system's back action. */
  onClose: () => void;
}

/** A modal bottom sheet as tall as its content, which it pads and, when needed, scrolls. */
export function Sheet({ isVisible, title, onClose, children }: SheetProps) {
  return (
    <Overlay isVisible={isVisible} onClose={onClose}>
      {(progress) => (
        <SheetPanel title={title} progress={progress} onClose={onClose}>
          {children}
        </SheetPanel>
      )}
    </Overlay>
  );
}

interface SheetPanelProps extends Omit<SheetProps, 'isVisible'> {
  progress: SharedValue<number>;
}

function SheetPanel({ title, progress, onClose, children }: SheetPanelProps) {
  const styles = useStyles();
  useAnnouncement(title);
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = Math.round(contentHeight - viewportHeight) > 0;

  const dismissGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .enabled(!isScrollable)
    .activeOffsetY(spacing.md)
    .onUpdate(({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    })
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      'worklet';
      if (isCompleted && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY)) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0, { duration: motion.fastMs }));
      }
    });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: `${(1 - progress.get()) * 100}%` as const },
      { translateY: dragOffset.get() },
    ],
  }));

  return (
    <View style={[styles.container, { paddingTop: insets.top + spacing.xxl }]}>
      <Pressable
        role="button"
        aria-label="Close"
        onPress={() => onClose()}
        style={StyleSheet.absoluteFill}
      />
      <GestureDetector gesture={dismissGesture}>
        <Animated.View role="dialog" aria-label={title} style={[styles.panel, slideStyle]}>
          <SheetHandle />
          <ScrollView
            scrollEnabled={isScrollable}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.xxl) },
            ]}
          >
            {title !== undefined && (
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
            )}
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    ...createSheetStyle(theme),
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
  },
  content: { paddingTop: spacing.md, paddingHorizontal: spacing.xxl },
  title: { marginBottom: spacing.lg },
}));
