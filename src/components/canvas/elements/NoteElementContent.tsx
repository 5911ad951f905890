import { StyleSheet, View } from 'react-native';

import type { NoteElement } from '@/domain/records';
import { boardColors } from '@/theme';

import { NoteContent } from './NoteContent';
import type { ElementContentProps } from './types';

/** In points. Smaller text has no visible letters, so it is not laid out. */
const MIN_DRAWN_FONT_SIZE = 2;

export function NoteElementContent({ element, rasterScale }: ElementContentProps<NoteElement>) {
  const { kind, note, width, height } = element;

  if (note.fontSize * rasterScale < MIN_DRAWN_FONT_SIZE) {
    return <View style={kind === 'note' ? { flex: 1, backgroundColor: note.color } : styles.bar} />;
  }
  return <NoteContent kind={kind} note={note} width={width} height={height} scale={rasterScale} />;
}

const styles = StyleSheet.create({
  bar: { height: MIN_DRAWN_FONT_SIZE, backgroundColor: boardColors.shadow },
});
