import { FlashList } from '@shopify/flash-list';
import { difference, uniq } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  getCurrency,
  resolveDefaultCurrency,
  searchCurrencies,
  type Currency,
} from '@/domain/money/currencies';
import { useServices } from '@/hooks/useServices';
import { contentColumn, spacing } from '@/theme';

import { SearchIllustration } from '../illustrations/SearchIllustration';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { CurrencyRow } from './CurrencyRow';

const COMMON_CODES = ['USD', 'EUR', 'GBP', 'JPY'];

/** A string is a section title. */
type ListItem = Currency | string;

function createListItems(query: string, suggestedCodes: readonly string[]): ListItem[] {
  const matches = searchCurrencies(query);
  if (query.trim() !== '') return matches;

  const suggestions = uniq(suggestedCodes).map(getCurrency);
  return ['Suggested', ...suggestions, 'Other currencies', ...difference(matches, suggestions)];
}

interface CurrencyListProps {
  query: string;
  selectedCode: string;
  onSelect: (code: string) => void;
}

export function CurrencyList({ query, selectedCode, onSelect }: CurrencyListProps) {
  const insets = useSafeAreaInsets();
  const localCode = resolveDefaultCurrency(useServices().locale.currencyCode);
  const items = createListItems(query, [selectedCode, localCode, ...COMMON_CODES]);

  if (items.length === 0) {
    return (
      <EmptyState
        illustration={<SearchIllustration width={180} />}
        title="No currency found"
        message="Try a country, a name such as Euro, or a code such as EUR."
      />
    );
  }

  return (
    <FlashList
      // Each query starts at the top of its results.
      key={query}
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.code)}
      getItemType={(item) => typeof item}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      renderItem={({ item }) => (
        <View style={contentColumn}>
          {typeof item === 'string' ? (
            <Text role="heading" variant="heading" style={styles.sectionTitle}>
              {item}
            </Text>
          ) : (
            <CurrencyRow
              currency={item}
              isSelected={item.code === selectedCode}
              onSelect={onSelect}
            />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  sectionTitle: {
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.xxl,
  },
});
