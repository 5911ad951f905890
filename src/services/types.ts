import type { View } from 'react-native';

import type { Repository } from './database/types';

interface DeviceLocale {
  /** A BCP 47 tag, such as `de-DE`. */
  readonly languageTag: string;
  /** An ISO 4217 code, or `null` when the locale has no currency. */
  readonly currencyCode: string | null;
}

export type ImageSource = 'library' | 'camera';

export type ImageEncoding = 'jpeg' | 'png';

/** An image file outside app storage, with its upright size in pixels. The receiver deletes it. */
export interface TemporaryImage {
  readonly uri: string;
  readonly width: number;
  readonly height: number;
}

export interface ViewCapture {
  readonly uri: string;
  /** Deletes the temporary PNG file at `uri`. */
  release(): void;
}

/** Random access to a file that may be too large to hold in memory. */
export interface ByteReader {
  readonly byteLength: number;
  /** Returns fewer than `length` bytes at the end of the file. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

/** The app's image files. Each `path` is relative to the document directory. */
export interface FileStore {
  /** Returns a URI that is valid until the app exits, or `null` if the file does not exist. */
  findFileUri(path: string): string | null;
  /** Copies `sourceUri` to `path`, which must not exist. */
  storeFile(sourceUri: string, path: string): Promise<void>;
  /** Returns the path of every file in `directory`. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing if the file does not exist. */
  deleteFile(path: string): Promise<void>;
  openTemporaryFile(uri: string): Promise<ByteReader>;
  deleteTemporaryFile(uri: string): Promise<void>;
  getAvailableByteCount(): Promise<number>;
}

export interface Permissions {
  /** Shows the system prompt if it still can, and returns whether access is granted. */
  requestAccess(source: ImageSource): Promise<boolean>;
  /** Never prompts. */
  hasAccess(source: ImageSource): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

/** Everything that the app needs from the device. An entry point passes it to `App`. */
export interface Services {
  readonly locale: DeviceLocale;
  readonly fileStore: FileStore;
  readonly permissions: Permissions;
  readonly openRepository: () => Promise<Repository>;
  readonly createId: () => string;
  /** Opens `url` in the system browser. Rejects if there is none. */
  readonly openLink: (url: string) => Promise<void>;
  /** Resolves to `null` when the user cancels. The size is 0×0 if the picker cannot read it. */
  readonly pickImage: (source: ImageSource) => Promise<TemporaryImage | null>;
  /** Encodes an upright copy of `image`, no side above `MAX_STORED_IMAGE_SIDE_PIXELS`. */
  readonly downscaleImage: (
    image: TemporaryImage,
    encoding: ImageEncoding,
  ) => Promise<TemporaryImage>;
  /** `view` must be small, mounted, opaque and not collapsable. */
  readonly captureView: (view: View) => Promise<ViewCapture>;
}
