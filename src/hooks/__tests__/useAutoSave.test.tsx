import { act, renderHook } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Provider } from 'jotai';
import { AppState, type AppStateStatus } from 'react-native';

import type { BoardElement } from '@/domain/records';
import { showErrorToast } from '@/services/toasts';
import { loadBoardAtom } from '@/store/boards';
import { endBoardSessionAtom, startBoardSessionAtom } from '@/store/boardSession';
import { enqueuePatchAtom, enqueueViewportAtom, saveStatusAtom } from '@/store/saveQueue';
import { createPatch } from '@test/documents';
import { createMemoryRepository } from '@test/memoryRepository';
import { createBoard, createDocument, createNoteElement } from '@test/records';
import { startStore } from '@test/startStore';
import { advanceTime } from '@test/timers';

import { useAutoSave } from '../useAutoSave';

jest.mock('@/services/toasts');

/** Longer than the debounce and all retries together. */
const ALL_RETRIES_DURATION_MS = 20_000;
const board = createBoard();
const note = createNoteElement();
const movedNote = { ...note, x: 50 };

/** Advances in steps, because effects run only when an `act` call ends. */
async function runAllRetries() {
  for (let elapsedMs = 0; elapsedMs < ALL_RETRIES_DURATION_MS; elapsedMs += 500)
    await advanceTime(500);
}

function changeAppState(state: AppStateStatus) {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  return act(async () => listener?.(state));
}

async function renderAutoSave() {
  const repository = createMemoryRepository();
  await repository.createBoard(board, createDocument());
  const store = await startStore(repository);
  const useCountedAutoSave = jest.fn(useAutoSave);
  renderHook(useCountedAutoSave, {
    wrapper: ({ children }) => <Provider store={store}>{children}</Provider>,
  });
  return {
    repository,
    store,
    applyPatch: jest.spyOn(repository, 'applyPatch'),
    getRenderCount: () => useCountedAutoSave.mock.calls.length,
    editElements: (...elements: BoardElement[]) =>
      store.set(enqueuePatchAtom, board.id, createPatch(elements)),
    loadDocument: async () => (await repository.loadBoard(board.id))?.document,
  };
}

beforeEach(() => {
  jest.mocked(showErrorToast).mockClear();
});

describe('debounce', () => {
  it('writes edits made within 500 ms together', async () => {
    const { editElements, applyPatch, loadDocument } = await renderAutoSave();

    editElements(note);
    await advanceTime(499);
    editElements(movedNote);
    await advanceTime(1);

    expect(applyPatch).toHaveBeenCalledTimes(1);
    expect(await loadDocument()).toEqual(createDocument([movedNote]));
  });

  it.each([200, 130, 490, 510])(
    'writes each edit within 500 ms when one is made every %d ms for 5 s',
    async (intervalMs) => {
      const { editElements, applyPatch } = await renderAutoSave();
      const editTimes = range(0, 5000, intervalMs);
      const latencies: number[] = [];
      applyPatch.mockImplementation(async (_boardId, { elements }) => {
        for (const element of elements.values()) {
          if (element) latencies.push(Date.now() - element.createdAt);
        }
      });

      for (const editTime of editTimes) {
        setTimeout(() => editElements(createNoteElement({ createdAt: Date.now() })), editTime);
      }
      await advanceTime(5500);

      expect(latencies).toHaveLength(editTimes.length);
      expect(Math.max(...latencies)).toBeLessThanOrEqual(500);
    },
  );

  it('writes a viewport', async () => {
    const { store, repository } = await renderAutoSave();
    const viewport = { x: 1, y: 2, zoom: 3 };

    store.set(enqueueViewportAtom, board.id, viewport);
    await advanceTime(500);

    expect(await repository.listBoards()).toEqual([{ ...board, viewport }]);
  });

  it('writes an edit to its own board when another is opened within 100 ms', async () => {
    const { store, repository, editElements, loadDocument } = await renderAutoSave();
    const other = { board: createBoard(), document: createDocument([createNoteElement()]) };
    await repository.createBoard(other.board, other.document);

    store.set(startBoardSessionAtom, await store.set(loadBoardAtom, board.id));
    editElements(movedNote);
    await advanceTime(100);
    void store.set(endBoardSessionAtom);
    store.set(startBoardSessionAtom, await store.set(loadBoardAtom, other.board.id));
    await advanceTime(400);

    expect(await loadDocument()).toEqual(createDocument([movedNote]));
    expect(await repository.loadBoard(other.board.id)).toEqual(other);
  });

  it('does not render its caller for an edit that is saved', async () => {
    const { editElements, getRenderCount } = await renderAutoSave();
    const initialRenderCount = getRenderCount();

    editElements(note);
    await advanceTime(500);

    expect(getRenderCount()).toBe(initialRenderCount);
  });
});

describe('app state', () => {
  it.each(['inactive', 'background'] as const)('flushes on %s without a timer', async (state) => {
    const { editElements, loadDocument } = await renderAutoSave();
    editElements(note);

    await changeAppState(state);

    expect(await loadDocument()).toEqual(createDocument([note]));
  });

  it('writes again on active after the retries have failed', async () => {
    const { repository, editElements, loadDocument } = await renderAutoSave();
    repository.failWrites(4);
    editElements(note);
    await runAllRetries();

    await changeAppState('active');

    expect(await loadDocument()).toEqual(createDocument([note]));
  });
});

describe('retries', () => {
  it.each([
    [1, 2, 'ok'],
    [3, 4, 'ok'],
    [Infinity, 4, 'failed'],
  ])(
    'with %d failures, makes %d attempts and ends %s',
    async (failureCount, attemptCount, status) => {
      const { store, repository, editElements, applyPatch } = await renderAutoSave();
      repository.failWrites(failureCount);

      editElements(note);
      await runAllRetries();

      expect(applyPatch).toHaveBeenCalledTimes(attemptCount);
      expect(store.get(saveStatusAtom)).toBe(status);
    },
  );

  it('shows one toast and stores both edits when an edit is made between two failures', async () => {
    const { repository, editElements, loadDocument } = await renderAutoSave();
    const otherNote = createNoteElement();
    repository.failWrites(2);

    editElements(note, otherNote);
    await advanceTime(600);
    editElements(movedNote);
    await runAllRetries();

    expect(jest.mocked(showErrorToast).mock.calls).toEqual([
      [expect.any(Error), "Couldn't save — retrying"],
    ]);
    expect(await loadDocument()).toEqual(createDocument([movedNote, otherNote]));
  });

  it('allows three retries again after a successful write', async () => {
    const { repository, editElements, loadDocument } = await renderAutoSave();
    repository.failWrites(3);
    editElements(note);
    await runAllRetries();
    repository.failWrites(3);

    editElements(movedNote);
    await runAllRetries();

    expect(await loadDocument()).toEqual(createDocument([movedNote]));
  });

  it('writes the queued changes with the next edit after the retries have failed', async () => {
    const { repository, editElements, loadDocument } = await renderAutoSave();
    const otherNote = createNoteElement();
    repository.failWrites(4);
    editElements(note);
    await runAllRetries();

    editElements(otherNote);
    await advanceTime(500);

    expect(await loadDocument()).toEqual(createDocument([note, otherNote]));
  });
});
