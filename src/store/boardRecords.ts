import { atom } from 'jotai';

import type { Board } from '@/domain/records';

/** A cache of the stored `Board` records, without queued edits. `null` until they are listed. */
export const boardRecordsAtom = atom<readonly Board[] | null>(null);

/** Applies `changes` to the cache, after they have been written to the repository. */
export const updateBoardRecordAtom = atom(
  null,
  (get, set, boardId: string, changes: Partial<Board>) => {
    const boards = get(boardRecordsAtom);
    if (!boards) return;
    set(
      boardRecordsAtom,
      boards.map((board) => (board.id === boardId ? { ...board, ...changes } : board)),
    );
  },
);
