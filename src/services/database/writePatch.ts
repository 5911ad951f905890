import { isNotNil } from 'es-toolkit';

import { isNoteElement } from '@/domain/document';
import type { Patch } from '@/domain/patch';
import type { BoardElement } from '@/domain/records';

import { deleteRows, upsertRows } from './batch';
import type { SqlConnection } from './connection';
import {
  encodeElement,
  encodeFloorplan,
  encodeLabel,
  encodeNote,
  encodeProduct,
  encodeProductLabels,
  encodeRoom,
} from './rows';

function listDeletedIds(changes: ReadonlyMap<string, object | null>) {
  return [...changes.keys()].filter((id) => changes.get(id) === null);
}

async function writeElements(
  connection: SqlConnection,
  boardId: string,
  elements: readonly BoardElement[],
) {
  const floorplans = elements.filter((element) => element.kind === 'floorplan');
  const rooms = elements.filter((element) => element.kind === 'room');
  const notes = elements.filter(isNoteElement);
  const items = elements.filter((element) => element.kind === 'item');
  const elementRows = elements.map((element) => encodeElement(element, boardId));
  const productRows = items.map((item) => encodeProduct(item, boardId));
  const productIds = productRows.map(({ id }) => id);

  await upsertRows(connection, 'Element', elementRows);
  await upsertRows(connection, 'FloorplanData', floorplans.map(encodeFloorplan));
  await upsertRows(connection, 'RoomData', rooms.map(encodeRoom));
  await upsertRows(connection, 'NoteData', notes.map(encodeNote));
  await upsertRows(connection, 'Product', productRows);
  await deleteRows(connection, 'ProductLabel', 'productId', productIds);
  await upsertRows(connection, 'ProductLabel', items.flatMap(encodeProductLabels));
}

/** Writes the rows of the records in `patch`, and no others. The caller opens the transaction. */
export async function writePatch(
  connection: SqlConnection,
  boardId: string,
  patch: Patch,
): Promise<void> {
  const labels = [...patch.labels.values()].filter(isNotNil);
  const labelRows = labels.map((label) => encodeLabel(label, boardId));

  await deleteRows(connection, 'Element', 'id', listDeletedIds(patch.elements));
  await deleteRows(connection, 'Label', 'id', listDeletedIds(patch.labels));
  await upsertRows(connection, 'Label', labelRows);
  await writeElements(connection, boardId, [...patch.elements.values()].filter(isNotNil));
}
