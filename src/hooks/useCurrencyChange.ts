import { useStore } from 'jotai';
import { useState } from 'react';

import { reportFailure } from '@/services/toasts';
import { changeCurrencyAtom, previewCurrencyChangeAtom, settingsAtom } from '@/store/settings';

import { useExclusiveTask } from './useExclusiveTask';

const FAILURE_MESSAGE = "Couldn't change the currency. Try again.";

export interface PendingCurrencyChange {
  readonly code: string;
  readonly roundedCount: number;
}

/** Changes the currency, after a confirmation if any price exists, then calls `onComplete`. */
export function useCurrencyChange(onComplete: () => void) {
  const store = useStore();
  const [pendingChange, setPendingChange] = useState<PendingCurrencyChange | null>(null);

  async function applyChange(code: string) {
    await store.set(changeCurrencyAtom, code);
    onComplete();
  }

  async function requestChange(code: string) {
    if (code === store.get(settingsAtom).currency) return onComplete();

    const { priceCount, roundedCount } = await store.set(previewCurrencyChangeAtom, code);
    if (priceCount === 0) await applyChange(code);
    else setPendingChange({ code, roundedCount });
  }

  const { runTask: selectCurrency } = useExclusiveTask((code: string) =>
    reportFailure(requestChange(code), FAILURE_MESSAGE),
  );

  function confirmChange() {
    if (pendingChange) void reportFailure(applyChange(pendingChange.code), FAILURE_MESSAGE);
    setPendingChange(null);
  }

  return {
    pendingChange,
    selectCurrency,
    confirmChange,
    cancelChange: () => setPendingChange(null),
  };
}
