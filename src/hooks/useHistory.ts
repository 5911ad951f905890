import { useAtomValue, useSetAtom } from 'jotai';

import { showToast } from '@/services/toasts';
import { canRedoAtom, canUndoAtom, redoAtom, undoAtom } from '@/store/history';

/** The change may be off screen, so a toast names it. */
function showActionToast(prefix: string, actionLabel: string | null) {
  if (actionLabel !== null) showToast(`${prefix}: ${actionLabel}`);
}

export function useHistory() {
  const undoEntry = useSetAtom(undoAtom);
  const redoEntry = useSetAtom(redoAtom);

  return {
    canUndo: useAtomValue(canUndoAtom),
    canRedo: useAtomValue(canRedoAtom),
    undoAction: () => showActionToast('Undone', undoEntry()),
    redoAction: () => showActionToast('Redone', redoEntry()),
  };
}
