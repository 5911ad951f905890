import type { Page } from '@playwright/test';

import { drawImage, QUADRANT_COLORS } from './support/drawImage';
import {
  addFloorplan,
  getAddFloorplanButton,
  pickFile,
  readImageSize,
  readQuadrantColors,
} from './support/floorplanSteps';
import { relaunchApp, waitForAutoSave } from './support/relaunch';
import {
  addStickyNote,
  createBoard,
  getButton,
  getElements,
  measureBounds,
  measureCenter,
  openApp,
} from './support/steps';
import { expect, test } from './support/test';

const PLAN_SIZE = { width: 800, height: 600 };

const readPlanSize = (page: Page) => readImageSize(getElements(page, 'floorplan'));

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await createBoard(page);
});

test('a floor plan is the lowest layer, and is there after a relaunch', async ({ page }) => {
  await addStickyNote(page, 'Measure the door');
  await addFloorplan(page, await drawImage(page, PLAN_SIZE));

  await relaunchApp(page);

  const layers = page.getByTestId(/^element-/);
  await expect(layers).toHaveCount(2);
  await expect(layers.first()).toHaveAttribute('data-testid', 'element-floorplan');
  expect(await readPlanSize(page)).toEqual(PLAN_SIZE);
});

test('an import that ends after the editor closed adds nothing to another board', async ({
  page,
}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getAddFloorplanButton(page).tap();
  await fileChooser;
  await getButton(page, 'Back').tap();
  await createBoard(page, 'Garden room');

  await (await fileChooser).setFiles(await drawImage(page));
  await relaunchApp(page);

  await expect(page.getByText('Start with a floor plan')).toBeVisible();
});

test.describe('a board with a floor plan', () => {
  test.beforeEach(async ({ page }) => {
    await addFloorplan(page, await drawImage(page, PLAN_SIZE));
  });

  for (const [removeAction, restoreAction] of [
    ['Undo', 'Redo'],
    ['Delete', 'Undo'],
  ] as const) {
    test(`keeps the image through ${removeAction}, ${restoreAction} and a relaunch`, async ({
      page,
    }) => {
      await getButton(page, removeAction).tap();
      await expect(getElements(page, 'floorplan')).toHaveCount(0);
      await waitForAutoSave(page);
      await getButton(page, restoreAction).tap();

      await relaunchApp(page);

      expect(await readPlanSize(page)).toEqual(PLAN_SIZE);
    });
  }

  for (const [cardIndex, deletedBoard] of ['copy', 'original'].entries()) {
    test(`keeps the image when it is duplicated and the ${deletedBoard} is deleted`, async ({
      page,
    }) => {
      const menuButtons = page.getByRole('button', { name: /^Options for/ });
      await getButton(page, 'Back').tap();
      await menuButtons.tap();
      await getButton(page, 'Duplicate').tap();
      await expect(menuButtons).toHaveCount(2);
      await menuButtons.nth(cardIndex).tap();
      await getButton(page, 'Delete').tap();
      await expect(getButton(page, 'Cancel')).toBeVisible();
      await getButton(page, 'Delete').tap();
      await expect(menuButtons).toHaveCount(1);

      await relaunchApp(page);

      expect(await readPlanSize(page)).toEqual(PLAN_SIZE);
    });
  }

  test('has its missing file repaired in place by Replace', async ({ page, touch }) => {
    const floorplan = getElements(page, 'floorplan');
    const replacementSize = { width: 300, height: 300 };
    await relaunchApp(page, { missingImages: '1' });
    await expect(floorplan).toHaveText("Image can't be found");
    const { x, width } = await measureBounds(floorplan);

    await touch.tapPoint(await measureCenter(floorplan));
    await pickFile(getButton(page, 'Replace'), await drawImage(page, replacementSize));

    expect(await readPlanSize(page)).toEqual(replacementSize);
    expect(await measureBounds(floorplan)).toMatchObject({
      x: expect.closeTo(x, 0),
      width: expect.closeTo(width, 0),
      height: expect.closeTo(width, 0),
    });
  });

  test('has a stored thumbnail that shows the plan', async ({ page }) => {
    await getButton(page, 'Back').tap();
    await expect(page.getByTestId('stored-thumbnail')).toBeVisible();

    await page.reload();

    await expect
      .poll(() => readQuadrantColors(page.getByTestId('stored-thumbnail')))
      .toEqual(QUADRANT_COLORS);
  });
});

test('a locked plan is still locked after a relaunch', async ({ page, touch }) => {
  const floorplan = await addFloorplan(page, await drawImage(page, PLAN_SIZE));
  await getButton(page, 'Lock').tap();

  await relaunchApp(page);
  await touch.tapPoint(await measureCenter(floorplan));

  await expect(page.getByTestId('lock-badge')).toBeVisible();
  await expect(getButton(page, 'Unlock')).toBeEnabled();
  await expect(getButton(page, 'Delete')).toBeDisabled();
});
