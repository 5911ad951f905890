import { useNavigation } from '@react-navigation/native';
import { useStore } from 'jotai';

import type { Board } from '@/domain/records';
import { reportFailure, showToast } from '@/services/toasts';
import {
  createBoardAtom,
  deleteBoardAtom,
  duplicateBoardAtom,
  renameBoardAtom,
} from '@/store/boards';

/** The Boards list's operations. Each reports its own failure and resolves to whether it succeeded. */
export function useBoardOperations() {
  const store = useStore();
  const navigation = useNavigation();

  function openBoard(board: Board) {
    navigation.navigate('Editor', { boardId: board.id });
  }

  const createBoard = (name: string) =>
    reportFailure(
      store.set(createBoardAtom, name).then(openBoard),
      "Couldn't create the board. Try again.",
    );

  const renameBoard = (board: Board, name: string) =>
    reportFailure(
      store.set(renameBoardAtom, board.id, name),
      "Couldn't rename the board. Try again.",
    );

  const duplicateBoard = (board: Board) =>
    reportFailure(
      store.set(duplicateBoardAtom, board.id).then(() => showToast('Board duplicated')),
      "Couldn't duplicate the board. Try again.",
    );

  const deleteBoard = (board: Board) =>
    reportFailure(
      store.set(deleteBoardAtom, board.id).then(() => showToast('Board deleted')),
      "Couldn't delete the board. Try again.",
    );

  return { openBoard, createBoard, renameBoard, duplicateBoard, deleteBoard };
}
