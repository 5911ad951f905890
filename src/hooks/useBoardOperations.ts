import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';

import type { Board } from '@/domain/records';
import { reportFailure, showProgressToast, showToast } from '@/services/toasts';
import {
  createBoardAtom,
  deleteBoardAtom,
  duplicateBoardAtom,
  renameBoardAtom,
} from '@/store/boards';

/** Each write reports its own failure and resolves to whether it succeeded. */
export function useBoardOperations() {
  const store = useStore();
  const navigation = useNavigation();

  function openBoard(board: Board) {
    navigation.navigate('Editor', { boardId: board.id });
  }

  function createBoard(name: string) {
    const operation = store.set(createBoardAtom, name).then(openBoard);
    return reportFailure(operation, "Couldn't create the board. Try again.");
  }

  function renameBoard({ id }: Board, name: string) {
    const operation = store.set(renameBoardAtom, id, name);
    return reportFailure(operation, "Couldn't rename the board. Try again.");
  }

  function duplicateBoard({ id }: Board) {
    showProgressToast('Duplicating board…');
    const operation = store.set(duplicateBoardAtom, id).then(() => showToast('Board duplicated'));
    return reportFailure(operation, "Couldn't duplicate the board. Try again.");
  }

  function deleteBoard({ id }: Board) {
    const operation = store.set(deleteBoardAtom, id).then(() => showToast('Board deleted'));
    return reportFailure(operation, "Couldn't delete the board. Try again.");
  }

  return { openBoard, createBoard, renameBoard, duplicateBoard, deleteBoard };
}
