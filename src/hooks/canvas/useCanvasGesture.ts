import { useAtomValue } from 'jotai';
import { Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { cancelAnimation } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  handleTouchesCancel,
  handleTouchesDown,
  handleTouchesMove,
  handleTouchesUp,
} from '@/domain/gestures/touchHandlers';
import type { CanvasEvent, GestureContext } from '@/domain/gestures/types';
import { settingsAtom } from '@/store/settings';

import { useCanvasEventHandler } from './useCanvasEventHandler';
import type { CanvasValues } from './useCanvasValues';

/** `allTouches` still includes the fingers that an up event lifts. */
function getRemainingTouches({ allTouches, changedTouches }: GestureTouchEvent) {
  'worklet';
  return allTouches.filter(({ id }) => !changedTouches.some((touch) => touch.id === id));
}

// A manual gesture, because the built-in pan and pinch drop the distance moved before activation.
function createCanvasGesture(
  values: CanvasValues,
  snapToGrid: boolean,
  onEvent: (event: CanvasEvent) => void,
) {
  const emitEvent = (event: CanvasEvent) => {
    'worklet';
    scheduleOnRN(onEvent, event);
  };
  const context: GestureContext = { ...values, snapToGrid, emitEvent };

  return Gesture.Manual()
    .withTestId('canvas')
    .onTouchesDown((event) => {
      'worklet';
      cancelAnimation(values.viewport);
      handleTouchesDown(context, event.allTouches);
    })
    .onTouchesMove((event) => {
      'worklet';
      handleTouchesMove(context, event.allTouches);
    })
    .onTouchesUp((event, stateManager) => {
      'worklet';
      const touches = getRemainingTouches(event);
      handleTouchesUp(context, touches);
      if (touches.length === 0) stateManager.end();
    })
    .onTouchesCancelled(() => {
      'worklet';
      handleTouchesCancel(context);
    });
}

export function useCanvasGesture(values: CanvasValues) {
  const { snapToGrid } = useAtomValue(settingsAtom);
  const handleEvent = useCanvasEventHandler();
  return createCanvasGesture(values, snapToGrid, handleEvent);
}
