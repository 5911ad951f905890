import { ConfirmDialog } from './ConfirmDialog';

interface DiscardDialogProps {
  isVisible: boolean;
  message: string;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardDialog({ onDiscard, ...dialogProps }: DiscardDialogProps) {
  return (
    <ConfirmDialog
      {...dialogProps}
      title="Discard changes?"
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={onDiscard}
    />
  );
}
