import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createThemedStyles, radius, spacing, useTheme } from '@/theme';

import { Text } from '../ui/Text';

const TITLE = 'Adding your image';

/** A card centred over its parent. Touches pass through, so the screen stays usable. */
export function ImportProgress() {
  const { colors } = useTheme();
  const styles = useStyles();
  useAnnouncement(TITLE);

  return (
    <View style={styles.overlay}>
      <View accessible role="progressbar" aria-label={TITLE} style={styles.card}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} style={styles.spinner} />
        <Text variant="heading" style={styles.text}>
          {TITLE}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.text}>
          Large images take a few seconds.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  card: {
    gap: spacing.xs,
    padding: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  spinner: { marginBottom: spacing.md },
  text: { textAlign: 'center' },
}));
