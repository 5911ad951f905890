import { screen } from '@testing-library/react-native';

import { mockAndroidBack } from '@test/androidBack';
import { layOutCanvas, tapCanvas } from '@test/canvasTouches';
import { getButton, pressButton } from '@test/interactions';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';

const SHEET_EXIT_MS = 500;
const TRIANGLE = [
  { x: 50, y: 50 },
  { x: 250, y: 50 },
  { x: 250, y: 250 },
];

async function drawVertices(points) {
  const editor = await renderEditor();
  await layOutCanvas();
  await pressButton('Add room');
  await pressButton('Free polygon');
  await advanceTime(SHEET_EXIT_MS);
  await tapCanvas(...points);
  return editor;
}

it('disables Done below 3 vertices', async () => {
  await drawVertices(TRIANGLE.slice(0, 2));

  expect(getButton('Done')).toBeDisabled();
});

it('removes the last vertex on Undo corner', async () => {
  await drawVertices(TRIANGLE);

  await pressButton('Undo corner');

  expect(screen.getAllByTestId('draft-vertex', { includeHiddenElements: true })).toHaveLength(2);
});

it('opens the Room editor when the first vertex is tapped again', async () => {
  await drawVertices([...TRIANGLE, TRIANGLE[0]]);

  expect(screen.getByLabelText('Room name')).toBeOnTheScreen();
});

it('explains a tap that is too close to another vertex', async () => {
  await drawVertices([...TRIANGLE, { x: 255, y: 255 }]);

  expect(await screen.findByText(/Zoom in to add a corner/)).toBeOnTheScreen();
});

it('refuses collinear vertices with a message', async () => {
  await drawVertices([50, 150, 250].map((x) => ({ x, y: 50 })));

  await pressButton('Done');

  expect(await screen.findByText(/no area/)).toBeOnTheScreen();
});

it('records no history entry on Cancel', async () => {
  await drawVertices(TRIANGLE);

  await pressButton('Cancel');

  expect(getButton('Undo')).toBeDisabled();
});

it('keeps the vertices after Back and Keep editing', async () => {
  await drawVertices(TRIANGLE);

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getAllByTestId('draft-vertex', { includeHiddenElements: true })).toHaveLength(3);
});

it('ends drawing mode after Back and Discard', async () => {
  await drawVertices(TRIANGLE);

  await pressButton('Back');
  await pressButton('Discard');
  await advanceTime(SHEET_EXIT_MS);

  expect(getButton('Add room')).toBeEnabled();
});

it("asks before Android's back button discards vertices", async () => {
  const { pressBack } = mockAndroidBack();
  await drawVertices(TRIANGLE);

  pressBack();

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});

it("ends an empty drawing, and stays in the editor, on Android's back button", async () => {
  const { pressBack } = mockAndroidBack();
  await drawVertices([]);

  pressBack();

  expect(getButton('Add room')).toBeEnabled();
});
