import { useSetAtom, useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { boardsAtom, loadBoardAtom } from '@/store/boards';
import { endBoardSessionAtom, startBoardSessionAtom } from '@/store/boardSession';

/** Keeps the board open in the store while the calling screen is mounted. */
export function useBoardSession(boardId: string) {
  // Read once: the list changes with every edit, and the name cannot change in the editor.
  const board = useStore()
    .get(boardsAtom)
    ?.find(({ id }) => id === boardId);
  const loadBoard = useSetAtom(loadBoardAtom);
  const startBoardSession = useSetAtom(startBoardSessionAtom);
  const endBoardSession = useSetAtom(endBoardSessionAtom);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  useEffect(() => {
    if (status !== 'loading') return;
    let isCancelled = false;
    loadBoard(boardId)
      .then((loadedBoard) => {
        if (isCancelled) return;
        startBoardSession(loadedBoard);
        setStatus('ready');
      })
      .catch((error: unknown) => {
        console.error(`Failed to load board ${boardId}`, error);
        setStatus('failed');
      });
    return () => {
      isCancelled = true;
    };
  }, [boardId, status, loadBoard, startBoardSession]);

  useEffect(() => () => void endBoardSession(), [endBoardSession]);

  return { boardName: board?.name ?? '', status, retryLoad: () => setStatus('loading') };
}
