import { invariant } from 'es-toolkit';
import { atom } from 'jotai';

/** Returns an atom with no initial value, which throws if it is read before it is set. */
export function createRequiredAtom<Value extends object>(atomName: string) {
  const valueAtom = atom<Value | null>(null);
  return atom(
    (get) => {
      const value = get(valueAtom);
      invariant(value, `${atomName} was read before it was set`);
      return value;
    },
    (_get, set, value: Value) => set(valueAtom, value),
  );
}
