import type { Page } from '@playwright/test';

import {
  addExifOrientation,
  createOneBitPng,
  drawImage,
  QUADRANT_COLORS,
  truncateFile,
  type PickedFile,
} from './support/drawImage';
import {
  addFloorplan,
  getAddFloorplanButton,
  pickFile,
  readImageSize,
  readQuadrantColors,
} from './support/floorplanSteps';
import {
  addStickyNote,
  createBoard,
  getButton,
  getElements,
  measureBounds,
  openApp,
} from './support/steps';
import { expect, test } from './support/test';

/** For EXIF orientations 1 to 8, the stored quadrants that appear as `QUADRANT_COLORS`. */
const STORED_COLORS = [
  ['red', 'lime', 'blue', 'yellow'],
  ['lime', 'red', 'yellow', 'blue'],
  ['yellow', 'blue', 'lime', 'red'],
  ['blue', 'yellow', 'red', 'lime'],
  ['red', 'blue', 'lime', 'yellow'],
  ['lime', 'yellow', 'red', 'blue'],
  ['yellow', 'lime', 'blue', 'red'],
  ['blue', 'red', 'yellow', 'lime'],
];

const INVALID_FILES: [string, string, (page: Page) => Promise<PickedFile>][] = [
  [
    'a truncated JPEG',
    'the file is incomplete',
    (page) => drawImage(page, { format: 'jpeg' }).then(truncateFile),
  ],
  ['a truncated PNG', 'the file is incomplete', (page) => drawImage(page).then(truncateFile)],
  [
    'a text file named .png',
    "can't be opened as an image",
    async () => ({ name: 'plan.png', mimeType: 'image/png', buffer: Buffer.from('Two bedrooms') }),
  ],
  ['a 256-megapixel image', 'The limit is 250 megapixels', async () => createOneBitPng(16_000)],
];

async function expectRefusal(page: Page, message: string) {
  await expect(page.getByText(message)).toBeVisible();
  await expect(getElements(page, 'floorplan')).toHaveCount(0);
  await expect(getButton(page, 'Undo')).toBeDisabled();
}

test.describe('floor-plan import', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page);
    await createBoard(page);
  });

  for (const { source, stored } of [
    { source: { width: 7218, height: 7973, format: 'png' }, stored: { width: 3708, height: 4096 } },
    { source: { width: 842, height: 569, format: 'jpeg' }, stored: { width: 842, height: 569 } },
    { source: { width: 8000, height: 20, format: 'png' }, stored: { width: 4096, height: 10 } },
  ] as const) {
    test(`stores ${source.width}×${source.height} at ${stored.width}×${stored.height}`, async ({
      page,
    }) => {
      const floorplan = await addFloorplan(page, await drawImage(page, source));

      expect(await readImageSize(floorplan)).toEqual(stored);
    });
  }

  test('shows a 1×1 image as a square that fills most of the canvas', async ({ page }) => {
    const floorplan = await addFloorplan(page, createOneBitPng(1));

    const { width, height } = await measureBounds(floorplan);
    expect(width).toBeGreaterThan(300);
    expect(height).toBeCloseTo(width, 0);
  });

  test('shows a JPEG upright for each EXIF orientation', async ({ page }) => {
    for (const [index, colors] of STORED_COLORS.entries()) {
      await test.step(`orientation ${index + 1}`, async () => {
        const jpeg = await drawImage(page, { format: 'jpeg', colors });

        const floorplan = await addFloorplan(page, addExifOrientation(jpeg, index + 1));

        await expect.poll(() => readQuadrantColors(floorplan)).toEqual(QUADRANT_COLORS);
      });
    }
  });

  test('applies the EXIF orientation before downscaling', async ({ page }) => {
    const jpeg = await drawImage(page, { width: 5000, height: 500, format: 'jpeg' });

    const floorplan = await addFloorplan(page, addExifOrientation(jpeg, 6));

    expect(await readImageSize(floorplan)).toEqual({ width: 410, height: 4096 });
  });

  for (const format of ['png', 'webp'] as const) {
    test(`draws a transparent ${format} on white, even if it is named .jpg`, async ({ page }) => {
      const colors = ['red', 'transparent', 'transparent', 'blue'];
      const { buffer } = await drawImage(page, { format, colors });

      const floorplan = await addFloorplan(page, {
        name: 'plan.jpg',
        mimeType: 'image/jpeg',
        buffer,
      });

      await expect
        .poll(() => readQuadrantColors(floorplan))
        .toEqual(['red', 'white', 'white', 'blue']);
    });
  }

  for (const [description, message, createFile] of INVALID_FILES) {
    test(`refuses ${description} and names the cause`, async ({ page }) => {
      await pickFile(getAddFloorplanButton(page), await createFile(page));

      await expectRefusal(page, message);
    });
  }

  test('opens one picker for a double tap', async ({ page }) => {
    const fileChooser = page.waitForEvent('filechooser');
    let pickerCount = 0;
    page.on('filechooser', () => (pickerCount += 1));

    await getAddFloorplanButton(page).tap();
    await getAddFloorplanButton(page).tap();
    await (await fileChooser).setFiles(await drawImage(page));

    await expect(getElements(page, 'floorplan')).toHaveCount(1);
    expect(pickerCount).toBe(1);
  });
});

test('refuses a floor plan when storage is full', async ({ page }) => {
  await openApp(page, { storageFull: '1' });
  await createBoard(page);

  await pickFile(getAddFloorplanButton(page), await drawImage(page));

  await expectRefusal(page, 'storage is full');
});

test.describe('with photo access denied', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { permission: 'denied' });
    await createBoard(page);
    await getAddFloorplanButton(page).tap();
  });

  test('explains why access is needed and leaves the canvas usable', async ({ page }) => {
    await expect(page.getByText('Planstead needs your photo library')).toBeVisible();
    await expect(getButton(page, 'Open Settings')).toBeVisible();

    await getButton(page, 'Not now').tap();
    await addStickyNote(page, 'Ask for the plan');

    await expect(getElements(page, 'note')).toHaveCount(1);
  });

  test('imports once access has been granted in Settings', async ({ page }) => {
    await getButton(page, 'Open Settings').tap();
    await expect(getButton(page, 'Open Settings')).toBeHidden();

    const floorplan = await addFloorplan(page, await drawImage(page));

    await expect(floorplan).toBeVisible();
  });
});
