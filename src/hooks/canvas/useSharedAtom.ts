import { useStore, type Atom } from 'jotai';
import { useEffect } from 'react';
import { useSharedValue } from 'react-native-reanimated';

/** Returns a shared value that receives each new value of `sourceAtom`, without a render. */
export function useSharedAtom<Value>(sourceAtom: Atom<Value>) {
  const store = useStore();
  const sharedValue = useSharedValue(store.get(sourceAtom));

  useEffect(() => {
    const copyValue = () => sharedValue.set(store.get(sourceAtom));
    copyValue();
    return store.sub(sourceAtom, copyValue);
  }, [store, sourceAtom, sharedValue]);

  return sharedValue;
}
