import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing, type ColorToken } from '@/theme';

import { Icon } from '../ui/Icon';
import { Sheet } from '../ui/Sheet';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

interface BoardMenuSheetProps {
  isVisible: boolean;
  boardName: string;
  onRename: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
}

export function BoardMenuSheet({
  isVisible,
  boardName,
  onRename,
  onDuplicate,
  onDelete,
  onClose,
}: BoardMenuSheetProps) {
  return (
    <Sheet isVisible={isVisible} title={boardName} onClose={onClose}>
      <MenuRow icon={Pencil} label="Rename" onPress={onRename} />
      <MenuRow icon={Copy} label="Duplicate" onPress={onDuplicate} />
      <MenuRow icon={Trash} label="Delete" color="danger" onPress={onDelete} />
    </Sheet>
  );
}

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  color?: ColorToken;
  onPress: () => void;
}

function MenuRow({ icon, label, color, onPress }: MenuRowProps) {
  const styles = useStyles();

  return (
    <SpringPressable pressedScale={0.98} onPress={onPress} style={styles.row}>
      <View style={styles.iconTile}>
        <Icon icon={icon} size={20} color={color} />
      </View>
      <Text variant="button" color={color}>
        {label}
      </Text>
    </SpringPressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: 6 },
  iconTile: {
    padding: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.surfaceMuted,
  },
}));
