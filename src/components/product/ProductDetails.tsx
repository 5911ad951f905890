import { useAtomValue } from 'jotai';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CartLine } from '@/domain/cart';
import { listProductLabels } from '@/domain/labels';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { labelsAtom } from '@/store/openBoard';
import { contentColumn, createThemedStyles, radius, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { ColorDot } from '../ui/ColorDot';
import { Text } from '../ui/Text';
import { IncludeToggle } from './IncludeToggle';
import { LineTotal } from './LineTotal';
import { ProductImage } from './ProductImage';
import { ProductLink } from './ProductLink';

const IMAGE_TO_WINDOW_HEIGHT_RATIO = 0.33;
const MIN_IMAGE_HEIGHT = 190;

export function ProductDetails({ elementId, product }: CartLine) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { formatAmount } = useMoneyFormat();
  const labels = listProductLabels(useAtomValue(labelsAtom), product);

  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
    >
      <ProductImage
        imagePath={product.imagePath}
        symbolId={product.symbolId}
        width="100%"
        height={Math.max(windowHeight * IMAGE_TO_WINDOW_HEIGHT_RATIO, MIN_IMAGE_HEIGHT)}
        borderRadius={radius.sheet}
      />
      <View style={styles.summary}>
        <Text role="heading" variant="title" selectable>
          {product.name}
        </Text>
        {product.brand !== null && (
          <Text variant="bodyLarge" color="textSecondary" selectable>
            {product.brand}
          </Text>
        )}
        {product.priceMinor !== null && (
          <Text variant="amountLarge">
            {formatAmount(product.priceMinor)}
            {product.quantity > 1 && <Text color="textSecondary"> each</Text>}
          </Text>
        )}
      </View>
      {labels.length > 0 && (
        <View style={styles.labels}>
          {labels.map(({ id, name, color }) => (
            <View key={id} style={styles.label}>
              <ColorDot color={color} />
              <Text variant="label" numberOfLines={1} style={styles.labelName}>
                {name}
              </Text>
            </View>
          ))}
        </View>
      )}
      <Card>
        <View style={styles.row}>
          <Text>Quantity</Text>
          <Text variant="amount">{product.quantity}</Text>
        </View>
        <View style={[styles.row, styles.dividedRow]}>
          <Text>Line total</Text>
          <LineTotal product={product} />
        </View>
        <View style={[styles.row, styles.dividedRow]}>
          <Text>Include in total</Text>
          <IncludeToggle elementId={elementId} product={product} />
        </View>
      </Card>
      {product.url !== null && <ProductLink url={product.url} />}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    ...contentColumn,
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
  summary: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  labelName: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
  },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
