import { LABEL_COLORS } from '@/domain/colors';
import type { Size } from '@/domain/geometry/types';
import type { Product } from '@/domain/records';
import type { SymbolId } from '@/domain/symbols';

const [TERRACOTTA, BLUE, GREEN, MUSTARD, PLUM, ROSE] = LABEL_COLORS;

export const SAMPLE_LABELS = [
  { name: 'Living', color: TERRACOTTA.hex },
  { name: 'Kitchen', color: MUSTARD.hex },
  { name: 'Bedroom', color: BLUE.hex },
  { name: 'Study', color: GREEN.hex },
  { name: 'Finishing touches', color: ROSE.hex },
  { name: 'Must buy', color: PLUM.hex },
] as const;

export interface SampleItem extends Partial<
  Pick<Product, 'brand' | 'priceMinor' | 'quantity' | 'includeInTotal'>
> {
  readonly name: string;
  readonly symbolId: SymbolId;
  readonly labelNames: readonly (typeof SAMPLE_LABELS)[number]['name'][];
  /** Each placement becomes one element with its own product. */
  readonly placements: readonly (readonly [centerX: number, centerY: number, rotation: number])[];
  /** Defaults to the symbol's size. */
  readonly size?: Size;
}

/**
 * In drawing order. The same minor units suit currencies with and without decimal places:
 * 129_000 is $1,290.00 or ¥129,000.
 */
export const SAMPLE_ITEMS: readonly SampleItem[] = [
  {
    name: 'Wool rug',
    symbolId: 'rug',
    brand: 'Tessel Loom',
    priceMinor: 42_000,
    labelNames: ['Finishing touches'],
    placements: [[205, 157, 0]],
    size: { width: 290, height: 230 },
  },
  {
    name: 'Linen sofa',
    symbolId: 'sofa',
    brand: 'Nordlund',
    priceMinor: 129_000,
    labelNames: ['Living'],
    placements: [[51, 157, 270]],
  },
  {
    name: 'Coffee table',
    symbolId: 'coffeeTable',
    brand: 'Hale & Birch',
    priceMinor: 24_500,
    labelNames: ['Living'],
    placements: [[168, 165, 90]],
  },
  {
    name: 'Reading chair',
    symbolId: 'armchair',
    brand: 'Nordlund',
    priceMinor: 54_900,
    labelNames: ['Living'],
    placements: [[280, 66, 30]],
    includeInTotal: false,
  },
  {
    name: 'TV stand',
    symbolId: 'tvStand',
    brand: 'Hale & Birch',
    priceMinor: 38_000,
    labelNames: ['Living'],
    placements: [[394, 165, 90]],
  },
  {
    name: 'Floor lamp',
    symbolId: 'floorLamp',
    brand: 'Ombrelle',
    priceMinor: 12_900,
    labelNames: ['Finishing touches'],
    placements: [[28, 28, 0]],
  },
  {
    name: 'Fig tree',
    symbolId: 'plant',
    labelNames: ['Finishing touches'],
    placements: [[36, 305, 0]],
    size: { width: 60, height: 60 },
  },
  {
    name: 'Fridge',
    symbolId: 'fridge',
    brand: 'Polara',
    priceMinor: 115_000,
    labelNames: ['Kitchen', 'Must buy'],
    placements: [[385, 903, 180]],
  },
  {
    name: 'Cooker',
    symbolId: 'cooker',
    brand: 'Polara',
    priceMinor: 79_900,
    labelNames: ['Kitchen'],
    placements: [[31, 790, 270]],
  },
  {
    name: 'Dishwasher',
    symbolId: 'dishwasher',
    brand: 'Polara',
    priceMinor: 49_900,
    labelNames: ['Kitchen'],
    placements: [[261, 909, 180]],
  },
  {
    name: 'Sink unit',
    symbolId: 'sinkUnit',
    brand: 'Aquilo Works',
    priceMinor: 46_000,
    labelNames: ['Kitchen'],
    placements: [[170, 909, 180]],
  },
  {
    name: 'Spindle chair',
    symbolId: 'chair',
    brand: 'Hale & Birch',
    priceMinor: 9_500,
    labelNames: ['Kitchen'],
    placements: [
      [155, 418, 0],
      [225, 418, 0],
      [155, 542, 180],
      [225, 542, 180],
    ],
  },
  {
    name: 'Oak table',
    symbolId: 'diningTable',
    brand: 'Hale & Birch',
    priceMinor: 64_000,
    labelNames: ['Kitchen'],
    placements: [[190, 480, 0]],
  },
  {
    name: 'Queen bed',
    symbolId: 'doubleBed',
    brand: 'Nordlund',
    priceMinor: 98_000,
    labelNames: ['Bedroom'],
    placements: [[600, 107, 0]],
  },
  {
    name: 'Bedside table',
    symbolId: 'bedsideTable',
    brand: 'Hale & Birch',
    priceMinor: 11_000,
    labelNames: ['Bedroom'],
    placements: [
      [490, 23, 0],
      [710, 23, 0],
    ],
  },
  {
    name: 'Chest of drawers',
    symbolId: 'chestOfDrawers',
    brand: 'Hale & Birch',
    priceMinor: 43_000,
    labelNames: ['Bedroom'],
    placements: [[458, 305, 270]],
  },
  {
    name: 'Wardrobe',
    symbolId: 'wardrobe',
    brand: 'Nordlund',
    priceMinor: 72_000,
    labelNames: ['Bedroom'],
    placements: [[687, 447, 180]],
    size: { width: 160, height: 60 },
  },
  {
    name: 'Desk chair',
    symbolId: 'chair',
    brand: 'Nordlund',
    priceMinor: 15_900,
    labelNames: ['Study'],
    placements: [[680, 605, 270]],
  },
  {
    name: 'Desk',
    symbolId: 'desk',
    brand: 'Hale & Birch',
    priceMinor: 34_000,
    labelNames: ['Study'],
    placements: [[732, 605, 90]],
  },
  {
    name: 'Stacking shelf',
    symbolId: 'bookcase',
    brand: 'Nordlund',
    priceMinor: 6_500,
    labelNames: ['Study'],
    placements: [[530, 702, 180]],
    quantity: 3,
    size: { width: 100, height: 30 },
  },
  {
    name: 'Bath',
    symbolId: 'bath',
    brand: 'Aquilo Works',
    priceMinor: 69_000,
    labelNames: [],
    placements: [[683, 900, 180]],
  },
];
