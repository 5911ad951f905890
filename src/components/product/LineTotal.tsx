import { StyleSheet } from 'react-native';

import { calculateLineTotal } from '@/domain/cart';
import type { Product } from '@/domain/records';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { fontFamilies } from '@/theme';

import { Text } from '../ui/Text';

/** Price × quantity, struck through while the product is excluded from the total. */
export function LineTotal({ product }: { product: Product }) {
  const { formatAmount } = useMoneyFormat();
  const totalMinor = calculateLineTotal(product);

  return (
    <Text
      variant="amount"
      color={product.includeInTotal ? 'text' : 'textSecondary'}
      style={!product.includeInTotal && totalMinor !== null && styles.excluded}
    >
      {formatAmount(totalMinor)}
    </Text>
  );
}

const styles = StyleSheet.create({
  excluded: { fontFamily: fontFamilies.regular, textDecorationLine: 'line-through' },
});
