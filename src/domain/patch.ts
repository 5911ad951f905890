import type { BoardDocument, BoardElement, Label } from './records';

type Changes<Value> = ReadonlyMap<string, Value | null>;

/** Maps ids to whole records, or to `null` for a deletion. */
export interface Patch {
  readonly elements: Changes<BoardElement>;
  readonly labels: Changes<Label>;
}

export const EMPTY_DOCUMENT: BoardDocument = { elements: new Map(), labels: new Map() };

function applyChanges<Value>(records: ReadonlyMap<string, Value>, changes: Changes<Value>) {
  if (changes.size === 0) return records;
  const result = new Map(records);
  for (const [id, record] of changes) {
    if (record === null) result.delete(id);
    else result.set(id, record);
  }
  return result;
}

export function applyPatch(document: BoardDocument, patch: Patch): BoardDocument {
  return {
    elements: applyChanges(document.elements, patch.elements),
    labels: applyChanges(document.labels, patch.labels),
  };
}

/** Returns one patch with the effect of applying `older`, then `newer`. */
export function mergePatches(older: Patch, newer: Patch): Patch {
  return {
    elements: new Map([...older.elements, ...newer.elements]),
    labels: new Map([...older.labels, ...newer.labels]),
  };
}

function invertChanges<Value>(records: ReadonlyMap<string, Value>, changes: Changes<Value>) {
  return new Map([...changes.keys()].map((id) => [id, records.get(id) ?? null]));
}

/** Returns the patch that restores `document` after `patch` has been applied to it. */
export function invertPatch(document: BoardDocument, patch: Patch): Patch {
  return {
    elements: invertChanges(document.elements, patch.elements),
    labels: invertChanges(document.labels, patch.labels),
  };
}
