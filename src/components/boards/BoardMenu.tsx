import type { Board } from '@/domain/records';
import { useBoardOperations } from '@/hooks/useBoardOperations';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { BoardMenuSheet } from './BoardMenuSheet';
import { BoardNameDialog } from './BoardNameDialog';

export type BoardMenuStep = 'closed' | 'options' | 'rename' | 'delete';

interface BoardMenuProps {
  board: Board;
  step: BoardMenuStep;
  onStepChange: (step: BoardMenuStep) => void;
}

/** A card's menu and the dialogs that it leads to. */
export function BoardMenu({ board, step, onStepChange }: BoardMenuProps) {
  const { renameBoard, duplicateBoard, deleteBoard } = useBoardOperations();
  const closeMenu = () => onStepChange('closed');

  function handleDuplicate() {
    closeMenu();
    void duplicateBoard(board);
  }

  function handleDelete() {
    closeMenu();
    void deleteBoard(board);
  }

  return (
    <>
      <BoardMenuSheet
        isVisible={step === 'options'}
        boardName={board.name}
        onRename={() => onStepChange('rename')}
        onDuplicate={handleDuplicate}
        onDelete={() => onStepChange('delete')}
        onClose={closeMenu}
      />
      <BoardNameDialog
        isVisible={step === 'rename'}
        title="Rename board"
        initialName={board.name}
        submitLabel="Save"
        onSubmit={(name) => renameBoard(board, name)}
        onClose={closeMenu}
      />
      <ConfirmDialog
        isVisible={step === 'delete'}
        title="Delete this board?"
        message={`“${board.name}” will be deleted with its floor plans, items and notes. This can't be undone.`}
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
        onClose={closeMenu}
      />
    </>
  );
}
