import { atom } from 'jotai';

import { UserFacingError } from '@/domain/errors';
import type { Services } from '@/services/types';

import { deleteUnreferencedImagesAtom } from './imageCleanup';
import { createAppStore, repositoryAtom, servicesAtom, type AppStore } from './services';
import { loadSettingsAtom } from './settings';

type StartupState =
  | { readonly status: 'loading' }
  | { readonly status: 'ready' }
  | { readonly status: 'failed'; readonly message: string };

const STORAGE_FAILURE_MESSAGE =
  'Nothing has been deleted. Check that this device has free space, then try again.';

export const startupStateAtom = atom<StartupState>({ status: 'loading' });

/** Opens storage and loads the settings. Never rejects: a failure becomes the startup state. */
export const startAppAtom = atom(null, async (get, set) => {
  try {
    set(repositoryAtom, await get(servicesAtom).openRepository());
    await set(loadSettingsAtom);
  } catch (error) {
    const isExpected = error instanceof UserFacingError;
    if (!isExpected) console.error('Failed to open the repository', error);
    const message = isExpected ? error.message : STORAGE_FAILURE_MESSAGE;
    set(startupStateAtom, { status: 'failed', message });
    return;
  }
  set(startupStateAtom, { status: 'ready' });
  await set(deleteUnreferencedImagesAtom);
});

/**
 * Call it once, outside React. Storage then opens during the first render, and the save queue
 * outlives the root view, which Android unmounts when it recreates the activity.
 */
export function launchAppStore(services: Services): AppStore {
  const store = createAppStore(services);
  void store.set(startAppAtom);
  return store;
}
