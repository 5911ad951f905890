import { memoize } from 'es-toolkit';

import { createDocument } from './document';
import { MAX_BOARD_NAME_LENGTH } from './limits';
import { createNewBoard } from './newBoard';
import type { Board, BoardDocument, BoardElement } from './records';

interface DuplicationContext {
  readonly now: number;
  readonly createId: () => string;
  readonly existingNames: readonly string[];
}

/** Returns "<name> copy", then "<name> copy 2" and so on, with `name` truncated to fit. */
function createCopyName(name: string, existingNames: readonly string[]): string {
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const prefix = [...name].slice(0, MAX_BOARD_NAME_LENGTH - suffix.length).join('');
    const copyName = prefix.trimEnd() + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

function duplicateElement(element: BoardElement, getNewId: (id: string) => string): BoardElement {
  const id = getNewId(element.id);
  if (element.kind !== 'item') return { ...element, id };
  const { product } = element;
  const labelIds = product.labelIds.map(getNewId);
  return { ...element, id, product: { ...product, id: getNewId(product.id), labelIds } };
}

function duplicateDocument(document: BoardDocument, createId: () => string): BoardDocument {
  const getNewId = memoize<(sourceId: string) => string>(() => createId());
  const elements = [...document.elements.values()].map((element) =>
    duplicateElement(element, getNewId),
  );
  const labels = [...document.labels].map(([id, label]) => ({ ...label, id: getNewId(id) }));
  return createDocument(elements, labels);
}

/**
 * Returns a copy in which every record has a new id. Image files are shared, and elements keep
 * their timestamps, which order the cart.
 */
export function duplicateBoard(
  board: Board,
  document: BoardDocument,
  { now, createId, existingNames }: DuplicationContext,
): { board: Board; document: BoardDocument } {
  const name = createCopyName(board.name, existingNames);
  return {
    board: { ...createNewBoard(createId(), name, now), viewport: board.viewport },
    document: duplicateDocument(document, createId),
  };
}
