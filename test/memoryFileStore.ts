import type { ByteReader, FileStore } from '@/services/types';

import { createId } from './records';

export interface MemoryFileStore extends FileStore {
  /** By relative path. */
  readonly storedFiles: Map<string, Uint8Array>;
  /** By URI. */
  readonly temporaryFiles: Map<string, Uint8Array>;
  /** Returns the URI of the new file. */
  createTemporaryFile(bytes: Uint8Array): string;
}

export function createByteReader(bytes: Uint8Array): ByteReader {
  return {
    byteLength: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

/** Returns a store in which each of `storedPaths` exists. */
export function createMemoryFileStore(storedPaths: readonly string[] = []): MemoryFileStore {
  const storedFiles = new Map<string, Uint8Array>(
    storedPaths.map((path) => [path, new Uint8Array()]),
  );
  const temporaryFiles = new Map<string, Uint8Array>();

  function getTemporaryFile(uri: string) {
    const bytes = temporaryFiles.get(uri);
    if (!bytes) throw new Error(`no temporary file exists at uri ${uri}`);
    return bytes;
  }

  return {
    storedFiles,
    temporaryFiles,
    createTemporaryFile(bytes) {
      const uri = `file:///cache/${createId()}`;
      temporaryFiles.set(uri, bytes);
      return uri;
    },
    findFileUri: (path) => (storedFiles.has(path) ? `file:///documents/${path}` : null),
    async storeFile(sourceUri, path) {
      storedFiles.set(path, getTemporaryFile(sourceUri));
    },
    listFiles: async (directory) =>
      [...storedFiles.keys()].filter((path) => path.startsWith(`${directory}/`)),
    async deleteFile(path) {
      storedFiles.delete(path);
    },
    openTemporaryFile: async (uri) => createByteReader(getTemporaryFile(uri)),
    async deleteTemporaryFile(uri) {
      temporaryFiles.delete(uri);
    },
    getAvailableByteCount: async () => Number.MAX_SAFE_INTEGER,
  };
}
