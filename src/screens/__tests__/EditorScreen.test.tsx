import { fireEvent, screen } from '@testing-library/react-native';

import { dragOnCanvas, layOutCanvas, tapCanvas } from '@test/canvasTouches';
import { getButton, pressButton, selectElement } from '@test/interactions';
import { createMemoryRepository } from '@test/memoryRepository';
import {
  createBoard,
  createDocument,
  createFloorplanElement,
  createItemElement,
  createNoteElement,
  createProduct,
} from '@test/records';
import { renderApp, renderEditor } from '@test/renderApp';

const CENTER = { x: 100, y: 50 };

async function renderBoard(...elements) {
  const editor = await renderEditor(createDocument(elements));
  await layOutCanvas();
  return editor;
}

it('shows the empty-state card on an empty board', async () => {
  await renderBoard();

  expect(screen.getByText('Start with a floor plan')).toBeOnTheScreen();
});

it('shows the running total in the header', async () => {
  await renderBoard(createItemElement({ product: createProduct({ priceMinor: 129_000 }) }));

  expect(screen.getByText('1 item · $1,290.00')).toBeOnTheScreen();
});

it('fits the content when the zoom button is pressed', async () => {
  await renderBoard(createItemElement({ width: 716 }));

  await pressButton(/Fit to content/);

  expect(getButton(/Fit to content/)).toHaveTextContent('50%');
});

it('saves a dragged element', async () => {
  const { loadSavedElements } = await renderBoard(createNoteElement());

  await dragOnCanvas(CENTER, { x: 160, y: 90 });

  expect(await loadSavedElements()).toMatchObject([{ x: 60, y: 40 }]);
});

it('names the action that Undo reverts', async () => {
  await renderBoard(createItemElement());
  await dragOnCanvas(CENTER, { x: 160, y: 90 });

  await pressButton('Undo');

  expect(await screen.findByText('Undone: Move Sofa')).toBeOnTheScreen();
});

it('undoes the move that preceded a cancelled text', async () => {
  const note = createNoteElement();
  const { loadSavedElements } = await renderBoard(note);
  await dragOnCanvas(CENTER, { x: 160, y: 90 });
  await pressButton('Text');
  await pressButton('Cancel');

  await pressButton('Undo');

  expect(await loadSavedElements()).toEqual([note]);
});

it('shows the lock badge on an unselected element', async () => {
  await renderBoard(createItemElement({ locked: true }));

  expect(screen.getByTestId('lock-badge')).toBeOnTheScreen();
});

it('opens the board on Retry after a load error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const repository = createMemoryRepository();
  await renderApp({ repository, boards: [{ board: createBoard(), document: createDocument() }] });
  jest.spyOn(repository, 'loadBoard').mockRejectedValueOnce(new Error('disk I/O error'));
  await pressButton(/^New house/);

  await pressButton('Retry');

  expect(getButton('Add room')).toBeOnTheScreen();
});

describe('the selection menu', () => {
  it('opens when an element is tapped', async () => {
    await renderBoard(createItemElement());

    await tapCanvas(CENTER);

    expect(getButton('Edit')).toBeEnabled();
  });

  it.each(['Delete', 'Replace'])('disables %s for a locked floor plan', async (name) => {
    await renderBoard(createFloorplanElement({ locked: true }));

    await tapCanvas(CENTER);

    expect(getButton(name)).toBeDisabled();
  });

  it.each([
    [0, 'Send backward', 'Bring forward'],
    [1, 'Bring forward', 'Send backward'],
  ])('at layer index %d disables %s but not %s', async (index, disabledName, enabledName) => {
    const elements = [createItemElement(), createNoteElement()];
    await renderBoard(...elements);

    selectElement(elements[index]);

    expect(getButton(disabledName)).toBeDisabled();
    expect(getButton(enabledName)).toBeEnabled();
  });

  it.each([
    [0, 'Bring forward'],
    [1, 'Send backward'],
  ])('at layer index %d swaps the layers on %s', async (index, name) => {
    const elements = [createItemElement({ z: 1 }), createNoteElement({ z: 2 })];
    const { loadSavedElements } = await renderBoard(...elements);
    selectElement(elements[index]);

    await pressButton(name);

    expect(await loadSavedElements()).toMatchObject([{ z: 2 }, { z: 1 }]);
  });

  it('closes when its element is deleted', async () => {
    await renderBoard(createItemElement());
    await tapCanvas(CENTER);

    await pressButton('Delete');

    expect(screen.queryByRole('button', { name: 'Copy' })).not.toBeOnTheScreen();
  });
});

it.each([
  ['Move right', { x: 10 }],
  ['Make taller', { height: 110 }],
  ['Rotate anticlockwise', { rotation: 345 }],
])('applies the accessibility action "%s"', async (actionName, expectedFrame) => {
  const { loadSavedElements } = await renderBoard(createItemElement());

  fireEvent(getButton('Sofa, item'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(await loadSavedElements()).toMatchObject([expectedFrame]);
});
