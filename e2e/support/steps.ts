import { expect, type Locator, type Page } from '@playwright/test';

import { getCenter } from '@/domain/geometry/frame';
import type { Point, Rect } from '@/domain/geometry/types';
import type { ElementKind } from '@/domain/records';

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getField(page: Page, name: string): Locator {
  return page.getByRole('textbox', { name, exact: true });
}

/** Locates the elements on the open board, without those in thumbnails on the hidden list. */
export function getElements(page: Page, kind: ElementKind): Locator {
  return page.getByTestId(`element-${kind}`).filter({ visible: true });
}

/** Returns the axis-aligned bounds of `locator` in CSS pixels. */
export async function measureBounds(locator: Locator): Promise<Rect> {
  await expect(locator).toBeVisible();
  const bounds = await locator.boundingBox();
  if (!bounds) throw new Error(`${locator} has no bounding box because it is not visible`);
  return bounds;
}

export async function measureCenter(locator: Locator): Promise<Point> {
  return getCenter(await measureBounds(locator));
}

/** Loads the preview. `switches` become the URL parameters that the dev entry point reads. */
export async function openApp(page: Page, switches: Record<string, string> = {}) {
  await page.goto(`/?${new URLSearchParams(switches)}`);
}

/** Creates a board from the Boards list and waits for its editor. */
export async function createBoard(page: Page, name = 'New house') {
  await getButton(page, 'Create board').tap();
  await getField(page, 'Board name').fill(name);
  await getButton(page, 'Create').tap();
  await expect(getButton(page, 'Add room')).toBeVisible();
}

/** Taps a form's Save button and waits until the form has closed. */
export async function saveForm(page: Page) {
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
}

export async function addStickyNote(page: Page, text: string) {
  await getButton(page, 'Sticky note').tap();
  await getField(page, 'Note text').fill(text);
  await saveForm(page);
}
