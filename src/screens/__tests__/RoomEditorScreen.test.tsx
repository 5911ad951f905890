import { screen, userEvent, within } from '@testing-library/react-native';

import type { RoomElement } from '@/domain/records';
import { enterText, getButton, pressButton, reportLayout, selectElement } from '@test/interactions';
import { createDocument, createRoomElement } from '@test/records';
import { renderEditor } from '@test/renderApp';

async function openNewRoom(shapeName: 'Rectangle' | 'L-shape') {
  const editor = await renderEditor();
  await pressButton('Add room');
  await pressButton(shapeName);
  return editor;
}

async function openExistingRoom(element: RoomElement) {
  const editor = await renderEditor(createDocument([element]));
  selectElement(element);
  await pressButton('Edit');
  return editor;
}

describe('a new room', () => {
  it('saves the typed name and the chosen colour', async () => {
    const { loadSavedElements } = await openNewRoom('L-shape');

    await enterText('Room name', ' Snug ');
    await userEvent.press(screen.getByRole('radio', { name: 'Sage' }));
    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([
      { room: { name: 'Snug', fillColor: '#A9C99E', shape: 'lshape' } },
    ]);
  });

  it('fills the name from a suggestion', async () => {
    await openNewRoom('Rectangle');

    await userEvent.press(screen.getByRole('checkbox', { name: 'Kitchen' }));

    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Kitchen');
  });

  it('numbers the vertices in the preview', async () => {
    await openNewRoom('L-shape');
    const preview = screen.getByLabelText('Room preview');

    reportLayout(preview, { width: 350, height: 200 });

    expect(within(preview).getAllByText(/^\d$/, { includeHiddenElements: true })).toHaveLength(6);
  });

  it('refuses a name of 41 characters', async () => {
    const { loadSavedElements } = await openNewRoom('Rectangle');

    await enterText('Room name', 'a'.repeat(41));
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer');
    expect(await loadSavedElements()).toEqual([]);
  });

  it('adds nothing on Cancel', async () => {
    const { loadSavedElements } = await openNewRoom('Rectangle');

    await pressButton('Cancel');

    expect(await loadSavedElements()).toEqual([]);
  });

  it.each(['Done', 'Cancel'])('keeps its values through Adjust on board and %s', async (name) => {
    await openNewRoom('L-shape');
    await enterText('Room name', 'Snug');
    await pressButton('Remove corner 3');

    await pressButton('Adjust on board');
    await pressButton(name);

    expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Snug');
    expect(screen.getByRole('heading', { name: '5 corners' })).toBeOnTheScreen();
  });
});

describe('an existing room', () => {
  it('saves without a removed vertex', async () => {
    const element = createRoomElement();
    const { loadSavedElements } = await openExistingRoom(element);

    await pressButton('Remove corner 1');
    await pressButton('Save');

    expect(await loadSavedElements()).toMatchObject([
      { id: element.id, room: { points: element.room.points.slice(1) } },
    ]);
  });

  it('disables removal at 3 vertices and gives the reason', async () => {
    await openExistingRoom(createRoomElement());

    await pressButton('Remove corner 4');

    expect(getButton('Remove corner 1')).toBeDisabled();
    expect(screen.getByText('A room needs at least 3 corners.')).toBeOnTheScreen();
  });

  it('refuses a removal that leaves no area', async () => {
    const points = [
      { x: 0, y: 0 },
      { x: 0.5, y: 0 },
      { x: 1, y: 0 },
      { x: 1, y: 1 },
    ];
    const element = createRoomElement({ room: { ...createRoomElement().room, points } });
    const { loadSavedElements } = await openExistingRoom(element);

    await pressButton('Remove corner 4');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/no area/);
    expect(await loadSavedElements()).toEqual([element]);
  });

  it('disables the vertex controls while locked and gives the reason', async () => {
    await openExistingRoom(createRoomElement({ locked: true }));

    expect(getButton('Adjust on board')).toBeDisabled();
    expect(getButton('Remove corner 1')).toBeDisabled();
    expect(screen.getByText(/This room is locked/)).toBeOnTheScreen();
  });

  it('creates no history entry when saved unchanged', async () => {
    await openExistingRoom(createRoomElement({ rotation: 37 }));

    await pressButton('Save');

    expect(getButton('Undo')).toBeDisabled();
  });
});
