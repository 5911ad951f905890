import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useCloseScreen } from '@/hooks/useCloseScreen';

import { DiscardDialog } from './DiscardDialog';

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
    <DiscardDialog
      isVisible={isConfirming}
      message="What you entered here hasn't been saved."
      onDiscard={closeScreen}
      onClose={() => setIsConfirming(false)}
    />
  );
}
