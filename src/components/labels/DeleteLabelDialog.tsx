import { deleteLabel } from '@/domain/actions/label';
import { formatItemCount } from '@/domain/cart';
import { useCommitAction } from '@/hooks/useCommitAction';
import type { LabelSummary } from '@/store/cart';

import { ConfirmDialog } from '../ui/ConfirmDialog';

interface DeleteLabelDialogProps {
  /** `null` closes the dialog. */
  summary: LabelSummary | null;
  onClose: () => void;
}

export function DeleteLabelDialog({ summary, onClose }: DeleteLabelDialogProps) {
  const commitAction = useCommitAction();
  const message = summary?.itemCount
    ? `This label will be removed from ${formatItemCount(summary.itemCount)}. Your items and the grand total stay the same.`
    : 'No items use this label.';

  function handleConfirm() {
    if (summary && commitAction(deleteLabel(summary.label.id))) onClose();
  }

  return (
    <ConfirmDialog
      isVisible={summary !== null}
      title={`Delete “${summary?.label.name}”?`}
      message={message}
      confirmLabel="Delete"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
