import { screen, within } from '@testing-library/react-native';
import { range, uniq } from 'es-toolkit';
import { Profiler } from 'react';

import {
  dragOnCanvas,
  layOutCanvas,
  liftFingers,
  moveFingers,
  pressFingers,
  tapCanvas,
} from '@test/canvasTouches';
import { pressButton } from '@test/interactions';
import { createDocument, createItemElement } from '@test/records';
import { renderComponent } from '@test/render';
import { advanceTime } from '@test/timers';

import { BoardEditor } from '../../editor/BoardEditor';
import { ElementContent } from '../elements/ElementContent';

jest.mock('../elements/ElementContent', () => ({ ElementContent: jest.fn(() => null) }));

const MOUNT_TIMERS_DURATION_MS = 500;

const createPoint = (x) => ({ x, y: 50 });

const createItems = (count) => range(count).map((index) => createItemElement({ y: index * 110 }));

const listRenderedIds = () => uniq(ElementContent.mock.calls.map(([props]) => props.element.id));

async function renderBoard(elements = createItems(30)) {
  const onCommit = jest.fn();
  await renderComponent(
    <Profiler id="editor" onRender={onCommit}>
      <BoardEditor boardName="New house" />
    </Profiler>,
    { document: createDocument(elements) },
  );
  await layOutCanvas();
  await advanceTime(MOUNT_TIMERS_DURATION_MS);
  return { elements, onCommit };
}

it.each([
  ['drag', (offset) => [createPoint(100 + offset)]],
  ['pan', (offset) => [createPoint(300 + offset)]],
  ['pinch', (offset) => [createPoint(100), createPoint(200 + offset)]],
])('makes no React commit while a %s is active', async (_, getTouches) => {
  const { onCommit } = await renderBoard();
  await pressFingers(...getTouches(0));
  await moveFingers(...getTouches(10));
  onCommit.mockClear();

  for (const offset of range(20, 80, 5)) await moveFingers(...getTouches(offset));
  const activeCommitCount = onCommit.mock.calls.length;
  await liftFingers();

  expect(activeCommitCount).toBe(0);
  expect(onCommit).toHaveBeenCalled();
});

it('renders the content of only the moved element', async () => {
  const { elements } = await renderBoard();
  ElementContent.mockClear();

  await dragOnCanvas(createPoint(100), createPoint(160));

  expect(listRenderedIds()).toEqual([elements[0].id]);
});

it('gives new props to the view of only the moved element', async () => {
  await renderBoard();
  const getProps = () => screen.getAllByTestId('element-item').map(({ props }) => props);
  const previousProps = getProps();

  await dragOnCanvas(createPoint(100), createPoint(160));

  expect(getProps().filter((props) => !previousProps.includes(props)).length).toBe(1);
});

it('does not render a distant item after a pinch', async () => {
  const [nearItem, farItem] = [0, 5000].map((y) => createItemElement({ y }));
  await renderBoard([nearItem, farItem]);
  ElementContent.mockClear();

  await pressFingers(createPoint(100), createPoint(150));
  await moveFingers(createPoint(100), createPoint(300));
  await liftFingers();

  expect(listRenderedIds()).toEqual([nearItem.id]);
});

it('opens a board in groups of 64 elements', async () => {
  await renderBoard(createItems(130));

  const counts = screen
    .getAllByTestId('layer-group')
    .map((group) => within(group).getAllByTestId('element-item').length);

  expect(counts).toEqual([64, 64, 2]);
});

it('renders only the group of the element that is tapped', async () => {
  await renderBoard(createItems(130));
  const getProps = () => screen.getAllByTestId('layer-group').map(({ props }) => props);
  const previousProps = getProps();

  await tapCanvas(createPoint(100));

  expect(getProps().map((props) => previousProps.includes(props))).toEqual([false, true, true]);
});

it('keeps an element mounted when one below it is deleted', async () => {
  await renderBoard(createItems(130));
  const views = screen.getAllByTestId('element-item');
  await tapCanvas(createPoint(100));

  await pressButton('Delete');

  expect(
    screen.getAllByTestId('element-item').filter((view) => !views.includes(view)),
  ).toHaveLength(0);
});

it('keeps the moved element mounted', async () => {
  await renderBoard();
  const [view] = screen.getAllByTestId('element-item');

  await dragOnCanvas(createPoint(100), createPoint(160));

  expect(view).toBeOnTheScreen();
});
