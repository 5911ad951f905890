import { BOARD_TEXT_COLOR, NOTE_COLORS } from './colors';
import { clampSide } from './geometry/frame';
import type { Note, NoteElement } from './records';

type NoteKind = NoteElement['kind'];

// In board units. A board is usually seen at a zoom of 0.35 to 0.5, where these are legible.
const DEFAULT_STICKY_NOTE_SIZE = { width: 260, height: 180 };
export const MAX_AUTOMATIC_TEXT_WIDTH = 640;

export const DEFAULT_NOTES: Record<NoteKind, Note> = {
  note: { text: '', color: NOTE_COLORS[0].hex, fontSize: 26 },
  text: { text: '', color: BOARD_TEXT_COLOR, fontSize: 36 },
};

/** Glyph widths do not scale exactly, so a line that just fits could wrap at another zoom. */
const TEXT_WIDTH_MARGIN_FACTOR = 1.04;

/** Sizes of laid-out text in board units, padding included. */
export interface NoteMeasurements {
  /** The width of the longest line, without wrapping. */
  readonly textWidth: number;
  /** The same for the text that the element had before the edit. */
  readonly originalTextWidth: number;
  /** The height of the text, wrapped at the result of `calculateNoteWidth`. */
  readonly contentHeight: number;
}

/**
 * Returns the width that a note has once saved. A text memo widens to its text, unless its original
 * text already wrapped, which means that its width was chosen. `element` is absent for a new note.
 */
export function calculateNoteWidth(
  kind: NoteKind,
  element: NoteElement | undefined,
  { textWidth, originalTextWidth }: NoteMeasurements,
): number {
  if (kind === 'note') return (element ?? DEFAULT_STICKY_NOTE_SIZE).width;

  const paddedWidth = Math.ceil(textWidth * TEXT_WIDTH_MARGIN_FACTOR);
  const fittedWidth = clampSide(Math.min(paddedWidth, MAX_AUTOMATIC_TEXT_WIDTH));
  if (!element) return fittedWidth;

  const wasWrapped = originalTextWidth > element.width;
  const canWiden = !element.locked && !wasWrapped && textWidth > originalTextWidth;
  return canWiden ? Math.max(element.width, fittedWidth) : element.width;
}

/** Returns the height that a note has once saved. It never shrinks. */
export function calculateNoteHeight(
  kind: NoteKind,
  element: NoteElement | undefined,
  contentHeight: number,
): number {
  if (element?.locked) return element.height;
  const minHeight = element?.height ?? (kind === 'note' ? DEFAULT_STICKY_NOTE_SIZE.height : 0);
  return clampSide(Math.max(minHeight, Math.ceil(contentHeight)));
}
