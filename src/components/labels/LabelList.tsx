import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';

import { formatItemCount } from '@/domain/cart';
import { useMoneyFormat } from '@/hooks/useMoneyFormat';
import type { LabelSummary } from '@/store/cart';
import { createThemedStyles, spacing } from '@/theme';

import { Card } from '../ui/Card';
import { ColorDot } from '../ui/ColorDot';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';

interface LabelListProps {
  summaries: readonly LabelSummary[];
  onEdit: (summary: LabelSummary) => void;
  onDelete: (summary: LabelSummary) => void;
}

export function LabelList({ summaries, onEdit, onDelete }: LabelListProps) {
  const styles = useStyles();
  const { formatAmount } = useMoneyFormat();

  return (
    <Card>
      {summaries.map((summary, index) => {
        const { id, name, color } = summary.label;
        const countText = summary.itemCount === 0 ? 'No items' : formatItemCount(summary.itemCount);

        return (
          <View key={id} style={[styles.row, index > 0 && styles.dividedRow]}>
            <SpringPressable
              aria-label={`Edit ${name}, ${countText}`}
              pressedScale={1}
              onPress={() => onEdit(summary)}
              style={styles.content}
            >
              <ColorDot color={color} size={18} />
              <View style={styles.text}>
                <Text variant="bodyStrong" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption" color="textSecondary">
                  {countText}
                  {summary.itemCount > 0 && ` · ${formatAmount(summary.subtotalMinor)}`}
                </Text>
              </View>
              <Icon icon={Pencil} size={20} color="textSecondary" />
            </SpringPressable>
            <IconButton
              icon={Trash}
              label={`Delete ${name}`}
              color="textSecondary"
              onPress={() => onDelete(summary)}
            />
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingLeft: spacing.lg,
  },
  text: { flex: 1 },
}));
