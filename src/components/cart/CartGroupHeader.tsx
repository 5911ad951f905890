import { StyleSheet, View } from 'react-native';

import type { CartGroup } from '@/domain/cart';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { spacing, useTheme } from '@/theme';

import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';

export function CartGroupHeader({ group }: { group: CartGroup }) {
  const { colors } = useTheme();
  const { formatAmount } = useMoneyFormat();
  const name = group.label?.name ?? 'Unlabelled';
  const subtotal = formatAmount(group.subtotalMinor);

  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, subtotal ${subtotal}`}
      style={styles.header}
    >
      <View style={styles.label}>
        <ColorDot color={group.label?.color ?? colors.inputBorder} />
        <Text variant="heading" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
      </View>
      <Text variant="amount" style={styles.subtotal}>
        {subtotal}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  label: {
    flexDirection: 'row',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 120,
    alignItems: 'center',
    gap: spacing.sm,
  },
  // Truncated text is clipped to its line, which the font's descenders exceed.
  name: { flex: 1, paddingBottom: 2 },
  subtotal: { marginLeft: 'auto' },
});
