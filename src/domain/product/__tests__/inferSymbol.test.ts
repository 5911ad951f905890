import { SYMBOL_IDS, SYMBOLS } from '../../symbols';
import { inferSymbol } from '../inferSymbol';

describe('inferSymbol', () => {
  it.each(SYMBOL_IDS)('infers %s from its display name', (symbolId) => {
    expect(inferSymbol(SYMBOLS[symbolId].name)).toBe(symbolId);
  });

  it.each([
    ['couch', 'sofa'],
    ['KIVIK 3-seat SOFA', 'sofa'],
    ['Refrigerator', 'fridge'],
    ['Dining chairs', 'chair'],
    ['Bookshelves', 'bookcase'],
    ['Fig tree', 'plant'],
  ])('matches the synonym or plural in %j', (name, expected) => {
    expect(inferSymbol(name)).toBe(expected);
  });

  it.each([
    ['Oak bedside tables', 'bedsideTable'],
    ['Sofa-bed', 'sofa'],
    ['Round dining table', 'roundTable'],
    ['Reading chair', 'armchair'],
  ])('prefers the longest phrase in %j', (name, expected) => {
    expect(inferSymbol(name)).toBe(expected);
  });

  it.each([
    ['Desk lamp', 'floorLamp'],
    ['Desk chair', 'chair'],
    ['Bath mat', 'rug'],
    ['Sofa cushion', 'box'],
    ['Bed with 4 drawers', 'doubleBed'],
    ['Table and 6 chairs', 'diningTable'],
    ['Wardrobe, mirror doors', 'wardrobe'],
    ['Hale & Birch desk', 'desk'],
  ])('selects the head noun of %j', (name, expected) => {
    expect(inferSymbol(name)).toBe(expected);
  });

  it.each([
    ['Couchtisch Eiche', 'coffeeTable'],
    ['Einbaukühlschrank', 'fridge'],
    ['Schreibtischlampe', 'floorLamp'],
    ['Esszimmerstühle', 'chair'],
    ['Teppich quadratisch', 'rug'],
    ["Canapé d'angle", 'cornerSofa'],
    ['Tables de chevet', 'bedsideTable'],
    ['Lampe de bureau', 'floorLamp'],
    ['Sofá cama', 'sofa'],
    ['Silla de escritorio', 'chair'],
    ['Sillones', 'armchair'],
    ['3人掛けソファー', 'sofa'],
    ['ﾃﾞｽｸﾁｪｱ', 'chair'],
    ['棚付きベッド', 'doubleBed'],
    ['ドラム式洗濯機', 'washingMachine'],
  ])('matches the non-English name %j', (name, expected) => {
    expect(inferSymbol(name)).toBe(expected);
  });

  it.each(['', 'Piano', 'Bedroom paint', 'Portable speaker', '🛋️'])(
    'falls back to the box for %j',
    (name) => {
      expect(inferSymbol(name)).toBe('box');
    },
  );
});
