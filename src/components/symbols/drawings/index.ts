import type { SymbolId } from '@/domain/symbols';

import type { Drawing } from '../layers';
import { BATH, WASHING_MACHINE } from './bathroom';
import { BEDSIDE_TABLE, CHEST_OF_DRAWERS, DOUBLE_BED, SINGLE_BED, WARDROBE } from './bedroom';
import { BOX, FLOOR_LAMP, PLANT, RUG } from './decor';
import { CHAIR, DINING_TABLE, ROUND_TABLE } from './diningRoom';
import { COOKER, DISHWASHER, FRIDGE, SINK_UNIT } from './kitchen';
import { ARMCHAIR, BOOKCASE, COFFEE_TABLE, CORNER_SOFA, SOFA, TV_STAND } from './livingRoom';
import { DESK } from './study';

/** Each drawing fills its symbol's default size in board units, with its back at the top. */
export const SYMBOL_DRAWINGS: Record<SymbolId, Drawing> = {
  sofa: SOFA,
  cornerSofa: CORNER_SOFA,
  armchair: ARMCHAIR,
  coffeeTable: COFFEE_TABLE,
  tvStand: TV_STAND,
  bookcase: BOOKCASE,
  rug: RUG,
  floorLamp: FLOOR_LAMP,
  plant: PLANT,
  diningTable: DINING_TABLE,
  roundTable: ROUND_TABLE,
  chair: CHAIR,
  singleBed: SINGLE_BED,
  doubleBed: DOUBLE_BED,
  bedsideTable: BEDSIDE_TABLE,
  wardrobe: WARDROBE,
  chestOfDrawers: CHEST_OF_DRAWERS,
  desk: DESK,
  fridge: FRIDGE,
  cooker: COOKER,
  dishwasher: DISHWASHER,
  washingMachine: WASHING_MACHINE,
  sinkUnit: SINK_UNIT,
  bath: BATH,
  box: BOX,
};
