import { atom } from 'jotai';

import { calculateCart } from '@/domain/cart';
import type { Label } from '@/domain/records';

import { labelsAtom, productsAtom } from './openBoard';

export interface LabelSummary {
  readonly label: Label;
  readonly itemCount: number;
}

export const cartAtom = atom((get) => calculateCart(get(productsAtom), get(labelsAtom)));

export const labelSummariesAtom = atom<LabelSummary[]>((get) => {
  const { groups } = get(cartAtom);
  return get(labelsAtom).map((label) => ({
    label,
    itemCount: groups.find((group) => group.label === label)?.lines.length ?? 0,
  }));
});
