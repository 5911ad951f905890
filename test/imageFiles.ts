import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a file of `test/images/`: 48×32 drawings encoded by ImageMagick or libheif. */
export function readTestImage(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(path.join(__dirname, 'images', fileName)));
}
