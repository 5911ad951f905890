import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from '@/domain/geometry/types';
import type { Board } from '@/domain/records';
import { useServices } from '@/hooks/useServices';

import { DrawnThumbnail } from './DrawnThumbnail';

interface BoardThumbnailProps {
  board: Board;
  size: Size;
}

/** Shows the board's stored thumbnail. Without a readable one, draws the board and stores that. */
export function BoardThumbnail({ board, size }: BoardThumbnailProps) {
  // The key resets the state after an edit, and when the list recycles the card.
  return <RevisionThumbnail key={`${board.id}:${board.updatedAt}`} board={board} size={size} />;
}

function RevisionThumbnail({ board, size }: BoardThumbnailProps) {
  const { fileStore } = useServices();
  const uri = board.thumbnailPath === null ? null : fileStore.findFileUri(board.thumbnailPath);
  // The drawing stays until its capture has loaded over it, so that the card does not flicker.
  const [shouldDrawPreview, setShouldDrawPreview] = useState(uri === null);

  return (
    <View style={size}>
      {shouldDrawPreview && <DrawnThumbnail boardId={board.id} size={size} />}
      {uri !== null && (
        <Image
          testID="stored-thumbnail"
          source={{ uri }}
          contentFit="contain"
          cachePolicy="memory"
          alt=""
          onLoad={() => setShouldDrawPreview(false)}
          onError={() => setShouldDrawPreview(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
