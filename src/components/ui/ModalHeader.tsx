import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { contentColumn, layout, spacing } from '@/theme';

import { HeaderTitle } from './HeaderTitle';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

interface ModalHeaderProps {
  title: string;
  /** The caption of the button that leaves the screen. */
  closeLabel: string;
  action: ReactNode;
}

export function ModalHeader({ title, closeLabel, action }: ModalHeaderProps) {
  const closeScreen = useCloseScreen();

  return (
    <View style={styles.header}>
      <SpringPressable onPress={closeScreen} style={styles.side}>
        <Text
          variant="bodyLarge"
          color="textSecondary"
          maxFontSizeMultiplier={layout.maxBarFontScale}
        >
          {closeLabel}
        </Text>
      </SpringPressable>
      <HeaderTitle style={styles.title}>{title}</HeaderTitle>
      <View style={styles.side}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  // Equal sides keep the title centred.
  side: { justifyContent: 'center', minWidth: 68, minHeight: layout.minTouchTarget },
  title: { flex: 1, textAlign: 'center' },
});
