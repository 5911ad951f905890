import { sortBy } from 'es-toolkit';
import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { sortElementsByZ } from '@/domain/layers';
import { EMPTY_DOCUMENT } from '@/domain/patch';
import type { BoardDocument, Product } from '@/domain/records';

interface OpenBoard {
  readonly id: string;
  readonly document: BoardDocument;
}

/** Change the document through `commitActionAtom`, which also records and saves the change. */
export const openBoardAtom = atom<OpenBoard | null>(null);

export const documentAtom = atom((get) => get(openBoardAtom)?.document ?? EMPTY_DOCUMENT);

export const isBoardEmptyAtom = atom((get) => get(documentAtom).elements.size === 0);

/** The elements in drawing order, bottom first. */
export const layersAtom = atom((get) => sortElementsByZ(get(documentAtom)));

const labelsByIdAtom = atom((get) => get(documentAtom).labels);

export const labelsAtom = atom((get) => sortBy([...get(labelsByIdAtom).values()], ['order']));

type ProductMap = ReadonlyMap<string, Product>;

function selectProducts({ elements }: BoardDocument): ProductMap {
  const items = [...elements.values()].filter((element) => element.kind === 'item');
  return new Map(sortBy(items, ['createdAt', 'id']).map(({ id, product }) => [id, product]));
}

function areProductsIdentical(first: ProductMap, second: ProductMap): boolean {
  return first.size === second.size && [...first].every(([id, value]) => second.get(id) === value);
}

/** Products by element id, oldest first. Moving an item does not change this value. */
export const productsAtom = selectAtom(documentAtom, selectProducts, areProductsIdentical);
