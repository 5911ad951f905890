import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { getAnimatedStyle } from 'react-native-reanimated';

import {
  layOutCanvas,
  liftFingers,
  moveFingers,
  pressFingers,
  tapCanvas,
} from '@test/canvasTouches';
import { createDocument, createItemElement } from '@test/records';
import { renderComponent } from '@test/render';
import { advanceTime } from '@test/timers';

import { BoardEditor } from '../../editor/BoardEditor';

const SETTLE_DURATION_MS = 100;
const TINY_FRAME = { x: 100, y: 100, width: 10, height: 10 };

async function renderLockedItems(count, frame = {}) {
  const items = range(count).map(() => createItemElement({ ...frame, locked: true }));
  await renderComponent(<BoardEditor boardName="New house" />, { document: createDocument(items) });
  await layOutCanvas();
}

async function doubleZoom() {
  await pressFingers({ x: 100, y: 300 }, { x: 200, y: 300 });
  await moveFingers({ x: 50, y: 300 }, { x: 250, y: 300 });
  await advanceTime(SETTLE_DURATION_MS);
}

function getBadgeScale() {
  return getAnimatedStyle(screen.getAllByTestId('lock-badge')[0]).transform.at(-1).scale;
}

it('keeps the screen size of 64 badges during a pinch', async () => {
  await renderLockedItems(64);

  await doubleZoom();

  expect(getBadgeScale()).toBe(0.5);
});

it('does not animate 65 badges during a pinch', async () => {
  await renderLockedItems(65);

  await doubleZoom();

  expect(getBadgeScale()).toBe(1);
});

it('restores the screen size of 65 badges after a pinch', async () => {
  await renderLockedItems(65);

  await doubleZoom();
  await liftFingers();
  await advanceTime(SETTLE_DURATION_MS);

  expect(getBadgeScale()).toBe(0.5);
});

it('draws no badge on an element of 10 screen points', async () => {
  await renderLockedItems(1, TINY_FRAME);

  expect(screen.queryByTestId('lock-badge')).toBeNull();
});

it('draws a badge on an element of 10 screen points once it is selected', async () => {
  await renderLockedItems(1, TINY_FRAME);

  await tapCanvas({ x: 105, y: 105 });

  expect(screen.getByTestId('lock-badge')).toBeOnTheScreen();
});
