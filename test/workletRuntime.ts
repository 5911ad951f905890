import vm from 'node:vm';

import { isPlainObject, mapValues, memoize } from 'es-toolkit';
import { scheduleOnRN } from 'react-native-worklets';

// On a phone a worklet runs in another JavaScript runtime, rebuilt from the source text and the
// closure that Babel attached to it. Jest and browsers call the original function instead, which
// hides a missing 'worklet' directive, a use before declaration and a captured default parameter.

/** These are worklets on a phone, but their Jest implementations are ordinary functions. */
const NATIVE_WORKLET_NAMES = ['scheduleOnRN', 'cancelAnimationWeb'];

export function isAppWorklet(value): boolean {
  return Boolean(value.__workletHash) && !value.__initData.location.includes('node_modules');
}

function isLibraryWorklet(value): boolean {
  return value.__workletHash ? !isAppWorklet(value) : NATIVE_WORKLET_NAMES.includes(value.name);
}

/** Returns `value` as the UI runtime would have it. Only the app's own worklets are rebuilt. */
export function copyToWorkletRuntime(value) {
  const context = vm.createContext({});

  const copyFunction = memoize((original) => {
    if (original === scheduleOnRN) {
      return (remoteFunction, ...args) => scheduleOnRN(remoteFunction.original, ...args);
    }
    if (isLibraryWorklet(original)) return original;
    if (isAppWorklet(original)) {
      const evaluated = vm.runInContext(`(${original.__initData.code}\n)`, context);
      return evaluated.bind({ __closure: mapValues(original.__closure, copyValue) });
    }
    const remoteFunction = () => {
      throw new Error(`${original.name} is not a worklet and cannot run on the UI thread`);
    };
    return Object.assign(remoteFunction, { original });
  });

  function copyValue(original) {
    if (typeof original === 'function') return copyFunction(original);
    if (Array.isArray(original)) return original.map(copyValue);
    const isCopied = isPlainObject(original) && !original._isReanimatedSharedValue;
    return isCopied ? mapValues(original, copyValue) : original;
  }

  return copyValue(value);
}

/** Returns the names of the ordinary functions that `worklet` captures, directly or not. */
export function listNonWorkletCaptures(worklet): string[] {
  return Object.entries(worklet.__closure).flatMap(([name, value]) => {
    if (typeof value !== 'function' || isLibraryWorklet(value)) return [];
    return isAppWorklet(value) ? listNonWorkletCaptures(value) : [name];
  });
}
