import { atom } from 'jotai';

import { calculateCart } from '@/domain/cart';
import type { Label } from '@/domain/records';

import { labelsAtom, productsAtom } from './openBoard';

export interface LabelSummary {
  readonly label: Label;
  readonly itemCount: number;
  readonly subtotalMinor: bigint;
}

export const cartAtom = atom((get) => calculateCart(get(productsAtom), get(labelsAtom)));

export const labelSummariesAtom = atom<LabelSummary[]>((get) => {
  const { groups } = get(cartAtom);
  return get(labelsAtom).map((label) => {
    const group = groups.find((candidate) => candidate.label === label);
    return {
      label,
      itemCount: group?.lines.length ?? 0,
      subtotalMinor: group?.subtotalMinor ?? 0n,
    };
  });
});
