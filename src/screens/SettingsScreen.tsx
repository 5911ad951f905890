import Constants from 'expo-constants';
import { useAtomValue, useSetAtom } from 'jotai';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Coins from 'lucide-react-native/icons/coins';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SettingsCard } from '@/components/settings/SettingsCard';
import { SettingsSection } from '@/components/settings/SettingsSection';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SpringPressable } from '@/components/ui/SpringPressable';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { getCurrency } from '@/domain/money/currencies';
import type { ScreenProps } from '@/navigation/types';
import { reportFailure } from '@/services/toasts';
import { setSnapToGridAtom, settingsAtom } from '@/store/settings';
import { contentColumn, spacing } from '@/theme';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const insets = useSafeAreaInsets();
  const { currency, snapToGrid } = useAtomValue(settingsAtom);
  const setSnapToGrid = useSetAtom(setSnapToGridAtom);
  const currencyText = `${getCurrency(currency).name} (${currency})`;

  function handleSnapChange(value: boolean) {
    void reportFailure(setSnapToGrid(value), "Couldn't save this setting. Try again.");
  }

  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xxl }]}
      >
        <SettingsSection title="Prices">
          <SpringPressable
            aria-label={`Currency, ${currencyText}`}
            pressedScale={0.98}
            onPress={() => navigation.navigate('Currency')}
          >
            <SettingsCard
              icon={Coins}
              title="Currency"
              description={currencyText}
              accessory={<Icon icon={ChevronRight} color="textSecondary" />}
            />
          </SpringPressable>
        </SettingsSection>
        <SettingsSection title="Board">
          <SettingsCard
            icon={Grid3x3}
            title="Snap to grid"
            description="Lines things up as you move them."
            accessory={
              <Toggle label="Snap to grid" value={snapToGrid} onValueChange={handleSnapChange} />
            }
          />
        </SettingsSection>
        <SettingsSection title="Your data">
          <SettingsCard
            icon={ShieldCheck}
            title="Stays on this device"
            description="There is no account, and Planstead never uploads your boards or photos."
          />
        </SettingsSection>
        <View style={styles.footer}>
          <Text variant="overline" color="primary">
            Planstead
          </Text>
          <Text variant="caption" color="textSecondary">
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.xxl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  footer: { alignItems: 'center', gap: 2, marginTop: 'auto' },
});
