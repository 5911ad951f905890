import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Board } from '@/domain/records';
import { useBoardGridLayout } from '@/hooks/useBoardGridLayout';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { BoardCard } from './BoardCard';

/** A card that is on screen only briefly, during a fling, does not count as visible. */
const VIEWABILITY_CONFIG = { minimumViewTime: 100 };

interface BoardGridProps {
  boards: readonly Board[];
  onOpen: (board: Board) => void;
  onOpenMenu: (board: Board) => void;
}

export function BoardGrid({ boards, onOpen, onOpenMenu }: BoardGridProps) {
  const { pageInset, bottomPadding, gap, columnCount, cardWidth, thumbnailHeight } =
    useBoardGridLayout();
  const insets = useSafeAreaInsets();
  const now = useCurrentTime();
  const listRef = useRef<FlashListRef<Board>>(null);
  const [visibleIndexes, setVisibleIndexes] = useState<readonly (number | null)[]>([]);
  const firstBoardId = boards[0]?.id;

  // A board that was just created, duplicated or edited moves to the top.
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [firstBoardId]);

  return (
    <FlashList
      ref={listRef}
      data={boards}
      numColumns={columnCount}
      keyExtractor={(board) => board.id}
      maintainVisibleContentPosition={{ disabled: true }}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIndexes(viewableItems.map(({ index }) => index))
      }
      contentContainerStyle={{
        paddingTop: gap / 2,
        paddingHorizontal: pageInset - gap / 2,
        paddingBottom: insets.bottom + bottomPadding,
      }}
      renderItem={({ item: board, index }) => (
        <View style={{ padding: gap / 2 }}>
          <BoardCard
            board={board}
            now={now}
            width={cardWidth}
            thumbnailHeight={thumbnailHeight}
            isOnScreen={visibleIndexes.includes(index)}
            onOpen={onOpen}
            onOpenMenu={onOpenMenu}
          />
        </View>
      )}
    />
  );
}
