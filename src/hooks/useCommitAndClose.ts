import { useNavigation } from '@react-navigation/native';

import type { BoardAction } from '@/domain/actions/types';

import { useCommitAction } from './useCommitAction';

/** Returns a function that commits a form's action and, unless that is refused, closes its screen. */
export function useCommitAndClose() {
  const navigation = useNavigation();
  const commitAction = useCommitAction();

  return (action: BoardAction): void => {
    // The second tap of a double tap on Save arrives while the screen is closing.
    if (!navigation.isFocused()) return;
    if (commitAction(action)) navigation.goBack();
  };
}
