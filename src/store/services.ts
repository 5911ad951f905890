import { createStore } from 'jotai';

import type { Repository } from '@/services/database/types';
import type { Services } from '@/services/types';

import { createRequiredAtom } from './requiredAtom';

export const servicesAtom = createRequiredAtom<Services>('servicesAtom');

/** Set by `startAppAtom`. */
export const repositoryAtom = createRequiredAtom<Repository>('repositoryAtom');

export type AppStore = ReturnType<typeof createStore>;

export function createAppStore(services: Services): AppStore {
  const store = createStore();
  store.set(servicesAtom, services);
  return store;
}
