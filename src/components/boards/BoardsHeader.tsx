import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBoardGridLayout } from '@/hooks/useBoardGridLayout';
import { layout, spacing } from '@/theme';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

export function BoardsHeader({ action }: { action: ReactNode }) {
  const navigation = useNavigation();
  const { pageInset } = useBoardGridLayout();

  return (
    <View style={[styles.header, { paddingHorizontal: pageInset }]}>
      <View style={styles.titles}>
        <Text variant="overline" color="primary" maxFontSizeMultiplier={layout.maxBarFontScale}>
          Planstead
        </Text>
        <Text role="heading" variant="display">
          Your boards
        </Text>
      </View>
      {action}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
        style={styles.settingsButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.md,
    paddingTop: spacing.xl,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1, gap: spacing.xs, paddingBottom: spacing.xs },
  // Aligns the icon, rather than its touch target, with the edge of the cards.
  settingsButton: { marginRight: -10 },
});
