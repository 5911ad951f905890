import { isEqual } from 'es-toolkit';

import { invertPatch, type Patch } from './patch';
import type { BoardDocument, BoardElement, Label } from './records';

export interface HistoryEntry {
  readonly before: Patch;
  readonly after: Patch;
  /** Names the action to the user after Undo and Redo, such as "Move Sofa". */
  readonly label: string;
}

export interface DocumentChange {
  readonly elements?: readonly BoardElement[];
  readonly deletedElementIds?: readonly string[];
  readonly labels?: readonly Label[];
  readonly deletedLabelIds?: readonly string[];
}

function indexChanges<Value extends { id: string }>(
  records: readonly Value[],
  deletedIds: readonly string[],
) {
  return new Map<string, Value | null>([
    ...records.map((record) => [record.id, record] as const),
    ...deletedIds.map((id) => [id, null] as const),
  ]);
}

/**
 * Returns the entry for `change`, or `null` if it changes nothing. Records equal to those in
 * `document` are omitted, and changed elements get `now` as their `updatedAt`.
 */
export function createHistoryEntry(
  { document, now }: { document: BoardDocument; now: number },
  label: string,
  { elements = [], deletedElementIds = [], labels = [], deletedLabelIds = [] }: DocumentChange,
): HistoryEntry | null {
  const changedElements = elements
    .filter((element) => !isEqual(element, document.elements.get(element.id)))
    .map((element) => ({ ...element, updatedAt: now }));
  const changedLabels = labels.filter((record) => !isEqual(record, document.labels.get(record.id)));
  const after: Patch = {
    elements: indexChanges(changedElements, deletedElementIds),
    labels: indexChanges(changedLabels, deletedLabelIds),
  };
  if (after.elements.size + after.labels.size === 0) return null;
  return { before: invertPatch(document, after), after, label };
}

/** Returns the id of the element that `entry` adds, if it adds one. */
export function findAddedElementId(entry: HistoryEntry): string | undefined {
  return [...entry.before.elements].find(([, element]) => element === null)?.[0];
}
