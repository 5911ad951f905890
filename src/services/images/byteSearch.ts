import type { ByteReader } from '../types';

const SEARCH_BLOCK_LENGTH = 64 * 1024;
const PREFIX_LENGTH = 4 * 1024;

/** Keeps the start of `file` in memory, since parsing a header takes many small reads. */
export async function bufferPrefix(file: ByteReader): Promise<ByteReader> {
  const prefix = await file.readBytes(0, PREFIX_LENGTH);
  return {
    byteLength: file.byteLength,
    readBytes: async (offset, length) =>
      offset + length <= prefix.length
        ? prefix.subarray(offset, offset + length)
        : file.readBytes(offset, length),
  };
}

/** Returns one character for each byte, so that signatures can be matched as text. */
export async function readLatin1(file: ByteReader, offset: number, length: number) {
  const bytes = await file.readBytes(offset, length);
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

/** Returns exactly `length` bytes. Those past the end of the file are 0. */
export async function readDataView(file: ByteReader, offset: number, length: number) {
  const bytes = new Uint8Array(length);
  bytes.set(await file.readBytes(offset, length));
  return new DataView(bytes.buffer);
}

function includesSequence(bytes: Uint8Array, sequence: readonly [number, ...number[]]) {
  const matchesAtIndex = (start: number) =>
    sequence.every((byte, byteIndex) => bytes[start + byteIndex] === byte);
  let index = bytes.indexOf(sequence[0]);
  while (index !== -1 && !matchesAtIndex(index)) index = bytes.indexOf(sequence[0], index + 1);
  return index !== -1;
}

/**
 * Returns whether `marker` occurs at or after `startOffset`. Data may follow it, such as the video
 * of a motion photo. The search runs backwards, so an intact file usually costs one read.
 */
export async function hasEndMarker(
  file: ByteReader,
  marker: readonly [number, ...number[]],
  startOffset: number,
): Promise<boolean> {
  for (let blockEnd = file.byteLength; blockEnd > startOffset; blockEnd -= SEARCH_BLOCK_LENGTH) {
    const blockStart = Math.max(startOffset, blockEnd - SEARCH_BLOCK_LENGTH);
    // Blocks overlap, because the marker may span two of them.
    const block = await file.readBytes(blockStart, blockEnd - blockStart + marker.length - 1);
    if (includesSequence(block, marker)) return true;
  }
  return false;
}
