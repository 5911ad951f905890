import { posix } from 'node:path';

/** A mock of expo-file-system that enforces the preconditions of its native implementations. */

export const disk = {
  files: new Map<string, Uint8Array>(),
  directories: new Set<string>(),
  openHandleCount: 0,
};

export const Paths = { document: 'file:///container/Documents', availableDiskSpace: 5000 };

export const FileMode = { ReadOnly: 'r' };

export class Directory {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return disk.directories.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    disk.directories.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    const uris = [...disk.files.keys()].filter((uri) => posix.dirname(uri) === this.uri);
    return uris.map((uri) => new File(uri));
  }
}

export class File {
  readonly uri: string;

  constructor(...segments: string[]) {
    this.uri = segments.join('/');
  }

  get exists() {
    return disk.files.has(this.uri);
  }

  get name() {
    return posix.basename(this.uri);
  }

  get parentDirectory() {
    return new Directory(posix.dirname(this.uri));
  }

  get size() {
    return this.getBytes().length;
  }

  async copy(destination: File) {
    await new Promise((resolve) => setImmediate(resolve));
    if (!destination.parentDirectory.exists) throw new Error(`${destination.uri} has no parent`);
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    disk.files.set(destination.uri, this.getBytes());
  }

  delete() {
    if (!disk.files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }

  open() {
    const bytes = this.getBytes();
    disk.openHandleCount += 1;
    return {
      offset: 0,
      readBytes(length: number) {
        return bytes.slice(this.offset, this.offset + length);
      },
      close() {
        disk.openHandleCount -= 1;
      },
    };
  }

  private getBytes() {
    const bytes = disk.files.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }
}
