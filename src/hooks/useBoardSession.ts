import { useStore } from 'jotai';
import { useEffect, useState } from 'react';

import { boardsAtom, loadBoardAtom } from '@/store/boards';
import { endBoardSessionAtom, startBoardSessionAtom } from '@/store/boardSession';

/** Keeps the board open in the store while the calling screen is mounted. */
export function useBoardSession(boardId: string) {
  const store = useStore();
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');
  // The list changes with every edit, so it is read once, for a title while the board loads.
  const [boardName, setBoardName] = useState(
    () => store.get(boardsAtom)?.find(({ id }) => id === boardId)?.name ?? '',
  );

  useEffect(() => {
    if (status !== 'loading') return;
    let isCancelled = false;
    store
      .set(loadBoardAtom, boardId)
      .then((loadedBoard) => {
        if (isCancelled) return;
        store.set(startBoardSessionAtom, loadedBoard);
        setBoardName(loadedBoard.board.name);
        setStatus('ready');
      })
      .catch((error: unknown) => {
        console.error(`Failed to load board ${boardId}`, error);
        setStatus('failed');
      });
    return () => {
      isCancelled = true;
    };
  }, [store, boardId, status]);

  useEffect(() => () => void store.set(endBoardSessionAtom), [store]);

  return { boardName, status, retryLoad: () => setStatus('loading') };
}
