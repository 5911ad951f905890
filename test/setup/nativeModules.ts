import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

// FlashList's setup mocks layout measurement, which lists need, but it also replaces the component
// with an export that version 2.0.2 does not have.
jest.dontMock('@shopify/flash-list');

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
