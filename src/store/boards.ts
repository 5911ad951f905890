import { orderBy } from 'es-toolkit';
import { atom, type Getter } from 'jotai';

import { duplicateBoard } from '@/domain/duplicateBoard';
import { createNewBoard } from '@/domain/newBoard';
import { applyPatch, EMPTY_DOCUMENT } from '@/domain/patch';
import type { Board, BoardDocument } from '@/domain/records';
import type { LoadedBoard } from '@/services/database/types';

import { boardRecordsAtom, updateBoardRecordAtom } from './boardRecords';
import { deleteUnreferencedImagesAtom } from './imageCleanup';
import {
  discardPendingChangesAtom,
  pendingEditsAtom,
  pendingViewportsAtom,
  requireSavedChangesAtom,
} from './saveQueue';
import { repositoryAtom, servicesAtom } from './services';

/** Returns `board` as it will be stored once its queued edit is written. */
function includePendingEdit(get: Getter, board: Board): Board {
  const edit = get(pendingEditsAtom)[board.id];
  return edit ? { ...board, updatedAt: edit.updatedAt, thumbnailPath: null } : board;
}

/**
 * Most recently edited first, queued edits included. `null` until `refreshBoardsAtom` has run.
 * Panning does not update this list, so the current viewport comes from `loadBoardAtom`.
 */
export const boardsAtom = atom((get) => {
  const boards = get(boardRecordsAtom)?.map((board) => includePendingEdit(get, board));
  return boards ? orderBy(boards, ['updatedAt'], ['desc']) : null;
});

export const refreshBoardsAtom = atom(null, async (get, set) => {
  set(boardRecordsAtom, await get(repositoryAtom).listBoards());
});

/** Returns the board and its contents, queued changes included. */
export const loadBoardAtom = atom(
  null,
  async (get, _set, boardId: string): Promise<LoadedBoard> => {
    const storedBoard = await get(repositoryAtom).loadBoard(boardId);
    if (!storedBoard) throw new Error(`No board has boardId "${boardId}"`);
    const edit = get(pendingEditsAtom)[boardId];
    const viewport = get(pendingViewportsAtom)[boardId] ?? storedBoard.board.viewport;
    return {
      board: { ...includePendingEdit(get, storedBoard.board), viewport },
      document: edit ? applyPatch(storedBoard.document, edit.patch) : storedBoard.document,
    };
  },
);

const insertBoardAtom = atom(null, async (get, set, board: Board, document: BoardDocument) => {
  await get(repositoryAtom).createBoard(board, document);
  set(boardRecordsAtom, (boards) => boards && [board, ...boards]);
  return board;
});

export const createBoardAtom = atom(null, (get, set, name: string) => {
  const board = createNewBoard(get(servicesAtom).createId(), name, Date.now());
  return set(insertBoardAtom, board, EMPTY_DOCUMENT);
});

export const duplicateBoardAtom = atom(null, async (get, set, boardId: string) => {
  await set(requireSavedChangesAtom);
  const source = await set(loadBoardAtom, boardId);
  const copy = duplicateBoard(source.board, source.document, {
    now: Date.now(),
    createId: get(servicesAtom).createId,
    existingNames: get(boardRecordsAtom)?.map(({ name }) => name) ?? [],
  });
  return set(insertBoardAtom, copy.board, copy.document);
});

export const renameBoardAtom = atom(null, async (get, set, boardId: string, name: string) => {
  await get(repositoryAtom).renameBoard(boardId, name);
  set(updateBoardRecordAtom, boardId, { name });
});

export const deleteBoardAtom = atom(null, async (get, set, boardId: string) => {
  await get(repositoryAtom).deleteBoard(boardId);
  set(boardRecordsAtom, (boards) => boards && boards.filter(({ id }) => id !== boardId));
  set(discardPendingChangesAtom, boardId);
  await set(deleteUnreferencedImagesAtom);
});

/**
 * `capturedBoard` is the record that `loadBoardAtom` returned with the captured document.
 * Resolves to `false` if the board has been edited since, or that revision is not stored yet.
 */
export const saveThumbnailPathAtom = atom(
  null,
  async (get, set, capturedBoard: Board, thumbnailPath: string) => {
    const edit = get(pendingEditsAtom)[capturedBoard.id];
    if (edit && edit.updatedAt !== capturedBoard.updatedAt) return false;
    const isStored = await get(repositoryAtom).saveThumbnailPath(capturedBoard, thumbnailPath);
    if (isStored) set(updateBoardRecordAtom, capturedBoard.id, { thumbnailPath });
    return isStored;
  },
);
