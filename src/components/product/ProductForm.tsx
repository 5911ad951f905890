import { yupResolver } from '@hookform/resolvers/yup';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  convertFormValuesToInput,
  resolveSymbolId,
  type ProductFormValues,
  type ProductInput,
} from '@/domain/product/productForm';
import { createProductSchema } from '@/domain/schemas/product';
import { useImageImport } from '@/hooks/useImageImport';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import { showToast } from '@/services/toasts';
import { spacing } from '@/theme';

import { FormScreen } from '../ui/FormScreen';
import { FormTextField } from '../ui/FormTextField';
import { LabelsField } from './LabelsField';
import { PhotoField } from './PhotoField';
import { PriceField } from './PriceField';
import { QuantityField } from './QuantityField';
import { SymbolPicker } from './SymbolPicker';

/** Fits the longest price at the default text size. With less room, the quantity wraps below. */
const MIN_PRICE_WIDTH = 176;

interface ProductFormProps {
  isNew: boolean;
  defaultValues: ProductFormValues;
  onSave: (input: ProductInput) => void;
}

export function ProductForm({ isNew, defaultValues, onSave }: ProductFormProps) {
  const { currency, languageTag } = useMoneyFormat();
  const { fontScale } = useWindowDimensions();
  const imageImport = useImageImport();
  const { control, handleSubmit, setFocus, trigger } = useForm({
    defaultValues,
    resolver: yupResolver(createProductSchema(currency, languageTag)),
  });
  const { isDirty, errors } = useFormState({ control });
  const { field: pickedSymbol } = useController({ control, name: 'symbolId' });
  const symbolId = useWatch({ control, compute: resolveSymbolId });
  const imagePath = useWatch({ control, name: 'imagePath' });

  const submitForm = handleSubmit((values) => {
    if (imageImport.isProcessing) showToast('Your photo is still being added');
    else onSave(convertFormValuesToInput(values, currency, languageTag));
  });

  async function handleSave() {
    // Focusing the first invalid field scrolls to it, but only if it is not focused already.
    Keyboard.dismiss();
    await submitForm();
  }

  function getNextKeyProps(nextField: keyof ProductFormValues) {
    const onSubmitEditing = () => setFocus(nextField);
    return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing } as const;
  }

  return (
    <FormScreen title={isNew ? 'New item' : 'Edit item'} isDirty={isDirty} onSave={handleSave}>
      <PhotoField control={control} symbolId={symbolId} imageImport={imageImport} />
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Sofa, fridge, desk lamp…"
        autoFocus={isNew}
        {...getNextKeyProps('brand')}
      />
      <FormTextField
        control={control}
        name="brand"
        label="Brand"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        {...getNextKeyProps('price')}
      />
      <View style={styles.amounts}>
        <PriceField
          control={control}
          placeholder="Optional"
          containerStyle={[styles.price, { flexBasis: MIN_PRICE_WIDTH * fontScale }]}
          {...getNextKeyProps('quantity')}
        />
        <QuantityField
          control={control}
          containerStyle={styles.quantity}
          {...getNextKeyProps('link')}
        />
      </View>
      <FormTextField
        control={control}
        name="link"
        label="Link"
        placeholder="https://"
        hint={errors.link && 'Links start with https://'}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <LabelsField control={control} validateField={trigger} />
      {imagePath === null && <SymbolPicker value={symbolId} onChange={pickedSymbol.onChange} />}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  amounts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  price: { flexGrow: 3, flexShrink: 1 },
  quantity: { flexGrow: 1, flexBasis: 128 },
});
