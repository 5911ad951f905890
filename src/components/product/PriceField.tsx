import { attempt } from 'es-toolkit';
import { useController, type Control } from 'react-hook-form';

import { formatPriceInput, getCurrencySign } from '@/domain/money/formatMoney';
import { parsePrice } from '@/domain/money/parsePrice';
import type { ProductFormValues } from '@/domain/product/productForm';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';

import { TextField, type TextFieldProps } from '../ui/TextField';

interface PriceFieldProps extends Omit<TextFieldProps, 'label'> {
  control: Control<ProductFormValues>;
}

export function PriceField({ control, ...textFieldProps }: PriceFieldProps) {
  const { currency, languageTag } = useMoneyFormat();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'price' });

  /** Shows how the price was read. Invalid text stays as typed, for the schema to report. */
  function reformatPrice() {
    const [parseError, priceMinor] = attempt(() => parsePrice(value, currency, languageTag));
    if (!parseError) onChange(formatPriceInput(priceMinor, currency, languageTag));
  }

  return (
    <TextField
      ref={ref}
      label="Price"
      prefix={getCurrencySign(currency, languageTag)}
      inputMode="decimal"
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={reformatPrice}
      {...textFieldProps}
    />
  );
}
