import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { CAPTION_HEIGHT, type CaptionLayout } from '@/domain/canvas/captions';

interface CaptionProps extends PropsWithChildren {
  layout: CaptionLayout;
  /** The element's rotation, which the caption reverses to stay upright. */
  rotation: number;
  /** Layout points per screen point. */
  scale: number;
}

export function Caption({ layout: { center, maxWidth }, rotation, scale, children }: CaptionProps) {
  return (
    <View
      style={[
        styles.caption,
        {
          left: `${center.x * 100}%`,
          top: `${center.y * 100}%`,
          width: maxWidth,
          marginLeft: -maxWidth / 2,
          transform: [{ rotate: `${-rotation}deg` }, { scale }],
        },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    position: 'absolute',
    height: CAPTION_HEIGHT,
    marginTop: -CAPTION_HEIGHT / 2,
    flexDirection: 'row',
    justifyContent: 'center',
  },
});
