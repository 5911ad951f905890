import { getMinorUnitScale } from '@/domain/money/currencies';
import { formatMoney } from '@/domain/money/formatMoney';
import type { PendingCurrencyChange } from '@/hooks/useCurrencyChange';
import { useServices } from '@/hooks/useServices';

import { ConfirmDialog } from '../ui/ConfirmDialog';

const EXAMPLE_PRICE_MAJOR = 100;

interface CurrencyChangeDialogProps {
  currentCode: string;
  /** `null` closes the dialog. */
  change: PendingCurrencyChange | null;
  onConfirm: () => void;
  onClose: () => void;
}

export function CurrencyChangeDialog({
  currentCode,
  change,
  onConfirm,
  onClose,
}: CurrencyChangeDialogProps) {
  const { locale } = useServices();

  return (
    <ConfirmDialog
      isVisible={change !== null}
      title={change ? `Change to ${change.code}?` : ''}
      message={change ? describeChange(change, currentCode, locale.languageTag) : ''}
      confirmLabel="Change"
      onConfirm={onConfirm}
      onClose={onClose}
    />
  );
}

function describeChange(change: PendingCurrencyChange, currentCode: string, languageTag: string) {
  const formatExample = (code: string) =>
    formatMoney(EXAMPLE_PRICE_MAJOR * getMinorUnitScale(code), code, languageTag);
  const example = `${formatExample(currentCode)} becomes ${formatExample(change.code)}`;

  return `No exchange rate is applied: on every board, ${example}.\n\n${describeRounding(change)}`;
}

function describeRounding({ code, roundedCount }: PendingCurrencyChange) {
  if (roundedCount === 0) return 'No prices will be rounded.';

  const prices = roundedCount === 1 ? '1 price' : `${roundedCount} prices`;
  return `${prices} will be rounded, because ${code} has fewer decimal places. Rounding can't be undone.`;
}
