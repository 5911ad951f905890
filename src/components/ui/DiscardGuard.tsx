import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { ConfirmDialog } from './ConfirmDialog';

/**
 * Asks before a swipe or Android's back button closes the screen while `isDirty`.
 * `navigation.goBack()` still closes it at once.
 */
export function DiscardGuard({ isDirty }: { isDirty: boolean }) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const [isConfirming, setIsConfirming] = useState(false);

  useAndroidBack(isDirty, () => setIsConfirming(true));

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // The native stack reports a swipe as POP.
    if (action.type === 'POP') setIsConfirming(true);
    else navigation.dispatch(action);
  });

  return (
    <ConfirmDialog
      isVisible={isConfirming}
      title="Discard changes?"
      message="What you entered here hasn't been saved."
      cancelLabel="Keep editing"
      confirmLabel="Discard"
      isDestructive
      onConfirm={closeScreen}
      onClose={() => setIsConfirming(false)}
    />
  );
}
