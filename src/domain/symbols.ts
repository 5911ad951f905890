/** Top-down furniture symbols and their default sizes in board units. Products store the keys. */
export const SYMBOLS = {
  sofa: { name: 'Sofa', width: 200, height: 90 },
  cornerSofa: { name: 'Corner sofa', width: 240, height: 160 },
  armchair: { name: 'Armchair', width: 80, height: 80 },
  coffeeTable: { name: 'Coffee table', width: 120, height: 60 },
  tvStand: { name: 'TV stand', width: 150, height: 45 },
  bookcase: { name: 'Bookcase', width: 80, height: 30 },
  rug: { name: 'Rug', width: 300, height: 200 },
  floorLamp: { name: 'Floor lamp', width: 40, height: 40 },
  plant: { name: 'Plant', width: 50, height: 50 },
  diningTable: { name: 'Dining table', width: 160, height: 90 },
  roundTable: { name: 'Round table', width: 110, height: 110 },
  chair: { name: 'Chair', width: 45, height: 45 },
  singleBed: { name: 'Single bed', width: 100, height: 208 },
  doubleBed: { name: 'Double bed', width: 160, height: 208 },
  bedsideTable: { name: 'Bedside table', width: 45, height: 40 },
  wardrobe: { name: 'Wardrobe', width: 120, height: 60 },
  chestOfDrawers: { name: 'Chest of drawers', width: 100, height: 50 },
  desk: { name: 'Desk', width: 140, height: 70 },
  fridge: { name: 'Fridge', width: 65, height: 70 },
  cooker: { name: 'Cooker', width: 60, height: 60 },
  dishwasher: { name: 'Dishwasher', width: 60, height: 60 },
  washingMachine: { name: 'Washing machine', width: 60, height: 63 },
  sinkUnit: { name: 'Sink unit', width: 120, height: 60 },
  bath: { name: 'Bath', width: 170, height: 75 },
  box: { name: 'Box', width: 80, height: 80 },
} as const;

export type SymbolId = keyof typeof SYMBOLS;

function isSymbolId(value: string): value is SymbolId {
  return Object.hasOwn(SYMBOLS, value);
}

export const SYMBOL_IDS = Object.keys(SYMBOLS).filter(isSymbolId);
