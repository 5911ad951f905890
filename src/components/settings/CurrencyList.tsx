import { FlashList } from '@shopify/flash-list';
import { partition } from 'es-toolkit';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { searchCurrencies } from '@/domain/money/currencies';
import { contentColumn, spacing } from '@/theme';

import { CurrencyRow } from './CurrencyRow';
import { SearchIllustration } from '../illustrations/SearchIllustration';
import { EmptyState } from '../ui/EmptyState';

interface CurrencyListProps {
  query: string;
  selectedCode: string;
  onSelect: (code: string) => void;
}

/** The currencies that match `query`, with the selected one first. */
export function CurrencyList({ query, selectedCode, onSelect }: CurrencyListProps) {
  const insets = useSafeAreaInsets();
  const currencies = partition(searchCurrencies(query), ({ code }) => code === selectedCode).flat();

  if (currencies.length === 0) {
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
      data={currencies}
      keyExtractor={({ code }) => code}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      renderItem={({ item: currency }) => (
        <View style={contentColumn}>
          <CurrencyRow
            currency={currency}
            isSelected={currency.code === selectedCode}
            onSelect={onSelect}
          />
        </View>
      )}
    />
  );
}
