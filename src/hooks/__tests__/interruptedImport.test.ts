import { act } from '@testing-library/react-native';

import { addFloorplan } from '@/domain/actions/floorplan';
import { commitActionAtom } from '@/store/history';
import { flushSaveQueueAtom } from '@/store/saveQueue';
import { createDocument } from '@test/records';
import { renderAppHook } from '@test/render';
import { startStore } from '@test/startStore';
import { advanceTime } from '@test/timers';

import { useImageImport } from '../useImageImport';

const launchApp = () => renderAppHook(useImageImport, { document: createDocument() });

type App = Awaited<ReturnType<typeof launchApp>>;

/** Simulates the process ending: the method takes effect, but no code after it runs. */
function interruptAfter<MethodName extends string>(
  owner: Record<NoInfer<MethodName>, (...args: never[]) => Promise<unknown>>,
  methodName: MethodName,
) {
  const method = owner[methodName];
  const interruptedMethod = jest.fn(async (...args: never[]) => {
    await method(...args);
    return new Promise(() => {});
  });
  owner[methodName] = interruptedMethod;
  return interruptedMethod;
}

async function importFloorplan({ result, store }: App) {
  const image = await result.current.importImage('library');
  if (image) store.set(commitActionAtom, addFloorplan(image, { x: 0, y: 0 }));
  await store.set(flushSaveQueueAtom);
}

describe('a second floor-plan import that is interrupted', () => {
  it.each<[string, number, (app: App) => jest.Mock]>([
    ['asking for access', 1, (app) => interruptAfter(app.services.permissions, 'requestAccess')],
    ['picking', 1, (app) => interruptAfter(app.services, 'pickImage')],
    ['opening the file', 1, (app) => interruptAfter(app.services.fileStore, 'openTemporaryFile')],
    ['downscaling', 1, (app) => interruptAfter(app.services, 'downscaleImage')],
    ['storing the file', 1, (app) => interruptAfter(app.services.fileStore, 'storeFile')],
    [
      'deleting temporary files',
      1,
      (app) => interruptAfter(app.services.fileStore, 'deleteTemporaryFile'),
    ],
    ['writing the record', 2, (app) => interruptAfter(app.repository, 'applyPatch')],
  ])(
    'after %s leaves %d whole plan(s) and no other file at the next launch',
    async (_step, expectedPlanCount, injectInterruption) => {
      const app = await launchApp();
      const { fileStore } = app.services;
      await act(() => importFloorplan(app));
      const interruptedMethod = injectInterruption(app);

      act(() => void importFloorplan(app));
      await advanceTime(0);
      await startStore(app.repository, { fileStore });

      const referencedPaths = await app.repository.listImagePaths();
      expect(interruptedMethod).toHaveBeenCalled();
      expect(referencedPaths).toHaveLength(expectedPlanCount);
      expect([...fileStore.storedFiles.keys()]).toEqual(referencedPaths);
    },
  );
});
