import { useSetAtom } from 'jotai';

import type { BoardAction } from '@/domain/actions/types';
import { showErrorToast } from '@/services/toasts';
import { commitActionAtom } from '@/store/history';

/** Returns a function that commits an action. If that is refused, it says why and returns false. */
export function useCommitAction() {
  const commitAction = useSetAtom(commitActionAtom);

  return (action: BoardAction): boolean => {
    try {
      commitAction(action);
      return true;
    } catch (error) {
      showErrorToast(error, "Couldn't make that change. Try again.");
      return false;
    }
  };
}
