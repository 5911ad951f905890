import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import type { Board } from '@/domain/records';
import { enterText, getButton, pressButton } from '@test/interactions';
import { createMemoryRepository, type MemoryRepository } from '@test/memoryRepository';
import { createBoard, createDocument } from '@test/records';
import { renderApp } from '@test/renderApp';
import { advanceTime } from '@test/timers';

function renderBoards(boards: readonly Board[] = [createBoard({ name: 'Flat' })]) {
  return renderApp({ boards: boards.map((board) => ({ board, document: createDocument() })) });
}

const getCards = () => screen.getAllByTestId('board-card');
const enterName = (name: string) => enterText('Board name', name);

async function selectMenuOption(option: string) {
  await pressButton('Options for Flat');
  await pressButton(option);
}

async function listStoredNames(repository: MemoryRepository) {
  return (await repository.listBoards()).map(({ name }) => name).sort();
}

describe('list', () => {
  it('shows a skeleton while loading', async () => {
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'listBoards').mockReturnValue(new Promise(() => {}));

    await renderApp({ repository });

    expect(screen.getByRole('progressbar', { name: 'Loading boards' })).toBeOnTheScreen();
  });

  it('shows the empty state without boards', async () => {
    await renderBoards([]);

    expect(screen.getByText('No boards yet')).toBeOnTheScreen();
    expect(getButton('Create board')).toBeOnTheScreen();
  });

  it('recovers from a load error on Retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const repository = createMemoryRepository();
    jest.spyOn(repository, 'listBoards').mockRejectedValueOnce(new Error('SQLITE_IOERR'));
    await renderApp({ repository });

    await pressButton('Retry');

    expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
  });

  it('puts the most recently edited board first', async () => {
    await renderBoards([
      createBoard({ name: 'Older', updatedAt: 1000 }),
      createBoard({ name: 'Newer', updatedAt: 2000 }),
    ]);

    expect(getCards()[0]).toHaveTextContent(/Newer/);
  });

  it('keeps the last-edited time current', async () => {
    await renderBoards([createBoard({ updatedAt: Date.now() })]);

    await advanceTime(5 * 60_000);

    expect(screen.getByText('Edited 5 min ago')).toBeOnTheScreen();
  });

  it('mounts fewer than 20 cards for 200 boards', async () => {
    await renderBoards(range(200).map(() => createBoard()));
    await advanceTime(1000);

    expect(getCards().length).toBeLessThan(20);
  });

  it('loads no document for a card mounted outside the viewport', async () => {
    const { repository } = await renderBoards(range(200).map(() => createBoard()));
    const loadBoard = jest.spyOn(repository, 'loadBoard');

    await advanceTime(1000);

    expect(loadBoard).toHaveBeenCalled();
    expect(loadBoard.mock.calls.length).toBeLessThan(getCards().length);
  });

  it('opens the editor for a pressed card', async () => {
    await renderBoards();

    await userEvent.press(screen.getByText('Flat'));

    expect(await screen.findByRole('button', { name: 'Add room' })).toBeOnTheScreen();
  });

  it('opens the menu for a long press on a card', async () => {
    await renderBoards();

    await userEvent.longPress(screen.getByText('Flat'));

    expect(getButton('Rename')).toBeOnTheScreen();
  });
});

describe('create', () => {
  async function fillCreateDialog(name: string) {
    const { repository } = await renderBoards([]);
    await pressButton('Create board');
    await enterName(name);
    return { repository };
  }

  it('stores the board and opens its editor', async () => {
    const { repository } = await fillCreateDialog(' New house ');

    await pressButton('Create');

    expect(await screen.findByRole('button', { name: 'Add room' })).toBeOnTheScreen();
    expect(await listStoredNames(repository)).toEqual(['New house']);
  });

  it('stores one board for a double press', async () => {
    const { repository } = await fillCreateDialog('New house');
    const createButton = getButton('Create');

    fireEvent.press(createButton);
    fireEvent.press(createButton);
    await advanceTime(0);

    expect(await listStoredNames(repository)).toEqual(['New house']);
  });

  it.each([
    ['Enter a name', '  '],
    ['Use 60 characters or fewer', 'a'.repeat(61)],
  ])('shows "%s" and stores nothing', async (expectedMessage, name) => {
    const { repository } = await fillCreateDialog(name);

    await pressButton('Create');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(await listStoredNames(repository)).toEqual([]);
  });

  it('keeps the typed name when the write fails', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { repository } = await fillCreateDialog('New house');
    repository.failWrites(1);

    await pressButton('Create');

    expect(await screen.findByText("Couldn't create the board. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Board name')).toHaveDisplayValue('New house');
  });
});

describe('card menu', () => {
  it('starts a rename from the current name', async () => {
    await renderBoards();

    await selectMenuOption('Rename');

    expect(screen.getByLabelText('Board name')).toHaveDisplayValue('Flat');
  });

  it('renames a board', async () => {
    const { repository } = await renderBoards();

    await selectMenuOption('Rename');
    await enterName('Cottage');
    await pressButton('Save');

    expect(await screen.findByText('Cottage')).toBeOnTheScreen();
    expect(await listStoredNames(repository)).toEqual(['Cottage']);
  });

  it('duplicates a board', async () => {
    const { repository } = await renderBoards();

    await selectMenuOption('Duplicate');

    expect(await screen.findByText('Flat copy')).toBeOnTheScreen();
    expect(await listStoredNames(repository)).toEqual(['Flat', 'Flat copy']);
  });

  it('shows progress for as long as a duplication runs', async () => {
    const { repository } = await renderBoards();
    jest.spyOn(repository, 'createBoard').mockReturnValue(new Promise(() => {}));

    await selectMenuOption('Duplicate');
    await advanceTime(10_000);

    expect(screen.getByText('Duplicating board…')).toBeOnTheScreen();
  });

  it('reports a failed duplication', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { repository } = await renderBoards();
    repository.failWrites(Infinity);

    await selectMenuOption('Duplicate');

    expect(await screen.findByText("Couldn't duplicate the board. Try again.")).toBeOnTheScreen();
    expect(getCards()).toHaveLength(1);
  });

  it('deletes a board after confirmation', async () => {
    const { repository } = await renderBoards();

    await selectMenuOption('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('No boards yet')).toBeOnTheScreen();
    expect(await listStoredNames(repository)).toEqual([]);
  });

  it('keeps a board when its deletion is cancelled', async () => {
    const { repository } = await renderBoards();

    await selectMenuOption('Delete');
    await pressButton('Cancel');

    expect(await listStoredNames(repository)).toEqual(['Flat']);
  });

  it('reports a failed deletion', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const { repository } = await renderBoards();
    repository.failWrites(Infinity);

    await selectMenuOption('Delete');
    await pressButton('Delete');

    expect(await screen.findByText("Couldn't delete the board. Try again.")).toBeOnTheScreen();
    expect(getCards()).toHaveLength(1);
  });
});
