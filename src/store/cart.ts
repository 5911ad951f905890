import { atom } from 'jotai';

import { calculateCart } from '@/domain/cart';

import { labelsAtom, productsAtom } from './openBoard';

export const cartAtom = atom((get) => calculateCart(get(productsAtom), get(labelsAtom)));
