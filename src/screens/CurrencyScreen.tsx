import { useAtomValue } from 'jotai';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { CurrencyChangeDialog } from '@/components/settings/CurrencyChangeDialog';
import { CurrencyList } from '@/components/settings/CurrencyList';
import { SearchField } from '@/components/settings/SearchField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useCurrencyChange } from '@/hooks/useCurrencyChange';
import { settingsAtom } from '@/store/settings';
import { contentColumn, spacing } from '@/theme';

export function CurrencyScreen() {
  const { currency } = useAtomValue(settingsAtom);
  const [query, setQuery] = useState('');
  const closeScreen = useCloseScreen();
  const { pendingChange, selectCurrency, confirmChange, cancelChange } =
    useCurrencyChange(closeScreen);

  return (
    <Screen>
      <ScreenHeader title="Currency" />
      <View style={styles.search}>
        <SearchField
          label="Search currencies"
          placeholder="Name, code or country"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.results}>
        <CurrencyList query={query} selectedCode={currency} onSelect={selectCurrency} />
      </KeyboardAvoidingView>
      <CurrencyChangeDialog
        currentCode={currency}
        change={pendingChange}
        onConfirm={confirmChange}
        onClose={cancelChange}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { ...contentColumn, paddingBottom: spacing.md, paddingHorizontal: spacing.lg },
  results: { flex: 1 },
});
