import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, Text, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '@/domain/geometry/types';
import { boardColors, spacing, typography } from '@/theme';

const CAPTION = "Image can't be found";
/** In screen points, like the two sizes below. */
const MAX_ICON_SIZE = 44;
const CONTENT_WIDTH = 160;
const MIN_HEIGHT_FOR_CAPTION = 96;
const ICON_TO_SIDE_RATIO = 0.45;

interface MissingImagePlaceholderProps {
  /** Layout units per screen point. */
  scale: number;
  onMount?: () => void;
  style: StyleProp<ViewStyle>;
}

export function MissingImagePlaceholder({ scale, onMount, style }: MissingImagePlaceholderProps) {
  const [layoutSize, setLayoutSize] = useState<Size>({ width: 0, height: 0 });
  const handleMount = useEffectEvent(() => onMount?.());

  useEffect(() => {
    handleMount();
  }, []);

  const screenWidth = layoutSize.width / scale;
  const screenHeight = layoutSize.height / scale;
  const fittedIconSize = Math.round(Math.min(screenWidth, screenHeight) * ICON_TO_SIDE_RATIO);
  const hasCaption = screenWidth >= CONTENT_WIDTH && screenHeight >= MIN_HEIGHT_FOR_CAPTION;

  return (
    <View
      accessible
      role="img"
      aria-label={CAPTION}
      onLayout={({ nativeEvent }) => setLayoutSize(nativeEvent.layout)}
      // The outline separates a missing photo from a missing plan beneath it.
      style={[style, styles.placeholder, { borderWidth: scale }]}
    >
      {/* A transform, because an Svg or Text laid out in board units could exhaust memory. */}
      <View style={[styles.content, { transform: [{ scale }] }]}>
        <ImageOff
          size={Math.min(fittedIconSize, MAX_ICON_SIZE)}
          color={boardColors.onPlaceholder}
          strokeWidth={1.75}
        />
        {hasCaption && (
          <Text allowFontScaling={false} style={styles.caption}>
            {CAPTION}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderColor: boardColors.shadow,
    backgroundColor: boardColors.placeholder,
  },
  content: { width: CONTENT_WIDTH, alignItems: 'center', gap: spacing.sm },
  caption: { ...typography.bodyStrong, color: boardColors.onPlaceholder },
});
