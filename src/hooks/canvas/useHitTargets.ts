import { useStore } from 'jotai';
import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { createHitTarget, type HitTarget } from '@/domain/canvas/hitTest';
import { EMPTY_DOCUMENT } from '@/domain/patch';
import { documentAtom } from '@/store/openBoard';
import type { AppStore } from '@/store/services';

type SharedTargets = SharedValue<Record<string, HitTarget>>;

function updateTargets(targets: SharedTargets, changedTargets: HitTarget[], deletedIds: string[]) {
  'worklet';
  const targetsById = { ...targets.get() };
  for (const target of changedTargets) targetsById[target.id] = target;
  for (const id of deletedIds) delete targetsById[id];
  targets.set(targetsById);
}

function subscribeTargets(store: AppStore, targets: SharedTargets) {
  let previousElements = EMPTY_DOCUMENT.elements;

  function sendChanges() {
    const { elements } = store.get(documentAtom);
    const changedTargets = [...elements.values()]
      .filter((element) => element !== previousElements.get(element.id))
      .map(createHitTarget);
    const deletedIds = [...previousElements.keys()].filter((id) => !elements.has(id));
    scheduleOnUI(updateTargets, targets, changedTargets, deletedIds);
    previousElements = elements;
  }

  sendChanges();
  return store.sub(documentAtom, sendChanges);
}

/** Keeps the board's hit targets on the UI thread. Only changed ones are serialised and sent. */
export function useHitTargets(): SharedTargets {
  const store = useStore();
  const targets = useSharedValue<Record<string, HitTarget>>({});
  useEffect(() => subscribeTargets(store, targets), [store, targets]);
  return targets;
}
