import Trash from 'lucide-react-native/icons/trash';
import VectorSquare from 'lucide-react-native/icons/vector-square';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { getBounds } from '@/domain/geometry/frame';
import { MIN_VERTEX_COUNT } from '@/domain/limits';
import { MIN_VERTEX_COUNT_MESSAGE } from '@/domain/roomDraft';
import type { RoomFormValues } from '@/domain/schemas/room';
import { createThemedStyles, spacing } from '@/theme';

import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { VertexBadge } from './VertexBadge';

function getRemovalRestriction(isLocked: boolean, vertexCount: number): string | null {
  if (isLocked) return 'This room is locked. Unlock it on the board to change its corners.';
  if (vertexCount <= MIN_VERTEX_COUNT) return MIN_VERTEX_COUNT_MESSAGE;
  return null;
}

interface VertexListFieldProps {
  control: Control<RoomFormValues>;
  isLocked: boolean;
  onAdjust: () => void;
}

export function VertexListField({ control, isLocked, onAdjust }: VertexListFieldProps) {
  const styles = useStyles();
  const {
    field: { value: vertices, onChange },
    fieldState: { error },
  } = useController({ control, name: 'vertices' });
  const bounds = getBounds(vertices);
  const restriction = getRemovalRestriction(isLocked, vertices.length);

  return (
    <View style={styles.container}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {vertices.length} corners
        </Text>
        <Button
          label="Adjust on board"
          icon={VectorSquare}
          variant="outline"
          size="small"
          disabled={isLocked}
          onPress={onAdjust}
        />
      </View>
      {error?.message !== undefined && <FieldError message={error.message} />}
      {restriction !== null && (
        <Text variant="caption" color="textSecondary">
          {restriction}
        </Text>
      )}
      <Card>
        {vertices.map(({ x, y }, index) => (
          <View key={index} style={[styles.row, index > 0 && styles.separator]}>
            <VertexBadge index={index} />
            <View accessible style={styles.description}>
              <Text variant="bodyStrong">Corner {index + 1}</Text>
              <Text variant="caption" color="textSecondary">
                {Math.round(x - bounds.x)} across, {Math.round(y - bounds.y)} down
              </Text>
            </View>
            <IconButton
              icon={Trash}
              label={`Remove corner ${index + 1}`}
              color="textSecondary"
              disabled={restriction !== null}
              onPress={() => onChange(vertices.filter((_, otherIndex) => otherIndex !== index))}
            />
          </View>
        ))}
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingLeft: spacing.lg,
  },
  separator: { borderTopWidth: 1, borderTopColor: colors.border },
  description: { flex: 1 },
}));
