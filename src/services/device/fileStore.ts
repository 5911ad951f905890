import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '../types';

function deleteIfExists(file: File) {
  if (file.exists) file.delete();
}

function readByteRange(file: File, offset: number, length: number) {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export const fileStore: FileStore = {
  findFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  async storeFile(sourceUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination);
  },

  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map(({ name }) => `${directoryPath}/${name}`) : [];
  },

  async deleteFile(path) {
    deleteIfExists(new File(Paths.document, path));
  },

  async openTemporaryFile(uri) {
    const file = new File(uri);
    return {
      byteLength: file.size,
      readBytes: async (offset, length) => readByteRange(file, offset, length),
    };
  },

  async deleteTemporaryFile(uri) {
    deleteIfExists(new File(uri));
  },

  async getAvailableByteCount() {
    return Paths.availableDiskSpace;
  },
};
