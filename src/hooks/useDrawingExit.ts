import { useIsFocused } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useState } from 'react';

import { canUndoDrawingStepAtom, isDrawingAtom } from '@/store/roomDraft';

import { useAndroidBack } from './useAndroidBack';
import { useRoomDrawing } from './useRoomDrawing';

/** Leaves drawing mode on Back, after a confirmation if any vertex has been changed. */
export function useDrawingExit() {
  const store = useStore();
  const isFocused = useIsFocused();
  const isDrawing = useAtomValue(isDrawingAtom);
  const { cancelDrawing } = useRoomDrawing();
  const [isConfirming, setIsConfirming] = useState(false);

  function requestExit() {
    if (store.get(canUndoDrawingStepAtom)) setIsConfirming(true);
    else cancelDrawing();
  }

  function confirmExit() {
    setIsConfirming(false);
    cancelDrawing();
  }

  useAndroidBack(isDrawing && isFocused, requestExit);

  return { isConfirming, requestExit, confirmExit, cancelExit: () => setIsConfirming(false) };
}
