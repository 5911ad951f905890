import { range } from 'es-toolkit';

import { createItemElement } from '@test/records';

import { findGroupBoundaries, splitAtBoundaries } from '../layerGroups';

const createLayers = (zValues) => zValues.map((z) => createItemElement({ z }));

function splitZValues(zValues, boundaries) {
  const entries = createLayers(zValues).map((element) => ({ element }));
  return splitAtBoundaries(entries, boundaries).map((group) =>
    group.map(({ element }) => element.z),
  );
}

it('finds no boundary on a board of 64 elements', () => {
  expect(findGroupBoundaries(createLayers(range(64)))).toEqual([]);
});

it('starts a group at every 64th layer, whatever the gaps in z', () => {
  expect(findGroupBoundaries(createLayers(range(0, 1500, 10)))).toEqual([640, 1280]);
});

it('puts an element whose z is a boundary into the upper group', () => {
  expect(splitZValues([-5, 9, 10, 11], [10])).toEqual([
    [-5, 9],
    [10, 11],
  ]);
});

it('keeps an empty group, so that the indexes of the others do not change', () => {
  expect(splitZValues([0, 30], [10, 20])).toEqual([[0], [], [30]]);
});
