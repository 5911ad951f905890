import Info from 'lucide-react-native/icons/info';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatItemCount } from '@/domain/cart';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCartSummary } from '@/hooks/useCartSummary';
import { contentColumn, createSheetStyle, createThemedStyles, layout, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Approximate widths at the default text size: the caption, and a character of a full-size total. */
const CAPTION_WIDTH = 136;
const CHARACTER_WIDTH = 15;

export function CartTotal() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { itemCount, includedItemCount, formattedTotal } = useCartSummary();
  const { width, fontScale } = useWindowDimensions();
  const rowWidth = Math.min(width, layout.maxContentWidth) - 2 * spacing.xl;
  const isLongTotal =
    (CAPTION_WIDTH + formattedTotal.length * CHARACTER_WIDTH) * fontScale > rowWidth;
  useAnnouncement(`Grand total ${formattedTotal}`);

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <View accessible style={styles.summary}>
        <View>
          <Text variant="button" maxFontSizeMultiplier={layout.maxBarFontScale}>
            Grand total
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={layout.maxBarFontScale}
          >
            {includedItemCount} of {formatItemCount(itemCount)} included
          </Text>
        </View>
        <Text testID="grand-total" variant="amountLarge" style={isLongTotal && styles.longTotal}>
          {formattedTotal}
        </Text>
      </View>
      <View style={styles.note}>
        <Icon icon={Info} size={16} color="textSecondary" />
        <Text
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={layout.maxBarFontScale}
          style={styles.noteText}
        >
          Items with several labels are counted once.
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((theme) => ({
  panel: {
    ...contentColumn,
    ...createSheetStyle(theme),
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
    boxShadow: `0 0 0 1px ${theme.colors.border}, ${theme.shadows.sheet}`,
  },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  longTotal: { fontSize: 20, lineHeight: 28 },
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
}));
