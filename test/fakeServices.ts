import { calculateStoredImageSize } from '@/domain/imageSize';
import type { Permissions, Services } from '@/services/types';

import { readTestImage } from './imageFiles';
import { createMemoryFileStore, type MemoryFileStore } from './memoryFileStore';
import { createMemoryRepository } from './memoryRepository';
import { createId } from './records';

export interface FakeServices extends Services {
  readonly fileStore: MemoryFileStore;
}

export function createFakePermissions({ isGranted }: { isGranted: boolean }): Permissions {
  return {
    requestAccess: jest.fn(async () => isGranted),
    hasAccess: jest.fn(async () => isGranted),
    openSystemSettings: jest.fn(async () => {}),
  };
}

/** By default: an en-US device with empty storage and access granted, picking an 800×400 JPEG. */
export function createFakeServices(overrides: Partial<FakeServices> = {}): FakeServices {
  const { fileStore = createMemoryFileStore() } = overrides;
  const repository = createMemoryRepository();
  const createImageFile = (fileName: string) =>
    fileStore.createTemporaryFile(readTestImage(fileName));

  return {
    locale: { languageTag: 'en-US', currencyCode: 'USD' },
    fileStore,
    permissions: createFakePermissions({ isGranted: true }),
    openRepository: async () => repository,
    createId,
    openLink: jest.fn(async () => {}),
    pickImage: jest.fn(async () => ({
      uri: createImageFile('opaque.jpg'),
      width: 800,
      height: 400,
    })),
    downscaleImage: jest.fn(async (image, encoding) => ({
      uri: createImageFile(encoding === 'png' ? 'opaque.png' : 'opaque.jpg'),
      ...calculateStoredImageSize(image),
    })),
    captureView: jest.fn(async () => {
      const uri = createImageFile('opaque.png');
      return { uri, release: () => fileStore.temporaryFiles.delete(uri) };
    }),
    ...overrides,
  };
}
