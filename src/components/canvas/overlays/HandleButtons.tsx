import Move from 'lucide-react-native/icons/move';
import MoveDiagonal2 from 'lucide-react-native/icons/move-diagonal-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { HANDLE_HIT_SIZE, type Handle, type HandleLayout } from '@/domain/canvas/handles';
import { boardColors, radius } from '@/theme';

const BUTTON_DIAMETER = 28;
const BUTTON_ICONS = { move: Move, resize: MoveDiagonal2, rotate: RotateCw };

interface HandleButtonsProps {
  layout: DerivedValue<HandleLayout | null>;
  isVisible: DerivedValue<boolean>;
}

export function HandleButtons({ layout, isVisible }: HandleButtonsProps) {
  const rowStyle = useAnimatedStyle(() => {
    const center = layout.get()?.buttons[0]?.center;
    if (!center || !isVisible.get()) return { opacity: 0 };
    return { opacity: 1, transform: [{ translateX: center.x }, { translateY: center.y }] };
  });
  const resizeStyle = useAnimatedStyle(() => ({
    display: layout.get()?.buttons[1]?.type === 'resize' ? 'flex' : 'none',
  }));

  return (
    <Animated.View style={[styles.row, rowStyle]}>
      <HandleButton type="move" />
      <Animated.View style={resizeStyle}>
        <HandleButton type="resize" />
      </Animated.View>
      <HandleButton type="rotate" />
    </Animated.View>
  );
}

function HandleButton({ type }: Pick<Handle, 'type'>) {
  const ButtonIcon = BUTTON_ICONS[type];

  return (
    <View testID={`handle-${type}`} style={styles.button}>
      <ButtonIcon size={16} color={boardColors.paper} strokeWidth={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The margin puts the first button's centre at the row's position.
  row: { position: 'absolute', flexDirection: 'row', margin: -HANDLE_HIT_SIZE / 2 },
  button: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    margin: (HANDLE_HIT_SIZE - BUTTON_DIAMETER) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: boardColors.selection,
    boxShadow: `0 1px 4px ${boardColors.shadow}`,
  },
});
