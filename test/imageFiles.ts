import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Returns the bytes of a file in `test/images/`: 48×32 drawings encoded by ImageMagick. */
export function readTestImage(fileName: string): Uint8Array {
  return Uint8Array.from(readFileSync(path.join(__dirname, 'images', fileName)));
}
