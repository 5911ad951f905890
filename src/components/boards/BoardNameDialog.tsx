import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { boardSchema } from '@/domain/schemas/board';
import { useExclusiveTask } from '@/hooks/useExclusiveTask';

import { Dialog } from '../ui/Dialog';
import { DialogActions } from '../ui/DialogActions';
import { FormTextField } from '../ui/FormTextField';

interface BoardNameFormProps {
  initialName: string;
  submitLabel: string;
  /** Resolves to whether `name` was stored. If not, the dialog stays open with the typed text. */
  onSubmit: (name: string) => Promise<boolean>;
  onClose: () => void;
}

interface BoardNameDialogProps extends BoardNameFormProps {
  isVisible: boolean;
  title: string;
}

export function BoardNameDialog({ isVisible, title, ...formProps }: BoardNameDialogProps) {
  return (
    <Dialog isVisible={isVisible} title={title} onClose={formProps.onClose}>
      <BoardNameForm {...formProps} />
    </Dialog>
  );
}

function BoardNameForm({ initialName, submitLabel, onSubmit, onClose }: BoardNameFormProps) {
  const { control, handleSubmit, setFocus } = useForm({
    defaultValues: { name: initialName },
    resolver: yupResolver(boardSchema),
  });

  // On iOS, `autoFocus` ignores `selectTextOnFocus`.
  useEffect(() => setFocus('name'), [setFocus]);

  const { runTask: submitForm, isRunning: isSubmitting } = useExclusiveTask(
    handleSubmit(async ({ name }) => {
      if (await onSubmit(name)) onClose();
    }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Board name"
        placeholder="e.g. New house"
        selectTextOnFocus
        autoComplete="off"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <DialogActions
        confirmLabel={submitLabel}
        isLoading={isSubmitting}
        onConfirm={submitForm}
        onCancel={onClose}
      />
    </>
  );
}
