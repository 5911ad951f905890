import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getAccessibleName } from '@/domain/elementNames';
import type { Size } from '@/domain/geometry/types';
import type { BoardElement } from '@/domain/records';

import { advanceTime } from './timers';

type HostElement = ReturnType<typeof screen.getByRole>;

export function getButton(name: string | RegExp): HostElement {
  return screen.getByRole('button', { name });
}

/** Also waits for the asynchronous work that the press starts, such as form validation. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(getButton(name));
  await advanceTime(0);
}

/** Replaces the text of the field labelled `label`, and waits for its validation. */
export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

/** Jest computes no layout, so a test reports the size of a view that needs one. */
export function reportLayout(view: HostElement, size: Size): void {
  fireEvent(view, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/** Selects `element` on the open board, as a screen reader does. */
export function selectElement(element: BoardElement): void {
  fireEvent(getButton(getAccessibleName(element)), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
}
