import { act } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// Every test that imports a render helper gets fake timers. Otherwise animations, toasts and the
// save debounce would update components after the test has ended.
setUpTests();
beforeEach(() => {
  jest.useFakeTimers();
});

/** Runs the timers that are due within `durationMs`, and the promises and renders that follow. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
