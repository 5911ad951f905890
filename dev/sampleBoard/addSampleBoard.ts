import { Dimensions } from 'react-native';

import { getBounds, getCorners } from '@/domain/geometry/frame';
import { calculateFitZoom, centerViewport } from '@/domain/geometry/viewport';
import type { BoardDocument } from '@/domain/records';
import type { Repository } from '@/services/database/types';
import { createImagePath } from '@/services/images/imagePaths';
import type { FileStore } from '@/services/types';

import floorPlan from './floorPlan.png';
import { createSampleDocument } from './sampleDocument';

const SAMPLE_BOARD_ID = 'sample-board';

function calculateInitialViewport(document: BoardDocument) {
  const { width, height } = Dimensions.get('window');
  const area = { x: 0, y: 0, width, height: height - 160 };
  const content = getBounds([...document.elements.values()].flatMap(getCorners));
  return centerViewport(content, area, calculateFitZoom(content, area, 8));
}

/** Does nothing if the sample board exists, so a reload keeps the edits made to it. */
export async function addSampleBoard(repository: Repository, fileStore: FileStore): Promise<void> {
  if (await repository.loadBoard(SAMPLE_BOARD_ID)) return;

  const now = Date.now();
  const imagePath = createImagePath(`sample-${now}`, 'png');
  await fileStore.storeFile(floorPlan.uri, imagePath);

  const image = { imagePath, naturalWidth: floorPlan.width, naturalHeight: floorPlan.height };
  const document = createSampleDocument(image, now);
  const board = {
    id: SAMPLE_BOARD_ID,
    name: 'Garden flat',
    createdAt: now,
    updatedAt: now,
    thumbnailPath: null,
    viewport: calculateInitialViewport(document),
  };
  await repository.createBoard(board, document);
}
