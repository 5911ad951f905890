import { range } from 'es-toolkit';

import { readTestImage } from '@test/imageFiles';
import { createByteReader } from '@test/memoryFileStore';

import { inspectImageFile } from '../inspectImageFile';

const SIGNATURE_LENGTH = 16;
const SEARCH_BLOCK_LENGTH = 64 * 1024;

const IMAGES = [
  { fileName: 'opaque.jpg', encoding: 'jpeg' },
  { fileName: 'progressive.jpg', encoding: 'jpeg' },
  { fileName: 'opaque.heic', encoding: 'jpeg' },
  { fileName: 'opaque.avif', encoding: 'jpeg' },
  { fileName: 'opaque.webp', encoding: 'jpeg' },
  { fileName: 'opaque.png', encoding: 'png' },
  { fileName: 'opaque.gif', encoding: 'png' },
  { fileName: 'lossless.webp', encoding: 'png' },
  { fileName: 'transparent.webp', encoding: 'png' },
  { fileName: 'transparent.heic', encoding: 'png' },
  { fileName: 'transparent.avif', encoding: 'png' },
];

function inspectBytes(...parts: Uint8Array[]) {
  return inspectImageFile(createByteReader(Uint8Array.from(Buffer.concat(parts))));
}

/** Returns a JPEG whose first segment holds another whole JPEG, as an EXIF thumbnail does. */
function createJpegWithThumbnail() {
  const jpeg = readTestImage('opaque.jpg');
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(jpeg.length + 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, jpeg, jpeg.subarray(2)]);
}

describe.each(IMAGES)('inspectImageFile on $fileName', ({ fileName, encoding }) => {
  const bytes = readTestImage(fileName);

  it(`accepts the file and selects the ${encoding} encoding`, async () => {
    expect(await inspectBytes(bytes)).toMatchObject({ isComplete: true, encoding });
  });

  it('detects truncation at every length', async () => {
    const lengths = range(SIGNATURE_LENGTH, bytes.length);

    const results = await Promise.all(lengths.map((end) => inspectBytes(bytes.subarray(0, end))));

    expect(results.map((result) => result?.isComplete)).toEqual(lengths.map(() => false));
  });

  it('accepts data after the end of the image', async () => {
    const result = await inspectBytes(bytes, Buffer.from('MotionPhoto_Data'));

    expect(result?.isComplete).toBe(true);
  });
});

describe('inspectImageFile', () => {
  const jpeg = readTestImage('opaque.jpg');

  it.each(['opaque.jpg', 'progressive.jpg', 'opaque.png'])(
    'reads the pixel count of %s',
    async (fileName) => {
      const result = await inspectBytes(readTestImage(fileName));

      expect(result?.pixelCount).toBe(48 * 32);
    },
  );

  it('accepts a JPEG followed by megabytes of video', async () => {
    const result = await inspectBytes(jpeg, Buffer.alloc(3_000_000, 'ftypmp42'));

    expect(result?.isComplete).toBe(true);
  });

  it('finds an end marker that spans two search blocks', async () => {
    const result = await inspectBytes(jpeg, Buffer.alloc(SEARCH_BLOCK_LENGTH - 1));

    expect(result?.isComplete).toBe(true);
  });

  it('accepts a JPEG with an embedded thumbnail', async () => {
    const result = await inspectBytes(createJpegWithThumbnail());

    expect(result?.isComplete).toBe(true);
  });

  it("ignores the thumbnail's end marker in a truncated JPEG", async () => {
    const result = await inspectBytes(createJpegWithThumbnail().subarray(0, -20));

    expect(result?.isComplete).toBe(false);
  });

  it.each([0x00, 0xff])('accepts a JPEG with padding bytes %d between segments', async (byte) => {
    const firstSegmentEnd = 20;
    const parts = [jpeg.subarray(0, firstSegmentEnd), jpeg.subarray(firstSegmentEnd)] as const;

    const result = await inspectBytes(parts[0], Buffer.alloc(3, byte), parts[1]);

    expect(result?.isComplete).toBe(true);
  });

  it('reads a JPEG twice: once for its header and once for its end', async () => {
    const file = createByteReader(Buffer.concat([jpeg, Buffer.alloc(10_000)]));
    const readBytes = jest.spyOn(file, 'readBytes');

    await inspectImageFile(file);

    expect(readBytes).toHaveBeenCalledTimes(2);
  });

  it('reads less than 1% of a large intact file', async () => {
    const scanData = Buffer.alloc(20_000_000);
    const file = createByteReader(
      Buffer.concat([jpeg.subarray(0, -2), scanData, jpeg.subarray(-2)]),
    );
    const readBytes = jest.spyOn(file, 'readBytes');

    await inspectImageFile(file);

    const readByteCount = readBytes.mock.calls.reduce((sum, [, length]) => sum + length, 0);
    expect(readByteCount).toBeLessThan(file.byteLength / 100);
  });

  it.each([
    ['a BMP image', readTestImage('opaque.bmp')],
    ['a PDF document', Buffer.from('%PDF-1.7 floor plan')],
    ['an empty file', Buffer.alloc(0)],
  ])('returns null for %s', async (_description, bytes) => {
    expect(await inspectBytes(bytes)).toBeNull();
  });
});
