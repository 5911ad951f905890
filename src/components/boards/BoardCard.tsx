import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import type { Board } from '@/domain/records';
import { formatRelativeTime } from '@/domain/relativeTime';
import { triggerImpactHaptic } from '@/services/haptics';
import { boardColors, radius, spacing } from '@/theme';

import { Card, CARD_BORDER_WIDTH } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { SpringPressable } from '../ui/SpringPressable';
import { Text } from '../ui/Text';
import { BoardThumbnail } from './BoardThumbnail';

interface BoardCardProps {
  board: Board;
  now: number;
  width: number;
  thumbnailHeight: number;
  isOnScreen: boolean;
  onOpen: (board: Board) => void;
  onOpenMenu: (board: Board) => void;
}

export function BoardCard({
  board,
  now,
  width,
  thumbnailHeight,
  isOnScreen,
  onOpen,
  onOpenMenu,
}: BoardCardProps) {
  const editedText = `Edited ${formatRelativeTime(board.updatedAt, now)}`;
  const thumbnailSize = { width: width - 2 * CARD_BORDER_WIDTH, height: thumbnailHeight };
  // Without a stored image the thumbnail loads and draws the whole board.
  const showsThumbnail = isOnScreen || board.thumbnailPath !== null;

  function handleLongPress() {
    triggerImpactHaptic();
    onOpenMenu(board);
  }

  return (
    <View testID="board-card" style={{ width }}>
      <SpringPressable
        aria-label={`${board.name}, ${editedText}`}
        pressedScale={0.98}
        onPress={() => onOpen(board)}
        onLongPress={handleLongPress}
      >
        <Card>
          <View aria-hidden style={[styles.thumbnail, thumbnailSize]}>
            {showsThumbnail && <BoardThumbnail board={board} size={thumbnailSize} />}
          </View>
          <View style={styles.details}>
            <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
              {board.name}
            </Text>
            <Text variant="footnote" color="textSecondary" numberOfLines={1}>
              {editedText}
            </Text>
          </View>
        </Card>
      </SpringPressable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      <IconButton
        icon={Ellipsis}
        label={`Options for ${board.name}`}
        color="textSecondary"
        onPress={() => onOpenMenu(board)}
        style={[styles.menuButton, { top: thumbnailHeight + 2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    overflow: 'hidden',
    borderTopLeftRadius: radius.card - CARD_BORDER_WIDTH,
    borderTopRightRadius: radius.card - CARD_BORDER_WIDTH,
    backgroundColor: boardColors.canvas,
  },
  details: { padding: spacing.md, paddingRight: spacing.sm },
  name: { marginRight: 28 },
  menuButton: { position: 'absolute', right: 0 },
});
