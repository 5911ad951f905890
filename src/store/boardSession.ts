import { atom } from 'jotai';
import { RESET } from 'jotai/utils';

import type { LoadedBoard } from '@/services/database/types';

import { historyAtom } from './history';
import { deleteUnreferencedImagesAtom } from './imageCleanup';
import { openBoardAtom } from './openBoard';
import { drawingVerticesAtom, roomDraftAtom } from './roomDraft';
import { flushSaveQueueAtom } from './saveQueue';
import { lockedDragAtom, pressedElementIdAtom, selectedElementIdAtom } from './selection';
import { viewportAtom } from './viewport';

export const startBoardSessionAtom = atom(null, (_get, set, { board, document }: LoadedBoard) => {
  set(openBoardAtom, { id: board.id, document });
  set(viewportAtom, board.viewport);
});

/** Never rejects: a failed write stays in the save queue, which reports it. */
export const endBoardSessionAtom = atom(null, async (_get, set) => {
  set(openBoardAtom, null);
  set(historyAtom, RESET);
  set(selectedElementIdAtom, null);
  set(pressedElementIdAtom, null);
  set(lockedDragAtom, null);
  set(roomDraftAtom, null);
  set(drawingVerticesAtom, null);
  await set(flushSaveQueueAtom);
  await set(deleteUnreferencedImagesAtom);
});
