import type { ByteReader, ImageEncoding } from '../types';
import { bufferPrefix, hasEndMarker, readDataView, readLatin1 } from './byteSearch';

interface ImageFileInfo {
  /** Decoders accept many truncated files and return part of the picture, with no error. */
  readonly isComplete: boolean;
  /** How to store the image: JPEG if it is already lossy and has no alpha channel, else PNG. */
  readonly encoding: ImageEncoding;
  /** From a JPEG or PNG header. A picker may report no size for an image too large to decode. */
  readonly pixelCount?: number;
}

const SIGNATURE_LENGTH = 16;

const JPEG_MARKER_PREFIX = 0xff;
/** Baseline, extended and progressive. */
const JPEG_START_OF_FRAME = [0xc0, 0xc1, 0xc2];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [JPEG_MARKER_PREFIX, 0xd9] as const;
/** The chunk type "IEND" and its constant checksum. */
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82] as const;
const GIF_TRAILER = [0x00, 0x3b] as const;
/** Pixel data can contain the GIF trailer, so it counts only this near the end of the file. */
const GIF_MAX_PADDING_LENGTH = 64;
const WEBP_ALPHA_FLAG = 0x10;
/** The auxiliary image types that mean an alpha channel, in HEIC and in AVIF. */
const HEIF_ALPHA_TYPE = /urn:mpeg:(hevc:2015:auxid:1|mpegB:cicp:systems:auxiliary:alpha)/;

/** Skips segments by their length, because an EXIF thumbnail has markers of its own. */
async function readJpegHeader(file: ByteReader) {
  let pixelCount;
  let offset = 2;
  while (offset < file.byteLength) {
    const header = await readDataView(file, offset, 9);
    const marker = header.getUint8(1);
    // Decoders tolerate padding between segments, so padding ends the search without failing it.
    const isPadding = header.getUint8(0) !== JPEG_MARKER_PREFIX || marker === JPEG_MARKER_PREFIX;
    if (isPadding || marker === JPEG_START_OF_SCAN) break;
    if (JPEG_START_OF_FRAME.includes(marker)) {
      pixelCount = header.getUint16(5) * header.getUint16(7);
    }
    offset += 2 + header.getUint16(2);
  }
  return { pixelCount, scanOffset: offset };
}

async function inspectJpeg(file: ByteReader): Promise<ImageFileInfo> {
  const { pixelCount, scanOffset } = await readJpegHeader(file);
  const isComplete = await hasEndMarker(file, JPEG_END_OF_IMAGE, scanOffset);
  return { isComplete, encoding: 'jpeg', pixelCount };
}

async function inspectPng(file: ByteReader): Promise<ImageFileInfo> {
  const header = await readDataView(file, 0, 24);
  const pixelCount = header.getUint32(16) * header.getUint32(20);
  return { isComplete: await hasEndMarker(file, PNG_END_CHUNK, 0), encoding: 'png', pixelCount };
}

async function inspectGif(file: ByteReader): Promise<ImageFileInfo> {
  const startOffset = Math.max(0, file.byteLength - GIF_MAX_PADDING_LENGTH);
  return { isComplete: await hasEndMarker(file, GIF_TRAILER, startOffset), encoding: 'png' };
}

async function inspectWebp(file: ByteReader): Promise<ImageFileInfo> {
  const header = await readDataView(file, 0, 21);
  const declaredLength = 8 + header.getUint32(4, true);
  const chunkType = await readLatin1(file, 12, 4);
  const isOpaque =
    chunkType === 'VP8X' ? (header.getUint8(20) & WEBP_ALPHA_FLAG) === 0 : chunkType === 'VP8 ';
  return { isComplete: declaredLength <= file.byteLength, encoding: isOpaque ? 'jpeg' : 'png' };
}

async function readBoxHeader(file: ByteReader, offset: number) {
  const header = await readDataView(file, offset, 16);
  const type = await readLatin1(file, offset + 4, 4);
  const length = header.getUint32(0);
  // A length of 0 means "to the end of the file", and 1 that a 64-bit length follows the type.
  if (length === 0) return { type, length: file.byteLength - offset };
  if (length === 1) return { type, length: header.getUint32(8) * 2 ** 32 + header.getUint32(12) };
  return { type, length };
}

/** HEIC and AVIF files are a sequence of boxes: `meta` describes the pixels that `mdat` holds. */
async function inspectHeif(file: ByteReader): Promise<ImageFileInfo> {
  const missingBoxTypes = new Set(['meta', 'mdat']);
  let hasAlpha = false;
  let offset = 0;
  while (missingBoxTypes.size > 0) {
    const { type, length } = await readBoxHeader(file, offset);
    if (length < 8 || offset + length > file.byteLength) break;
    if (type === 'meta') hasAlpha = HEIF_ALPHA_TYPE.test(await readLatin1(file, offset, length));
    missingBoxTypes.delete(type);
    offset += length;
  }
  return { isComplete: missingBoxTypes.size === 0, encoding: hasAlpha ? 'png' : 'jpeg' };
}

const FORMATS = [
  { signature: /^\xff\xd8\xff/, inspect: inspectJpeg },
  { signature: /^\x89PNG.{8}IHDR/s, inspect: inspectPng },
  { signature: /^GIF8[79]a/, inspect: inspectGif },
  { signature: /^RIFF.{4}WEBP/s, inspect: inspectWebp },
  { signature: /^.{4}ftyp(avif|heic|heix|mif1)/s, inspect: inspectHeif },
];

/**
 * Identifies a file by its content, since pickers report wrong extensions and MIME types. Returns
 * `null` for any other format, which the platform may still be able to decode.
 */
export async function inspectImageFile(file: ByteReader): Promise<ImageFileInfo | null> {
  const bufferedFile = await bufferPrefix(file);
  const leadingBytes = await readLatin1(bufferedFile, 0, SIGNATURE_LENGTH);
  return (
    FORMATS.find(({ signature }) => signature.test(leadingBytes))?.inspect(bufferedFile) ?? null
  );
}
