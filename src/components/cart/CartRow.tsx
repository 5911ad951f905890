import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { CartLine } from '@/domain/cart';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { createThemedStyles, layout, radius, spacing } from '@/theme';

import { IncludeToggle } from '../product/IncludeToggle';
import { LineTotal } from '../product/LineTotal';
import { ProductImage } from '../product/ProductImage';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

const IMAGE_SIZE = 60;
/** At the default text size. With less room, the text moves below the image. */
const MIN_TEXT_WIDTH = 140;
/** At the default text size. With less room, the amount moves below the name. */
const MIN_NAME_WIDTH = 80;

interface CartRowProps extends CartLine {
  /** The rows of a group are separate list cells that together draw one card. */
  isFirst: boolean;
  isLast: boolean;
}

/** Memoised, because the list calls `renderItem` for every visible cell when one product changes. */
export const CartRow = memo(function CartRow({
  elementId,
  product,
  isFirst,
  isLast,
}: CartRowProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatAmount } = useMoneyFormat();
  const { fontScale } = useWindowDimensions();

  return (
    <View
      testID="cart-row"
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <SpringPressable
        pressedScale={1}
        onPress={() => navigation.navigate('ProductForm', { elementId, mode: 'view' })}
        style={styles.content}
      >
        <View style={!product.includeInTotal && styles.excludedImage}>
          <ProductImage
            imagePath={product.imagePath}
            symbolId={product.symbolId}
            height={IMAGE_SIZE}
          />
        </View>
        <View style={[styles.flexible, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <View style={styles.headline}>
            <Text
              variant="bodyStrong"
              color={product.includeInTotal ? 'text' : 'textSecondary'}
              numberOfLines={1}
              style={[styles.flexible, { flexBasis: MIN_NAME_WIDTH * fontScale }]}
            >
              {product.name}
            </Text>
            <LineTotal product={product} />
          </View>
          <View style={styles.details}>
            {product.brand !== null && (
              <Text variant="caption" color="textSecondary" numberOfLines={1}>
                {product.brand}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {formatAmount(product.priceMinor)} ×&nbsp;{product.quantity}
            </Text>
          </View>
        </View>
      </SpringPressable>
      {/* Outside the button, whose children a screen reader cannot reach separately. */}
      <View style={styles.toggle}>
        <IncludeToggle elementId={elementId} product={product} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  content: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, padding: spacing.md },
  excludedImage: { opacity: 0.5 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  headline: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  details: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingRight: layout.minTouchTarget + spacing.sm,
  },
  toggle: { position: 'absolute', right: spacing.md, bottom: spacing.xs },
}));
