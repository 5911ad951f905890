import { createStore, del, entries, keys, set } from 'idb-keyval';

import type { FileStore } from '@/services/types';

import type { Switches } from '../switches';

interface BrowserFileStore extends FileStore {
  /** Must finish before `findFileUri` is called: that is synchronous, and IndexedDB is not. */
  loadFiles(): Promise<void>;
}

async function fetchBlob(uri: string) {
  const response = await fetch(uri);
  return response.blob();
}

/** Keeps the bytes in IndexedDB, because a `blob:` URI does not outlive its page. */
export function createBrowserFileStore(switches: Switches): BrowserFileStore {
  const blobStore = createStore('planstead-files', 'files');
  const urisByPath = new Map<string, string>();

  return {
    async loadFiles() {
      if (switches.areImagesMissing) return;
      for (const [path, blob] of await entries<string, Blob>(blobStore)) {
        urisByPath.set(path, URL.createObjectURL(blob));
      }
    },

    findFileUri: (path) => urisByPath.get(path) ?? null,

    async storeFile(sourceUri, path) {
      if (switches.isStorageFull) throw new Error(`no space left to store ${path}`);
      const blob = await fetchBlob(sourceUri);
      await set(path, blob, blobStore);
      urisByPath.set(path, URL.createObjectURL(blob));
    },

    async listFiles(directory) {
      const paths = await keys<string>(blobStore);
      return paths.filter((path) => path.startsWith(`${directory}/`));
    },

    async deleteFile(path) {
      await del(path, blobStore);
      const uri = urisByPath.get(path);
      if (uri) URL.revokeObjectURL(uri);
      urisByPath.delete(path);
    },

    async openTemporaryFile(uri) {
      const blob = await fetchBlob(uri);
      return {
        byteLength: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      };
    },

    async deleteTemporaryFile(uri) {
      URL.revokeObjectURL(uri);
    },

    async getAvailableByteCount() {
      return switches.isStorageFull ? 0 : Infinity;
    },
  };
}
