import { UserFacingError } from '@/domain/errors';
import { createFakeServices } from '@test/fakeServices';
import { createMemoryFileStore } from '@test/memoryFileStore';
import { createMemoryRepository } from '@test/memoryRepository';

import { createAppStore, repositoryAtom } from '../services';
import { startAppAtom, startupStateAtom } from '../startup';

function createFailingStore(error: Error) {
  const openRepository = jest.fn(async () => createMemoryRepository());
  openRepository.mockRejectedValueOnce(error);
  return createAppStore(createFakeServices({ openRepository }));
}

describe('startAppAtom', () => {
  it('goes from loading to ready', async () => {
    const store = createAppStore(createFakeServices());

    const startup = store.set(startAppAtom);

    expect(store.get(startupStateAtom)).toEqual({ status: 'loading' });
    await startup;
    expect(store.get(startupStateAtom)).toEqual({ status: 'ready' });
  });

  it('fails with the message of a UserFacingError', async () => {
    const store = createFailingStore(new UserFacingError('Update the app'));

    await store.set(startAppAtom);

    expect(store.get(startupStateAtom)).toEqual({ status: 'failed', message: 'Update the app' });
  });

  it('logs any other error and fails with a general message', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const error = new Error('SQLITE_CANTOPEN');
    const store = createFailingStore(error);

    await store.set(startAppAtom);

    expect(logError).toHaveBeenCalledWith(expect.any(String), error);
    expect(store.get(startupStateAtom)).toEqual({
      status: 'failed',
      message: expect.stringContaining('Nothing has been deleted'),
    });
  });

  it('becomes ready when a retry succeeds', async () => {
    const store = createFailingStore(new UserFacingError('Storage is locked'));
    await store.set(startAppAtom);

    await store.set(startAppAtom);

    expect(store.get(startupStateAtom)).toEqual({ status: 'ready' });
  });

  it('deletes unreferenced image files', async () => {
    const fileStore = createMemoryFileStore(['images/unreferenced.png']);
    const store = createAppStore(createFakeServices({ fileStore }));

    await store.set(startAppAtom);

    expect(fileStore.storedFiles.size).toBe(0);
  });
});

describe('repositoryAtom', () => {
  it('throws when read before startup', () => {
    const store = createAppStore(createFakeServices());

    expect(() => store.get(repositoryAtom)).toThrow('repositoryAtom was read before it was set');
  });
});
