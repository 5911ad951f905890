import { useAtomValue } from 'jotai';

import { cartAtom } from '@/store/cart';

import { useMoneyFormat } from './useMoneyFormat';

export function useCartSummary() {
  const { itemCount, includedItemCount, grandTotalMinor } = useAtomValue(cartAtom);
  const { formatAmount } = useMoneyFormat();
  return { itemCount, includedItemCount, formattedTotal: formatAmount(grandTotalMinor) };
}
