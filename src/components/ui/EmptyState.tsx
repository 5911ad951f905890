import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

import { Text } from './Text';

/** In a shorter landscape window the illustration goes beside the text. */
const MIN_STACKED_WINDOW_HEIGHT = 500;

interface EmptyStateProps {
  illustration: ReactNode;
  title: string;
  message?: string;
  action?: ReactNode;
}

/** Fills the rest of a screen that has no content or failed to load, and scrolls when needed. */
export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isSideBySide = width > height && height < MIN_STACKED_WINDOW_HEIGHT;

  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isSideBySide && styles.sideBySide,
        // The extra padding lifts the content to the optical centre of the screen.
        { paddingBottom: insets.bottom + height * 0.08 },
      ]}
    >
      {illustration}
      <View style={styles.body}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" style={styles.text}>
            {message}
          </Text>
        )}
        {action !== undefined && <View style={styles.action}>{action}</View>}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
  sideBySide: { flexDirection: 'row', gap: spacing.xxxl },
  body: { flexShrink: 1, width: '100%', maxWidth: 320, gap: spacing.sm },
  text: { textAlign: 'center' },
  action: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
});
