import { xorWith } from 'es-toolkit';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useController, type Control, type UseFormTrigger } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { areLabelNamesEqual, findLabelByName, LABEL_LIMIT_MESSAGE } from '@/domain/labels';
import { MAX_LABEL_COUNT } from '@/domain/limits';
import { appendLabelName, type ProductFormValues } from '@/domain/product/productForm';
import { labelsAtom } from '@/store/openBoard';
import { spacing } from '@/theme';

import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { InputFrame } from '../ui/InputFrame';
import { TextInput } from '../ui/TextInput';

interface LabelsFieldProps {
  control: Control<ProductFormValues>;
  validateField: UseFormTrigger<ProductFormValues>;
}

export function LabelsField({ control, validateField }: LabelsFieldProps) {
  const labels = useAtomValue(labelsAtom);
  const [isAdding, setIsAdding] = useState(false);
  const [isFocused, setIsFocused] = useState(false);
  const { field: selectedNames } = useController({ control, name: 'labelNames' });
  const {
    field: { ref, value: pendingName, onChange: setPendingName },
    fieldState: { error },
  } = useController({ control, name: 'pendingLabelName' });

  const newNames = selectedNames.value.filter((name) => !findLabelByName(labels, name));
  const names = [...labels.map(({ name }) => name), ...newNames];
  const isAtLimit = names.length >= MAX_LABEL_COUNT;

  function toggleLabel(name: string) {
    selectedNames.onChange(xorWith(selectedNames.value, [name], areLabelNamesEqual));
  }

  async function confirmPendingName() {
    if (!(await validateField('pendingLabelName'))) return;
    selectedNames.onChange(appendLabelName(selectedNames.value, pendingName));
    setPendingName('');
    setIsAdding(false);
  }

  function handleBlur() {
    setIsFocused(false);
    if (pendingName === '') setIsAdding(false);
  }

  return (
    <Field label="Labels" error={error?.message} hint={isAtLimit ? LABEL_LIMIT_MESSAGE : undefined}>
      <View style={styles.chips}>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            dotColor={findLabelByName(labels, name)?.color}
            isSelected={selectedNames.value.some((selected) => areLabelNamesEqual(selected, name))}
            onPress={() => toggleLabel(name)}
          />
        ))}
        {!isAdding && !isAtLimit && (
          <Chip label="Add label" icon={Plus} onPress={() => setIsAdding(true)} />
        )}
        {isAdding && (
          <InputFrame
            isFocused={isFocused}
            isInvalid={error !== undefined}
            style={styles.inputFrame}
          >
            <TextInput
              ref={ref}
              aria-label="Label name"
              placeholder="Label name"
              autoFocus
              returnKeyType="done"
              submitBehavior="submit"
              value={pendingName}
              onChangeText={setPendingName}
              onFocus={() => setIsFocused(true)}
              onBlur={handleBlur}
              onSubmitEditing={confirmPendingName}
            />
            <Button label="Add" variant="ghost" size="small" onPress={confirmPendingName} />
          </InputFrame>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  inputFrame: { width: '100%', paddingLeft: 14, paddingRight: spacing.xs },
});
