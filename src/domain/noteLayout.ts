import { BOARD_TEXT_COLOR, NOTE_COLORS } from './colors';
import { clampSide } from './geometry/frame';
import type { Size } from './geometry/types';
import type { Note, NoteElement } from './records';
import { countCharacters } from './text';

type NoteKind = NoteElement['kind'];

// All sizes are in board units, chosen to be legible at the usual zoom of 0.35 to 0.5.
const DEFAULT_STICKY_NOTE_HEIGHT = 180;
/** Narrower text would break inside its words. */
const MIN_WRAPPING_WIDTH = 200;
export const MAX_AUTOMATIC_TEXT_WIDTH = 640;

export const DEFAULT_NOTES: Record<NoteKind, Note> = {
  note: { text: '', color: NOTE_COLORS[0].hex, fontSize: 26 },
  text: { text: '', color: BOARD_TEXT_COLOR, fontSize: 36 },
};

/** Android rounds font sizes up to whole pixels, so a line that just fits wraps at a low zoom. */
const TEXT_WIDTH_MARGIN_FACTOR = 1.125;

/** Sizes of laid-out text, padding included. */
export interface NoteMeasurements {
  /** The width of the longest line, without wrapping. */
  readonly textWidth: number;
  /** The same for the text that the element had before the edit. */
  readonly originalTextWidth: number;
  /** The height of the text, wrapped at the width that `calculateNoteSize` returns. */
  readonly contentHeight: number;
}

/** A new sticky note with long text starts wider, since it would otherwise be a tall strip. */
function calculateStickyNoteWidth(text: string): number {
  const characterCount = countCharacters(text);
  if (characterCount > 240) return 560;
  return characterCount > 90 ? 400 : 260;
}

function calculateMemoWidth(
  element: NoteElement | undefined,
  { textWidth, originalTextWidth }: NoteMeasurements,
): number {
  const paddedWidth = Math.ceil(textWidth * TEXT_WIDTH_MARGIN_FACTOR);
  const fittedWidth = clampSide(Math.min(paddedWidth, MAX_AUTOMATIC_TEXT_WIDTH));
  if (!element) return fittedWidth;

  // If the original text already wrapped, the width was chosen for that and is kept.
  const canWiden = originalTextWidth <= element.width && textWidth > originalTextWidth;
  return canWiden ? Math.max(element.width, fittedWidth) : element.width;
}

interface NoteEdit {
  readonly kind: NoteKind;
  readonly text: string;
  /** Absent for a new note. */
  readonly element?: NoteElement;
}

/** Returns the size that a note has once saved. An existing element never shrinks. */
export function calculateNoteSize(
  { kind, text, element }: NoteEdit,
  measurements: NoteMeasurements,
): Size {
  if (element?.locked) return { width: element.width, height: element.height };

  const isSticky = kind === 'note';
  const preferredWidth = isSticky
    ? (element?.width ?? calculateStickyNoteWidth(text))
    : calculateMemoWidth(element, measurements);
  const minWidth = Math.min(Math.ceil(measurements.textWidth), MIN_WRAPPING_WIDTH);
  const minHeight = element?.height ?? (isSticky ? DEFAULT_STICKY_NOTE_HEIGHT : 0);
  return {
    width: Math.max(preferredWidth, minWidth),
    height: clampSide(Math.max(minHeight, Math.ceil(measurements.contentHeight))),
  };
}
