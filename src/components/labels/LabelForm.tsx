import { yupResolver } from '@hookform/resolvers/yup';
import { useAtomValue } from 'jotai';
import { useController, useForm } from 'react-hook-form';

import { addLabel, editLabel } from '@/domain/actions/label';
import { LABEL_COLORS } from '@/domain/colors';
import { getNextLabelColor } from '@/domain/labels';
import type { Label } from '@/domain/records';
import { createLabelSchema } from '@/domain/schemas/label';
import { useCommitAction } from '@/hooks/useCommitAction';
import { labelsAtom } from '@/store/openBoard';

import { ColorPicker } from '../ui/ColorPicker';
import { DialogActions } from '../ui/DialogActions';
import { FormTextField } from '../ui/FormTextField';

interface LabelFormProps {
  /** The label to edit, or `null` to create one. */
  label: Label | null;
  onClose: () => void;
}

/** The content of a `Dialog`. */
export function LabelForm({ label, onClose }: LabelFormProps) {
  const commitAction = useCommitAction();
  const otherLabels = useAtomValue(labelsAtom).filter(({ id }) => id !== label?.id);
  const { control, handleSubmit } = useForm({
    defaultValues: {
      name: label?.name ?? '',
      color: label?.color ?? getNextLabelColor(otherLabels),
    },
    resolver: yupResolver(createLabelSchema(otherLabels)),
  });
  const { field: color } = useController({ control, name: 'color' });

  const saveLabel = handleSubmit((input) => {
    if (commitAction(label ? editLabel(label.id, input) : addLabel(input))) onClose();
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Label name"
        placeholder="e.g. Kitchen"
        autoFocus={label === null}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => saveLabel()}
      />
      <ColorPicker
        label="Colour"
        colors={LABEL_COLORS}
        value={color.value}
        onChange={color.onChange}
      />
      <DialogActions
        confirmLabel={label ? 'Save' : 'Create'}
        onConfirm={saveLabel}
        onCancel={onClose}
      />
    </>
  );
}
