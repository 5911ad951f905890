import { atom } from 'jotai';
import { atomWithReset } from 'jotai/utils';

import type { BoardAction } from '@/domain/actions/types';
import { findAddedElementId, type HistoryEntry } from '@/domain/history';
import { MAX_HISTORY_LENGTH } from '@/domain/limits';
import { applyPatch, type Patch } from '@/domain/patch';

import { documentAtom, openBoardAtom } from './openBoard';
import { enqueuePatchAtom } from './saveQueue';
import { selectedElementIdAtom } from './selection';
import { servicesAtom } from './services';
import { settingsAtom } from './settings';

interface History {
  readonly undoStack: readonly HistoryEntry[];
  readonly redoStack: readonly HistoryEntry[];
}

export const historyAtom = atomWithReset<History>({ undoStack: [], redoStack: [] });

export const canUndoAtom = atom((get) => get(historyAtom).undoStack.length > 0);
export const canRedoAtom = atom((get) => get(historyAtom).redoStack.length > 0);

/** The one path by which an action, an undo and a redo reach the screen and the database. */
const applyPatchAtom = atom(null, (get, set, patch: Patch) => {
  const board = get(openBoardAtom);
  if (!board) throw new Error('Cannot apply a patch: openBoardAtom is null');
  set(openBoardAtom, { ...board, document: applyPatch(board.document, patch) });
  set(enqueuePatchAtom, board.id, patch);
});

/** Runs `action` on the open board as one history entry, and selects an element that it adds. */
export const commitActionAtom = atom(null, (get, set, action: BoardAction) => {
  const entry = action({
    document: get(documentAtom),
    now: Date.now(),
    createId: get(servicesAtom).createId,
    snapToGrid: get(settingsAtom).snapToGrid,
  });
  if (!entry) return;
  set(applyPatchAtom, entry.after);
  const undoStack = [...get(historyAtom).undoStack, entry].slice(-MAX_HISTORY_LENGTH);
  set(historyAtom, { undoStack, redoStack: [] });
  const addedElementId = findAddedElementId(entry);
  if (addedElementId) set(selectedElementIdAtom, addedElementId);
});

/** Returns the label of the undone entry, or `null` if there is none. */
export const undoAtom = atom(null, (get, set) => {
  const { undoStack, redoStack } = get(historyAtom);
  const entry = undoStack.at(-1);
  if (!entry) return null;
  set(applyPatchAtom, entry.before);
  set(historyAtom, { undoStack: undoStack.slice(0, -1), redoStack: [...redoStack, entry] });
  return entry.label;
});

/** Returns the label of the redone entry, or `null` if there is none. */
export const redoAtom = atom(null, (get, set) => {
  const { undoStack, redoStack } = get(historyAtom);
  const entry = redoStack.at(-1);
  if (!entry) return null;
  set(applyPatchAtom, entry.after);
  set(historyAtom, { undoStack: [...undoStack, entry], redoStack: redoStack.slice(0, -1) });
  return entry.label;
});
