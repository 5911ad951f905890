import { atom } from 'jotai';

import { UserFacingError } from '@/domain/errors';

import { deleteUnreferencedImagesAtom } from './imageCleanup';
import { repositoryAtom, servicesAtom } from './services';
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
