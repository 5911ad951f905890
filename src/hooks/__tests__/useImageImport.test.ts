import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { addFloorplan } from '@/domain/actions/floorplan';
import type { ImageFile } from '@/domain/records';
import { showErrorToast } from '@/services/toasts';
import type { ImageSource } from '@/services/types';
import { commitActionAtom } from '@/store/history';
import { deleteUnreferencedImagesAtom } from '@/store/imageCleanup';
import { pendingPatchesAtom } from '@/store/saveQueue';
import { createFakePermissions } from '@test/fakeServices';
import { createDocument, createFloorplanElement } from '@test/records';
import { renderAppHook } from '@test/render';
import { advanceTime } from '@test/timers';

import { useImageImport } from '../useImageImport';

jest.mock('@/services/toasts');

const STEP_DURATION_MS = 1000;

async function renderImageImport({ isGranted = true } = {}) {
  const environment = await renderAppHook(useImageImport, {
    document: createDocument(),
    services: { permissions: createFakePermissions({ isGranted }) },
  });

  /** Returns a mock that is called with the result when the import ends. */
  async function startImport(source: ImageSource = 'library') {
    const onResult = jest.fn<void, [ImageFile | null]>();
    act(() => void environment.result.current.importImage(source).then(onResult));
    await advanceTime(0);
    return onResult;
  }

  /** Makes `storeFile` create the file at once, but resolve only after `STEP_DURATION_MS`. */
  function delayStoring() {
    const { fileStore } = environment.services;
    const { storeFile } = fileStore;
    jest.spyOn(fileStore, 'storeFile').mockImplementation(async (uri, path) => {
      await storeFile(uri, path);
      await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
    });
  }

  return { ...environment, startImport, delayStoring };
}

async function returnToApp() {
  const listener = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.('active'));
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('useImageImport', () => {
  it('resolves to the stored image', async () => {
    const { services, startImport } = await renderImageImport();

    const onResult = await startImport();

    const [imagePath] = services.fileStore.storedFiles.keys();
    expect(onResult).toHaveBeenCalledWith({ imagePath, naturalWidth: 800, naturalHeight: 400 });
  });

  it('writes pending changes before the picker opens', async () => {
    const { services, store, startImport } = await renderImageImport();
    store.set(commitActionAtom, addFloorplan(createFloorplanElement().image, { x: 0, y: 0 }));
    let pendingPatchCount;
    jest.mocked(services.pickImage).mockImplementation(async () => {
      pendingPatchCount = store.get(pendingPatchesAtom).length;
      return null;
    });

    await startImport();

    expect(pendingPatchCount).toBe(0);
  });

  it('opens one picker for two calls before a render', async () => {
    const { result, services } = await renderImageImport();
    const { importImage } = result.current;

    await act(() => Promise.all([importImage('library'), importImage('library')]));

    expect(services.pickImage).toHaveBeenCalledTimes(1);
  });

  it('is importing but not processing while the picker is open', async () => {
    const { result, services, startImport } = await renderImageImport();
    jest.mocked(services.pickImage).mockReturnValue(new Promise(() => {}));

    await startImport();

    expect(result.current).toMatchObject({ isProcessing: false });
  });

  it('is processing until the file is stored', async () => {
    const { result, startImport, delayStoring } = await renderImageImport();
    delayStoring();

    await startImport();
    expect(result.current).toMatchObject({ isProcessing: true });

    await advanceTime(STEP_DURATION_MS);
    expect(result.current).toMatchObject({ isProcessing: false });
  });

  it('reports a failure and resolves to null', async () => {
    const { services, startImport } = await renderImageImport();
    jest.mocked(services.downscaleImage).mockRejectedValueOnce(new Error('decode failed'));

    const onResult = await startImport();

    expect(onResult).toHaveBeenCalledWith(null);
    expect(showErrorToast).toHaveBeenCalledTimes(1);
  });

  it('accepts another import after a failure', async () => {
    const { services, startImport } = await renderImageImport();
    jest.mocked(services.downscaleImage).mockRejectedValueOnce(new Error('decode failed'));
    await startImport();

    await startImport();

    expect(services.fileStore.storedFiles.size).toBe(1);
  });

  it('resolves to null and leaves no file if the component unmounts meanwhile', async () => {
    const { services, unmount, startImport, delayStoring } = await renderImageImport();
    delayStoring();
    const onResult = await startImport();

    unmount();
    await advanceTime(STEP_DURATION_MS);

    expect(onResult).toHaveBeenCalledWith(null);
    expect(services.fileStore.storedFiles.size).toBe(0);
  });
});

describe('useImageImport and clean-up', () => {
  it('retains a file that is still being stored', async () => {
    const { services, store, startImport, delayStoring } = await renderImageImport();
    delayStoring();
    await startImport();

    await store.set(deleteUnreferencedImagesAtom);

    expect(services.fileStore.storedFiles.size).toBe(1);
  });

  it('retains an imported file while the component is mounted', async () => {
    const { services, store, startImport } = await renderImageImport();
    await startImport();

    await store.set(deleteUnreferencedImagesAtom);

    expect(services.fileStore.storedFiles.size).toBe(1);
  });

  it('releases an imported file when the component unmounts', async () => {
    const { services, store, unmount, startImport } = await renderImageImport();
    await startImport();

    unmount();
    await store.set(deleteUnreferencedImagesAtom);

    expect(services.fileStore.storedFiles.size).toBe(0);
  });
});

describe('useImageImport without access', () => {
  it.each(['library', 'camera'] as const)('reports the %s as denied', async (source) => {
    const { result, services, startImport } = await renderImageImport({ isGranted: false });

    await startImport(source);

    expect(result.current.deniedSource).toBe(source);
    expect(services.pickImage).not.toHaveBeenCalled();
  });

  it('clears the denial when it is dismissed', async () => {
    const { result, startImport } = await renderImageImport({ isGranted: false });
    await startImport();

    act(() => result.current.dismissDenial());

    expect(result.current.deniedSource).toBeNull();
  });

  it.each([
    { hasAccess: true, expectedSource: null },
    { hasAccess: false, expectedSource: 'library' },
  ])(
    'has deniedSource $expectedSource on return from Settings with access $hasAccess',
    async ({ hasAccess, expectedSource }) => {
      const { result, services, startImport } = await renderImageImport({ isGranted: false });
      await startImport();
      jest.mocked(services.permissions.hasAccess).mockResolvedValue(hasAccess);

      await returnToApp();

      expect(result.current.deniedSource).toBe(expectedSource);
    },
  );
});
