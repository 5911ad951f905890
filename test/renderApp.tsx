import { fireEvent, render, screen } from '@testing-library/react-native';
import { invariant } from 'es-toolkit';

import { App } from '@/App';
import type { BoardDocument } from '@/domain/records';
import { launchAppStore } from '@/store/startup';

import { createBoard, createDocument } from './records';
import { seedStorage, type StorageOptions } from './seedStorage';
import { advanceTime } from './timers';

const SAVE_DEADLINE_MS = 500;

/** Renders the whole app on fake services and waits for startup to end. */
export async function renderApp(options: StorageOptions = {}) {
  const { services, repository } = await seedStorage(options);
  const store = launchAppStore(services);
  render(<App store={store} />);
  await advanceTime(0);
  return { services, repository, store };
}

/** Renders the whole app with one board that holds `document`, and opens that board. */
export async function renderEditor(
  document: BoardDocument = createDocument(),
  options: Omit<StorageOptions, 'boards'> = {},
) {
  const board = createBoard();
  const environment = await renderApp({ ...options, boards: [{ board, document }] });
  fireEvent.press(await screen.findByText(board.name));
  await screen.findByRole('button', { name: 'Add room' });

  /** Waits for auto-save, then returns the board's document from the repository. */
  async function loadSavedDocument(): Promise<BoardDocument> {
    await advanceTime(SAVE_DEADLINE_MS);
    const loadedBoard = await environment.repository.loadBoard(board.id);
    invariant(loadedBoard, `Board ${board.id} is not in the repository`);
    return loadedBoard.document;
  }

  const loadSavedElements = async () => [...(await loadSavedDocument()).elements.values()];

  return { ...environment, board, loadSavedDocument, loadSavedElements };
}
