import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { useAnimatedProps, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { layOutCanvas, moveFingers, pressFingers, tapCanvas } from '@test/canvasTouches';
import { pressButton } from '@test/interactions';
import { createDocument, createItemElement, createNoteElement } from '@test/records';
import { renderEditor } from '@test/renderApp';
import { advanceTime } from '@test/timers';
import { copyToWorkletRuntime, isAppWorklet, listNonWorkletCaptures } from '@test/workletRuntime';

jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
  };
});

const SCENARIOS = {
  'a resize beside a locked element': async () => {
    await tapCanvas({ x: 100, y: 50 });
    await pressFingers({ x: 200, y: 100 });
    await moveFingers({ x: 240, y: 140 });
  },
  'the shape sheet and drawing mode': async () => {
    await pressButton('Add room');
    await pressButton('Free polygon');
    await advanceTime(500);
    await tapCanvas({ x: 50, y: 50 }, { x: 250, y: 50 });
  },
  'the cart': () => pressButton('Cart'),
};

async function renderBoard() {
  const elements = [createItemElement(), createNoteElement({ y: 300, locked: true })];
  const editor = await renderEditor(createDocument(elements));
  await layOutCanvas();
  return editor;
}

function listUpdaters() {
  const hooks = [useAnimatedProps, useAnimatedStyle, useDerivedValue];
  return hooks.flatMap((hook) => hook.mock.calls.map(([updater]) => updater)).filter(isAppWorklet);
}

beforeEach(() => jest.clearAllMocks());

describe.each(Object.entries(SCENARIOS))('the animated values of %s', (_, runScenario) => {
  async function collectUpdaters() {
    await renderBoard();
    await runScenario();
    const updaters = listUpdaters();
    expect(updaters).not.toHaveLength(0);
    return updaters;
  }

  it('capture no function that is not a worklet', async () => {
    const updaters = await collectUpdaters();

    expect(updaters.flatMap(listNonWorkletCaptures)).toEqual([]);
  });

  it('give the same results in an isolated runtime', async () => {
    const updaters = await collectUpdaters();

    const results = updaters.map((updater) => copyToWorkletRuntime(updater)());

    // As JSON, because an animation object holds new functions on every call.
    expect(JSON.stringify(results)).toBe(JSON.stringify(updaters.map((updater) => updater())));
  });
});

it('commits a drag through the gesture callbacks in an isolated runtime', async () => {
  const { loadSavedElements } = await renderBoard();
  const callbacks = copyToWorkletRuntime(getByGestureTestId('canvas').handlers);
  const createEvent = (x) => ({ allTouches: [{ id: 0, x, y: 50 }], changedTouches: [{ id: 0 }] });

  callbacks.onTouchesDown(createEvent(100));
  callbacks.onTouchesMove(createEvent(160));
  callbacks.onTouchesUp(createEvent(160), { end: jest.fn() });
  callbacks.onTouchesCancelled();

  expect(await loadSavedElements()).toContainEqual(expect.objectContaining({ x: 60 }));
});

it('throws in the isolated runtime when a worklet calls an ordinary function', () => {
  const getValue = () => 1;
  const callGetValue = () => {
    'worklet';
    return getValue();
  };

  expect(copyToWorkletRuntime(callGetValue)).toThrow('getValue is not a worklet');
});
