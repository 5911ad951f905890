import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback, useState } from 'react';

import { boardsAtom, refreshBoardsAtom } from '@/store/boards';

/**
 * Returns the boards, `null` until first loaded. They are followed only while the screen is focused:
 * every edit changes its board, and would otherwise render the list hidden under the editor.
 */
export function useBoards() {
  const store = useStore();
  const [boards, setBoards] = useState(() => store.get(boardsAtom));
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  const refreshBoards = useCallback(async () => {
    try {
      await store.set(refreshBoardsAtom);
      setHasLoadFailed(false);
    } catch (error) {
      console.error('Failed to list boards', error);
      setHasLoadFailed(true);
    }
  }, [store]);

  useFocusEffect(
    useCallback(() => {
      const readBoards = () => setBoards(store.get(boardsAtom));
      readBoards();
      void refreshBoards();
      return store.sub(boardsAtom, readBoards);
    }, [store, refreshBoards]),
  );

  return { boards, hasLoadFailed, refreshBoards };
}
