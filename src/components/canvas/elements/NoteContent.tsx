import { StyleSheet, Text, View, type ViewProps } from 'react-native';

import type { Note, NoteElement } from '@/domain/records';
import { boardColors, fontFamilies } from '@/theme';

/** In board units. */
const PADDING = { note: 20, text: 4 };
const LINE_HEIGHT_RATIO = 1.3;
/** Absorbs rounding in a height that was measured from the same text at another scale. */
const LINE_COUNT_TOLERANCE = 0.4;

interface NoteContentProps {
  kind: NoteElement['kind'];
  note: Note;
  /** In board units. A side that is omitted fits the text. */
  width?: number;
  height?: number;
  /** Points per board unit. */
  scale: number;
  onLayout?: ViewProps['onLayout'];
}

export function NoteContent({ kind, note, width, height, scale, onLayout }: NoteContentProps) {
  const padding = PADDING[kind];
  const lineHeight = note.fontSize * LINE_HEIGHT_RATIO;
  const lineCount =
    height && Math.max(1, Math.floor((height - 2 * padding) / lineHeight + LINE_COUNT_TOLERANCE));
  const paperStyle = kind === 'note' && {
    backgroundColor: note.color,
    borderRadius: 6 * scale,
    boxShadow: `0 ${4 * scale}px ${12 * scale}px ${boardColors.shadow}`,
  };

  return (
    <View
      onLayout={onLayout}
      style={[
        styles.note,
        paperStyle,
        { width: width && width * scale, height: height && height * scale },
      ]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={lineCount}
        style={[
          kind === 'note' ? styles.stickyText : [styles.memoText, { color: note.color }],
          {
            margin: padding * scale,
            fontSize: note.fontSize * scale,
            lineHeight: lineHeight * scale,
          },
        ]}
      >
        {note.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { alignSelf: 'flex-start', overflow: 'hidden' },
  stickyText: { fontFamily: fontFamilies.regular, color: boardColors.text },
  memoText: { fontFamily: fontFamilies.semiBold },
});
