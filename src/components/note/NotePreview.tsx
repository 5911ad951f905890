import { View } from 'react-native';

import type { Size } from '@/domain/geometry/types';
import { calculateFitZoom } from '@/domain/geometry/viewport';
import type { Note, NoteElement } from '@/domain/records';
import { spacing } from '@/theme';

import { NoteContent } from '../canvas/elements/NoteContent';
import { PreviewPanel } from '../PreviewPanel';

const MIN_PREVIEW_HEIGHT = 176;
const MAX_PREVIEW_HEIGHT = 440;
/** A fixed scale, for as long as the note fits, lets the user compare text sizes. */
const MAX_PREVIEW_SCALE = 0.75;

interface NotePreviewProps {
  kind: NoteElement['kind'];
  note: Note;
  /** In board units. */
  size: Size;
}

export function NotePreview({ kind, note, size }: NotePreviewProps) {
  function calculateScale(width: number) {
    const fitScale = calculateFitZoom(size, { width, height: MAX_PREVIEW_HEIGHT }, spacing.xl);
    return Math.min(fitScale, MAX_PREVIEW_SCALE);
  }

  return (
    <PreviewPanel label="Note preview" minHeight={MIN_PREVIEW_HEIGHT}>
      {(width) => (
        <View style={{ marginVertical: spacing.xl }}>
          <NoteContent kind={kind} note={note} {...size} scale={calculateScale(width)} />
        </View>
      )}
    </PreviewPanel>
  );
}
