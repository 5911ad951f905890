import { useAtomValue } from 'jotai';

import { formatMoney } from '@/domain/money/formatMoney';
import { settingsAtom } from '@/store/settings';

import { useServices } from './useServices';

const NO_PRICE_TEXT = '—';

/** Returns the user's currency and locale, and a function that formats amounts in them. */
export function useMoneyFormat() {
  const { currency } = useAtomValue(settingsAtom);
  const { languageTag } = useServices().locale;

  function formatAmount(amountMinor: number | bigint | null): string {
    return amountMinor === null ? NO_PRICE_TEXT : formatMoney(amountMinor, currency, languageTag);
  }

  return { currency, languageTag, formatAmount };
}
