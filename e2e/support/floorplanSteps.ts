import { expect, type Locator, type Page } from '@playwright/test';

import type { Size } from '@/domain/geometry/types';

import type { PickedFile } from './drawImage';
import { getButton, getElements } from './steps';

const COLOR_NAMES = ['black', 'blue', 'lime', 'cyan', 'red', 'magenta', 'yellow', 'white'];

/** An empty board has two such buttons: on its invitation card and in the toolbar. */
export function getAddFloorplanButton(page: Page): Locator {
  return getButton(page, 'Add floor plan').first();
}

export async function pickFile(button: Locator, file: PickedFile) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.tap();
  await (await fileChooser).setFiles(file);
}

/** Imports `file` and returns the new plan, which is first in drawing order. */
export async function addFloorplan(page: Page, file: PickedFile): Promise<Locator> {
  const floorplans = getElements(page, 'floorplan');
  const previousCount = await floorplans.count();
  await pickFile(getAddFloorplanButton(page), file);
  // In a browser the downscaler resamples in JavaScript, which is slow for the largest images.
  await expect(floorplans).toHaveCount(previousCount + 1, { timeout: 90_000 });
  return floorplans.first();
}

/** Returns the pixel size of the stored file that `element` shows. */
export function readImageSize(element: Locator): Promise<Size> {
  return element.locator('img').evaluate(async (image: HTMLImageElement) => {
    await image.decode();
    return { width: image.naturalWidth, height: image.naturalHeight };
  });
}

/** Returns the nearest of `COLOR_NAMES` to the screen pixel at the centre of each quadrant. */
export async function readQuadrantColors(element: Locator) {
  const screenshot = await element.screenshot();
  const pixels = await element.page().evaluate(async (base64) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
    await image.decode();
    const context = new OffscreenCanvas(2, 2).getContext('2d');
    if (!context) throw new Error('Cannot create a 2×2 canvas');
    context.imageSmoothingEnabled = false;
    context.drawImage(image, 0, 0, 2, 2);
    return [...context.getImageData(0, 0, 2, 2).data];
  }, screenshot.toString('base64'));

  return [0, 4, 8, 12].map((offset) => {
    const rgbBits = pixels.slice(offset, offset + 3).map((channel) => Number(channel > 127));
    return COLOR_NAMES[parseInt(rgbBits.join(''), 2)];
  });
}
