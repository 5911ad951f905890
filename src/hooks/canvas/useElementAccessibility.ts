import { useSetAtom } from 'jotai';

import { transformElement } from '@/domain/actions/element';
import { STEP_TRANSFORMS } from '@/domain/canvas/stepTransforms';
import type { BoardElement } from '@/domain/records';
import { selectedElementIdAtom } from '@/store/selection';

import { useCommitAction } from '../useCommitAction';

/** Returns the handler of an element's accessibility actions. Each of them also selects it. */
export function useElementAccessibility() {
  const setSelectedElementId = useSetAtom(selectedElementIdAtom);
  const commitAction = useCommitAction();

  return (element: BoardElement, actionName: string): void => {
    setSelectedElementId(element.id);
    const step = STEP_TRANSFORMS.find(({ label }) => label === actionName);
    if (step) commitAction(transformElement(element.id, step.type, step.calculateFrame(element)));
  };
}
