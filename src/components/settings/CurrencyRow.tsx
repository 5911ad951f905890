import Check from 'lucide-react-native/icons/check';
import { useWindowDimensions, View } from 'react-native';

import type { Currency } from '@/domain/money/currencies';
import { getCurrencySign } from '@/domain/money/formatMoney';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles, radius, spacing } from '@/theme';

import { Icon } from '../ui/Icon';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

/** Fits the widest code at the default text size, so that the names line up. */
const CODE_TILE_WIDTH = 52;

interface CurrencyRowProps {
  currency: Currency;
  isSelected: boolean;
  onSelect: (code: string) => void;
}

export function CurrencyRow({ currency: { code, name }, isSelected, onSelect }: CurrencyRowProps) {
  const styles = useStyles();
  const { locale } = useServices();
  const tileSize = { minWidth: CODE_TILE_WIDTH * useWindowDimensions().fontScale };
  const sign = getCurrencySign(code, locale.languageTag);

  return (
    <SpringPressable
      role="radio"
      aria-label={`${name}, ${code}`}
      aria-checked={isSelected}
      pressedScale={0.98}
      onPress={() => onSelect(code)}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      <View style={[styles.codeTile, tileSize, isSelected && styles.selectedCodeTile]}>
        <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {code}
        </Text>
      </View>
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {name}
      </Text>
      {isSelected && <Icon icon={Check} color="primary" />}
      {!isSelected && sign !== code && <Text color="textSecondary">{sign}</Text>}
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    padding: spacing.sm,
    paddingRight: spacing.md,
    borderRadius: radius.card,
  },
  selectedRow: { backgroundColor: colors.primaryMuted },
  codeTile: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: spacing.sm,
    borderRadius: 10,
    backgroundColor: colors.surfaceMuted,
  },
  selectedCodeTile: { backgroundColor: colors.primary },
  name: { flex: 1 },
}));
