import { EMPTY_DOCUMENT } from '@/domain/patch';
import { createMemoryRepository } from '@test/memoryRepository';

import { injectRepositoryFaults } from '../repositoryFaults';
import { parseSwitches } from '../switches';

jest.useFakeTimers();

function createOpener(queryString: string) {
  return injectRepositoryFaults(async () => createMemoryRepository(), parseSwitches(queryString));
}

describe('injectRepositoryFaults', () => {
  it('fails the first writeFailureCount auto-save writes', async () => {
    const repository = await createOpener('?writeFailureCount=2')();
    const writePatch = () => repository.applyPatch('board', EMPTY_DOCUMENT, 1);

    const results = await Promise.allSettled([writePatch(), writePatch(), writePatch()]);

    expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  });

  it('fails only the method that failingMethod names', async () => {
    const repository = await createOpener('?failingMethod=listBoards')();

    await expect(repository.listBoards()).rejects.toThrow('listBoards failed');
    await expect(repository.listImagePaths()).resolves.toEqual([]);
  });

  it('opens the repository after failureCount failures', async () => {
    const openRepository = createOpener('?failingMethod=openRepository&failureCount=1');

    await expect(openRepository()).rejects.toThrow('openRepository failed');
    await expect(openRepository()).resolves.toBeDefined();
  });

  it('delays slowMethod by delayMs', async () => {
    const repository = await createOpener('?slowMethod=listBoards&delayMs=500')();
    const onResult = jest.fn();

    void repository.listBoards().then(onResult);

    await jest.advanceTimersByTimeAsync(499);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalled();
  });
});
