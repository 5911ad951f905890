import { omit } from 'es-toolkit';
import { atom } from 'jotai';

import { UserFacingError } from '@/domain/errors';
import type { Viewport } from '@/domain/geometry/types';
import { mergePatches, type Patch } from '@/domain/patch';
import { createTaskQueue } from '@/services/taskQueue';
import { showErrorToast } from '@/services/toasts';

import { boardRecordsAtom, updateBoardRecordAtom } from './boardRecords';
import { repositoryAtom } from './services';

const MAX_RETRY_COUNT = 3;

interface PendingEdit {
  readonly patch: Patch;
  readonly updatedAt: number;
}

/** By board id. An entry stays until its write has succeeded, so in-flight ones are included. */
export const pendingEditsAtom = atom<Readonly<Record<string, PendingEdit>>>({});
export const pendingViewportsAtom = atom<Readonly<Record<string, Viewport>>>({});

export const pendingPatchesAtom = atom((get) =>
  Object.values(get(pendingEditsAtom)).map(({ patch }) => patch),
);

/** Increases with every queued change. `useAutoSave` schedules a flush when it does. */
export const enqueueCountAtom = atom(0);

/** The number of consecutive flushes that have failed. */
export const failedFlushCountAtom = atom(0);

export const saveStatusAtom = atom((get) => {
  const failedFlushCount = get(failedFlushCountAtom);
  if (failedFlushCount === 0) return 'ok';
  return failedFlushCount <= MAX_RETRY_COUNT ? 'retrying' : 'failed';
});

export const enqueuePatchAtom = atom(null, (get, set, boardId: string, patch: Patch) => {
  const olderEdit = get(pendingEditsAtom)[boardId];
  const lastRevision = olderEdit ?? get(boardRecordsAtom)?.find(({ id }) => id === boardId);
  const edit = {
    patch: olderEdit ? mergePatches(olderEdit.patch, patch) : patch,
    // Strictly increasing, because it also identifies the revision that a thumbnail shows.
    updatedAt: Math.max(Date.now(), (lastRevision?.updatedAt ?? 0) + 1),
  };
  set(pendingEditsAtom, (edits) => ({ ...edits, [boardId]: edit }));
  set(enqueueCountAtom, (count) => count + 1);
});

export const enqueueViewportAtom = atom(null, (_get, set, boardId: string, viewport: Viewport) => {
  set(pendingViewportsAtom, (viewports) => ({ ...viewports, [boardId]: viewport }));
  set(enqueueCountAtom, (count) => count + 1);
});

const pendingBoardIdsAtom = atom((get) =>
  Object.keys({ ...get(pendingEditsAtom), ...get(pendingViewportsAtom) }),
);

/** Removes `writtenValue` from `entries`, unless a newer value replaced it during the write. */
function dequeueEntry<Value>(entries: Record<string, Value>, boardId: string, writtenValue: Value) {
  return entries[boardId] === writtenValue ? omit(entries, [boardId]) : entries;
}

const writeBoardChangesAtom = atom(null, async (get, set, boardId: string) => {
  const repository = get(repositoryAtom);
  const edit = get(pendingEditsAtom)[boardId];
  if (edit) {
    await repository.applyPatch(boardId, edit.patch, edit.updatedAt);
    set(updateBoardRecordAtom, boardId, { updatedAt: edit.updatedAt, thumbnailPath: null });
    set(pendingEditsAtom, (edits) => dequeueEntry(edits, boardId, edit));
  }
  const viewport = get(pendingViewportsAtom)[boardId];
  if (viewport) {
    await repository.saveViewport(boardId, viewport);
    set(pendingViewportsAtom, (viewports) => dequeueEntry(viewports, boardId, viewport));
  }
});

/** One per store. Overlapping flushes would write the same patch twice. */
const flushTaskQueueAtom = atom(createTaskQueue);

/** Writes all queued changes. Never rejects: it resolves to `false` if a write failed. */
export const flushSaveQueueAtom = atom(null, (get, set) => {
  const enqueueTask = get(flushTaskQueueAtom);
  return enqueueTask(async () => {
    const results = await Promise.allSettled(
      get(pendingBoardIdsAtom).map((boardId) => set(writeBoardChangesAtom, boardId)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure && get(saveStatusAtom) === 'ok') {
      showErrorToast(failure.reason, "Couldn't save — retrying");
    }
    set(failedFlushCountAtom, (count) => (failure ? count + 1 : 0));
    return !failure;
  });
});

/** Like `flushSaveQueueAtom`, but rejects with a message for the user if a write failed. */
export const requireSavedChangesAtom = atom(null, async (_get, set) => {
  const isSaved = await set(flushSaveQueueAtom);
  if (!isSaved) {
    throw new UserFacingError(
      "Your latest changes aren't saved yet. Check that this device has free space, then try again.",
    );
  }
});

export const discardPendingChangesAtom = atom(null, (get, set, boardId: string) => {
  set(pendingEditsAtom, (edits) => omit(edits, [boardId]));
  set(pendingViewportsAtom, (viewports) => omit(viewports, [boardId]));
  if (get(pendingBoardIdsAtom).length === 0) set(failedFlushCountAtom, 0);
});
