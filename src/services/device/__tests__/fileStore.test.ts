import { disk, Paths } from '@test/expoFileSystem';

import { fileStore } from '../fileStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/expoFileSystem'));

const TEMPORARY_URI = 'file:///container/Caches/ImageManipulator/output.png';
const BYTES = Uint8Array.of(1, 2, 3, 4, 5);

beforeEach(() => {
  Paths.document = 'file:///container/Documents';
  disk.directories.clear();
  disk.files.clear();
  disk.files.set(TEMPORARY_URI, BYTES);
});

describe('fileStore', () => {
  it('resolves storeFile only once the file is in the document directory', async () => {
    await fileStore.storeFile(TEMPORARY_URI, 'images/plan.png');

    expect(disk.files.get('file:///container/Documents/images/plan.png')).toEqual(BYTES);
  });

  it('lists stored files by relative path', async () => {
    await fileStore.storeFile(TEMPORARY_URI, 'images/plan.png');
    await fileStore.storeFile(TEMPORARY_URI, 'images/sofa.png');

    expect(await fileStore.listFiles('images')).toEqual(['images/plan.png', 'images/sofa.png']);
  });

  it('lists no files before the directory exists', async () => {
    expect(await fileStore.listFiles('images')).toEqual([]);
  });

  it('finds a file after the document directory has moved', async () => {
    await fileStore.storeFile(TEMPORARY_URI, 'images/plan.png');
    disk.files.clear();
    disk.files.set('file:///moved/Documents/images/plan.png', BYTES);
    Paths.document = 'file:///moved/Documents';

    expect(fileStore.findFileUri('images/plan.png')).toBe(
      'file:///moved/Documents/images/plan.png',
    );
  });

  it('finds no URI for a deleted file', async () => {
    await fileStore.storeFile(TEMPORARY_URI, 'images/plan.png');

    await fileStore.deleteFile('images/plan.png');

    expect(fileStore.findFileUri('images/plan.png')).toBeNull();
  });

  it('ignores the deletion of a file that does not exist', async () => {
    await expect(fileStore.deleteFile('images/absent.png')).resolves.toBeUndefined();
  });

  it('deletes a temporary file', async () => {
    await fileStore.deleteTemporaryFile(TEMPORARY_URI);

    expect(disk.files.has(TEMPORARY_URI)).toBe(false);
  });

  it('reads a byte range of a temporary file', async () => {
    const file = await fileStore.openTemporaryFile(TEMPORARY_URI);

    expect(file.byteLength).toBe(5);
    expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it('closes the file handle after a read', async () => {
    const file = await fileStore.openTemporaryFile(TEMPORARY_URI);

    await file.readBytes(0, 1);

    expect(disk.openHandleCount).toBe(0);
  });

  it('reports the available disk space', async () => {
    expect(await fileStore.getAvailableByteCount()).toBe(Paths.availableDiskSpace);
  });
});
