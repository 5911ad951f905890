import { StyleSheet, View } from 'react-native';

import { MAX_AUTOMATIC_TEXT_WIDTH, type NoteMeasurements } from '@/domain/noteLayout';
import type { Note, NoteElement } from '@/domain/records';

import { NoteContent } from '../canvas/elements/NoteContent';

/** The scale at which the board lays out text at its usual zoom, so that lines break alike. */
const MEASUREMENT_SCALE = 0.5;
/** In board units. A line that wraps at this width is still wider than any automatic width. */
const MAX_LINE_WIDTH = 2 * MAX_AUTOMATIC_TEXT_WIDTH;

interface NoteMeasurerProps {
  kind: NoteElement['kind'];
  note: Note;
  originalNote: Note | undefined;
  /** The width at which `contentHeight` is measured, in board units. */
  width: number;
  onMeasure: (changes: Partial<NoteMeasurements>) => void;
}

/** Lays a note out invisibly, since only the platform knows the size of its text. */
export function NoteMeasurer({ kind, note, originalNote, width, onMeasure }: NoteMeasurerProps) {
  function renderSample(name: keyof NoteMeasurements, sampleNote: Note, sampleWidth?: number) {
    const measuredSide = sampleWidth === undefined ? 'width' : 'height';
    return (
      <View
        testID={`measure-${name}`}
        onLayout={({ nativeEvent: { layout } }) =>
          onMeasure({ [name]: layout[measuredSide] / MEASUREMENT_SCALE })
        }
      >
        <NoteContent kind={kind} note={sampleNote} width={sampleWidth} scale={MEASUREMENT_SCALE} />
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.samples}>
        {renderSample('contentHeight', note, width)}
        {renderSample('textWidth', note)}
        {kind === 'text' && originalNote && renderSample('originalTextWidth', originalNote)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 0, height: 0, overflow: 'hidden', opacity: 0 },
  samples: {
    position: 'absolute',
    alignItems: 'flex-start',
    width: MAX_LINE_WIDTH * MEASUREMENT_SCALE,
  },
});
