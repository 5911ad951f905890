import { useSetAtom } from 'jotai';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { visibleAreaAtom } from '@/store/viewport';

/** Fills the space that its sibling toolbars leave over the canvas, and stores those bounds. */
export function VisibleArea({ children }: PropsWithChildren) {
  const setVisibleArea = useSetAtom(visibleAreaAtom);

  function handleLayout({ nativeEvent }: LayoutChangeEvent) {
    const { x, y, width, height } = nativeEvent.layout;
    // A screen that is hidden under another may be laid out with no size.
    if (width > 0 && height > 0) setVisibleArea({ x, y, width, height });
  }

  return (
    <View testID="visible-area" onLayout={handleLayout} style={styles.area}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
});
