import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns epoch milliseconds, kept current to within a minute while the screen is focused. */
export function useCurrentTime(): number {
  const [now, setNow] = useState(Date.now);

  useFocusEffect(
    useCallback(() => {
      const updateTime = () => setNow(Date.now());
      const intervalId = setInterval(updateTime, UPDATE_INTERVAL_MS);
      // Timers are suspended while the app is in the background.
      const subscription = AppState.addEventListener('change', updateTime);
      updateTime();

      return () => {
        clearInterval(intervalId);
        subscription.remove();
      };
    }, []),
  );

  return now;
}
