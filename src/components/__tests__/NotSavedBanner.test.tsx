import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'jotai';
import { AccessibilityInfo } from 'react-native';

import { showErrorToast } from '@/services/toasts';
import { deleteBoardAtom } from '@/store/boards';
import { enqueuePatchAtom, flushSaveQueueAtom } from '@/store/saveQueue';
import { createPatch } from '@test/documents';
import { createMemoryRepository } from '@test/memoryRepository';
import { createBoard, createDocument, createNoteElement } from '@test/records';
import { startStore } from '@test/startStore';

import { NotSavedBanner } from '../NotSavedBanner';

jest.mock('@/services/toasts');

const board = createBoard();
const note = createNoteElement();

/** By default, the first attempt and all three retries have failed. */
async function renderAfterFailures(failureCount = 4) {
  const repository = createMemoryRepository();
  await repository.createBoard(board, createDocument());
  const store = await startStore(repository);
  store.set(enqueuePatchAtom, board.id, createPatch([note]));
  repository.failWrites(Infinity);
  for (let index = 0; index < failureCount; index += 1) await store.set(flushSaveQueueAtom);
  render(
    <Provider store={store}>
      <NotSavedBanner />
    </Provider>,
  );
  return { repository, store };
}

const queryBanner = () => screen.queryByRole('alert', { name: 'Changes not saved' });
const pressRetry = () => userEvent.press(screen.getByRole('button', { name: 'Retry' }));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('NotSavedBanner', () => {
  it('renders nothing while a retry remains', async () => {
    await renderAfterFailures(3);

    expect(screen.toJSON()).toBeNull();
  });

  it('appears and is announced after the third retry fails', async () => {
    await renderAfterFailures();

    expect(queryBanner()).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Changes not saved');
  });

  it('stores the changes and disappears when Retry succeeds', async () => {
    const { repository } = await renderAfterFailures();
    repository.failWrites(0);

    await pressRetry();

    expect(queryBanner()).not.toBeOnTheScreen();
    expect((await repository.loadBoard(board.id))?.document).toEqual(createDocument([note]));
  });

  it('stays and reports the result when Retry fails', async () => {
    await renderAfterFailures();

    await pressRetry();

    expect(queryBanner()).toBeOnTheScreen();
    expect(showErrorToast).toHaveBeenLastCalledWith(
      expect.objectContaining({ message: expect.stringContaining("aren't saved yet") }),
      expect.any(String),
    );
  });

  it('disappears when the board with the failed writes is deleted', async () => {
    const { repository, store } = await renderAfterFailures();
    repository.failWrites(0);

    await act(() => store.set(deleteBoardAtom, board.id));

    expect(queryBanner()).not.toBeOnTheScreen();
  });
});
