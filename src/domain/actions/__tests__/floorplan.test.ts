import {
  applyAction,
  createDocument,
  createFloorplanElement,
  createNoteElement,
} from '@test/records';

import { sortElementsByZ } from '../../layers';
import { addFloorplan, replaceFloorplanImage } from '../floorplan';

const VISIBLE_CENTER = { x: 600, y: 400 };

function createImage(naturalWidth, naturalHeight) {
  return { imagePath: 'images/new.png', naturalWidth, naturalHeight };
}

function getLowestElementAfter(action, ...elements) {
  return sortElementsByZ(applyAction(createDocument(elements), action))[0];
}

describe('addFloorplan', () => {
  it.each([
    [800, 400, 1000, 500],
    [400, 800, 500, 1000],
    [1, 1, 1000, 1000],
    [4096, 10, 4096, 10],
    [4096, 1, 10_000, 10],
  ])('sizes a %d×%d image at %d×%d units', (naturalWidth, naturalHeight, width, height) => {
    const action = addFloorplan(createImage(naturalWidth, naturalHeight), VISIBLE_CENTER);

    expect(getLowestElementAfter(action)).toMatchObject({ width, height });
  });

  it('centres the first plan in the visible canvas, under existing elements', () => {
    const action = addFloorplan(createImage(800, 400), VISIBLE_CENTER);

    const element = getLowestElementAfter(action, createNoteElement());

    expect(element).toMatchObject({ kind: 'floorplan', x: 100, y: 150 });
  });

  it('puts a later plan beside and under the existing one', () => {
    const image = createImage(800, 400);
    const existingPlan = createFloorplanElement({ x: 50, y: 70, width: 1000 });

    const element = getLowestElementAfter(addFloorplan(image, VISIBLE_CENTER), existingPlan);

    expect(element).toMatchObject({ image, x: 1150, y: 70 });
  });
});

describe('replaceFloorplanImage', () => {
  it('keeps the centre, width, rotation and z, and takes the new aspect ratio', () => {
    const plan = createFloorplanElement({ rotation: 30 });
    const image = createImage(500, 1000);

    const element = getLowestElementAfter(replaceFloorplanImage(plan.id, image), plan);

    expect(element).toEqual({ ...plan, image, y: -150, height: 400, updatedAt: 1000 });
  });

  it('narrows the plan when the new height would exceed the maximum side', () => {
    const plan = createFloorplanElement({ width: 8000 });

    const element = getLowestElementAfter(replaceFloorplanImage(plan.id, createImage(1, 2)), plan);

    expect(element).toMatchObject({ width: 5000, height: 10_000 });
  });

  it('does not change a locked plan', () => {
    const plan = createFloorplanElement({ locked: true });

    const element = getLowestElementAfter(replaceFloorplanImage(plan.id, createImage(1, 2)), plan);

    expect(element).toBe(plan);
  });
});
