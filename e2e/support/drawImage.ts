import { crc32, deflateSync } from 'node:zlib';

import type { Page } from '@playwright/test';

export interface PickedFile {
  readonly name: string;
  readonly mimeType: string;
  readonly buffer: Buffer;
}

interface DrawOptions {
  width?: number;
  height?: number;
  format?: 'jpeg' | 'png' | 'webp';
  /** CSS colours of the top-left, top-right, bottom-left and bottom-right quadrants. */
  colors?: readonly string[];
}

export const QUADRANT_COLORS = ['red', 'lime', 'blue', 'yellow'];

/** Returns an image of four coloured quadrants, encoded by the browser. */
export async function drawImage(
  page: Page,
  { width = 800, height = 400, format = 'png', colors = QUADRANT_COLORS }: DrawOptions = {},
): Promise<PickedFile> {
  const mimeType = `image/${format}`;
  const dataUrl = await page.evaluate(
    ({ width, height, colors, mimeType }) => {
      const canvas = Object.assign(document.createElement('canvas'), { width, height });
      const context = canvas.getContext('2d');
      if (!context) throw new Error(`Cannot create a ${width}×${height} canvas`);
      context.scale(width / 2, height / 2);
      colors.forEach((color, index) => {
        context.fillStyle = color;
        context.fillRect(index % 2, Math.floor(index / 2), 1, 1);
      });
      return canvas.toDataURL(mimeType);
    },
    { width, height, colors, mimeType },
  );
  const buffer = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  return { name: `plan.${format}`, mimeType, buffer };
}

/** Returns `jpeg` with an EXIF segment whose only tag is `orientation`, from 1 to 8. */
export function addExifOrientation(jpeg: PickedFile, orientation: number): PickedFile {
  const segmentFields = [
    'ffe10022457869660000', // APP1 marker, length, "Exif"
    '4d4d002a00000008', // big-endian TIFF header
    `0001011200030000000100${orientation.toString(16).padStart(2, '0')}0000`, // one entry: tag 0x0112
    '00000000', // no further directory
  ];
  const segment = Buffer.from(segmentFields.join(''), 'hex');
  const buffer = Buffer.concat([jpeg.buffer.subarray(0, 2), segment, jpeg.buffer.subarray(2)]);
  return { ...jpeg, buffer };
}

export function truncateFile(file: PickedFile): PickedFile {
  return { ...file, buffer: file.buffer.subarray(0, Math.floor(file.buffer.length * 0.7)) };
}

function createPngChunk(type: string, data: Buffer) {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** Returns a black, square PNG of one bit per pixel, for sizes that a canvas cannot hold. */
export function createOneBitPng(side: number): PickedFile {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(side, 0);
  header.writeUInt32BE(side, 4);
  header.writeUInt8(1, 8);
  const rowLength = 1 + Math.ceil(side / 8);
  const buffer = Buffer.concat([
    Buffer.from('89504e470d0a1a0a', 'hex'),
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflateSync(Buffer.alloc(rowLength * side))),
    createPngChunk('IEND', Buffer.alloc(0)),
  ]);
  return { name: 'plan.png', mimeType: 'image/png', buffer };
}
