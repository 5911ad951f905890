import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { INITIAL_VIEWPORT } from '@/domain/newBoard';
import { boardColors, createThemedStyles, radius } from '@/theme';

import { DotGrid } from './canvas/DotGrid';

interface PreviewPanelProps {
  /** The accessible name. */
  label: string;
  minHeight: number;
  /** Receives the panel's width in points, once that is known. */
  children: (width: number) => ReactNode;
}

/** A canvas-styled panel inside a form, on which the element being edited is drawn. */
export function PreviewPanel({ label, minHeight, children }: PreviewPanelProps) {
  const styles = useStyles();
  const viewport = useSharedValue(INITIAL_VIEWPORT);
  const [width, setWidth] = useState(0);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.panel, { minHeight }]}
    >
      <DotGrid viewport={viewport} />
      {width > 0 && children(width)}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  panel: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: boardColors.canvas,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
