import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

afterEach(() => {
  jest.restoreAllMocks();
});

/** Makes the current test run as Android. Call it before rendering. */
export function mockAndroidBack() {
  const listeners = new Set<BackListener>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  /** Like Android, calls the newest listener first and stops at the one that handles the press. */
  function pressBack() {
    act(() => {
      [...listeners]
        .reverse()
        .some((listener) => listener({ type: 'hardwareBackPress', timeStamp: 0 }));
    });
  }

  return { pressBack };
}
