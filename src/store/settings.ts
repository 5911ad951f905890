import { atom } from 'jotai';

import { resolveDefaultCurrency } from '@/domain/money/currencies';
import { isPriceRounded } from '@/domain/money/rescalePrice';
import type { Settings } from '@/domain/records';

import { createRequiredAtom } from './requiredAtom';
import { requireSavedChangesAtom } from './saveQueue';
import { repositoryAtom, servicesAtom } from './services';

/** Set by `startAppAtom`. */
export const settingsAtom = createRequiredAtom<Settings>('settingsAtom');

/** Stores the defaults at first launch, so that a later change of locale reinterprets no price. */
export const loadSettingsAtom = atom(null, async (get, set) => {
  const repository = get(repositoryAtom);
  let settings = await repository.loadSettings();
  if (!settings) {
    const currency = resolveDefaultCurrency(get(servicesAtom).locale.currencyCode);
    settings = { currency, snapToGrid: false };
    await repository.saveSettings(settings);
  }
  set(settingsAtom, settings);
});

export const setSnapToGridAtom = atom(null, async (get, set, snapToGrid: boolean) => {
  await get(repositoryAtom).saveSnapToGrid(snapToGrid);
  set(settingsAtom, { ...get(settingsAtom), snapToGrid });
});

/** Counts the prices on all boards, and those that a change to `toCurrency` would round. */
export const previewCurrencyChangeAtom = atom(null, async (get, set, toCurrency: string) => {
  await set(requireSavedChangesAtom);
  const prices = await get(repositoryAtom).listPrices();
  const fromCurrency = get(settingsAtom).currency;
  const roundedPrices = prices.filter((price) => isPriceRounded(price, fromCurrency, toCurrency));
  return { priceCount: prices.length, roundedCount: roundedPrices.length };
});

/** No board may be open: its document and history would keep the old minor units. */
export const changeCurrencyAtom = atom(null, async (get, set, currency: string) => {
  await set(requireSavedChangesAtom);
  await get(repositoryAtom).changeCurrency(currency);
  set(settingsAtom, { ...get(settingsAtom), currency });
});
