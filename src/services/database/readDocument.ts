import { groupBy, invariant } from 'es-toolkit';

import { createDocument } from '@/domain/document';
import type { BoardDocument, BoardElement } from '@/domain/records';

import type { SqlConnection } from './connection';
import {
  decodeElementBase,
  decodeFloorplan,
  decodeLabel,
  decodeNote,
  decodeProduct,
  decodeRoom,
  type ElementRow,
  type FloorplanRow,
  type LabelRow,
  type NoteRow,
  type ProductLabelRow,
  type ProductRow,
  type RoomRow,
} from './rows';

/** Reads a board's rows of `table`, and returns a function that gets the row of one element. */
async function readElementData<Row extends { elementId: string }>(
  connection: SqlConnection,
  table: string,
  boardId: string,
) {
  const rows = await connection.getAllAsync<Row>(
    `SELECT ${table}.* FROM Element JOIN ${table} ON elementId = Element.id
     WHERE Element.boardId = ?`,
    [boardId],
  );
  const rowsByElementId = new Map(rows.map((row) => [row.elementId, row]));
  return (elementId: string) => {
    const row = rowsByElementId.get(elementId);
    invariant(row, `${table} has no row with elementId ${elementId}`);
    return row;
  };
}

async function readElements(connection: SqlConnection, boardId: string) {
  const elementRows = await connection.getAllAsync<ElementRow>(
    'SELECT * FROM Element WHERE boardId = ? ORDER BY createdAt, rowid',
    [boardId],
  );
  const getFloorplanRow = await readElementData<FloorplanRow>(connection, 'FloorplanData', boardId);
  const getRoomRow = await readElementData<RoomRow>(connection, 'RoomData', boardId);
  const getNoteRow = await readElementData<NoteRow>(connection, 'NoteData', boardId);
  const getProductRow = await readElementData<ProductRow>(connection, 'Product', boardId);
  const productLabelRows = await connection.getAllAsync<ProductLabelRow>(
    `SELECT ProductLabel.* FROM Product JOIN ProductLabel ON productId = Product.id
     WHERE boardId = ? ORDER BY labelIndex`,
    [boardId],
  );
  const labelRowsByProductId = groupBy(productLabelRows, ({ productId }) => productId);

  return elementRows.map((row): BoardElement => {
    const base = decodeElementBase(row);
    switch (row.kind) {
      case 'floorplan':
        return { ...base, kind: row.kind, image: decodeFloorplan(getFloorplanRow(row.id)) };
      case 'room':
        return { ...base, kind: row.kind, room: decodeRoom(getRoomRow(row.id)) };
      case 'note':
      case 'text':
        return { ...base, kind: row.kind, note: decodeNote(getNoteRow(row.id)) };
      case 'item': {
        const productRow = getProductRow(row.id);
        const labelRows = labelRowsByProductId[productRow.id] ?? [];
        return { ...base, kind: row.kind, product: decodeProduct(productRow, labelRows) };
      }
    }
  });
}

/** Reads a board's contents with one query per table. */
export async function readDocument(
  connection: SqlConnection,
  boardId: string,
): Promise<BoardDocument> {
  const elements = await readElements(connection, boardId);
  const labelRows = await connection.getAllAsync<LabelRow>(
    'SELECT * FROM Label WHERE boardId = ?',
    [boardId],
  );
  return createDocument(elements, labelRows.map(decodeLabel));
}
