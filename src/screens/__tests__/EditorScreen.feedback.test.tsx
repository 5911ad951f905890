import { screen } from '@testing-library/react-native';
import { impactAsync, selectionAsync } from 'expo-haptics';

import { layOutCanvas, moveFingers, pressFingers, tapCanvas } from '@test/canvasTouches';
import { pressButton } from '@test/interactions';
import { createDocument, createItemElement } from '@test/records';
import { renderEditor } from '@test/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));

const CORNER_HANDLE = { x: 200, y: 100 };
const ROTATE_HANDLE = { x: 122, y: 134 };
const ROTATE_HANDLE_AT_90_DEGREES = { x: 16, y: 72 };

beforeEach(async () => {
  await renderEditor(createDocument([createItemElement()]));
  await layOutCanvas();
  jest.clearAllMocks();
  await tapCanvas({ x: 100, y: 50 });
});

it.each([
  ['240 × 130', CORNER_HANDLE, { x: 240, y: 130 }],
  ['90°', ROTATE_HANDLE, ROTATE_HANDLE_AT_90_DEGREES],
])('shows the readout "%s" while a handle is dragged', async (text, start, end) => {
  await pressFingers(start);
  await moveFingers(end);

  const readout = screen.getByTestId('transform-readout', { includeHiddenElements: true });
  expect(readout).toHaveAnimatedProps({ text });
});

it('triggers a haptic on selection', () => {
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('triggers a haptic when a rotation snaps', async () => {
  selectionAsync.mockClear();

  await pressFingers(ROTATE_HANDLE);
  await moveFingers(ROTATE_HANDLE_AT_90_DEGREES);

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

it('triggers a haptic on Lock', async () => {
  await pressButton('Lock');

  expect(impactAsync).toHaveBeenCalledTimes(1);
});
