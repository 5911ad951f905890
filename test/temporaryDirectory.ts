import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives each test an empty directory. Returns a function that resolves a file name in it. */
export function setUpTemporaryDirectory() {
  let directory: string;

  beforeEach(() => {
    directory = mkdtempSync(join(tmpdir(), 'planstead-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));

  return (fileName: string) => join(directory, fileName);
}
